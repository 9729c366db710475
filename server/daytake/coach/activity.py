from datetime import datetime
from uuid import UUID

from daytake.coach.models import Activity


def log_take_recorded(
    *, user_id: UUID, take_id: UUID, prompt_id: UUID | None, at: datetime
) -> None:
    Activity.objects.get_or_create(
        user_id=user_id, kind=Activity.Kind.TAKE_RECORDED, ref_id=take_id, defaults={"at": at}
    )


def log_post_published(
    *, user_id: UUID, post_id: UUID, prompt_id: UUID | None, at: datetime
) -> None:
    Activity.objects.get_or_create(
        user_id=user_id, kind=Activity.Kind.POST_PUBLISHED, ref_id=post_id, defaults={"at": at}
    )
