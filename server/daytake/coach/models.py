from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel
from daytake.profiles.models import Topic


class Prompt(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="prompts")
    topic = models.ForeignKey(Topic, on_delete=models.SET_NULL, null=True, related_name="prompts")
    question = models.CharField(max_length=300)


class Activity(BaseModel):
    class Kind(models.TextChoices):
        PROMPT_SHOWN = "prompt_shown"
        PROMPT_DISMISSED = "prompt_dismissed"
        TAKE_RECORDED = "take_recorded"
        POST_PUBLISHED = "post_published"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="activities")
    kind = models.CharField(max_length=32, choices=Kind.choices)
    ref_id = models.UUIDField()
    at = models.DateTimeField()
