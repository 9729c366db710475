"""What both brand checkers return, and the score that follows from it."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Protocol

from daytake.speech.transcript import Word

# Keeps a long list of followed guidelines from hiding a broken one.
MIN_PENALTY_PER_BROKEN_GUIDELINE = 12


@dataclass(frozen=True)
class Flag:
    """A phrase that breaks a guideline or, without times, a required phrase that is missing."""

    phrase: str
    guideline: str
    suggestion: str
    start_ms: int | None = None
    end_ms: int | None = None


@dataclass(frozen=True)
class Verdict:
    """The result for one guideline."""

    guideline: str
    flags: list[Flag] = field(default_factory=list)
    # False if the checker could have missed a violation.
    is_conclusive: bool = True

    @property
    def is_checked(self) -> bool:
        return self.is_conclusive or bool(self.flags)


class BrandChecker(Protocol):
    def check_words(self, guidelines: Sequence[str], words: Sequence[Word]) -> list[Verdict]:
        """Return one verdict per guideline."""


def create_flag(words: Sequence[Word], *, guideline: str, suggestion: str) -> Flag:
    phrase = " ".join(word.text for word in words).strip(' .,;:!?…"“”')
    return Flag(phrase, guideline, suggestion, words[0].start_ms, words[-1].end_ms)


def calculate_score(verdicts: Sequence[Verdict]) -> int | None:
    """Average the checked guidelines: 100 without a flag, halved by each flag."""
    flag_counts = [len(verdict.flags) for verdict in verdicts if verdict.is_checked]
    if not flag_counts:
        return None
    average = sum(100 * 0.5**count for count in flag_counts) / len(flag_counts)
    limit = 100 - MIN_PENALTY_PER_BROKEN_GUIDELINE * sum(count > 0 for count in flag_counts)
    return max(0, round(min(average, limit)))
