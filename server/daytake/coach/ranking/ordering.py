"""Orders prompts by learned preference, with variety and exploration."""

import math
import random
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar

from daytake.coach.categories import CATEGORY_NAMES
from daytake.coach.ranking.preferences import Estimate, Preferences

# Scores are natural logarithms: adding 0.7 doubles a prompt's estimated chance of being recorded.
CATEGORY_BONUSES = {"comment": 0.6, "discussion": 0.4, "experience": 0.5, "headline": 0.1}
REPEATED_ASK_BONUS = 0.3
IMPRESSION_PENALTY = 1.5
DAILY_AGE_PENALTY = 0.3
REPEATED_TOPIC_PENALTY = 0.2
REPEATED_CATEGORY_PENALTY = 0.35
# Repetition counts within this many preceding prompts, about two screens.
VARIETY_WINDOW = 5
NOISE_SCALE = 0.3
# Every fourth position goes to the topic and category about which the least is known.
EXPLORATION_INTERVAL = 4
FAVOURITE_LIFT = 1.1

Item = TypeVar("Item")


@dataclass(frozen=True)
class Candidate(Generic[Item]):
    item: Item
    topic_label: str
    category: str
    ask_count: int = 0
    impression_count: int = 0
    # Days since a Hot Take was asked.
    age_days: float = 0


@dataclass(frozen=True)
class RankedItem(Generic[Item]):
    item: Item
    # Empty if neither a preference nor exploration decided the position.
    reason: str


def rank_candidates(
    candidates: Sequence[Candidate[Item]], preferences: Preferences, random_source: random.Random
) -> Iterator[RankedItem[Item]]:
    """Yield the candidates' items, best first."""
    scores = {
        index: _calculate_score(candidate, preferences, random_source)
        for index, candidate in enumerate(candidates)
    }
    picked: list[Candidate[Item]] = []
    while scores:
        is_exploring = (
            bool(preferences.topic_estimates) and (len(picked) + 1) % EXPLORATION_INTERVAL == 0
        )
        window = picked[-VARIETY_WINDOW:]
        topic_counts = Counter(candidate.topic_label for candidate in window)
        category_counts = Counter(candidate.category for candidate in window)
        adjusted_scores = {
            index: (_calculate_novelty(candidates[index], preferences) if is_exploring else score)
            - REPEATED_TOPIC_PENALTY * topic_counts[candidates[index].topic_label]
            - REPEATED_CATEGORY_PENALTY * category_counts[candidates[index].category]
            for index, score in scores.items()
        }
        best_index = max(adjusted_scores, key=adjusted_scores.__getitem__)
        del scores[best_index]
        best = candidates[best_index]
        picked.append(best)
        yield RankedItem(best.item, _explain_pick(best, preferences, is_exploring=is_exploring))


def calculate_age_days(asked_at: datetime | None) -> float:
    return (datetime.now(UTC) - asked_at) / timedelta(days=1) if asked_at else 0


def _calculate_score(
    candidate: Candidate[Item], preferences: Preferences, random_source: random.Random
) -> float:
    # The noise shrinks as evidence grows, as in Thompson sampling.
    preference_score = sum(
        math.log(estimate.rate) + random_source.gauss(0, NOISE_SCALE / math.sqrt(estimate.weight))
        for estimate in _get_estimates(candidate, preferences)
    )
    return (
        preference_score
        + CATEGORY_BONUSES.get(candidate.category, 0)
        + REPEATED_ASK_BONUS * math.log(max(candidate.ask_count, 1))
        - IMPRESSION_PENALTY * math.sqrt(candidate.impression_count)
        - DAILY_AGE_PENALTY * candidate.age_days
    )


def _calculate_novelty(candidate: Candidate[Item], preferences: Preferences) -> float:
    weights = [estimate.weight for estimate in _get_estimates(candidate, preferences)]
    return -sum(map(math.log, weights)) - IMPRESSION_PENALTY * candidate.impression_count


def _get_estimates(candidate: Candidate[Item], preferences: Preferences) -> list[Estimate]:
    return [
        preferences.get_topic_estimate(candidate.topic_label),
        preferences.get_category_estimate(candidate.category),
    ]


def _explain_pick(
    candidate: Candidate[Item], preferences: Preferences, *, is_exploring: bool
) -> str:
    topic, category = _get_estimates(candidate, preferences)
    category_name = CATEGORY_NAMES.get(candidate.category, "questions like this")
    if is_exploring and category.take_count == 0:
        return f"Something new to try: you haven’t recorded {category_name} yet."

    threshold = preferences.base_rate * FAVOURITE_LIFT
    if category.take_count >= 2 and category.rate > max(threshold, topic.rate):
        return f"You’ve recorded {category.take_count} takes of this kind: {category_name}."
    if topic.take_count >= 2 and topic.rate > threshold:
        return f"You’ve recorded {topic.take_count} takes on “{candidate.topic_label}”."
    if category.rate > threshold and category.weight > 2 and category.rate > topic.rate:
        return f"You’ve been picking {category_name} lately."
    return ""
