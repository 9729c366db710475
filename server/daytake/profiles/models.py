from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel

MAX_TOPIC_COUNT = 30


class Profile(BaseModel):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="profile")
    display_name = models.CharField(max_length=60)
    niche = models.CharField(max_length=60)
    experience_notes = models.TextField(max_length=2000, blank=True)
    reminder_time = models.TimeField(null=True, blank=True)
    timezone = models.CharField(max_length=64)


class Topic(BaseModel):
    class Source(models.TextChoices):
        SUGGESTED = "suggested"
        CUSTOM = "custom"

    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="topics")
    label = models.CharField(max_length=40)
    source = models.CharField(max_length=16, choices=Source.choices)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["profile", "label"], name="unique_topic_label"),
        ]
