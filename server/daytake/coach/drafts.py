from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class PromptDraft:
    """A prompt that a source or a generator proposes. The fields are those of `Prompt`."""

    question: str
    talking_points: tuple[str, ...]
    # One of the user's topic labels, or the niche if no topic matches.
    topic_label: str
    category: str
    source: str
    context: str
    template: str = ""
    source_summary: str = ""
    asked_at: datetime | None = None
    ask_count: int = 0
