"""Verification. A client or a notification supplies an identifier; the store supplies the state."""

import re
from datetime import timedelta
from uuid import UUID

import structlog
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from daytake.billing.check_schedule import RETRY_INTERVAL
from daytake.billing.models import ENTITLING_STATUSES, Status, Store, Subscription
from daytake.billing.selectors import has_entitlement
from daytake.billing.stores import app_store, play_store
from daytake.billing.stores.base import PurchaseNotFoundError, StorePurchase, StoreUnavailableError
from daytake.billing.subscriptions import save_purchase
from daytake.common.database import release_connection
from daytake.common.errors import ApplicationError

logger = structlog.get_logger(__name__)

CLAIM_BATCH_SIZE = 1000
LAPSED_REFRESH_INTERVAL = timedelta(seconds=30)
RECOVERABLE_STATUSES = (*ENTITLING_STATUSES, Status.PENDING, Status.BILLING_RETRY, Status.PAUSED)


def verify_purchase(*, user_id: UUID, store: str, purchase_id: str) -> None:
    """Bind the purchase to `user_id` unless another user owns it. Safe to repeat."""
    try:
        subscription = sync_purchase(store=store, purchase_id=purchase_id, claimant_id=user_id)
    except PurchaseNotFoundError:
        raise ApplicationError(
            "purchase_not_found", "The store has no record of this purchase."
        ) from None
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=store, reason=str(error))
        raise create_unavailable_error() from None
    if subscription is None or subscription.user_id != user_id:
        raise ApplicationError(
            "purchase_owned_by_another_account",
            "This subscription belongs to another Daytake account.",
            status_code=409,
        )


def create_unavailable_error() -> ApplicationError:
    return ApplicationError(
        "store_unavailable", "The store isn’t answering right now.", status_code=503
    )


def sync_purchase(
    *, store: str, purchase_id: str, claimant_id: UUID | None = None
) -> Subscription | None:
    """Fetch, save and acknowledge a purchase. Return None if no user owns it."""
    checked_at = timezone.now()
    purchase = _fetch_purchase(store, purchase_id)
    subscription = save_purchase(purchase=purchase, checked_at=checked_at, claimant_id=claimant_id)
    if subscription and purchase.needs_acknowledgement:
        _acknowledge_purchase(purchase, subscription)
    return subscription


def refresh_subscription(*, subscription_id: UUID) -> None:
    """Update a stored subscription. Without an answer, it keeps its state and known expiry."""
    subscriptions = Subscription.objects.filter(id=subscription_id)
    subscription = subscriptions.first()
    if subscription is None:
        return
    try:
        sync_purchase(store=subscription.store, purchase_id=subscription.purchase_id)
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=subscription.store, reason=str(error))
        subscriptions.update(next_check_at=timezone.now() + RETRY_INTERVAL)
    except PurchaseNotFoundError:
        logger.warning("subscription_not_found", subscription_id=str(subscription_id))
        # Check once more at the known expiry, and not after it.
        is_expired = subscription.expires_at <= timezone.now()
        subscriptions.update(next_check_at=None if is_expired else subscription.expires_at)


def refresh_lapsed_entitlement(*, user_id: UUID) -> None:
    """Ask the store before reporting a lapse: a renewal's notification may be late."""
    if has_entitlement(user_id=user_id):
        return
    subscription = (
        Subscription.objects.filter(
            user_id=user_id, status__in=RECOVERABLE_STATUSES, next_check_at__isnull=False
        )
        .order_by("-expires_at")
        .first()
    )
    timeout = LAPSED_REFRESH_INTERVAL.total_seconds()
    if subscription and cache.add(f"billing:lapsed-refresh:{user_id}", True, timeout):
        refresh_subscription(subscription_id=subscription.id)


@transaction.atomic
def claim_due_subscriptions() -> list[UUID]:
    """Return the subscriptions to refresh now. One whose task is lost becomes due again."""
    now = timezone.now()
    due_subscriptions = (
        Subscription.objects.filter(next_check_at__lte=now)
        .select_for_update(skip_locked=True)
        .order_by("next_check_at")
    )
    subscription_ids = list(due_subscriptions.values_list("id", flat=True)[:CLAIM_BATCH_SIZE])
    Subscription.objects.filter(id__in=subscription_ids).update(next_check_at=now + RETRY_INTERVAL)
    return subscription_ids


def is_purchase_id_valid(*, store: str, purchase_id: str) -> bool:
    client = app_store if store == Store.APP_STORE else play_store
    return re.fullmatch(client.PURCHASE_ID_PATTERN, purchase_id) is not None


def _fetch_purchase(store: str, purchase_id: str) -> StorePurchase:
    if not is_purchase_id_valid(store=store, purchase_id=purchase_id):
        raise PurchaseNotFoundError
    release_connection()
    if store == Store.APP_STORE:
        return app_store.fetch_purchase(purchase_id)
    return play_store.fetch_purchase(purchase_id)


def _acknowledge_purchase(purchase: StorePurchase, subscription: Subscription) -> None:
    """Google refunds a purchase that is not acknowledged within three days, so retry early."""
    release_connection()
    try:
        play_store.acknowledge_purchase(purchase)
    except StoreUnavailableError as error:
        logger.warning("acknowledgement_failed", reason=str(error))
        Subscription.objects.filter(id=subscription.id).update(
            next_check_at=timezone.now() + RETRY_INTERVAL
        )
