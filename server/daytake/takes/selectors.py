from uuid import UUID

from django.shortcuts import get_object_or_404

from daytake.takes.models import Take, Upload


def get_take(*, user_id: UUID, take_id: UUID) -> Take:
    return get_object_or_404(Take, user_id=user_id, id=take_id)


def lock_take(*, user_id: UUID, take_id: UUID) -> Take:
    """Like `get_take`, and holds the row lock until the transaction ends."""
    return get_object_or_404(Take.objects.select_for_update(), user_id=user_id, id=take_id)


def lock_upload(*, upload_id: UUID, media_status: Take.MediaStatus) -> Upload | None:
    """Lock the upload's take. Return None if the upload was removed or has another status."""
    takes = Take.objects.select_for_update(of=["self"])
    take = takes.filter(upload__id=upload_id, media_status=media_status).first()
    # Read after the lock is held: the upload may have been replaced during the wait.
    upload = Upload.objects.filter(id=upload_id).first()
    if take is None or upload is None:
        return None
    upload.take = take
    return upload
