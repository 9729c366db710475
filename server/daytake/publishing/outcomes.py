"""The results of a step."""

from dataclasses import dataclass
from datetime import datetime

from daytake.instagram.errors import ErrorKind
from daytake.publishing.failures import Failure
from daytake.publishing.models import Step


@dataclass(frozen=True)
class Posted:
    """`media_id` is empty if Instagram confirmed the container but has not listed its Reel."""

    posted_at: datetime
    media_id: str = ""
    permalink: str = ""


@dataclass(frozen=True)
class Failed:
    failure: Failure


@dataclass(frozen=True)
class Wait:
    """Run `step` after a backoff, or fail with `failure` if `deadline_at` has passed."""

    step: Step
    deadline_at: datetime
    failure: Failure


Outcome = Posted | Failed | Wait

# Errors that waiting does not resolve.
FAILURE_BY_ERROR_KIND: dict[str, Failure] = {
    ErrorKind.TOKEN_INVALID: Failure.RECONNECT_CHANNEL,
    ErrorKind.PERMISSION_MISSING: Failure.RECONNECT_CHANNEL,
    ErrorKind.QUOTA_EXCEEDED: Failure.QUOTA_EXCEEDED,
    ErrorKind.VIDEO_REJECTED: Failure.VIDEO_REJECTED,
    ErrorKind.COVER_REJECTED: Failure.COVER_REJECTED,
    ErrorKind.CAPTION_REJECTED: Failure.CAPTION_REJECTED,
    ErrorKind.ACCOUNT_RESTRICTED: Failure.ACCOUNT_RESTRICTED,
    ErrorKind.SUSPECTED_SPAM: Failure.SUSPECTED_SPAM,
}
