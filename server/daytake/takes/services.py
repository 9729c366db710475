from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from daytake.coach.activity import log_take_recorded
from daytake.coach.models import Prompt
from daytake.common.events import publish_change
from daytake.takes import signals
from daytake.takes.cleanup import discard_upload
from daytake.takes.media_status import set_media_status
from daytake.takes.models import DeletedTake, Take
from daytake.takes.selectors import lock_take, validate_not_deleted


@transaction.atomic
def create_take(
    *,
    user_id: UUID,
    take_id: UUID,
    prompt_id: UUID | None,
    question: str,
    duration_sec: float,
    created_at: datetime,
) -> Take:
    """Create the take, or return it unchanged if the app already sent `take_id`."""
    prompt = Prompt.objects.filter(user_id=user_id, id=prompt_id).first() if prompt_id else None
    take, is_created = Take.objects.get_or_create(
        id=take_id,
        defaults={
            "user_id": user_id,
            "prompt": prompt,
            "question": question,
            "duration_sec": duration_sec,
            # A phone whose clock runs ahead must not add future days to the streak.
            "created_at": min(created_at, timezone.now()),
        },
    )
    if take.user_id != user_id:
        raise Http404
    if is_created:
        # After the insert, which waits for a deletion of `take_id` that is still in progress.
        validate_not_deleted(user_id=user_id, take_id=take_id)
        log_take_recorded(
            user_id=user_id, take_id=take.id, prompt_id=take.prompt_id, at=take.created_at
        )
        publish_change(user_id=user_id, resource="takes")
    return take


@transaction.atomic
def update_take(*, user_id: UUID, take_id: UUID, changes: dict[str, Any]) -> Take:
    take = lock_take(user_id=user_id, take_id=take_id)
    for field_name, value in changes.items():
        setattr(take, field_name, value)
    take.save(update_fields=list(changes))
    return take


@transaction.atomic
def delete_take(*, user_id: UUID, take_id: UUID) -> None:
    take = lock_take(user_id=user_id, take_id=take_id)
    signals.take_deleting.send(Take, take=take)
    discard_upload(take)
    take.delete()
    DeletedTake.objects.get_or_create(id=take_id, defaults={"user_id": user_id})
    publish_change(user_id=user_id, resource="takes")
    publish_change(user_id=user_id, resource="deletedTakes")


@transaction.atomic
def delete_media(*, user_id: UUID, take_id: UUID) -> None:
    take = lock_take(user_id=user_id, take_id=take_id)
    signals.media_changing.send(Take, take=take)
    discard_upload(take)
    set_media_status(take, Take.MediaStatus.NONE)
