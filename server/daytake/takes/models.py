from django.db import models

from daytake.accounts.models import User
from daytake.coach.models import Prompt
from daytake.common.models import BaseModel


class CaptionStyle(models.TextChoices):
    CLEAN = "clean"
    BOLD = "bold"
    BOXED = "boxed"


class Take(BaseModel):
    class Status(models.TextChoices):
        """Progress of the transcription."""

        RECORDED = "recorded"
        PROCESSING = "processing"
        READY = "ready"
        FAILED = "failed"

    class MediaStatus(models.TextChoices):
        NONE = "none"
        UPLOADING = "uploading"
        RENDERING = "rendering"
        RENDERED = "rendered"
        FAILED = "failed"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="takes")
    prompt = models.ForeignKey(Prompt, on_delete=models.SET_NULL, null=True, related_name="takes")
    question = models.CharField(max_length=300, blank=True)
    duration_sec = models.FloatField()
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.RECORDED)

    # The edit. Its times refer to the original recording.
    transcript = models.JSONField(default=list)
    cuts = models.JSONField(default=list)
    captions_on = models.BooleanField(default=True)
    caption_style = models.CharField(
        max_length=16, choices=CaptionStyle.choices, default=CaptionStyle.BOLD
    )
    cover_time_ms = models.PositiveIntegerField(default=0)

    media_status = models.CharField(
        max_length=16, choices=MediaStatus.choices, default=MediaStatus.NONE
    )
    media_error = models.CharField(max_length=300, blank=True)
    rendered_key = models.CharField(max_length=200, blank=True)
    cover_key = models.CharField(max_length=200, blank=True)
    # The cover frame's time in the rendered file, after cuts.
    rendered_cover_time_ms = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="take_user_newest")]


class DeletedTake(BaseModel):
    """The identifier of a deleted take, which a phone that still has its video must not reuse."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="deleted_takes")

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="deleted_take_user_newest")]


class Upload(BaseModel):
    """A take's exported file and what to draw on it. Its times refer to that file."""

    take = models.OneToOneField(Take, on_delete=models.CASCADE, related_name="upload")
    # Chosen by the app for each exported file, so that an unchanged edit is uploaded once.
    export_id = models.UUIDField()
    size_bytes = models.PositiveIntegerField()
    caption_style = models.CharField(max_length=16, choices=CaptionStyle.choices)
    caption_pages = models.JSONField(default=list)
    cover_time_ms = models.PositiveIntegerField()

    target_expires_at = models.DateTimeField()
    # When the sweep next looks for the object or restarts the render. Null once the render ends.
    next_check_at = models.DateTimeField(null=True)
    render_attempt_count = models.PositiveSmallIntegerField(default=0)
    render_lease_expires_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_check_at"],
                condition=models.Q(next_check_at__isnull=False),
                name="upload_next_check",
            )
        ]
