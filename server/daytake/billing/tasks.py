from uuid import UUID

from celery import shared_task
from django.core.cache import cache

from daytake.billing import services

DEBOUNCE_SECONDS = 2
# Bounds how long a lost task suppresses later requests.
DEBOUNCE_KEY_TIMEOUT_SECONDS = 60


@shared_task
def refresh_due_subscriptions() -> None:
    for subscription_id in services.claim_due_subscriptions():
        refresh_subscription.delay(str(subscription_id))


@shared_task
def refresh_subscription(subscription_id: str) -> None:
    cache.delete(_get_debounce_key(subscription_id))
    services.refresh_subscription(subscription_id=UUID(subscription_id))


def request_refresh(*, subscription_id: UUID) -> None:
    """Enqueue a refresh, unless one that has not started yet covers this request too."""
    if cache.add(_get_debounce_key(str(subscription_id)), True, DEBOUNCE_KEY_TIMEOUT_SECONDS):
        refresh_subscription.apply_async((str(subscription_id),), countdown=DEBOUNCE_SECONDS)


def _get_debounce_key(subscription_id: str) -> str:
    return f"billing:refresh-requested:{subscription_id}"
