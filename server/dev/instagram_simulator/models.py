import secrets

from django.conf import settings
from django.db import models
from django.utils import timezone

from daytake.accounts.models import User


def generate_id() -> str:
    return str(17_000_000_000_000_000 + secrets.randbelow(10**15))


class Outcome(models.TextChoices):
    """What happens to an account's next container."""

    SUCCESS = "success", "Publishes normally"
    REVOKED = "revoked", "Token was revoked"
    QUOTA_EXCEEDED = "quota_exceeded", "Daily limit reached"
    RESTRICTED = "restricted", "Account is restricted"
    RATE_LIMITED = "rate_limited", "Rate limited once"
    OUTAGE = "outage", "Outage page once"
    DOWNLOAD_FAILED = "download_failed", "Download times out once"
    VIDEO_REJECTED = "video_rejected", "Video is rejected"
    STUCK_PROCESSING = "stuck_processing", "Never finishes processing"
    NOT_READY = "not_ready", "Not ready at the first publish call"
    PUBLISH_FAILED = "publish_failed", "Publish call fails"
    RESPONSE_LOST = "response_lost", "Publishes, but the answer is lost"
    SPAM_BUT_PUBLISHED = "spam_but_published", "Publishes, but answers “spam”"
    CAPTION_DROPPED = "caption_dropped", "Publishes without the caption"


class Account(models.Model):
    id = models.CharField(primary_key=True, max_length=20, default=generate_id)
    app_scoped_id = models.CharField(max_length=20, default=generate_id)
    # Each Daytake user has their own accounts, so that parallel tests share no state.
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    username = models.CharField(max_length=30)
    is_professional = models.BooleanField(default=True)
    # Incrementing this revokes every token issued so far.
    token_generation = models.PositiveIntegerField(default=0)
    next_outcome = models.CharField(max_length=32, choices=Outcome.choices, default=Outcome.SUCCESS)

    def __str__(self) -> str:
        return f"@{self.username}"


class Container(models.Model):
    id = models.CharField(primary_key=True, max_length=20, default=generate_id)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="containers")
    created_at = models.DateTimeField(default=timezone.now)
    caption = models.TextField(blank=True)
    thumb_offset = models.PositiveIntegerField(default=0)
    video_key = models.CharField(max_length=200, blank=True)
    outcome = models.CharField(max_length=32, choices=Outcome.choices)
    status_code = models.CharField(max_length=16)
    error_subcode = models.PositiveIntegerField(default=0)
    publish_call_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Container {self.id}"


class Reel(models.Model):
    id = models.CharField(primary_key=True, max_length=20, default=generate_id)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="reels")
    timestamp = models.DateTimeField(default=timezone.now)
    # When the Reel starts to appear in the account's media list.
    listed_at = models.DateTimeField(default=timezone.now)
    caption = models.TextField(blank=True)
    thumb_offset = models.PositiveIntegerField(default=0)
    # Empty for the Reels that an account starts with, which exist to carry comments.
    video_key = models.CharField(max_length=200, blank=True)

    def __str__(self) -> str:
        return f"Reel {self.id}"

    @property
    def permalink(self) -> str:
        return f"{settings.PUBLIC_URL}/dev/instagram/reels/{self.id}"
