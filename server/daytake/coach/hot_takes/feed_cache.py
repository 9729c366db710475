"""Keeps one copy of each feed for all creators, and refreshes it at most hourly."""

import asyncio
import hashlib
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import httpx
import structlog
from django.core.cache import cache
from django.utils import timezone
from django.utils.http import parse_http_date_safe
from pydantic import AwareDatetime, BaseModel

from daytake.coach.hot_takes.feed_download import Download, download_feed
from daytake.coach.hot_takes.feed_parsing import FeedEntry, parse_feed

logger = structlog.get_logger(__name__)

FETCH_TIMEOUT_SECONDS = 6.0
MAX_CONCURRENT_FETCH_COUNT = 8
LOCK_POLL_SECONDS = 0.1
REFRESH_INTERVAL = timedelta(hours=1)
FAILURE_INTERVAL = timedelta(minutes=5)
# A feed that answers 410 is not requested again while its cache entry lasts.
RETENTION = timedelta(days=30)
# Raise this when `CachedFeed` changes incompatibly.
CACHE_VERSION = 1


class CachedFeed(BaseModel):
    url: str
    next_fetch_at: AwareDatetime
    etag: str = ""
    last_modified: str = ""
    entries: list[FeedEntry] = []


def load_feed_entries(urls: Sequence[str]) -> dict[str, list[FeedEntry]]:
    """Return the entries of each URL. A feed that fails or is too slow keeps its last entries."""
    due_urls = [url for url in urls if _is_due(_read_feed(url))]
    if due_urls:
        asyncio.run(_refresh_feeds(due_urls))
    return {url: _read_feed(url).entries for url in urls}


async def _refresh_feeds(urls: Sequence[str]) -> None:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_FETCH_COUNT)
    with suppress(TimeoutError):
        async with asyncio.timeout(FETCH_TIMEOUT_SECONDS):
            await asyncio.gather(*(_refresh_feed_once(url, semaphore) for url in urls))


async def _refresh_feed_once(url: str, semaphore: asyncio.Semaphore) -> None:
    """Fetch `url`, unless another process that holds its lock does so first."""
    lock_key = f"{_get_cache_key(url)}:lock"
    async with semaphore:
        while not cache.add(lock_key, True, timeout=2 * FETCH_TIMEOUT_SECONDS):
            await asyncio.sleep(LOCK_POLL_SECONDS)
        try:
            if _is_due(feed := _read_feed(url)):
                await _refresh_feed(url, feed)
        finally:
            cache.delete(lock_key)


async def _refresh_feed(url: str, feed: CachedFeed) -> None:
    validators = {"If-None-Match": feed.etag, "If-Modified-Since": feed.last_modified}
    feed.next_fetch_at = timezone.now() + FAILURE_INTERVAL
    try:
        headers = {name: value for name, value in validators.items() if value}
        _apply_download(feed, await download_feed(feed.url, headers=headers))
    except Exception as error:
        # Whatever a third party sends must not fail the refresh. The URL's query names a topic.
        logger.warning("feed_failed", host=httpx.URL(url).host, cause=type(error).__name__)
    finally:
        timeout = RETENTION.total_seconds()
        cache.set(_get_cache_key(url), feed.model_dump_json(), timeout, version=CACHE_VERSION)


def _apply_download(feed: CachedFeed, download: Download) -> None:
    now = timezone.now()
    if download.status_code == 200:
        feed.entries = parse_feed(
            download.content,
            content_type=download.headers.get("Content-Type", "application/xml"),
            host=httpx.URL(download.permanent_url).host,
        )
        feed.etag = download.headers.get("ETag", "")
        feed.last_modified = download.headers.get("Last-Modified", "")

    if download.status_code in (200, 304):
        feed.url = download.permanent_url
        feed.next_fetch_at = now + REFRESH_INTERVAL
        return

    logger.warning("feed_failed", host=httpx.URL(feed.url).host, cause=download.status_code)
    if download.status_code == 410:
        feed.next_fetch_at = now + RETENTION
    else:
        retry_at = _parse_retry_after(download.headers.get("Retry-After", ""), now)
        feed.next_fetch_at = max(feed.next_fetch_at, retry_at)


def _parse_retry_after(header: str, now: datetime) -> datetime:
    if header.isdecimal():
        return now + timedelta(seconds=int(header))
    timestamp = parse_http_date_safe(header)
    return datetime.fromtimestamp(timestamp, UTC) if timestamp else now


def _is_due(feed: CachedFeed) -> bool:
    return feed.next_fetch_at <= timezone.now()


def _read_feed(url: str) -> CachedFeed:
    stored = cache.get(_get_cache_key(url), version=CACHE_VERSION)
    if stored is None:
        return CachedFeed(url=url, next_fetch_at=timezone.now())
    return CachedFeed.model_validate_json(stored)


def _get_cache_key(url: str) -> str:
    # "Budgeting" and "budgeting" are one search.
    return f"coach:feed:{hashlib.sha256(url.lower().encode()).hexdigest()}"
