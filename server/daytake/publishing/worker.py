"""Runs one step of a post and stores its outcome."""

from datetime import timedelta
from uuid import UUID

import structlog
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from daytake.coach.activity import log_post_published
from daytake.instagram.channels import create_graph_client, revoke_channel
from daytake.instagram.errors import InstagramError
from daytake.publishing import steps
from daytake.publishing.failures import Failure
from daytake.publishing.leases import LeaseLostError, acquire_lease, lock_leased_post, release_lease
from daytake.publishing.limits import MAX_LATENESS
from daytake.publishing.models import Post, Status, Step
from daytake.publishing.outcomes import Failed, Outcome, Posted, Wait
from daytake.publishing.reconciliation import reconcile_attempt
from daytake.publishing.states import transition_post

logger = structlog.get_logger(__name__)

MAX_UNFINISHED_RUN_COUNT = 5
MAX_BACKOFF_SECONDS = 60
# Lets a post that started just within MAX_LATENESS finish.
LATENESS_MARGIN = timedelta(minutes=15)

FUNCTION_BY_STEP = {
    Step.CREATE_CONTAINER: steps.create_container,
    Step.PUBLISH_CONTAINER: steps.publish_container,
    Step.RECONCILE: reconcile_attempt,
}


def run_step(*, post_id: UUID) -> None:
    """An unexpected exception leaves the lease to expire, as a killed worker does."""
    post = acquire_lease(post_id)
    if post is None:
        return
    try:
        store_outcome(post, _execute_step(post))
    except LeaseLostError:
        logger.warning("step_result_discarded", post_id=str(post.id))


def _execute_step(post: Post) -> Outcome:
    is_reconciling = post.step == Step.RECONCILE
    if post.unfinished_run_count > MAX_UNFINISHED_RUN_COUNT:
        return Failed(Failure.UNCONFIRMED if is_reconciling else Failure.UNAVAILABLE)
    if not post.channel.is_connected:
        return Failed(Failure.RECONNECT_CHANNEL)
    if not is_reconciling and timezone.now() > post.scheduled_at + MAX_LATENESS + LATENESS_MARGIN:
        return Failed(Failure.MISSED_TIME)

    try:
        return FUNCTION_BY_STEP[Step(post.step)](post, create_graph_client(post.channel))
    except InstagramError as error:
        logger.warning("step_failed", post_id=str(post.id), step=post.step, reason=str(error))
        if error.requires_reconnect:
            revoke_channel(post.channel)
        return steps.handle_error(post, error)


def store_outcome(post: Post, outcome: Outcome) -> None:
    match outcome:
        case Posted():
            _mark_posted(post, outcome)
        case Wait() if timezone.now() < outcome.deadline_at:
            _schedule_step(post, outcome)
        case Wait() | Failed():
            _mark_failed(post, outcome.failure)


def _schedule_step(post: Post, wait: Wait) -> None:
    wait_count = post.wait_count if wait.step == post.step else 0
    delay_seconds = min(settings.PUBLISHING_BACKOFF_SECONDS * 2**wait_count, MAX_BACKOFF_SECONDS)
    release_lease(
        post,
        step=wait.step,
        next_step_at=min(timezone.now() + timedelta(seconds=delay_seconds), wait.deadline_at),
        wait_count=wait_count + 1,
        deadline_at=post.deadline_at,
        container_id=post.container_id,
        failed_container_count=post.failed_container_count,
    )


@transaction.atomic
def _mark_posted(post: Post, outcome: Posted) -> None:
    lock_leased_post(post)
    transition_post(
        post,
        Status.POSTED,
        posted_at=outcome.posted_at,
        external_id=outcome.media_id,
        permalink=outcome.permalink,
    )
    log_post_published(
        user_id=post.user_id, post_id=post.id, prompt_id=post.take.prompt_id, at=outcome.posted_at
    )


@transaction.atomic
def _mark_failed(post: Post, failure: Failure) -> None:
    lock_leased_post(post)
    transition_post(post, Status.FAILED, failure=failure)
