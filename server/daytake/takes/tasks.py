from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from daytake.takes import cleanup, render_jobs, uploads
from daytake.takes.models import Take, Upload

SWEEP_BATCH_SIZE = 1000
MIN_CHECK_INTERVAL = timedelta(seconds=15)
MAX_CHECK_INTERVAL = timedelta(minutes=5)


@shared_task
def sweep_uploads() -> None:
    """Continue uploads that the app did not complete, and renders whose worker was lost."""
    now = timezone.now()
    due_uploads = Upload.objects.filter(next_check_at__lte=now).order_by("next_check_at")
    rows = due_uploads.values_list("id", "created_at", "take__media_status")[:SWEEP_BATCH_SIZE]
    for upload_id, created_at, media_status in rows:
        # Checks become less frequent as the upload ages.
        interval = min(max((now - created_at) / 10, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
        if due_uploads.filter(id=upload_id).update(next_check_at=now + interval):
            task = check_upload if media_status == Take.MediaStatus.UPLOADING else render_upload
            task.delay(str(upload_id))


@shared_task
def check_upload(upload_id: str) -> None:
    pending_uploads = Upload.objects.filter(take__media_status=Take.MediaStatus.UPLOADING)
    upload = pending_uploads.select_related("take").filter(id=upload_id).first()
    if upload is not None:
        uploads.check_upload(upload)


@shared_task
def render_upload(upload_id: str) -> None:
    render_jobs.render_upload(upload_id=UUID(upload_id))


@shared_task
def delete_objects(prefix: str) -> None:
    cleanup.delete_objects(prefix)


@shared_task
def delete_orphaned_objects() -> None:
    cleanup.delete_orphaned_objects()
