from uuid import UUID

from celery import shared_task
from django.conf import settings

from daytake.instagram.tasks import check_token
from daytake.publishing import leases, maintenance, worker


@shared_task
def dispatch_due_posts() -> None:
    for post_id in leases.claim_due_posts():
        run_step.delay(str(post_id))


# time_limit: a worker must not call Instagram after its lease has expired.
@shared_task(time_limit=settings.PUBLISHING_LEASE_SECONDS)
def run_step(post_id: str) -> None:
    worker.run_step(post_id=UUID(post_id))


@shared_task
def check_upcoming_channels() -> None:
    for channel_id in maintenance.list_channel_ids_to_check():
        check_token.delay(str(channel_id))


@shared_task
def fetch_missing_permalinks() -> None:
    maintenance.fetch_missing_permalinks()
