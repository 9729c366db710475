"""Runs each verified upload's render under a lease, so that a killed render starts again."""

from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import structlog
from celery import signature
from django.db import transaction
from django.utils import timezone

from daytake.common.ffmpeg import MediaError
from daytake.takes import signals
from daytake.takes.cleanup import delete_objects, queue_object_deletion
from daytake.takes.media_status import set_media_status
from daytake.takes.models import Take, Upload
from daytake.takes.object_keys import get_upload_keys
from daytake.takes.rendering.reel import render_reel
from daytake.takes.selectors import lock_upload
from daytake.takes.storage import get_media_storage
from daytake.takes.verification import InvalidVideoError, verify_video

logger = structlog.get_logger(__name__)

LEASE_DURATION = timedelta(seconds=60)
LEASE_RENEWAL_INTERVAL_SEC = 15.0
MAX_ATTEMPT_COUNT = 3
FAILED_MESSAGE = "We couldn’t finish preparing this video. Try again."


def queue_render(*, take: Take, upload: Upload) -> None:
    """Start the render of `upload` after the commit. The caller has locked `take`."""
    upload.render_attempt_count = 0
    upload.render_lease_expires_at = None
    upload.next_check_at = timezone.now() + LEASE_DURATION
    upload.save()
    set_media_status(take, Take.MediaStatus.RENDERING)
    task = signature("daytake.takes.tasks.render_upload", args=[str(upload.id)])
    # robust: the sweep sends the task again at `next_check_at`.
    transaction.on_commit(lambda: task.delay(), robust=True)


def render_upload(*, upload_id: UUID) -> None:
    """Render the upload unless another worker holds its lease.

    An unexpected error, such as a storage outage, leaves the lease to expire, and the sweep
    then starts the next attempt.
    """
    upload = _claim_render(upload_id)
    if upload is None:
        return
    with ThreadPoolExecutor(max_workers=1) as executor:
        render = executor.submit(_render_and_store, upload)
        while not wait([render], timeout=LEASE_RENEWAL_INTERVAL_SEC).done:
            _renew_lease(upload_id)
    try:
        cover_time_ms = render.result()
    except (MediaError, InvalidVideoError) as error:
        logger.warning("render_failed", upload_id=str(upload_id), error=type(error).__name__)
        _fail_render(upload_id)
    else:
        _complete_render(upload, cover_time_ms)


@transaction.atomic
def _claim_render(upload_id: UUID) -> Upload | None:
    upload = lock_upload(upload_id=upload_id, media_status=Take.MediaStatus.RENDERING)
    if upload is None:
        return None
    if upload.render_lease_expires_at and upload.render_lease_expires_at > timezone.now():
        return None
    if upload.render_attempt_count >= MAX_ATTEMPT_COUNT:
        _fail_render(upload_id)
        return None
    upload.render_attempt_count += 1
    upload.save(update_fields=["render_attempt_count"])
    _renew_lease(upload_id)
    return upload


def _renew_lease(upload_id: UUID) -> None:
    expires_at = timezone.now() + LEASE_DURATION
    Upload.objects.filter(id=upload_id).update(
        render_lease_expires_at=expires_at, next_check_at=expires_at
    )


def _render_and_store(upload: Upload) -> int:
    """Store the Reel and its cover, and return the cover frame's time in milliseconds."""
    storage = get_media_storage()
    keys = get_upload_keys(upload)
    with TemporaryDirectory() as directory:
        source_path = Path(directory) / "source"
        storage.download_file(keys.source, source_path)
        reel = render_reel(
            source_path=source_path,
            # Verified again, because the signed target can still replace the object.
            source_info=verify_video(source_path),
            caption_pages=upload.caption_pages,
            caption_style=upload.caption_style,
            cover_time_ms=upload.cover_time_ms,
            output_directory=Path(directory),
        )
        storage.upload_file(reel.video_path, keys.reel, content_type="video/mp4")
        storage.upload_file(reel.cover_path, keys.cover, content_type="image/jpeg")
    return reel.cover_time_ms


@transaction.atomic
def _complete_render(upload: Upload, cover_time_ms: int) -> None:
    keys = get_upload_keys(upload)
    locked_upload = lock_upload(upload_id=upload.id, media_status=Take.MediaStatus.RENDERING)
    if locked_upload is None:
        if not Upload.objects.filter(id=upload.id).exists():
            delete_objects(keys.prefix)
        return
    take = locked_upload.take
    take.rendered_key = keys.reel
    take.cover_key = keys.cover
    take.rendered_cover_time_ms = cover_time_ms
    _finish_render(locked_upload, Take.MediaStatus.RENDERED)
    queue_object_deletion(keys.source)


@transaction.atomic
def _fail_render(upload_id: UUID) -> None:
    upload = lock_upload(upload_id=upload_id, media_status=Take.MediaStatus.RENDERING)
    if upload is not None:
        _finish_render(upload, Take.MediaStatus.FAILED, error=FAILED_MESSAGE)


def _finish_render(upload: Upload, status: Take.MediaStatus, *, error: str = "") -> None:
    upload.next_check_at = None
    upload.render_lease_expires_at = None
    upload.save(update_fields=["next_check_at", "render_lease_expires_at"])
    set_media_status(upload.take, status, error=error)
    signals.render_finished.send(Take, take=upload.take)
