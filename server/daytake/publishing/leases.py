"""Leases, which give each step of a post to one worker at a time.

The dispatcher marks a due step "queued". The first worker to receive it marks it "running" under
a new `lease_id`, and can write only while that identifier stands. When a lease expires, because a
message was lost or a worker died, the step is due again.

A transaction here updates a post at most once. A second update makes PostgreSQL recheck the
foreign keys, which locks the take after the post and deadlocks with Cancel and Delete.
"""

import uuid
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import connection, transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from daytake.publishing.failures import Failure
from daytake.publishing.limits import MAX_LATENESS
from daytake.publishing.models import Lease, Post, Status
from daytake.publishing.states import transition_posts

# Any number that no other PostgreSQL advisory lock of this database uses.
DISPATCHER_LOCK_ID = 7_001


class LeaseLostError(Exception):
    """The post was deleted, or its step was given to another worker."""

    def __init__(self, post: Post) -> None:
        super().__init__(f"Post {post.id} no longer has lease_id={post.lease_id}")


@transaction.atomic
def claim_due_posts() -> list[UUID]:
    """Lease the due steps and return their posts. Posts under way go before new ones."""
    if not _try_dispatcher_lock():
        return []
    now = timezone.now()
    posting = Post.objects.filter(status=Status.POSTING)
    lease_count = posting.filter(next_step_at__gt=now).exclude(lease="").count()
    capacity = max(settings.PUBLISHING_MAX_LEASE_COUNT - lease_count, 0)

    due_steps = posting.filter(next_step_at__lte=now).select_for_update(skip_locked=True)
    post_ids = list(due_steps.order_by("next_step_at").values_list("id", flat=True)[:capacity])
    Post.objects.filter(id__in=post_ids).update(
        lease=Lease.QUEUED, lease_id=None, next_step_at=_get_lease_expiry()
    )
    return post_ids + _start_due_posts(now, limit=capacity - len(post_ids))


def acquire_lease(post_id: UUID) -> Post | None:
    """Return the post if its step is queued, and None to every later delivery."""
    lease_id = uuid.uuid4()
    row_count = Post.objects.filter(id=post_id, lease=Lease.QUEUED).update(
        lease=Lease.RUNNING,
        lease_id=lease_id,
        next_step_at=_get_lease_expiry(),
        unfinished_run_count=F("unfinished_run_count") + 1,
    )
    if row_count == 0:
        return None
    posts = Post.objects.select_related("take", "channel", "attempt")
    posts = posts.defer("take__transcript", "take__cuts")
    return posts.filter(id=post_id, lease_id=lease_id).first()


def lock_leased_post(post: Post) -> None:
    if not _filter_leased_post(post).select_for_update().exists():
        raise LeaseLostError(post)


def renew_lease(post: Post, **fields: Any) -> None:
    _update_leased_post(post, next_step_at=_get_lease_expiry(), **fields)


def release_lease(post: Post, *, next_step_at: datetime, **fields: Any) -> None:
    _update_leased_post(
        post, lease="", lease_id=None, unfinished_run_count=0, next_step_at=next_step_at, **fields
    )


def _try_dispatcher_lock() -> bool:
    """Concurrent dispatchers would each count the same capacity and together exceed it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s)", [DISPATCHER_LOCK_ID])
        return bool(cursor.fetchone()[0])


def _filter_leased_post(post: Post) -> QuerySet[Post]:
    return Post.objects.filter(id=post.id, lease_id=post.lease_id)


def _update_leased_post(post: Post, **fields: Any) -> None:
    if _filter_leased_post(post).update(**fields) == 0:
        raise LeaseLostError(post)
    for name, value in fields.items():
        setattr(post, name, value)


def _start_due_posts(now: datetime, *, limit: int) -> list[UUID]:
    due_posts = Post.objects.filter(status=Status.SCHEDULED, scheduled_at__lte=now)
    posts = list(due_posts.select_for_update(skip_locked=True).order_by("scheduled_at")[:limit])
    missed_posts = [post for post in posts if now - post.scheduled_at > MAX_LATENESS]
    timely_posts = [post for post in posts if now - post.scheduled_at <= MAX_LATENESS]
    transition_posts(missed_posts, Status.FAILED, failure=Failure.MISSED_TIME)
    transition_posts(
        timely_posts, Status.POSTING, lease=Lease.QUEUED, next_step_at=_get_lease_expiry()
    )
    return [post.id for post in timely_posts]


def _get_lease_expiry() -> datetime:
    return timezone.now() + timedelta(seconds=settings.PUBLISHING_LEASE_SECONDS)
