"""Reads a user's history for ranking and stores the resulting order."""

import random
from uuid import UUID

from django.db.models import Count, Max, Min, Q

from daytake.coach.models import Activity, Prompt
from daytake.coach.ranking.ordering import Candidate, calculate_age_days, rank_candidates
from daytake.coach.ranking.preferences import Outcome, Preferences, Result, learn_preferences
from daytake.coach.selectors import list_feed_prompts

# Prompts of each type below this many keep their order, under the ranked ones.
MAX_RANKED_COUNT = 60
RESULTS_BY_STATUS: dict[str, Result] = {
    Prompt.Status.NEW: "ignored",
    Prompt.Status.SAVED: "saved",
    Prompt.Status.DISMISSED: "dismissed",
    Prompt.Status.USED: "recorded",
}
DEFAULT_REASONS: dict[str, str] = {
    Prompt.Source.COMMENTS: "Your own audience asked this.",
    Prompt.Source.FEED: "It’s recent, and it matches one of your topics.",
    Prompt.Source.NOTES: "It comes from your notes, so only you can answer it.",
    Prompt.Source.TAKE: "You posted part one, so your viewers have the context.",
    Prompt.Source.TOPIC: "It’s a new angle on one of your topics.",
}


def load_preferences(*, user_id: UUID) -> Preferences:
    """Learn from every prompt that the user has seen or acted on."""
    rows = (
        Prompt.objects.filter(user_id=user_id)
        .annotate(
            first_activity_at=Min("activities__at"),
            post_count=Count("activities", filter=Q(activities__kind=Activity.Kind.POST_PUBLISHED)),
        )
        .values_list(
            "topic_label",
            "category",
            "status",
            "status_changed_at",
            "first_activity_at",
            "post_count",
        )
    )
    outcomes = [
        Outcome(label, category, "published" if post_count else RESULTS_BY_STATUS[status], at)
        for label, category, status, changed_at, first_activity_at, post_count in rows
        if (at := changed_at or first_activity_at) is not None
    ]
    return learn_preferences(outcomes)


def rank_feed(*, user_id: UUID, preferences: Preferences, random_source: random.Random) -> None:
    """Reorder the top of the Feed. The caller holds the user's `GenerationState` lock."""
    prompts = [
        prompt
        for prompt_type in Prompt.Type.values
        for prompt in list_feed_prompts(user_id=user_id, prompt_type=prompt_type)
        .filter(status=Prompt.Status.NEW)
        .order_by("-rank")[:MAX_RANKED_COUNT]
    ]
    impression_counts = dict(
        Activity.objects.filter(prompt__in=prompts, kind=Activity.Kind.PROMPT_SHOWN)
        .values_list("prompt_id")
        .annotate(Count("id"))
    )
    candidates = [
        Candidate(
            prompt,
            prompt.topic_label,
            prompt.category,
            prompt.ask_count,
            impression_counts.get(prompt.id, 0),
            calculate_age_days(prompt.asked_at),
        )
        for prompt in prompts
    ]
    top_rank = get_highest_rank(user_id=user_id) + len(prompts)
    for index, ranked in enumerate(rank_candidates(candidates, preferences, random_source)):
        ranked.item.rank = top_rank - index
        ranked.item.reason = ranked.reason or DEFAULT_REASONS[ranked.item.source]
    Prompt.objects.bulk_update(prompts, ["rank", "reason"])


def get_highest_rank(*, user_id: UUID) -> int:
    return int(
        Prompt.objects.filter(user_id=user_id).aggregate(rank=Max("rank", default=0))["rank"]
    )
