"""The generator that needs no model: templates, experience notes and follow-ups."""

import random
from collections.abc import Iterable, Iterator
from itertools import islice, zip_longest

from daytake.coach.categories import TEMPLATE_CATEGORY_NAMES
from daytake.coach.drafts import PromptDraft
from daytake.coach.duplicates import QuestionIndex
from daytake.coach.slow_burns.catalog import Template, list_topic_templates
from daytake.coach.slow_burns.generator import GenerationInput
from daytake.coach.slow_burns.note_questions import create_note_drafts
from daytake.coach.slow_burns.topic_phrase import create_topic_phrase
from daytake.coach.text import quote_text

# Ranking needs several times more candidates than it keeps.
MIN_CANDIDATE_COUNT = 40
MAX_NOTE_DRAFT_COUNT = 3
MAX_FOLLOWED_QUESTION_LENGTH = 100
FOLLOW_UP_TEMPLATE = "Part two of {question} What did you leave out?"


class BuiltInGenerator:
    def __init__(self, random_source: random.Random) -> None:
        self._random_source = random_source

    def generate_drafts(self, generation_input: GenerationInput) -> list[PromptDraft]:
        index = QuestionIndex(
            (prompt.question for prompt in generation_input.past_prompts),
            topic_labels=generation_input.topic_labels,
        )
        return [
            *islice(_skip_duplicates(_create_follow_up_drafts(generation_input), index), 1),
            *self._create_note_drafts(generation_input, index),
            *self._create_template_drafts(generation_input, index),
        ]

    def _create_note_drafts(
        self, generation_input: GenerationInput, index: QuestionIndex
    ) -> list[PromptDraft]:
        """Return the next unused question of a few facts, so that no fact appears twice at once."""
        drafts_by_fact = create_note_drafts(
            generation_input.experience_notes,
            topic_labels=list(generation_input.topic_labels),
            niche=generation_input.niche,
        )
        next_drafts = [
            draft
            for drafts in drafts_by_fact
            for draft in islice(_skip_duplicates(drafts, index), 1)
        ]
        self._random_source.shuffle(next_drafts)
        return next_drafts[:MAX_NOTE_DRAFT_COUNT]

    def _create_template_drafts(
        self, generation_input: GenerationInput, index: QuestionIndex
    ) -> list[PromptDraft]:
        """Return at least one unused question for each pair of topic and category."""
        # A larger number means a more recent use, with any topic.
        last_uses = {
            prompt.template: use_index
            for use_index, prompt in enumerate(reversed(generation_input.past_prompts), start=1)
        }
        draft_streams = []
        for label in generation_input.topic_labels:
            phrase = create_topic_phrase(label, niche=generation_input.niche)
            for category in TEMPLATE_CATEGORY_NAMES:
                templates = list_topic_templates(category, label)
                self._random_source.shuffle(templates)
                templates.sort(key=lambda template: last_uses.get(template.text, 0))
                drafts = [_fill_template(template, label, phrase) for template in templates]
                draft_streams.append(_skip_duplicates(drafts, index))

        candidates: list[PromptDraft] = []
        for row in zip_longest(*draft_streams):
            candidates += [draft for draft in row if draft is not None]
            if len(candidates) >= MIN_CANDIDATE_COUNT:
                break
        return candidates


def _fill_template(template: Template, topic_label: str, phrase: str) -> PromptDraft:
    return PromptDraft(
        question=template.text.format(topic=phrase),
        talking_points=template.talking_points,
        topic_label=topic_label,
        category=template.category,
        source="topic",
        context=template.context,
        template=template.text,
    )


def _create_follow_up_drafts(generation_input: GenerationInput) -> list[PromptDraft]:
    return [
        PromptDraft(
            question=FOLLOW_UP_TEMPLATE.format(question=quote_text(activity.question)),
            talking_points=("Recap part one in a line", "Add what you skipped", "Invite questions"),
            topic_label=activity.topic_label,
            category="follow_up",
            source="take",
            context="A follow-up to a Reel you posted",
            template=FOLLOW_UP_TEMPLATE,
        )
        for activity in generation_input.recent_activities
        if activity.kind == "post_published"
        and activity.category in TEMPLATE_CATEGORY_NAMES
        and 0 < len(activity.question) <= MAX_FOLLOWED_QUESTION_LENGTH
    ]


def _skip_duplicates(drafts: Iterable[PromptDraft], index: QuestionIndex) -> Iterator[PromptDraft]:
    return (draft for draft in drafts if not index.has_duplicate(draft.question))
