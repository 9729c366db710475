from typing import TypedDict
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import CharField, Q, QuerySet
from django.db.models.functions import Cast, TruncDate
from django.shortcuts import get_object_or_404
from django.utils import timezone

from daytake.coach.models import Activity, Prompt
from daytake.coach.slow_burns.generator import GenerationInput, PastPrompt, RecentActivity
from daytake.profiles.models import Profile

RECENT_ACTIVITY_COUNT = 50


class RecordingHistory(TypedDict):
    timezone: str
    recorded_days: list[str]


def list_feed_prompts(*, user_id: UUID, prompt_type: str | None = None) -> QuerySet[Prompt]:
    """Return the unexpired prompts that the user has neither dismissed nor used."""
    is_live_hot = Q(type=Prompt.Type.HOT, expires_at__gt=timezone.now())
    prompts = Prompt.objects.filter(
        is_live_hot | Q(type=Prompt.Type.SLOW),
        user_id=user_id,
        status__in=[Prompt.Status.NEW, Prompt.Status.SAVED],
    )
    return prompts.filter(type=prompt_type) if prompt_type else prompts


def list_saved_prompts(*, user_id: UUID) -> QuerySet[Prompt]:
    """Return the saved prompts. A saved Hot Take stays here after it has left the Feed."""
    return Prompt.objects.filter(user_id=user_id, status=Prompt.Status.SAVED)


def get_prompt(*, user_id: UUID, prompt_id: UUID) -> Prompt:
    return get_object_or_404(Prompt, user_id=user_id, id=prompt_id)


def get_recording_history(*, user_id: UUID) -> RecordingHistory:
    timezone_name = get_object_or_404(Profile, user_id=user_id).timezone
    days = (
        Activity.objects.filter(user_id=user_id, kind=Activity.Kind.TAKE_RECORDED)
        .annotate(day=Cast(TruncDate("at", tzinfo=ZoneInfo(timezone_name)), CharField()))
        .values_list("day", flat=True)
        .distinct()
    )
    return {"timezone": timezone_name, "recorded_days": sorted(days)}


def load_generation_input(*, user_id: UUID) -> GenerationInput | None:
    """Return None if the user has no topics."""
    profile = Profile.objects.filter(user_id=user_id).first()
    topic_labels = list(profile.topics.values_list("label", flat=True)) if profile else []
    if profile is None or not topic_labels:
        return None

    activities = (
        Activity.objects.filter(user_id=user_id)
        .order_by("-at")
        .values_list("kind", "prompt__question", "prompt__topic_label", "prompt__category")
    )
    prompts = (
        Prompt.objects.filter(user_id=user_id)
        .order_by("-created_at")
        .values_list("question", "template", "status")
    )
    return GenerationInput(
        niche=profile.niche,
        topic_labels=topic_labels,
        experience_notes=profile.experience_notes,
        recent_activities=[
            RecentActivity(kind, question or "", topic_label or "", category or "")
            for kind, question, topic_label, category in activities[:RECENT_ACTIVITY_COUNT]
        ],
        past_prompts=[
            PastPrompt(question, template, status == Prompt.Status.DISMISSED)
            for question, template, status in prompts
        ],
    )
