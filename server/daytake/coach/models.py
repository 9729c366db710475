from django.contrib.postgres.fields import ArrayField
from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel
from daytake.profiles.models import Topic

MAX_QUESTION_LENGTH = 300


class Prompt(BaseModel):
    class Type(models.TextChoices):
        HOT = "hot"
        SLOW = "slow"

    class Status(models.TextChoices):
        NEW = "new"
        SAVED = "saved"
        DISMISSED = "dismissed"
        USED = "used"

    class Source(models.TextChoices):
        COMMENTS = "comments"
        FEED = "feed"
        NOTES = "notes"
        TOPIC = "topic"
        TAKE = "take"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="prompts")
    type = models.CharField(max_length=8, choices=Type.choices, default=Type.SLOW)
    question = models.CharField(max_length=MAX_QUESTION_LENGTH)
    talking_points = ArrayField(models.CharField(max_length=80), default=list)
    topic = models.ForeignKey(Topic, on_delete=models.SET_NULL, null=True, related_name="prompts")
    # A copy of the topic's label, which outlives the topic. Blank if no topic matches.
    topic_label = models.TextField(blank=True)
    category = models.CharField(max_length=32)
    # The built-in template that produced the question; blank for any other origin.
    template = models.TextField(blank=True)
    source = models.CharField(max_length=16, choices=Source.choices, default=Source.TOPIC)
    context = models.TextField(blank=True)
    source_summary = models.TextField(blank=True)
    asked_at = models.DateTimeField(null=True)
    ask_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(null=True)
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.NEW)
    status_changed_at = models.DateTimeField(null=True)
    # The Feed lists the highest rank first.
    rank = models.PositiveIntegerField(default=0)
    reason = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                name="prompt_feed",
                fields=["user", "type", "-rank"],
                condition=models.Q(status__in=["new", "saved"]),
            ),
            models.Index(
                name="prompt_hot_expiry",
                fields=["user", "expires_at"],
                condition=models.Q(type="hot"),
            ),
            models.Index(
                name="prompt_saved",
                fields=["user", "-status_changed_at"],
                condition=models.Q(status="saved"),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="prompt_expires_only_if_hot",
                condition=models.Q(type="hot", expires_at__isnull=False)
                | models.Q(type="slow", expires_at__isnull=True),
            )
        ]


class Activity(BaseModel):
    class Kind(models.TextChoices):
        PROMPT_SHOWN = "prompt_shown"
        PROMPT_DISMISSED = "prompt_dismissed"
        TAKE_RECORDED = "take_recorded"
        POST_PUBLISHED = "post_published"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="activities")
    kind = models.CharField(max_length=32, choices=Kind.choices)
    # The prompt, take or post. It is not a foreign key, so that the row outlives a deleted take.
    ref_id = models.UUIDField()
    prompt = models.ForeignKey(
        Prompt, on_delete=models.SET_NULL, null=True, related_name="activities"
    )
    at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(name="activity_recent", fields=["user", "-at"]),
            models.Index(
                name="activity_takes",
                fields=["user", "at"],
                condition=models.Q(kind="take_recorded"),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="activity_unique_unless_shown",
                fields=["user", "kind", "ref_id"],
                condition=~models.Q(kind="prompt_shown"),
            )
        ]


class GenerationState(models.Model):
    """When prompts were last generated. Its row lock serialises a user's generations."""

    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="generation_state"
    )
    started_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.user_id)
