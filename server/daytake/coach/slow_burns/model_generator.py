"""The generator that asks the operator's model server."""

from pydantic import BaseModel

from daytake.coach.categories import TEMPLATE_CATEGORY_NAMES
from daytake.coach.drafts import PromptDraft
from daytake.coach.model_server import ModelServerError, request_completion
from daytake.coach.slow_burns.generator import GenerationInput
from daytake.coach.text import LINK_PATTERN, clean_text

SCHEMA_NAME = "slow_burns"
# These limits keep a typical request and its reply inside a 4,096-token context.
MAX_AVOIDED_QUESTION_COUNT = 20
MAX_ACTIVITY_QUESTION_LENGTH = 60
MAX_REPLY_QUESTION_LENGTH = 160
MAX_TALKING_POINT_LENGTH = 60

INSTRUCTIONS = f"""\
You coach a creator of short videos. Write 10 questions that they can answer on camera in a minute.
Each question is specific, addresses the creator as "you", has at most 20 words and ends with "?".
Draw on their topics and experience notes, and invent no facts about them.
Follow what recent_activity shows they record. Avoid dismissed_questions and existing_questions.
"topic" is one of their topics, copied exactly.
"category" is one of: {", ".join(TEMPLATE_CATEGORY_NAMES)}.
"talking_points" has exactly three instructions of at most seven words each.
"note" is the sentence of the notes that the question builds on, copied exactly, or else empty."""


class ModelPrompt(BaseModel):
    question: str
    topic: str
    category: str
    talking_points: list[str]
    note: str


class ModelReply(BaseModel):
    prompts: list[ModelPrompt]


class ModelGenerator:
    def __init__(self, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds

    def generate_drafts(self, generation_input: GenerationInput) -> list[PromptDraft]:
        reply = request_completion(
            schema_name=SCHEMA_NAME,
            reply_type=ModelReply,
            instructions=INSTRUCTIONS,
            data=_create_request_data(generation_input),
            timeout_seconds=self._timeout_seconds,
        )
        drafts = [_create_draft(prompt, generation_input) for prompt in reply.prompts]
        if not any(drafts):
            raise ModelServerError
        return [draft for draft in drafts if draft is not None]


def _create_request_data(generation_input: GenerationInput) -> dict[str, object]:
    past_prompts = generation_input.past_prompts
    dismissed = [prompt.question for prompt in past_prompts if prompt.is_dismissed]
    existing = [prompt.question for prompt in past_prompts if not prompt.is_dismissed]
    return {
        "niche": generation_input.niche,
        "topics": list(generation_input.topic_labels),
        "experience_notes": generation_input.experience_notes,
        "recent_activity": [
            [activity.kind, activity.question[:MAX_ACTIVITY_QUESTION_LENGTH]]
            for activity in generation_input.recent_activities
        ],
        "dismissed_questions": dismissed[:MAX_AVOIDED_QUESTION_COUNT],
        "existing_questions": existing[:MAX_AVOIDED_QUESTION_COUNT],
    }


def _create_draft(prompt: ModelPrompt, generation_input: GenerationInput) -> PromptDraft | None:
    """Return None if `prompt` breaks a rule of `INSTRUCTIONS` that can be checked."""
    labels_by_key = {label.casefold(): label for label in generation_input.topic_labels}
    topic_label = labels_by_key.get(prompt.topic.strip().casefold())
    question = clean_text(prompt.question)
    talking_points = tuple(clean_text(point) for point in prompt.talking_points)
    note = clean_text(prompt.note).casefold()

    if topic_label is None or prompt.category not in TEMPLATE_CATEGORY_NAMES:
        return None
    if not question.endswith("?") or not 10 <= len(question) <= MAX_REPLY_QUESTION_LENGTH:
        return None
    if len(talking_points) != 3:
        return None
    if not all(0 < len(point) <= MAX_TALKING_POINT_LENGTH for point in talking_points):
        return None
    if any(LINK_PATTERN.search(text) for text in (question, *talking_points)):
        return None
    if note not in clean_text(generation_input.experience_notes).casefold():
        return None
    return PromptDraft(
        question=question,
        talking_points=talking_points,
        topic_label=topic_label,
        category="experience" if note else prompt.category,
        source="notes" if note else "topic",
        context="From your experience notes" if note else "Written for your topic",
    )
