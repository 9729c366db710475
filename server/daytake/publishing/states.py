"""The post state machine. Every status change goes through `transition_posts`."""

from collections.abc import Iterable
from typing import Any

from django.utils import timezone

from daytake.common.events import publish_change
from daytake.publishing.failures import Failure
from daytake.publishing.models import Post, Status, StatusChange, Step

TRANSITIONS: dict[str, set[Status]] = {
    Status.DRAFT: {Status.DRAFT, Status.SCHEDULED, Status.CANCELLED},
    Status.SCHEDULED: {Status.SCHEDULED, Status.POSTING, Status.FAILED, Status.CANCELLED},
    Status.POSTING: {Status.POSTED, Status.FAILED},
    Status.FAILED: {Status.DRAFT, Status.SCHEDULED, Status.CANCELLED},
    Status.POSTED: set(),
    Status.CANCELLED: set(),
}

NO_PROGRESS: dict[str, Any] = {
    "step": "",
    "next_step_at": None,
    "lease": "",
    "lease_id": None,
    "started_at": None,
    "deadline_at": None,
    "wait_count": 0,
    "unfinished_run_count": 0,
    "container_id": "",
    "failed_container_count": 0,
}


class InvalidTransitionError(Exception):
    pass


def can_transition(post: Post, status: Status) -> bool:
    return status in TRANSITIONS[post.status]


def transition_post(
    post: Post, status: Status, *, failure: Failure | None = None, **fields: Any
) -> None:
    transition_posts([post], status, failure=failure, **fields)


def transition_posts(
    posts: Iterable[Post], status: Status, *, failure: Failure | None = None, **fields: Any
) -> None:
    """Set `status` and `fields` on `posts`, whose row locks the caller's transaction holds."""
    posts = list(posts)
    now = timezone.now()
    values = {**NO_PROGRESS, "status": status, "error_code": failure or ""}
    if status == Status.POSTING:
        values |= {"step": Step.CREATE_CONTAINER, "started_at": now, "next_step_at": now}
    values |= fields

    for post in posts:
        if not can_transition(post, status):
            raise InvalidTransitionError(f"Post {post.id} cannot go from {post.status} to {status}")
        for name, value in values.items():
            setattr(post, name, value)

    Post.objects.filter(id__in=[post.id for post in posts]).update(**values)
    record_status_changes(posts)


def record_status_changes(posts: list[Post]) -> None:
    """Append the current status of `posts` to their history and notify their users' devices."""
    now = timezone.now()
    StatusChange.objects.bulk_create(
        StatusChange(
            post=post,
            status=post.status,
            error_code=post.error_code,
            scheduled_at=post.scheduled_at,
            at=now,
        )
        for post in posts
    )
    for user_id in {post.user_id for post in posts}:
        publish_change(user_id=user_id, resource="posts")
