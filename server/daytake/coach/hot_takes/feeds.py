"""Turns recent, relevant entries of the operator's feeds into Hot Takes."""

import re
from collections.abc import Sequence
from datetime import datetime, timedelta
from urllib.parse import quote

from daytake.coach.drafts import PromptDraft
from daytake.coach.hot_takes.feed_parsing import FeedEntry
from daytake.coach.hot_takes.questions import MAX_ASKED_QUESTION_LENGTH, is_unsuitable
from daytake.coach.hot_takes.talking_points import HEADLINE_POINTS, choose_talking_points
from daytake.coach.text import (
    capitalize_first,
    clean_text,
    extract_terms,
    quote_text,
    split_words,
    stem_word,
)

MAX_ENTRY_AGE = timedelta(hours=48)
MAX_CLOCK_SKEW = timedelta(hours=1)
MIN_TITLE_WORD_COUNT = 4
# One invitation for every headline, so that the same story is recognised as a duplicate.
HEADLINE_TEMPLATE = "What’s your take on {headline}?"
FIRST_PERSON_QUESTION_PATTERN = re.compile(r"(?:\w+ ){0,2}(?:am|can|do|should) I\b", re.IGNORECASE)
TITLE_TAG_PATTERN = re.compile(r"^(?:\[[^\]]*\]\s*|Ask \w+:\s*)+|\s*\[[^\]]*\]$")
# Advertisements, recurring forum threads and crime reports.
EXCLUDED_TITLE_PATTERN = re.compile(
    r"\b(?:sponsored|coupons?|promo codes?|\d+% off"
    r"|ask here|megathread|(?:daily|weekly) \w* ?thread"
    r"|arrested|dies|killed|murder\w*|obituary|stabb\w+)\b",
    re.IGNORECASE,
)


def expand_feed_urls(
    url_templates: Sequence[str], *, topic_labels: Sequence[str], niche: str
) -> list[str]:
    """Fill each template with each topic, and return each resulting URL once."""
    urls = (
        template.replace("{topic}", _encode(label)).replace("{niche}", _encode(niche))
        for label in topic_labels
        for template in url_templates
    )
    return list(dict.fromkeys(urls))


def create_feed_drafts(
    entries: Sequence[FeedEntry], *, topic_labels: Sequence[str], now: datetime
) -> list[PromptDraft]:
    drafts = []
    labels = sorted(topic_labels, key=len, reverse=True)
    for entry in entries:
        title = _trim_title(entry.title)
        if not -MAX_CLOCK_SKEW <= now - entry.published_at <= MAX_ENTRY_AGE:
            continue
        if len(title.split()) < MIN_TITLE_WORD_COUNT or len(title) > MAX_ASKED_QUESTION_LENGTH:
            continue
        if is_unsuitable(title) or EXCLUDED_TITLE_PATTERN.search(entry.title):
            continue
        if label := next(
            (item for item in labels if _is_relevant(title, entry.summary, item)), None
        ):
            drafts.append(_create_draft(title, entry, label, now))
    return drafts


def _trim_title(title: str) -> str:
    """Remove forum tags, and whatever follows a question: "Is it over? Experts weigh in"."""
    title = TITLE_TAG_PATTERN.sub("", title)
    question, separator, _ = title.rpartition("? ")
    if separator and not title.endswith("?") and len(question.split()) >= MIN_TITLE_WORD_COUNT:
        return f"{question}?"
    if "?" not in title and FIRST_PERSON_QUESTION_PATTERN.match(title):
        return f"{title.rstrip('.!')}?"
    return title


def _is_relevant(title: str, summary: str, topic_label: str) -> bool:
    """Require one of the topic's terms in the title and all of them in the entry."""
    topic_terms = extract_terms(topic_label)
    title_terms = extract_terms(title)
    if not topic_terms & title_terms or not topic_terms <= title_terms | extract_terms(summary):
        return False
    if len(topic_terms) > 1 or title.endswith("?"):
        return True
    # One stem is weak evidence in the news: "Senate passes budget" is not about budgeting.
    topic_words = {word for word in split_words(topic_label) if stem_word(word) in topic_terms}
    title_words = {word.removesuffix("s") for word in split_words(title)}
    return any(word.removesuffix("s") in title_words for word in topic_words)


def _create_draft(title: str, entry: FeedEntry, topic_label: str, now: datetime) -> PromptDraft:
    is_question = title.endswith("?")
    if is_question:
        question = capitalize_first(title.rstrip("?! ")) + "?"
    else:
        question = HEADLINE_TEMPLATE.format(headline=quote_text(title.rstrip(".!")))
    return PromptDraft(
        question=question,
        talking_points=choose_talking_points(question) if is_question else HEADLINE_POINTS,
        topic_label=topic_label,
        category="discussion" if is_question else "headline",
        source="feed",
        context="Being discussed now" if is_question else "In the news",
        source_summary=f"{'Asked on' if is_question else 'Headline from'} {entry.source_name}",
        asked_at=min(entry.published_at, now),
        ask_count=1,
    )


def _encode(label: str) -> str:
    # An encoded full stop keeps a label such as ".." from acting as a path segment.
    return quote(clean_text(label), safe="").replace(".", "%2E")
