"""Classifies Graph API errors by code. Their `type` and HTTP status say nothing reliable."""

import re
from enum import StrEnum


class ErrorKind(StrEnum):
    TOKEN_INVALID = "token_invalid"
    PERMISSION_MISSING = "permission_missing"
    NOT_READY = "not_ready"
    CONTAINER_UNUSABLE = "container_unusable"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXCEEDED = "quota_exceeded"
    VIDEO_REJECTED = "video_rejected"
    COVER_REJECTED = "cover_rejected"
    CAPTION_REJECTED = "caption_rejected"
    ACCOUNT_RESTRICTED = "account_restricted"
    SUSPECTED_SPAM = "suspected_spam"
    # A timeout, an outage or an undocumented code. The request may have taken effect.
    UNKNOWN = "unknown"


KIND_BY_SUBCODE = {
    2207001: ErrorKind.CONTAINER_UNUSABLE,  # Server error.
    2207003: ErrorKind.CONTAINER_UNUSABLE,  # Download timeout.
    2207006: ErrorKind.CONTAINER_UNUSABLE,  # Media not found.
    2207008: ErrorKind.CONTAINER_UNUSABLE,  # Container not found.
    2207020: ErrorKind.CONTAINER_UNUSABLE,  # Expired.
    2207032: ErrorKind.CONTAINER_UNUSABLE,  # Creation failed.
    2207052: ErrorKind.CONTAINER_UNUSABLE,  # video_url unreachable.
    2207053: ErrorKind.CONTAINER_UNUSABLE,  # Upload failed.
    2207010: ErrorKind.CAPTION_REJECTED,
    2207040: ErrorKind.CAPTION_REJECTED,
    2207026: ErrorKind.VIDEO_REJECTED,
    2207027: ErrorKind.NOT_READY,
    2207042: ErrorKind.QUOTA_EXCEEDED,
    2207050: ErrorKind.ACCOUNT_RESTRICTED,
    2207051: ErrorKind.SUSPECTED_SPAM,
    2207057: ErrorKind.COVER_REJECTED,
}
KIND_BY_CODE = {
    **dict.fromkeys([102, 190], ErrorKind.TOKEN_INVALID),
    **dict.fromkeys([10, *range(200, 300)], ErrorKind.PERMISSION_MISSING),
    **dict.fromkeys([4, 17, 32, 341, 613, 80002], ErrorKind.RATE_LIMITED),
}
SUBCODE_PATTERN = re.compile(r"\b2207\d{3}\b")


class InstagramError(Exception):
    """A failed call. The message holds no token, URL or text of the creator."""

    def __init__(self, kind: ErrorKind, detail: str) -> None:
        super().__init__(f"Instagram request failed: kind={kind}, {detail}")
        self.kind = kind

    @property
    def requires_reconnect(self) -> bool:
        return self.kind in (ErrorKind.TOKEN_INVALID, ErrorKind.PERMISSION_MISSING)


def classify_error(*, code: int, subcode: int) -> ErrorKind:
    return KIND_BY_SUBCODE.get(subcode) or KIND_BY_CODE.get(code, ErrorKind.UNKNOWN)


def classify_container_status(status: str) -> ErrorKind:
    """Classify the `status` text of a failed container, which may contain a subcode."""
    match = SUBCODE_PATTERN.search(status)
    subcode = int(match[0]) if match else 0
    return KIND_BY_SUBCODE.get(subcode, ErrorKind.CONTAINER_UNUSABLE)
