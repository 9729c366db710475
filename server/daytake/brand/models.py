from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel
from daytake.takes.models import Take

MAX_GUIDELINES_LENGTH = 5000


class BrandGuidelines(models.Model):
    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="brand_guidelines"
    )
    text = models.TextField(max_length=MAX_GUIDELINES_LENGTH, blank=True)
    updated_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Brand guidelines of user {self.pk}"


class BrandCheck(BaseModel):
    """A take's latest check. It is stale once the guidelines or the words differ from it."""

    take = models.OneToOneField(Take, on_delete=models.CASCADE, related_name="brand_check")
    # Null if no guideline could be checked.
    score = models.PositiveSmallIntegerField(null=True, blank=True)
    flags = models.JSONField(default=list)
    checked_guideline_count = models.PositiveSmallIntegerField()
    unchecked_guidelines = models.JSONField(default=list)
    checked_text = models.TextField()
    guidelines_updated_at = models.DateTimeField()
