"""What other apps need from a take's rendered media."""

from django.db import transaction

from daytake.common.errors import ApplicationError
from daytake.takes.models import Take, Upload
from daytake.takes.render_jobs import queue_render
from daytake.takes.storage import get_media_storage

DEFAULT_URL_LIFETIME_SECONDS = 24 * 60 * 60


def get_video_url(take: Take, expires_in_seconds: int = DEFAULT_URL_LIFETIME_SECONDS) -> str | None:
    """Return a signed URL of the rendered Reel, or None before the render has finished."""
    return _get_signed_url(take.rendered_key, expires_in_seconds)


def get_cover_url(take: Take, expires_in_seconds: int = DEFAULT_URL_LIFETIME_SECONDS) -> str | None:
    return _get_signed_url(take.cover_key, expires_in_seconds)


def is_upload_verified(take: Take) -> bool:
    return take.media_status in (Take.MediaStatus.RENDERING, Take.MediaStatus.RENDERED)


@transaction.atomic
def retry_render(take: Take) -> None:
    """Render again if the last render failed. Raises `ApplicationError` without a stored file."""
    take.refresh_from_db(from_queryset=Take.objects.select_for_update())
    if is_upload_verified(take):
        return
    upload = Upload.objects.filter(take=take).first()
    if upload is None or take.media_status != Take.MediaStatus.FAILED:
        raise ApplicationError(
            "upload_required", "This video needs to be uploaded again.", status_code=409
        )
    queue_render(take=take, upload=upload)


def _get_signed_url(key: str, expires_in_seconds: int) -> str | None:
    if not key:
        return None
    return get_media_storage().get_download_url(key, expires_in_seconds=expires_in_seconds)
