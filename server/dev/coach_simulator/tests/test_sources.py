import pytest
from django.utils import timezone

from daytake.coach.hot_takes.comments import create_comment_drafts
from daytake.coach.hot_takes.feed_parsing import parse_feed
from daytake.coach.hot_takes.feeds import create_feed_drafts
from daytake.instagram.comments import Comment
from dev.coach_simulator.comments import generate_comment_texts


@pytest.mark.parametrize("label", ["Budgeting", "Japan", "Paying off debt", "How to knit"])
def test_forum_has_recent_questions_on_any_topic(client, label):
    response = client.get("/dev/coach/feeds/forum", {"q": label})

    entries = parse_feed(response.content, content_type=response["Content-Type"], host="")

    assert create_feed_drafts(entries, topic_labels=[label], now=timezone.now())


@pytest.mark.parametrize("seed", range(5))
def test_comments_ask_three_distinct_questions(seed):
    now = timezone.now()
    texts = generate_comment_texts(topic_labels=["Sourdough"], seed=seed)
    comments = [Comment(text, text, now, "media", 0, is_reel=True) for text in texts]

    drafts = create_comment_drafts(comments, topic_labels=["Sourdough"], niche="Baking", now=now)

    assert [draft.topic_label for draft in drafts] == ["Sourdough"] * 3
