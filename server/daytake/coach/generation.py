"""Generates prompts for one user: collects drafts, drops duplicates, stores and ranks."""

import random
import time
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from daytake.coach import model_server
from daytake.coach.drafts import PromptDraft
from daytake.coach.duplicates import QuestionIndex
from daytake.coach.hot_takes.sources import collect_hot_drafts
from daytake.coach.models import MAX_QUESTION_LENGTH, GenerationState, Prompt
from daytake.coach.ranking.services import get_highest_rank, load_preferences, rank_feed
from daytake.coach.selection import select_drafts
from daytake.coach.selectors import load_generation_input
from daytake.coach.slow_burns.built_in import BuiltInGenerator
from daytake.coach.slow_burns.generator import PromptGenerator
from daytake.coach.slow_burns.model_generator import ModelGenerator
from daytake.common.events import publish_change
from daytake.profiles.models import Topic

MAX_PROMPTS_PER_TYPE = 10
HOT_PROMPT_LIFETIME = timedelta(hours=48)


@dataclass(frozen=True)
class GenerationResult:
    hot_count: int = 0
    slow_count: int = 0


def generate_prompts(
    *,
    user_id: UUID,
    slow_limit: int = MAX_PROMPTS_PER_TYPE,
    timeout_seconds: float = model_server.DEFAULT_TIMEOUT_SECONDS,
) -> GenerationResult:
    """Add prompts to the user's Feed. If the model server fails, store the Hot Takes and raise."""
    deadline = time.monotonic() + timeout_seconds
    generation_input = load_generation_input(user_id=user_id)
    if generation_input is None:
        return GenerationResult()

    GenerationState.objects.update_or_create(
        user_id=user_id, defaults={"started_at": timezone.now()}
    )
    hot_drafts = collect_hot_drafts(
        user_id=user_id, topic_labels=generation_input.topic_labels, niche=generation_input.niche
    )
    generator = _create_generator(timeout_seconds=deadline - time.monotonic())
    try:
        slow_drafts = generator.generate_drafts(generation_input) if slow_limit > 0 else []
    except model_server.ModelServerError:
        _store_drafts(user_id, hot_drafts, [], slow_limit)
        raise
    return _store_drafts(user_id, hot_drafts, slow_drafts, slow_limit)


def delete_comment_prompts(*, user_id: UUID) -> None:
    """Delete every prompt that quotes an Instagram comment."""
    Prompt.objects.filter(user_id=user_id, source=Prompt.Source.COMMENTS).delete()
    publish_change(user_id=user_id, resource="prompts")


def _create_generator(*, timeout_seconds: float) -> PromptGenerator:
    if model_server.is_model_server_configured():
        return ModelGenerator(timeout_seconds)
    return BuiltInGenerator(random.Random())


@transaction.atomic
def _store_drafts(
    user_id: UUID, hot_drafts: list[PromptDraft], slow_drafts: list[PromptDraft], slow_limit: int
) -> GenerationResult:
    # Under this lock, the index below includes what a concurrent generation has just stored.
    if not GenerationState.objects.select_for_update().filter(user_id=user_id).first():
        return GenerationResult()

    topics = Topic.objects.select_for_update(of=["self"], no_key=True)
    topic_ids = dict(topics.filter(profile__user_id=user_id).values_list("label", "id"))
    questions = Prompt.objects.filter(user_id=user_id).values_list("question", flat=True)
    index = QuestionIndex(questions, topic_labels=topic_ids)
    preferences = load_preferences(user_id=user_id)
    random_source = random.Random()

    def select(drafts: list[PromptDraft], limit: int) -> list[PromptDraft]:
        return select_drafts(
            [draft for draft in drafts if len(draft.question) <= MAX_QUESTION_LENGTH],
            limit=limit,
            index=index,
            preferences=preferences,
            random_source=random_source,
        )

    hot_drafts = select(hot_drafts, MAX_PROMPTS_PER_TYPE)
    slow_drafts = select(slow_drafts, slow_limit)
    now = timezone.now()
    first_rank = get_highest_rank(user_id=user_id) + 1
    Prompt.objects.bulk_create(
        Prompt(
            **asdict(draft),
            user_id=user_id,
            topic_id=topic_ids.get(draft.topic_label),
            type=Prompt.Type.HOT if draft.asked_at else Prompt.Type.SLOW,
            created_at=now,
            expires_at=now + HOT_PROMPT_LIFETIME if draft.asked_at else None,
            rank=rank,
        )
        for rank, draft in enumerate([*hot_drafts, *slow_drafts], start=first_rank)
    )
    rank_feed(user_id=user_id, preferences=preferences, random_source=random_source)
    publish_change(user_id=user_id, resource="prompts")
    return GenerationResult(len(hot_drafts), len(slow_drafts))
