"""Records what the creator does. Ranking and the streak read these rows."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from daytake.coach.models import Activity, Prompt
from daytake.common.events import publish_change


class Impression(TypedDict):
    id: UUID
    ref_id: UUID
    at: datetime


@transaction.atomic
def log_take_recorded(
    *, user_id: UUID, take_id: UUID, prompt_id: UUID | None, at: datetime
) -> None:
    """Log the take once and mark its prompt as used."""
    prompt = _find_prompt(user_id, prompt_id)
    _log_once(user_id, Activity.Kind.TAKE_RECORDED, take_id, prompt, at)
    if prompt is not None:
        _save_status(prompt, Prompt.Status.USED)
    publish_change(user_id=user_id, resource="prompts")


def log_post_published(
    *, user_id: UUID, post_id: UUID, prompt_id: UUID | None, at: datetime
) -> None:
    _log_once(user_id, Activity.Kind.POST_PUBLISHED, post_id, _find_prompt(user_id, prompt_id), at)


def log_impressions(*, user_id: UUID, impressions: Sequence[Impression]) -> None:
    """Log each impression once. One that refers to no prompt of this user is ignored."""
    prompts = Prompt.objects.filter(
        user_id=user_id, id__in=[impression["ref_id"] for impression in impressions]
    )
    prompt_ids = set(prompts.values_list("id", flat=True))
    now = timezone.now()
    activities = [
        Activity(
            id=impression["id"],
            user_id=user_id,
            kind=Activity.Kind.PROMPT_SHOWN,
            ref_id=impression["ref_id"],
            prompt_id=impression["ref_id"],
            at=min(impression["at"], now),
        )
        for impression in impressions
        if impression["ref_id"] in prompt_ids
    ]
    Activity.objects.bulk_create(activities, ignore_conflicts=True)


@transaction.atomic
def set_prompt_status(*, user_id: UUID, prompt_id: UUID, status: str) -> Prompt:
    """Save, dismiss or restore a prompt. A used prompt stays used."""
    prompt = get_object_or_404(Prompt.objects.select_for_update(), user_id=user_id, id=prompt_id)
    if prompt.status in (status, Prompt.Status.USED):
        return prompt

    _save_status(prompt, status)
    if status == Prompt.Status.DISMISSED:
        _log_once(user_id, Activity.Kind.PROMPT_DISMISSED, prompt.id, prompt, timezone.now())
    else:
        prompt.activities.filter(kind=Activity.Kind.PROMPT_DISMISSED).delete()
    publish_change(user_id=user_id, resource="prompts")
    return prompt


def _find_prompt(user_id: UUID, prompt_id: UUID | None) -> Prompt | None:
    return Prompt.objects.filter(user_id=user_id, id=prompt_id).first() if prompt_id else None


def _log_once(user_id: UUID, kind: str, ref_id: UUID, prompt: Prompt | None, at: datetime) -> None:
    # A phone whose clock runs ahead must not extend the streak into the future.
    activity = Activity(
        user_id=user_id, kind=kind, ref_id=ref_id, prompt=prompt, at=min(at, timezone.now())
    )
    Activity.objects.bulk_create([activity], ignore_conflicts=True)


def _save_status(prompt: Prompt, status: str) -> None:
    prompt.status = status
    prompt.status_changed_at = timezone.now()
    prompt.save(update_fields=["status", "status_changed_at"])
