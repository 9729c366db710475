"""Limits on a post's caption and time. The app checks the same ones as the creator types."""

import re
from datetime import datetime, timedelta

from daytake.common.errors import ApplicationError

# Counted in Unicode code points, so 😀 is one character.
MAX_CAPTION_LENGTH = 2200
MAX_HASHTAG_COUNT = 30
MAX_MENTION_COUNT = 20
MIN_LEAD_TIME = timedelta(minutes=10)
MAX_LEAD_TIME = timedelta(days=30)
# A post that cannot start within this long after its time fails instead.
MAX_LATENESS = timedelta(hours=6)

HASHTAG_PATTERN = re.compile(r"#\w")
# The lookbehind excludes email addresses.
MENTION_PATTERN = re.compile(r"(?<!\w)@[A-Za-z0-9_]")


def normalize_caption(caption: str) -> str:
    return re.sub(r"\r\n?", "\n", caption).strip()


def find_caption_error(caption: str) -> str | None:
    if len(caption) > MAX_CAPTION_LENGTH:
        return f"At most {MAX_CAPTION_LENGTH:,} characters"
    if len(HASHTAG_PATTERN.findall(caption)) > MAX_HASHTAG_COUNT:
        return f"At most {MAX_HASHTAG_COUNT} hashtags"
    if len(MENTION_PATTERN.findall(caption)) > MAX_MENTION_COUNT:
        return f"At most {MAX_MENTION_COUNT} mentions"
    return None


def validate_scheduled_time(scheduled_at: datetime, *, now: datetime) -> None:
    if scheduled_at < now + MIN_LEAD_TIME:
        raise _create_time_error("too_soon", "At least 10 minutes ahead")
    if scheduled_at > now + MAX_LEAD_TIME:
        raise _create_time_error("too_far", "At most 30 days ahead")


def _create_time_error(code: str, message: str) -> ApplicationError:
    return ApplicationError(code, message, field_errors={"scheduled_at": [message]})
