"""The creator's actions on posts. Locks are taken in one order: the take, then its post."""

from contextlib import suppress
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from daytake.common.errors import ApplicationError
from daytake.instagram.models import Channel
from daytake.publishing.limits import validate_scheduled_time
from daytake.publishing.models import Post, PublishAttempt, Status
from daytake.publishing.states import (
    can_transition,
    record_status_changes,
    transition_post,
    transition_posts,
)
from daytake.takes.media import is_upload_verified, retry_render
from daytake.takes.models import Take
from daytake.takes.selectors import lock_take

CONFLICTS: dict[str, tuple[str, str]] = {
    Status.DRAFT: ("upload_required", "This take hasn’t finished uploading."),
    Status.SCHEDULED: ("already_scheduled", "This take is scheduled. Cancel its post first."),
    Status.POSTING: ("already_posting", "This take is already posting."),
    Status.POSTED: ("already_posted", "This take is already on Instagram."),
    Status.CANCELLED: ("post_cancelled", "This post was cancelled. Schedule the take again."),
}


@transaction.atomic
def create_post(
    *,
    user_id: UUID,
    post_id: UUID,
    take_id: UUID,
    channel_ids: list[UUID],
    caption: str,
    scheduled_at: datetime,
    suggested: bool,
) -> Post:
    """Create a draft, scheduled at once if the take is uploaded. It replaces the take's draft or
    failed post. A repeated `post_id` returns the existing post unchanged."""
    take = lock_take(user_id=user_id, take_id=take_id)
    if existing_post := Post.objects.filter(id=post_id).first():
        if existing_post.take_id != take.id:
            raise Http404
        return existing_post

    validate_scheduled_time(scheduled_at, now=timezone.now())
    channel = _get_connected_channel(user_id=user_id, channel_ids=channel_ids)
    if replaced_post := lock_current_post(take):
        if replaced_post.status not in (Status.DRAFT, Status.FAILED):
            raise create_conflict_error(replaced_post.status)
        transition_post(replaced_post, Status.CANCELLED)

    post = Post.objects.create(
        id=post_id,
        user_id=user_id,
        take=take,
        channel=channel,
        caption=caption,
        scheduled_at=scheduled_at,
        suggested=suggested,
    )
    # An earlier post of this take may have reached Instagram unconfirmed.
    PublishAttempt.objects.filter(post__take=take).update(post=post)
    record_status_changes([post])
    if is_upload_verified(take):
        transition_post(post, Status.SCHEDULED)
    return post


@transaction.atomic
def reschedule_post(*, user_id: UUID, post_id: UUID, scheduled_at: datetime, **fields: Any) -> Post:
    """`fields` may hold `suggested` and `caption`."""
    post, take = _lock_post_and_take(user_id=user_id, post_id=post_id)
    if not can_transition(post, Status.SCHEDULED):
        raise create_conflict_error(post.status)
    validate_scheduled_time(scheduled_at, now=timezone.now())
    _get_connected_channel(user_id=user_id, channel_ids=[post.channel_id])
    if post.status != Status.DRAFT and take.media_status == Take.MediaStatus.FAILED:
        with suppress(ApplicationError):  # Without a stored file, the post waits as a draft.
            retry_render(take)
    is_ready = post.status == Status.SCHEDULED or is_upload_verified(take)
    status = Status.SCHEDULED if is_ready else Status.DRAFT
    transition_post(post, status, scheduled_at=scheduled_at, **fields)
    return post


@transaction.atomic
def retry_post(*, user_id: UUID, post_id: UUID) -> Post:
    """Make a failed post due now. A repeated call returns the post unchanged."""
    post, take = _lock_post_and_take(user_id=user_id, post_id=post_id)
    if post.status in (Status.SCHEDULED, Status.POSTING, Status.POSTED):
        return post
    if post.status != Status.FAILED:
        raise create_conflict_error(post.status)
    _get_connected_channel(user_id=user_id, channel_ids=[post.channel_id])
    retry_render(take)
    transition_post(post, Status.SCHEDULED, scheduled_at=timezone.now(), suggested=False)
    return post


@transaction.atomic
def cancel_post(*, user_id: UUID, post_id: UUID) -> Post:
    post, _ = _lock_post_and_take(user_id=user_id, post_id=post_id)
    if post.status == Status.CANCELLED:
        return post
    if not can_transition(post, Status.CANCELLED):
        raise create_conflict_error(post.status)
    transition_post(post, Status.CANCELLED)
    return post


@transaction.atomic
def cancel_pending_posts(*, user_id: UUID) -> None:
    """Cancel the posts that would go out without the creator's action."""
    posts = Post.objects.filter(user_id=user_id, status__in=[Status.DRAFT, Status.SCHEDULED])
    transition_posts(posts.select_for_update().order_by("id"), Status.CANCELLED)


def lock_current_post(take: Take) -> Post | None:
    posts = Post.objects.select_for_update().exclude(status=Status.CANCELLED)
    return posts.filter(take=take).first()


def create_conflict_error(status: str) -> ApplicationError:
    code, message = CONFLICTS[status]
    return ApplicationError(code, message, status_code=409)


def _lock_post_and_take(*, user_id: UUID, post_id: UUID) -> tuple[Post, Take]:
    takes = Take.objects.select_for_update(of=["self"])
    take = get_object_or_404(takes, user_id=user_id, posts__id=post_id)
    return Post.objects.select_for_update().get(id=post_id), take


def _get_connected_channel(*, user_id: UUID, channel_ids: list[UUID]) -> Channel:
    channel = Channel.objects.filter(user_id=user_id, state=Channel.State.CONNECTED).first()
    if channel is None or set(channel_ids) != {channel.id}:
        message = "Connect Instagram in Channels first."
        raise ApplicationError(
            "channel_not_connected", message, field_errors={"channel_ids": [message]}
        )
    return channel
