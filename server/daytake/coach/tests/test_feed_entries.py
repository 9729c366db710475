from datetime import timedelta

import pytest
from django.utils import timezone

from daytake.coach.hot_takes.feed_parsing import parse_feed
from daytake.coach.hot_takes.feeds import create_feed_drafts, expand_feed_urls
from daytake.coach.tests.feeds import create_rss


def parse_entries(content):
    return parse_feed(content, content_type="application/xml", host="www.forum.test")


def create_drafts(content, label="Budgeting"):
    return create_feed_drafts(parse_entries(content), topic_labels=[label], now=timezone.now())


@pytest.mark.parametrize(
    "title",
    [
        "[US] How do I budget on tips?",
        "How do I budget on tips",
        "How do I budget on tips? Experts weigh in",
    ],
)
def test_question_is_used_as_asked(title):
    (draft,) = create_drafts(create_rss(title))

    assert draft.question == "How do I budget on tips?"
    assert draft.source_summary == "Asked on Money Forum"


def test_headline_is_quoted_inside_a_question():
    (draft,) = create_drafts(create_rss('"Loud budgeting" is back &amp; bigger'))

    assert draft.question == "What’s your take on “‘Loud budgeting’ is back & bigger”?"


@pytest.mark.parametrize(
    "title",
    [
        "Which houseboat paint lasts longest?",
        "Senate passes the budget bill",
        "Sponsored: the budgeting app you need",
        "Budgeting guru arrested in Ohio",
        "Weekly budgeting thread for January",
    ],
)
def test_irrelevant_entry_is_left_out(title):
    assert create_drafts(create_rss(title)) == []


@pytest.mark.parametrize("age", [timedelta(hours=49), timedelta(days=-2)])
def test_entry_that_is_not_recent_is_left_out(age):
    assert create_drafts(create_rss("How do I budget on tips?", age=age)) == []


def test_atom_entry_names_its_publisher():
    (entry,) = parse_entries(
        b"""<feed xmlns="http://www.w3.org/2005/Atom"><title>Results</title><entry>
        <title type="html">&lt;b&gt;Budgeting&lt;/b&gt; is back - The Ledger</title>
        <updated>2027-01-10T09:00:00+01:00</updated><source><title>The Ledger</title></source>
        </entry></feed>"""
    )

    assert (entry.title, entry.source_name) == ("Budgeting is back", "The Ledger")


def test_undated_entry_is_left_out():
    content = b"<rss><channel><item><title>How do I budget?</title></item></channel></rss>"

    assert parse_entries(content) == []


def test_body_that_names_a_file_is_not_opened(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(create_rss("How do I budget on tips?"))

    assert parse_entries(str(path).encode()) == []


def test_topic_is_encoded_in_the_url():
    urls = expand_feed_urls(["https://a.test/{topic}"], topic_labels=["R&D/../?x"], niche="")

    assert urls == ["https://a.test/R%26D%2F%2E%2E%2F%3Fx"]
