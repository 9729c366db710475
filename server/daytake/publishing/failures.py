from django.db import models


class Failure(models.TextChoices):
    """Why a post failed or stayed a draft. Each label is the message for the creator."""

    RECONNECT_CHANNEL = "reconnect_channel", "Reconnect channel"
    TIME_PASSED = "time_passed", "Its time passed before the upload finished. Pick a new time."
    MISSED_TIME = (
        "missed_time",
        "This post missed its time by more than 6 hours, so we held it back. "
        "Retry to post it now, or pick a new time.",
    )
    RENDER_FAILED = "render_failed", "We couldn’t prepare this video for Instagram. Tap Retry."
    TIMED_OUT = "timed_out", "Instagram took too long to process this video. Tap Retry."
    UNAVAILABLE = "unavailable", "Instagram isn’t accepting videos right now. Retry in a while."
    UNCONFIRMED = (
        "unconfirmed",
        "Instagram didn’t confirm this post. Check Instagram first, and Retry if it isn’t there.",
    )
    QUOTA_EXCEEDED = (
        "quota_exceeded",
        "You’ve reached Instagram’s daily posting limit. Reschedule this post for tomorrow.",
    )
    VIDEO_REJECTED = (
        "video_rejected",
        "Instagram didn’t accept this video. Retry, or edit the take and schedule it again.",
    )
    COVER_REJECTED = "cover_rejected", "Instagram didn’t accept the cover. Pick another frame."
    CAPTION_REJECTED = (
        "caption_rejected",
        "Instagram didn’t accept the caption. Shorten it or use fewer tags, then reschedule.",
    )
    ACCOUNT_RESTRICTED = (
        "account_restricted",
        "Instagram has restricted your account. Open Instagram to resolve it, then Retry.",
    )
    SUSPECTED_SPAM = (
        "suspected_spam",
        "Instagram flagged this post as possible spam. "
        "Check Instagram first, and Retry if it isn’t there.",
    )
