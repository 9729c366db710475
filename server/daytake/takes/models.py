from django.db import models

from daytake.accounts.models import User
from daytake.coach.models import Prompt
from daytake.common.models import BaseModel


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
    media_status = models.CharField(
        max_length=16, choices=MediaStatus.choices, default=MediaStatus.NONE
    )
    media_error = models.CharField(max_length=300, blank=True)
    rendered_key = models.CharField(max_length=200, blank=True)
    cover_key = models.CharField(max_length=200, blank=True)
    # The cover frame's time in the rendered file, after cuts.
    rendered_cover_time_ms = models.PositiveIntegerField(default=0)
