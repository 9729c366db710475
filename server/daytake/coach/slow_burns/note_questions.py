"""Builds questions on the facts in a creator's experience notes."""

import re
from dataclasses import dataclass

from daytake.coach.drafts import PromptDraft
from daytake.coach.slow_burns.note_statements import (
    ACHIEVEMENT_VERBS,
    CHANGE_VERBS,
    SETBACK_VERBS,
    Statement,
    extract_statements,
)
from daytake.coach.text import match_topic, quote_text

ACHIEVEMENT_PATTERN = re.compile(rf"You ({'|'.join(ACHIEVEMENT_VERBS)}) (?!that\b|up\b)(.+)")


@dataclass(frozen=True)
class FactKind:
    pattern: re.Pattern[str]
    questions: tuple[str, ...]
    talking_points: tuple[str, ...]


ACHIEVEMENT_POINTS = (
    "Lead with the result",
    "Share the step that mattered most",
    "Say how to start",
)
ACHIEVEMENT_QUESTIONS = (
    "What was the hardest part?",
    "What would you do differently a second time?",
    "What should someone with the same goal do first?",
)
# The first kind whose pattern matches a fact applies.
FACT_KINDS = (
    FactKind(
        re.compile(r"\b(?:died|passed away|miscarr|cancer|abus|diagnos|lost (?:my|your) )", re.I),
        (
            "What would you say to someone going through that now?",
            "What do you wish people understood about that?",
        ),
        ("Share only what feels right", "Name one thing that helped", "End with a kind word"),
    ),
    FactKind(
        re.compile(r"^You (?:lost \d+ ?(?:kg|kilo|lb|pound|stone)|ran .*marathon|went from)"),
        ACHIEVEMENT_QUESTIONS,
        ACHIEVEMENT_POINTS,
    ),
    FactKind(
        re.compile(
            rf"^You (?:once )?(?:{SETBACK_VERBS})\b|\b(?:laid off|fired|bankrupt|injured)\b"
        ),
        (
            "What did that teach you?",
            "How can someone else avoid that?",
            "What did you do next?",
        ),
        ("Tell what happened", "Say what it cost you", "Share what you do now"),
    ),
    FactKind(ACHIEVEMENT_PATTERN, ACHIEVEMENT_QUESTIONS, ACHIEVEMENT_POINTS),
    FactKind(
        re.compile(rf"^You (?:{CHANGE_VERBS})\b"),
        (
            "What do you wish you’d known beforehand?",
            "What finally made you do it?",
            "What would you tell someone about to do the same?",
        ),
        ("Take us back to that moment", "Say what surprised you", "Give one piece of advice"),
    ),
    FactKind(
        re.compile(r"\b(?:years?|yrs|decades?)\b(?![ -](?:old|ago))|\bsince \d{4}", re.I),
        (
            "What do you know now that you didn’t in year one?",
            "Which moment from that time do you still think about?",
            "What did you see people get wrong again and again?",
        ),
        ("Say how long it’s been", "Tell one specific moment", "Turn it into a tip"),
    ),
    FactKind(
        re.compile(""),
        (
            "What has that taught you that most people miss?",
            "Which story from that do you have to tell?",
            "How does that shape the advice you give?",
        ),
        ("Say the fact up front", "Tell one specific moment", "Say what viewers can take from it"),
    ),
)


def create_note_drafts(
    notes: str, *, topic_labels: list[str], niche: str
) -> list[list[PromptDraft]]:
    """Return, for each fact in `notes`, its questions from strongest to weakest."""
    return [
        _create_drafts(statement, match_topic(statement.text, topic_labels) or niche)
        for statement in extract_statements(notes)
    ]


def _create_drafts(statement: Statement, topic_label: str) -> list[PromptDraft]:
    fact = statement.restatement or statement.text
    kind = next(kind for kind in FACT_KINDS if kind.pattern.search(fact))
    opening = f"{fact}." if statement.restatement else quote_text(f"{fact}.")
    questions_by_template = {question: f"{opening} {question}" for question in kind.questions}

    achievement = ACHIEVEMENT_PATTERN.fullmatch(fact)
    if achievement and not re.search(r"\b(?:and|but|then|so|by)\b|, ", achievement[2]):
        question = f"How did you {ACHIEVEMENT_VERBS[achievement[1]]} {achievement[2]}?"
        questions_by_template = {"How did you {achievement}?": question, **questions_by_template}

    return [
        PromptDraft(
            question=question,
            talking_points=kind.talking_points,
            topic_label=topic_label,
            category="experience",
            source="notes",
            context="From your experience notes",
            template=template,
        )
        for template, question in questions_by_template.items()
    ]
