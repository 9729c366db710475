from django.db import models

from daytake.takes.models import Take


class Transcription(models.Model):
    """The engine's job and result for a take. `Take.status` holds the job's progress."""

    take = models.OneToOneField(
        Take, on_delete=models.CASCADE, primary_key=True, related_name="transcription"
    )
    # The uploaded audio in media storage. Empty once the job has ended.
    audio_key = models.CharField(max_length=200, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # True from a worker's claim until the job ends or its lease expires.
    is_claimed = models.BooleanField(default=False)
    # Set while the job is queued or running.
    lease_expires_at = models.DateTimeField(null=True, blank=True)

    words = models.JSONField(default=list)
    silences = models.JSONField(default=list)
    levels = models.JSONField(default=list)

    class Meta:
        indexes = [
            models.Index(
                name="transcription_lease",
                fields=["lease_expires_at"],
                condition=models.Q(lease_expires_at__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"Transcription of take {self.pk}"
