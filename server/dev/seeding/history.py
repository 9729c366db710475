"""A month of use: a streak, saved prompts, guidelines, and a take in every post status."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from daytake.accounts.models import User
from daytake.brand.services import save_guidelines
from daytake.coach.activity import log_take_recorded
from daytake.coach.models import Prompt
from daytake.profiles.models import Topic
from daytake.publishing.models import Status
from daytake.takes.models import CaptionStyle, Take
from dev.instagram_simulator.seeding import seed_channel
from dev.seeding.posts import seed_post
from dev.seeding.videos import DURATION_SEC, seed_video


@dataclass(frozen=True)
class SampleTake:
    question: str
    status: Status
    # Days from today; negative is the past.
    recording_day: int
    posting_day: int
    posting_hour: int = 18


SAMPLE_TAKES = (
    SampleTake("Is it too late to start investing at 35?", Status.SCHEDULED, -1, 1),
    SampleTake("How do you raise your rate with an old client?", Status.SCHEDULED, -2, 3, 12),
    SampleTake("Should you pay off debt or save first?", Status.FAILED, -3, -2),
    SampleTake("What did your first underpriced project teach you?", Status.CANCELLED, -4, 2),
    SampleTake("Does the 50/30/20 rule still work?", Status.POSTED, -5, -5),
    SampleTake("How big should an emergency fund be?", Status.POSTING, -8, 0),
    SampleTake("What is an index fund, in one minute?", Status.POSTED, -10, -9, 12),
    SampleTake("How do you budget on an uneven income?", Status.POSTED, -12, -12),
    SampleTake("Hourly or per project: which pays more?", Status.POSTED, -19, -19),
    SampleTake("Which budget category do people always forget?", Status.POSTED, -23, -22, 9),
    SampleTake("What would you do with your first $1,000?", Status.POSTED, -26, -26),
)
SAVED_QUESTIONS_BY_TOPIC = {
    "Budgeting": "What do you do in a month when the budget falls apart?",
    "Freelance pricing": "What do you say when a client asks for a discount?",
}
TALKING_POINTS = ["Say your answer first", "Give one real example", "End with a first step"]
GUIDELINES = """Never promise results.
Say "everyone", not "you guys".
No swearing.
Avoid the words: hack, hustle, get rich."""


def seed_history(*, user: User) -> None:
    """`user` needs the profile of `seed_profile`, with its default topics."""
    seed_channel(user=user)
    save_guidelines(user_id=user.id, text=GUIDELINES)
    for topic_label, question in SAVED_QUESTIONS_BY_TOPIC.items():
        Prompt.objects.create(
            user=user,
            question=question,
            talking_points=TALKING_POINTS,
            topic=Topic.objects.get(profile__user=user, label=topic_label),
            topic_label=topic_label,
            category="how_to",
            context="One situation, and what you would do",
            status=Prompt.Status.SAVED,
            status_changed_at=timezone.now(),
        )
    for index, sample in enumerate(SAMPLE_TAKES):
        _seed_take(user, sample, index)


def _seed_take(user: User, sample: SampleTake, index: int) -> None:
    take = Take.objects.create(
        user=user,
        question=sample.question,
        duration_sec=DURATION_SEC,
        status=Take.Status.READY,
        caption_style=CaptionStyle.values[index % len(CaptionStyle)],
        created_at=_get_local_time(user, sample.recording_day, hour=8),
    )
    log_take_recorded(user_id=user.id, take_id=take.id, prompt_id=None, at=take.created_at)
    seed_video(take=take, variant_index=index)
    scheduled_at = (
        timezone.now()
        if sample.status == Status.POSTING
        else _get_local_time(user, sample.posting_day, hour=sample.posting_hour)
    )
    seed_post(take=take, status=sample.status, scheduled_at=scheduled_at)


def _get_local_time(user: User, day_offset: int, *, hour: int) -> datetime:
    day = timezone.now().astimezone(ZoneInfo(user.profile.timezone)) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=0, second=0, microsecond=0)
