"""Reads the entries of an RSS or Atom document."""

import calendar
import html
import io
from datetime import UTC, datetime
from typing import Any

import feedparser
from django.utils.html import strip_tags
from pydantic import AwareDatetime, BaseModel

from daytake.coach.text import clean_text

MAX_ENTRY_COUNT = 200
MAX_TITLE_LENGTH = 300
MAX_SUMMARY_LENGTH = 400
MAX_SOURCE_NAME_LENGTH = 40


class FeedEntry(BaseModel):
    title: str
    summary: str
    source_name: str
    published_at: AwareDatetime


def parse_feed(content: bytes, *, content_type: str, host: str) -> list[FeedEntry]:
    """Return each dated entry once. `host` names the source if the feed has no short title."""
    # feedparser opens a string, and even bytes, as a file name. A stream is only ever read.
    document = feedparser.parse(
        io.BytesIO(content),
        response_headers={"content-type": content_type},
        resolve_relative_uris=False,
    )
    feed_name = _read_text(document.feed, "title")
    entries_by_key: dict[str, FeedEntry] = {}
    for item in document.entries[:MAX_ENTRY_COUNT]:
        title = _read_text(item, "title")
        published_time = item.get("published_parsed") or dict(item).get("updated_parsed")
        if not title or not published_time or not 2000 <= published_time.tm_year < 3000:
            continue
        # Aggregators name the publisher in <source> and repeat it at the end of the title.
        publisher_name = _read_text(item.get("source", {}), "title")
        names = (publisher_name, feed_name)
        entry = FeedEntry(
            title=title.removesuffix(f" - {publisher_name}")[:MAX_TITLE_LENGTH],
            summary=_read_text(item, "summary")[:MAX_SUMMARY_LENGTH],
            source_name=next(filter(_is_source_name, names), host.removeprefix("www.")),
            published_at=datetime.fromtimestamp(calendar.timegm(published_time), UTC),
        )
        entries_by_key.setdefault(item.get("id") or item.get("link") or title, entry)
    return list(entries_by_key.values())


def _is_source_name(title: str) -> bool:
    return 0 < len(title) <= MAX_SOURCE_NAME_LENGTH and "search" not in title.casefold().split()


def _read_text(element: Any, name: str) -> str:
    text = str(element.get(name, ""))[: 5 * MAX_SUMMARY_LENGTH]
    if element.get(f"{name}_detail", {}).get("type") != "text/plain":
        text = html.unescape(strip_tags(text))
    return clean_text(text)
