"""The upload of a take's exported file: signed target, then verification."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from daytake.common.database import release_connection
from daytake.common.errors import ApplicationError
from daytake.takes import signals
from daytake.takes.cleanup import discard_upload
from daytake.takes.media import is_upload_verified
from daytake.takes.media_status import set_media_status
from daytake.takes.models import Take, Upload
from daytake.takes.object_keys import get_upload_keys
from daytake.takes.render_jobs import queue_render
from daytake.takes.rendering.subtitles import CaptionPage
from daytake.takes.selectors import get_take, lock_take, lock_upload
from daytake.takes.storage import UploadTarget, get_media_storage
from daytake.takes.verification import InvalidVideoError, check_size, verify_video

# A phone may postpone a background transfer until it has a connection.
TARGET_LIFETIME = timedelta(hours=24)
FIRST_CHECK_DELAY = timedelta(seconds=15)
ABANDONED_MESSAGE = "The upload didn’t finish. Try again."


@dataclass(frozen=True)
class UploadRequest:
    export_id: UUID
    size_bytes: int
    caption_style: str
    caption_pages: list[CaptionPage]
    cover_time_ms: int


@dataclass(frozen=True)
class UploadStart:
    take: Take
    # None when the server already has the file.
    target: UploadTarget | None


@transaction.atomic
def start_upload(*, user_id: UUID, take_id: UUID, request: UploadRequest) -> UploadStart:
    """Return where to send the file. A repeated `request` continues the same upload."""
    take = lock_take(user_id=user_id, take_id=take_id)
    check_size(request.size_bytes)
    upload = Upload.objects.filter(take=take, **asdict(request)).first()
    if upload is None:
        signals.media_changing.send(Take, take=take)
        discard_upload(take)
        upload = Upload(take=take, **asdict(request))
        set_media_status(take, Take.MediaStatus.UPLOADING)
    elif take.media_status == Take.MediaStatus.FAILED:
        queue_render(take=take, upload=upload)
        signals.upload_verified.send(Take, take=take)

    if is_upload_verified(take):
        return UploadStart(take=take, target=None)

    upload.target_expires_at = timezone.now() + TARGET_LIFETIME
    upload.next_check_at = timezone.now() + FIRST_CHECK_DELAY
    upload.save()
    target = get_media_storage().create_upload_target(
        get_upload_keys(upload).source,
        size_bytes=upload.size_bytes,
        expires_in_seconds=int(TARGET_LIFETIME.total_seconds()),
    )
    return UploadStart(take=take, target=target)


def complete_upload(*, user_id: UUID, take_id: UUID) -> Take:
    """Verify the uploaded object and queue its render, unless the sweep already has."""
    take = get_take(user_id=user_id, take_id=take_id)
    upload = Upload.objects.select_related("take").filter(take=take).first()
    if upload is not None and take.media_status == Take.MediaStatus.UPLOADING:
        check_upload(upload)
        take = get_take(user_id=user_id, take_id=take_id)

    if take.media_status == Take.MediaStatus.FAILED:
        raise ApplicationError("media_failed", take.media_error)
    if not is_upload_verified(take):
        raise ApplicationError("upload_missing", ABANDONED_MESSAGE, status_code=409)
    return take


def check_upload(upload: Upload) -> None:
    """Accept or reject the object of `upload` if it has arrived, or else expire the upload."""
    try:
        _verify_object(upload)
    except FileNotFoundError:
        if upload.target_expires_at < timezone.now():
            _reject_upload(upload.id, ABANDONED_MESSAGE)
    except InvalidVideoError as error:
        _reject_upload(upload.id, error.message)
    else:
        _accept_upload(upload.id)


def _verify_object(upload: Upload) -> None:
    storage = get_media_storage()
    key = get_upload_keys(upload).source
    release_connection()
    # Not every S3-compatible server enforces the signed length.
    size_bytes = storage.size(key)
    check_size(size_bytes)
    if size_bytes != upload.size_bytes:
        raise InvalidVideoError("upload_incomplete", ABANDONED_MESSAGE)
    with TemporaryDirectory() as directory:
        path = Path(directory) / "source"
        storage.download_file(key, path)
        verify_video(path)


@transaction.atomic
def _accept_upload(upload_id: UUID) -> None:
    upload = lock_upload(upload_id=upload_id, media_status=Take.MediaStatus.UPLOADING)
    if upload is not None:
        queue_render(take=upload.take, upload=upload)
        signals.upload_verified.send(Take, take=upload.take)


@transaction.atomic
def _reject_upload(upload_id: UUID, message: str) -> None:
    upload = lock_upload(upload_id=upload_id, media_status=Take.MediaStatus.UPLOADING)
    if upload is not None:
        discard_upload(upload.take)
        set_media_status(upload.take, Take.MediaStatus.FAILED, error=message)
