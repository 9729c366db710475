"""What a Slow Burn generator receives and returns."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from daytake.coach.drafts import PromptDraft


@dataclass(frozen=True)
class RecentActivity:
    kind: str
    question: str
    topic_label: str
    category: str


@dataclass(frozen=True)
class PastPrompt:
    question: str
    template: str
    is_dismissed: bool


@dataclass(frozen=True)
class GenerationInput:
    niche: str
    topic_labels: Sequence[str]
    experience_notes: str
    # Both sequences are ordered newest first.
    recent_activities: Sequence[RecentActivity] = ()
    past_prompts: Sequence[PastPrompt] = ()


class PromptGenerator(Protocol):
    def generate_drafts(self, generation_input: GenerationInput) -> list[PromptDraft]:
        """Return candidates. The caller drops duplicates and keeps the best-ranked ones."""
