"""Finds out whether a publish call that did not report success created a Reel.

Instagram can publish and still answer with an error, and a worker can die before it stores the
answer. Such a post is never published again until the creator asks, and then only after the same
search has found nothing.
"""

from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from daytake.instagram.client import GraphClient, Media
from daytake.instagram.errors import ErrorKind, InstagramError
from daytake.publishing.failures import Failure
from daytake.publishing.leases import renew_lease
from daytake.publishing.models import Post, PublishAttempt, Step
from daytake.publishing.outcomes import FAILURE_BY_ERROR_KIND, Failed, Outcome, Posted, Wait

CLOCK_SKEW = timedelta(seconds=30)
# How long after the publish call a Reel's timestamp can be.
MAX_PUBLISH_DELAY = timedelta(minutes=30)


def reconcile_attempt(post: Post, client: GraphClient) -> Outcome:
    attempt = post.attempt
    if attempt.account_id != client.account_id:
        # The creator has connected another account, which cannot have this Reel.
        return _conclude_unpublished(post, attempt)
    try:
        if reel := _find_reel(attempt, client):
            return Posted(reel.timestamp, reel.id, reel.permalink)
    except InstagramError as error:
        if error.requires_reconnect:
            raise
        return wait_for_reconciliation(attempt)

    if timezone.now() < _get_search_end(attempt):
        return wait_for_reconciliation(attempt)
    # Checked last, because only the listed Reel gives the post its link.
    if _is_container_published(attempt, client):
        return Posted(attempt.created_at)
    return _conclude_unpublished(post, attempt)


def wait_for_reconciliation(attempt: PublishAttempt) -> Wait:
    """The deadline applies only if Instagram keeps failing to answer the search."""
    timeout = timedelta(seconds=settings.PUBLISHING_TIMEOUT_SECONDS)
    started_at = max(_get_search_end(attempt), attempt.post.started_at or attempt.created_at)
    return Wait(Step.RECONCILE, started_at + timeout, Failure.UNCONFIRMED)


def _is_container_published(attempt: PublishAttempt, client: GraphClient) -> bool:
    try:
        return client.fetch_container(attempt.container_id).status_code == "PUBLISHED"
    except InstagramError:  # Containers cannot be read after they expire.
        return False


def _conclude_unpublished(post: Post, attempt: PublishAttempt) -> Outcome:
    if _is_retry(post):
        return _discard_attempt(post, next_step=Step.CREATE_CONTAINER)
    if attempt.error_kind == ErrorKind.NOT_READY:
        # The only answer that rules out a Reel. The same container is published again.
        return _discard_attempt(post, next_step=Step.PUBLISH_CONTAINER)
    return Failed(FAILURE_BY_ERROR_KIND.get(attempt.error_kind, Failure.UNCONFIRMED))


def _is_retry(post: Post) -> bool:
    """Return whether the creator scheduled the post anew, which clears its `container_id`."""
    return post.attempt.container_id != post.container_id


@transaction.atomic
def _discard_attempt(post: Post, *, next_step: Step) -> Wait:
    renew_lease(post, step=next_step)
    post.attempt.delete()
    timeout = timedelta(seconds=settings.PUBLISHING_TIMEOUT_SECONDS)
    return Wait(next_step, post.deadline_at or timezone.now() + timeout, Failure.TIMED_OUT)


def _find_reel(attempt: PublishAttempt, client: GraphClient) -> Media | None:
    media = client.fetch_media_between(
        since=attempt.created_at - CLOCK_SKEW, until=attempt.created_at + MAX_PUBLISH_DELAY
    )
    other_posts = Post.objects.filter(external_id__in=[item.id for item in media])
    excluded_ids = {
        *attempt.known_media_ids,
        *other_posts.exclude(external_id="").values_list("external_id", flat=True),
    }
    new_reels = [item for item in media if item.is_reel and item.id not in excluded_ids]

    # Instagram can drop the caption, and may change its whitespace.
    same_caption = [reel for reel in new_reels if reel.caption.split() == attempt.caption.split()]
    no_caption = [reel for reel in new_reels if not reel.caption]
    return min(same_caption or no_caption, key=lambda reel: reel.timestamp, default=None)


def _get_search_end(attempt: PublishAttempt) -> datetime:
    return attempt.created_at + timedelta(seconds=settings.PUBLISHING_RECONCILE_SECONDS)
