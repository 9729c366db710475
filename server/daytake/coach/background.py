"""Keeps each subscriber's Feed fresh between refreshes."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from daytake.accounts.models import User
from daytake.coach.generation import MAX_PROMPTS_PER_TYPE, generate_prompts
from daytake.coach.models import Activity, GenerationState, Prompt
from daytake.profiles.models import Topic

GENERATION_INTERVAL = timedelta(hours=6)
MAX_USERS_PER_SWEEP = 500
# No request waits for a background generation, so a slow model has longer.
BACKGROUND_TIMEOUT_SECONDS = 120


def list_due_user_ids() -> list[UUID]:
    now = timezone.now()
    users = User.objects.filter(
        Q(generation_state__isnull=True)
        | Q(generation_state__started_at__lte=now - GENERATION_INTERVAL),
        Exists(Topic.objects.filter(profile__user=OuterRef("id"))),
        entitlement__active=True,
        entitlement__expires_at__gt=now,
    )
    return list(users.values_list("id", flat=True)[:MAX_USERS_PER_SWEEP])


def generate_prompts_if_due(*, user_id: UUID) -> None:
    """Add Hot Takes, and enough Slow Burns that the user has ten they have not seen."""
    if not _claim_generation(user_id):
        return
    unseen_count = Prompt.objects.filter(
        ~Exists(Activity.objects.filter(prompt=OuterRef("id"))),
        user_id=user_id,
        type=Prompt.Type.SLOW,
        status=Prompt.Status.NEW,
    ).count()
    generate_prompts(
        user_id=user_id,
        slow_limit=MAX_PROMPTS_PER_TYPE - unseen_count,
        timeout_seconds=BACKGROUND_TIMEOUT_SECONDS,
    )


def _claim_generation(user_id: UUID) -> bool:
    if not User.objects.filter(id=user_id).exists():
        return False
    now = timezone.now()
    _, is_first = GenerationState.objects.get_or_create(
        user_id=user_id, defaults={"started_at": now}
    )
    due_states = GenerationState.objects.filter(
        user_id=user_id, started_at__lte=now - GENERATION_INTERVAL
    )
    return is_first or due_states.update(started_at=now) == 1
