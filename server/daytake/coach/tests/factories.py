import uuid
from datetime import timedelta

import factory
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.coach.models import Activity, GenerationState, Prompt


class PromptFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Prompt

    class Params:
        hot = factory.Trait(
            type=Prompt.Type.HOT,
            category="discussion",
            source=Prompt.Source.FEED,
            source_summary="Asked on Money Forum",
            asked_at=factory.SelfAttribute("created_at"),
            expires_at=factory.LazyAttribute(lambda row: row.created_at + timedelta(hours=48)),
        )

    user = factory.SubFactory(UserFactory)
    question = factory.Sequence(lambda index: f"What is lesson {index}?")
    talking_points = ["Say your answer first", "Give one real number", "End with a first step"]
    topic_label = "Budgeting"
    category = "myth"
    rank = factory.Sequence(lambda index: index)
    created_at = factory.LazyFunction(timezone.now)


class ActivityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Activity

    user = factory.SubFactory(UserFactory)
    kind = Activity.Kind.TAKE_RECORDED
    ref_id = factory.LazyFunction(uuid.uuid4)
    at = factory.LazyFunction(timezone.now)


class GenerationStateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GenerationState

    user = factory.SubFactory(UserFactory)
    started_at = factory.LazyFunction(timezone.now)
