from collections.abc import Sequence
from uuid import UUID

import structlog
from django.conf import settings
from django.utils import timezone

from daytake.coach.drafts import PromptDraft
from daytake.coach.hot_takes.comments import create_comment_drafts
from daytake.coach.hot_takes.feed_cache import load_feed_entries
from daytake.coach.hot_takes.feeds import create_feed_drafts, expand_feed_urls
from daytake.common.database import release_connection
from daytake.instagram.comments import InstagramError, fetch_recent_comments

logger = structlog.get_logger(__name__)


def collect_hot_drafts(
    *, user_id: UUID, topic_labels: Sequence[str], niche: str
) -> list[PromptDraft]:
    """Return the drafts of every source that answers."""
    try:
        comments = fetch_recent_comments(user_id=user_id)
    except InstagramError as error:
        logger.warning("comments_failed", user_id=str(user_id), cause=type(error).__name__)
        comments = []

    release_connection()
    urls = expand_feed_urls(settings.COACH_FEED_URLS, topic_labels=topic_labels, niche=niche)
    entries = [entry for feed in load_feed_entries(urls).values() for entry in feed]
    now = timezone.now()
    return [
        *create_comment_drafts(comments, topic_labels=topic_labels, niche=niche, now=now),
        *create_feed_drafts(entries, topic_labels=topic_labels, now=now),
    ]
