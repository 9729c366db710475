"""Loads the question templates, one TOML file for each category.

A template uses `{topic}` only as an object and never refers to it by a pronoun, so that it is
grammatical for singular, plural, gerund and proper-noun topics alike.
"""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from daytake.coach.categories import TEMPLATE_CATEGORY_NAMES

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
# Challenges, shopping tips and playful wording would be tactless on these topics.
SENSITIVE_TOPIC_PATTERN = re.compile(
    r"\b(?:abuse|addiction|bereavement|cancer|death|dementia|depression|eating disorders?|grief"
    r"|grieving|infertility|miscarriage|ptsd|self-harm|suicide|trauma|violence)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Template:
    text: str
    category: str
    context: str
    talking_points: tuple[str, ...]
    suits_sensitive_topics: bool


@cache
def load_templates(category: str) -> tuple[Template, ...]:
    content = (TEMPLATE_DIRECTORY / f"{category}.toml").read_text(encoding="utf-8")
    return tuple(
        Template(
            text,
            category,
            group["context"],
            tuple(group["talking_points"]),
            group.get("suits_sensitive_topics", False),
        )
        for group in tomllib.loads(content)["groups"]
        for text in group["questions"]
    )


def list_topic_templates(category: str, topic_label: str) -> list[Template]:
    is_sensitive = SENSITIVE_TOPIC_PATTERN.search(topic_label)
    return [
        template
        for template in load_templates(category)
        if template.suits_sensitive_topics or not is_sensitive
    ]


def list_templates() -> list[Template]:
    return [
        template for category in TEMPLATE_CATEGORY_NAMES for template in load_templates(category)
    ]
