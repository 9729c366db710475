"""Estimates how likely a creator is to record each topic and each category."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

Result = Literal["published", "recorded", "saved", "dismissed", "ignored"]

# The successes and failures that one prompt contributes.
EVIDENCE_BY_RESULT: dict[Result, tuple[float, float]] = {
    "published": (1.5, 0),
    "recorded": (1, 0),
    "saved": (0.6, 0),
    "dismissed": (0, 1),
    "ignored": (0, 0.5),
}
HALF_LIFE = timedelta(days=2)
# The whole history counts as at most this much recent evidence, so it cannot hide a new taste.
MAX_LIFETIME_WEIGHT = 0.5
PRIOR_WEIGHT = 0.6


@dataclass(frozen=True)
class Outcome:
    """What the creator did with one prompt."""

    topic_label: str
    category: str
    result: Result
    at: datetime


@dataclass
class Evidence:
    successes: float = 0
    failures: float = 0

    @property
    def weight(self) -> float:
        return self.successes + self.failures

    def add_result(self, result: Result, factor: float = 1) -> None:
        successes, failures = EVIDENCE_BY_RESULT[result]
        self.successes += successes * factor
        self.failures += failures * factor


@dataclass(frozen=True)
class Estimate:
    """A beta distribution's mean and weight, with the number of takes behind it."""

    rate: float
    weight: float
    take_count: int = 0


@dataclass(frozen=True)
class Preferences:
    base_rate: float
    topic_estimates: dict[str, Estimate]
    category_estimates: dict[str, Estimate]

    def get_topic_estimate(self, topic_label: str) -> Estimate:
        return self.topic_estimates.get(topic_label.casefold(), self._get_prior())

    def get_category_estimate(self, category: str) -> Estimate:
        return self.category_estimates.get(category, self._get_prior())

    def _get_prior(self) -> Estimate:
        return Estimate(self.base_rate, PRIOR_WEIGHT)


def learn_preferences(outcomes: Sequence[Outcome]) -> Preferences:
    if not outcomes:
        return Preferences(base_rate=0.25, topic_estimates={}, category_estimates={})

    outcomes_by_topic = defaultdict(list)
    outcomes_by_category = defaultdict(list)
    for outcome in outcomes:
        outcomes_by_topic[outcome.topic_label.casefold()].append(outcome)
        outcomes_by_category[outcome.category].append(outcome)

    # Age counts from the latest outcome, so that a break does not erase what was learned.
    latest_at = max(outcome.at for outcome in outcomes)
    base_rate = _estimate_rate(outcomes, 0.25, latest_at).rate
    return Preferences(
        base_rate,
        {
            key: _estimate_rate(rows, base_rate, latest_at)
            for key, rows in outcomes_by_topic.items()
        },
        {
            key: _estimate_rate(rows, base_rate, latest_at)
            for key, rows in outcomes_by_category.items()
        },
    )


def _estimate_rate(outcomes: Sequence[Outcome], prior_rate: float, latest_at: datetime) -> Estimate:
    lifetime, recent = Evidence(), Evidence()
    for outcome in outcomes:
        lifetime.add_result(outcome.result)
        recent.add_result(outcome.result, 0.5 ** ((latest_at - outcome.at) / HALF_LIFE))

    lifetime_factor = min(1, MAX_LIFETIME_WEIGHT / lifetime.weight)
    successes = prior_rate * PRIOR_WEIGHT + lifetime.successes * lifetime_factor + recent.successes
    weight = PRIOR_WEIGHT + lifetime.weight * lifetime_factor + recent.weight
    take_count = sum(outcome.result in ("published", "recorded") for outcome in outcomes)
    return Estimate(successes / weight, weight, take_count)
