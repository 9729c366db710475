from datetime import timedelta

from django.utils import timezone

from daytake.coach.models import GenerationState
from daytake.coach.tasks import enqueue_due_generations, generate_user_prompts
from daytake.coach.tests.factories import GenerationStateFactory, PromptFactory


def test_new_subscriber_gets_prompts(user, topic):
    enqueue_due_generations()

    assert user.prompts.count() == 10


def test_generation_runs_six_hours_after_the_last(user, topic):
    GenerationStateFactory(user=user, started_at=timezone.now() - timedelta(hours=6))

    enqueue_due_generations()

    assert user.prompts.count() == 10


def test_task_does_nothing_within_six_hours_of_the_last_generation(user, topic):
    GenerationStateFactory(user=user, started_at=timezone.now() - timedelta(hours=5, minutes=59))

    generate_user_prompts(str(user.id))

    assert user.prompts.count() == 0


def test_user_without_a_plan_is_skipped(user, topic):
    user.entitlement.delete()

    enqueue_due_generations()

    assert not GenerationState.objects.exists()


def test_unseen_slow_burns_are_only_topped_up_to_ten(user, topic):
    PromptFactory.create_batch(7, user=user)

    enqueue_due_generations()

    assert user.prompts.count() == 10
