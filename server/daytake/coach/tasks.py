from contextlib import suppress
from uuid import UUID

from celery import shared_task

from daytake.coach import background
from daytake.coach.model_server import ModelServerError

# A task that is still queued at the next sweep is enqueued again by that sweep.
TASK_EXPIRY_SECONDS = 5 * 60


@shared_task
def enqueue_due_generations() -> None:
    for user_id in background.list_due_user_ids():
        generate_user_prompts.apply_async((str(user_id),), expires=TASK_EXPIRY_SECONDS)


@shared_task
def generate_user_prompts(user_id: str) -> None:
    # The client has logged the failure, and the next generation tries again.
    with suppress(ModelServerError):
        background.generate_prompts_if_due(user_id=UUID(user_id))
