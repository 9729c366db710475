"""Sample posts, taken through the real state machine and then backdated."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from daytake.coach.activity import log_post_published
from daytake.instagram.models import Channel
from daytake.publishing.failures import Failure
from daytake.publishing.models import Post, Status
from daytake.publishing.states import record_status_changes, transition_post
from daytake.takes.models import Take
from dev.instagram_simulator.models import Reel

REVIEW_DURATION = timedelta(minutes=4)
UPLOAD_DURATION = timedelta(seconds=40)
POSTING_DURATION = timedelta(seconds=35)


@transaction.atomic
def seed_post(
    *,
    take: Take,
    status: Status,
    scheduled_at: datetime,
    caption: str | None = None,
    failure: Failure = Failure.TIMED_OUT,
) -> Post:
    """Give `take` a post in `status`. Its user needs a channel from `seed_channel`.

    A scheduled or posting post is published by the workers like any other, so its take must be
    rendered. `failure` applies to a failed post.
    """
    channel = Channel.objects.get(user_id=take.user_id)
    confirmed_at = min(
        take.created_at + REVIEW_DURATION,
        scheduled_at - timedelta(hours=1),
        timezone.now() - UPLOAD_DURATION,
    )
    post = Post.objects.create(
        user_id=take.user_id,
        take=take,
        channel=channel,
        caption=take.question if caption is None else caption,
        scheduled_at=scheduled_at,
        created_at=confirmed_at,
    )
    record_status_changes([post])

    if status != Status.DRAFT:
        transition_post(post, Status.SCHEDULED)
    if status in (Status.POSTING, Status.POSTED, Status.FAILED):
        transition_post(post, Status.POSTING)
    if status == Status.POSTED:
        _mark_posted(post, posted_at=scheduled_at + POSTING_DURATION)
    elif status == Status.FAILED:
        transition_post(post, Status.FAILED, failure=failure)
    elif status == Status.CANCELLED:
        transition_post(post, Status.CANCELLED)

    _backdate_history(post)
    return post


def _mark_posted(post: Post, *, posted_at: datetime) -> None:
    reel = Reel.objects.create(
        account_id=post.channel.account_id,
        timestamp=posted_at,
        caption=post.caption,
        video_key=post.take.rendered_key,
        thumb_offset=post.take.rendered_cover_time_ms,
    )
    transition_post(
        post, Status.POSTED, posted_at=posted_at, external_id=reel.id, permalink=reel.permalink
    )
    log_post_published(
        user_id=post.user_id, post_id=post.id, prompt_id=post.take.prompt_id, at=posted_at
    )


def _backdate_history(post: Post) -> None:
    time_by_status = {
        Status.DRAFT: post.created_at,
        Status.SCHEDULED: post.created_at + UPLOAD_DURATION,
        Status.POSTING: post.scheduled_at,
        Status.POSTED: post.scheduled_at + POSTING_DURATION,
        Status.FAILED: post.scheduled_at + POSTING_DURATION,
    }
    for status, time in time_by_status.items():
        post.status_changes.filter(status=status).update(at=time)
