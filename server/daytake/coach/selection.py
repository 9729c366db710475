"""Chooses which drafts become prompts."""

import random
from collections.abc import Sequence

from daytake.coach.drafts import PromptDraft
from daytake.coach.duplicates import QuestionIndex
from daytake.coach.ranking.ordering import Candidate, calculate_age_days, rank_candidates
from daytake.coach.ranking.preferences import Preferences


def select_drafts(
    drafts: Sequence[PromptDraft],
    *,
    limit: int,
    index: QuestionIndex,
    preferences: Preferences,
    random_source: random.Random,
) -> list[PromptDraft]:
    """Return up to `limit` of the best drafts that `index` lacks, and add them to it."""
    candidates = [
        Candidate(
            draft,
            draft.topic_label,
            draft.category,
            draft.ask_count,
            age_days=calculate_age_days(draft.asked_at),
        )
        for draft in drafts
        if not index.has_duplicate(draft.question)
    ]
    selected: list[PromptDraft] = []
    for ranked in rank_candidates(candidates, preferences, random_source):
        if len(selected) >= limit:
            break
        draft = ranked.item
        repeats_template = draft.template and any(
            draft.template == other.template for other in selected
        )
        if not repeats_template and not index.has_duplicate(draft.question):
            index.add_question(draft.question)
            selected.append(draft)
    return selected
