"""Creates and publishes containers, with Meta's limits and the account's injected outcome."""

import re
from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from dev.instagram_simulator.grants import revoke_tokens
from dev.instagram_simulator.models import Account, Container, Outcome, Reel
from dev.instagram_simulator.responses import GraphError, OutageError
from dev.instagram_simulator.videos import VideoError, fetch_video

DAY = timedelta(days=1)
DAILY_REEL_QUOTA = 50
DAILY_CONTAINER_QUOTA = 400
# How long a Reel that was published despite an error stays out of the media list.
LISTING_DELAY = timedelta(seconds=2)


def create_container(
    account: Account, *, video_url: str, caption: str, thumb_offset: int
) -> Container:
    _validate_caption(caption)
    outcome = _consume_outcome(account)
    _raise_creation_fault(account, outcome)
    if account.containers.filter(created_at__gt=timezone.now() - DAY).count() >= (
        DAILY_CONTAINER_QUOTA
    ):
        raise _create_quota_error()

    container = Container(
        account=account, caption=caption, thumb_offset=thumb_offset, outcome=outcome
    )
    try:
        container.video_key = _process_video(container, video_url)
        container.status_code = "IN_PROGRESS" if outcome == Outcome.STUCK_PROCESSING else "FINISHED"
    except VideoError as error:
        container.status_code = "ERROR"
        container.error_subcode = error.subcode
    container.save(force_insert=True)
    return container


def get_status_code(container: Container) -> str:
    is_expired = timezone.now() - container.created_at > DAY
    return (
        "EXPIRED" if is_expired and container.status_code != "PUBLISHED" else container.status_code
    )


def publish_container(container: Container) -> Reel:
    """Assumes the worst of Instagram: publishing a container twice creates two Reels."""
    is_first_call = container.publish_call_count == 0
    outcome = container.outcome if is_first_call else Outcome.SUCCESS
    containers = Container.objects.filter(id=container.id)
    containers.update(publish_call_count=F("publish_call_count") + 1)

    status_code = get_status_code(container)
    if status_code == "IN_PROGRESS" or outcome == Outcome.NOT_READY:
        raise GraphError(9007, 2207027, "Media ID is not available")
    if status_code in ("ERROR", "EXPIRED"):
        raise GraphError(24, 2207008, "The media builder does not exist or has expired")
    if count_recent_reels(container.account) >= DAILY_REEL_QUOTA:
        raise _create_quota_error()
    if outcome == Outcome.PUBLISH_FAILED:
        raise GraphError(2, None, "An unexpected error has occurred", status=500)

    is_flagged = outcome == Outcome.SPAM_BUT_PUBLISHED
    reel = Reel.objects.create(
        account=container.account,
        caption="" if outcome == Outcome.CAPTION_DROPPED else container.caption,
        thumb_offset=container.thumb_offset,
        video_key=container.video_key,
        listed_at=timezone.now() + (LISTING_DELAY if is_flagged else timedelta()),
    )
    if is_flagged:
        raise GraphError(4, 2207051, "Application request limit reached", status=403)
    containers.update(status_code="PUBLISHED")
    if outcome == Outcome.RESPONSE_LOST:
        raise OutageError
    return reel


def count_recent_reels(account: Account) -> int:
    return account.reels.filter(timestamp__gt=timezone.now() - DAY).count()


def _validate_caption(caption: str) -> None:
    if len(caption) > 2200:
        raise GraphError(36004, 2207010, "The caption is too long")
    if len(re.findall(r"#\w+", caption)) > 30 or len(re.findall(r"\B@\w+", caption)) > 20:
        raise GraphError(100, 2207040, "The caption has too many tags")


def _consume_outcome(account: Account) -> str:
    if account.next_outcome != Outcome.SUCCESS:
        Account.objects.filter(id=account.id).update(next_outcome=Outcome.SUCCESS)
    return account.next_outcome


def _raise_creation_fault(account: Account, outcome: str) -> None:
    match outcome:
        case Outcome.REVOKED:
            revoke_tokens(account)
            raise GraphError(190, 460, "The session has been invalidated")
        case Outcome.QUOTA_EXCEEDED:
            raise _create_quota_error()
        case Outcome.RESTRICTED:
            raise GraphError(25, 2207050, "The Instagram account is restricted")
        case Outcome.RATE_LIMITED:
            raise GraphError(4, None, "Application request limit reached", status=403)
        case Outcome.OUTAGE:
            raise OutageError


def _process_video(container: Container, video_url: str) -> str:
    if container.outcome == Outcome.DOWNLOAD_FAILED:
        raise VideoError(2207003, "The download timed out")
    if container.outcome == Outcome.VIDEO_REJECTED:
        raise VideoError(2207026, "The video format is not supported")
    video = fetch_video(video_url)
    if container.thumb_offset >= video.duration_ms:
        raise VideoError(2207057, "thumb_offset must be less than the duration")
    return video.key


def _create_quota_error() -> GraphError:
    return GraphError(9, 2207042, "The account has reached its publishing limit")
