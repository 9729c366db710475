"""The steps that take a post to Instagram. Each runs under a lease, outside any transaction."""

from datetime import timedelta

import structlog
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone

from daytake.instagram.client import GraphClient
from daytake.instagram.errors import ErrorKind, InstagramError, classify_container_status
from daytake.publishing.failures import Failure
from daytake.publishing.leases import renew_lease
from daytake.publishing.models import Post, PublishAttempt, Step
from daytake.publishing.outcomes import FAILURE_BY_ERROR_KIND, Failed, Outcome, Posted, Wait
from daytake.publishing.reconciliation import reconcile_attempt, wait_for_reconciliation
from daytake.takes.media import get_video_url
from daytake.takes.models import Take

logger = structlog.get_logger(__name__)

RENDER_TIMEOUT = timedelta(hours=1)
VIDEO_URL_LIFETIME_SECONDS = 6 * 60 * 60
MAX_FAILED_CONTAINER_COUNT = 3
KNOWN_MEDIA_COUNT = 10


def create_container(post: Post, client: GraphClient) -> Outcome:
    if hasattr(post, "attempt"):
        return _reconcile_earlier_attempt(post, client)
    if post.take.media_status == Take.MediaStatus.RENDERING:
        assert post.started_at is not None
        return Wait(Step.CREATE_CONTAINER, post.started_at + RENDER_TIMEOUT, Failure.RENDER_FAILED)
    video_url = get_video_url(post.take, VIDEO_URL_LIFETIME_SECONDS)
    if video_url is None:
        return Failed(Failure.RENDER_FAILED)

    post.container_id = client.create_container(
        video_url=video_url, caption=post.caption, cover_time_ms=post.take.rendered_cover_time_ms
    )
    post.deadline_at = None  # Each container gets the whole timeout.
    return _wait_for_instagram(post, Step.PUBLISH_CONTAINER, Failure.TIMED_OUT)


def publish_container(post: Post, client: GraphClient) -> Outcome:
    container = client.fetch_container(post.container_id)
    if container.status_code == "IN_PROGRESS":
        return _wait_for_instagram(post, Step.PUBLISH_CONTAINER, Failure.TIMED_OUT)
    if container.status_code == "PUBLISHED":
        return Posted(timezone.now())
    if container.status_code != "FINISHED":
        kind = classify_container_status(container.status)
        raise InstagramError(kind, f"status_code={container.status_code}")

    attempt = _record_attempt(post, client)
    if attempt is None:
        return _wait_for_instagram(post, Step.PUBLISH_CONTAINER, Failure.UNAVAILABLE)
    try:
        media_id = client.publish_container(post.container_id)
    except InstagramError as error:
        logger.warning("publish_unconfirmed", post_id=str(post.id), reason=str(error))
        PublishAttempt.objects.filter(id=attempt.id).update(error_kind=error.kind)
        return wait_for_reconciliation(attempt)
    return Posted(timezone.now(), media_id, fetch_permalink(client, media_id))


def handle_error(post: Post, error: InstagramError) -> Outcome:
    """Return the outcome of a call other than the publish call."""
    if failure := FAILURE_BY_ERROR_KIND.get(error.kind):
        return Failed(failure)
    if error.kind != ErrorKind.CONTAINER_UNUSABLE:
        return _wait_for_instagram(post, Step(post.step), Failure.UNAVAILABLE)
    post.failed_container_count += 1
    if post.failed_container_count >= MAX_FAILED_CONTAINER_COUNT:
        return Failed(Failure.UNAVAILABLE)
    return _wait_for_instagram(post, Step.CREATE_CONTAINER, Failure.UNAVAILABLE)


def fetch_permalink(client: GraphClient, media_id: str) -> str:
    """Return "" on any error: the Reel is published, and a periodic task fetches the link later."""
    try:
        return client.fetch_media(media_id).permalink
    except InstagramError:
        return ""


def _record_attempt(post: Post, client: GraphClient) -> PublishAttempt | None:
    """Commit the attempt, after which a crash resumes in reconciliation.

    Return None while another post of the channel is publishing.
    """
    known_media = client.fetch_newest_media(limit=KNOWN_MEDIA_COUNT)
    try:
        with transaction.atomic():
            renew_lease(post, step=Step.RECONCILE, wait_count=0)
            return PublishAttempt.objects.create(
                post=post,
                account_id=client.account_id,
                container_id=post.container_id,
                caption=post.caption,
                known_media_ids=[media.id for media in known_media],
            )
    except IntegrityError:
        return None


def _reconcile_earlier_attempt(post: Post, client: GraphClient) -> Outcome:
    try:
        with transaction.atomic():
            renew_lease(post, step=Step.RECONCILE)
    except IntegrityError:  # Another post of the channel is publishing.
        return _wait_for_instagram(post, Step.CREATE_CONTAINER, Failure.UNAVAILABLE)
    return reconcile_attempt(post, client)


def _wait_for_instagram(post: Post, step: Step, failure: Failure) -> Wait:
    """The first such wait starts the deadline, so time spent on the render does not count."""
    if post.deadline_at is None:
        post.deadline_at = timezone.now() + timedelta(seconds=settings.PUBLISHING_TIMEOUT_SECONDS)
    return Wait(step, post.deadline_at, failure)
