"""What happens to posts when their take, channel or account changes.

Each function runs in the transaction of that change, which holds the changed row's lock.
"""

from uuid import UUID

from django.utils import timezone

from daytake.common.events import publish_change
from daytake.instagram.models import Channel
from daytake.publishing.failures import Failure
from daytake.publishing.models import Post, PublishAttempt, Status
from daytake.publishing.services import create_conflict_error, lock_current_post
from daytake.publishing.states import can_transition, transition_post, transition_posts
from daytake.takes.models import Take


def schedule_draft(*, take: Take) -> None:
    """Schedule the draft of a take whose upload has been verified."""
    post = lock_current_post(take)
    if post is None or post.status != Status.DRAFT:
        return
    if post.scheduled_at <= timezone.now():
        transition_post(post, Status.DRAFT, failure=Failure.TIME_PASSED)
    elif not post.channel.is_connected:
        transition_post(post, Status.DRAFT, failure=Failure.RECONNECT_CHANNEL)
    else:
        transition_post(post, Status.SCHEDULED)


def fail_unrendered_post(*, take: Take) -> None:
    """Report a failed render at once, so that the creator can act before the post is due."""
    if take.media_status != Take.MediaStatus.FAILED:
        return
    post = lock_current_post(take)
    if post and post.status == Status.SCHEDULED:
        transition_post(post, Status.FAILED, failure=Failure.RENDER_FAILED)


def validate_media_change(*, take: Take) -> None:
    post = lock_current_post(take)
    if post and post.status in (Status.SCHEDULED, Status.POSTING):
        raise create_conflict_error(post.status)


def cancel_before_deletion(*, take: Take) -> None:
    post = lock_current_post(take)
    if post is None:
        return
    if post.status == Status.POSTING:
        raise create_conflict_error(post.status)
    if can_transition(post, Status.CANCELLED):
        transition_post(post, Status.CANCELLED)
    else:
        publish_change(user_id=post.user_id, resource="posts")


def fail_channel_posts(*, channel: Channel) -> None:
    posts = channel.posts.filter(status=Status.SCHEDULED).select_for_update().order_by("id")
    transition_posts(posts, Status.FAILED, failure=Failure.RECONNECT_CHANNEL)


def delete_instagram_data(*, channel: Channel) -> None:
    channel.posts.filter(status=Status.POSTED).update(external_id="", permalink="")
    # Attempts of unconfirmed posts stay: without them, Retry could post a take twice.
    PublishAttempt.objects.filter(post__channel=channel, post__status=Status.POSTED).delete()
    publish_change(user_id=channel.user_id, resource="posts")


def stop_account_posts(*, user_id: UUID) -> None:
    """Take the leases of the account's posts, so that no worker writes during the cascade."""
    # Takes first, which is the lock order of every other writer.
    list(Take.objects.select_for_update().filter(user_id=user_id).values_list("id"))
    Post.objects.filter(user_id=user_id).update(lease_id=None)
