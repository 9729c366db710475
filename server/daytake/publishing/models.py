from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from daytake.accounts.models import User
from daytake.common.models import BaseModel
from daytake.instagram.models import Channel
from daytake.publishing.failures import Failure
from daytake.takes.models import Take


class Status(models.TextChoices):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    POSTING = "posting"
    POSTED = "posted"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Step(models.TextChoices):
    """What a worker does next for a post whose status is "posting"."""

    CREATE_CONTAINER = "create_container"
    PUBLISH_CONTAINER = "publish_container"
    RECONCILE = "reconcile"


class Lease(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"


class Post(BaseModel):
    """Only `states.transition_posts` changes `status`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="posts")
    take = models.ForeignKey(Take, on_delete=models.CASCADE, related_name="posts")
    channel = models.ForeignKey(Channel, on_delete=models.CASCADE, related_name="posts")
    caption = models.TextField(blank=True)
    scheduled_at = models.DateTimeField()
    suggested = models.BooleanField(default=False)
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.DRAFT)
    error_code = models.CharField(max_length=32, choices=Failure.choices, blank=True)
    posted_at = models.DateTimeField(null=True, blank=True)
    external_id = models.CharField(max_length=64, blank=True)
    permalink = models.CharField(max_length=500, blank=True)

    # Progress while posting.
    step = models.CharField(max_length=32, choices=Step.choices, blank=True)
    # When the step is due or, while it is leased, when the lease expires.
    next_step_at = models.DateTimeField(null=True, blank=True)
    lease = models.CharField(max_length=16, choices=Lease.choices, blank=True)
    # Identifies the worker that may store the step's result.
    lease_id = models.UUIDField(null=True, blank=True)
    started_at = models.DateTimeField(null=True, blank=True)
    deadline_at = models.DateTimeField(null=True, blank=True)
    # Consecutive waits in the current step, which set the backoff.
    wait_count = models.PositiveSmallIntegerField(default=0)
    # Runs of the current step that have stored no result, such as those of a killed worker.
    unfinished_run_count = models.PositiveSmallIntegerField(default=0)
    container_id = models.CharField(max_length=64, blank=True)
    failed_container_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(status__in=Status.values), name="post_valid_status"),
            models.UniqueConstraint(
                fields=["take"], condition=~Q(status="cancelled"), name="post_one_current_per_take"
            ),
            models.UniqueConstraint(
                fields=["external_id"], condition=~Q(external_id=""), name="post_one_per_reel"
            ),
            # A new Reel can then belong to only one of the channel's posts.
            models.UniqueConstraint(
                fields=["channel"],
                condition=Q(step="reconcile"),
                name="post_one_reconciling_per_channel",
            ),
            # The dispatcher finds every posting post by next_step_at, so none can be stranded.
            models.CheckConstraint(
                condition=Q(status="posting", step__in=Step.values, next_step_at__isnull=False)
                | (~Q(status="posting") & Q(step="", lease="", next_step_at__isnull=True)),
                name="post_has_step_iff_posting",
            ),
            models.CheckConstraint(
                condition=Q(status="posted", posted_at__isnull=False)
                | (~Q(status="posted") & Q(posted_at__isnull=True, external_id="")),
                name="post_has_posted_at_iff_posted",
            ),
            models.CheckConstraint(
                condition=~Q(status="failed", error_code=""), name="post_failed_has_error_code"
            ),
        ]
        indexes = [
            models.Index(fields=["scheduled_at"], condition=Q(status="scheduled"), name="post_due"),
            models.Index(fields=["next_step_at"], condition=Q(status="posting"), name="post_step"),
            models.Index(fields=["user", "status", "scheduled_at"], name="post_by_status"),
            models.Index(
                fields=["user", "-posted_at", "-id"],
                condition=Q(status="posted"),
                name="post_posted",
            ),
            models.Index(
                fields=["posted_at"],
                condition=Q(status="posted", permalink=""),
                name="post_without_permalink",
            ),
        ]

    @property
    def channel_ids(self) -> list[str]:
        """A user has one channel for each platform, and Instagram is the only platform."""
        return [str(self.channel_id)]

    @property
    def error(self) -> str:
        return self.get_error_code_display()


class StatusChange(models.Model):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="status_changes")
    status = models.CharField(max_length=16, choices=Status.choices)
    error_code = models.CharField(max_length=32, choices=Failure.choices, blank=True)
    scheduled_at = models.DateTimeField()
    at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.post_id}: {self.status}"

    @property
    def error(self) -> str:
        return self.get_error_code_display()


class PublishAttempt(BaseModel):
    """A publish call that may have created a Reel. It is committed before the call, and the post
    is not published again while it exists."""

    post = models.OneToOneField(Post, on_delete=models.CASCADE, related_name="attempt")
    account_id = models.CharField(max_length=64)
    container_id = models.CharField(max_length=64)
    caption = models.TextField(blank=True)
    # The account's newest media before the call.
    known_media_ids = ArrayField(models.CharField(max_length=64), default=list)
    # The ErrorKind of the response. Empty if the worker stopped before it stored one.
    error_kind = models.CharField(max_length=32, blank=True)
