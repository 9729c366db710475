from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404

from daytake.common.errors import ApplicationError
from daytake.takes.models import DeletedTake, Take, Upload

MAX_DELETED_TAKE_COUNT = 500


def get_take(*, user_id: UUID, take_id: UUID) -> Take:
    return _get_own_take(Take.objects.all(), user_id=user_id, take_id=take_id)


def lock_take(*, user_id: UUID, take_id: UUID) -> Take:
    """Like `get_take`, and holds the row lock until the transaction ends."""
    return _get_own_take(Take.objects.select_for_update(), user_id=user_id, take_id=take_id)


def validate_not_deleted(*, user_id: UUID, take_id: UUID) -> None:
    if DeletedTake.objects.filter(user_id=user_id, id=take_id).exists():
        raise ApplicationError("take_deleted", "This take was deleted.", status_code=404)


def list_deleted_take_ids(*, user_id: UUID) -> list[UUID]:
    """Return the identifiers of the latest `MAX_DELETED_TAKE_COUNT` deletions."""
    deleted_takes = DeletedTake.objects.filter(user_id=user_id).order_by("-created_at")
    return list(deleted_takes.values_list("id", flat=True)[:MAX_DELETED_TAKE_COUNT])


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


def _get_own_take(takes: QuerySet[Take], *, user_id: UUID, take_id: UUID) -> Take:
    take = takes.filter(user_id=user_id, id=take_id).first()
    if take is None:
        validate_not_deleted(user_id=user_id, take_id=take_id)
        raise Http404
    return take
