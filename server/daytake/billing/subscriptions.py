"""Stores what a store reported and derives the owner's entitlement from it."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from daytake.accounts.models import User
from daytake.billing.check_schedule import calculate_next_check
from daytake.billing.models import ENTITLING_STATUSES, Entitlement, Status, Subscription
from daytake.billing.stores.base import StorePurchase
from daytake.common.events import publish_change

ENTITLEMENT_FIELDS = ("store", "status", "product_id", "expires_at", "renewal_product_id")


@transaction.atomic
def save_purchase(
    *, purchase: StorePurchase, checked_at: datetime, claimant_id: UUID | None = None
) -> Subscription | None:
    """Save `purchase`, as fetched at `checked_at`, for its owner. Return None if it has none.

    The owner is the first of these that exists: the user who bought it, the user to whom it or
    the purchase that it replaces is bound, and `claimant_id`.
    """
    store_subscriptions = Subscription.objects.filter(store=purchase.store)
    replaced_subscriptions = store_subscriptions.filter(
        purchase_id=purchase.replaced_purchase_id or ""
    )
    replaced_owner_id = replaced_subscriptions.values_list("user_id", flat=True).first()
    buyer_id = _find_buyer_id(purchase.account_token)
    state = _get_state(purchase, checked_at)

    subscriptions = store_subscriptions.select_for_update()
    subscription = subscriptions.filter(purchase_id=purchase.purchase_id).first()
    if subscription is None:
        owner_id = buyer_id or replaced_owner_id or claimant_id
        if owner_id is None:
            return None
        subscription, _ = subscriptions.get_or_create(
            store=purchase.store,
            purchase_id=purchase.purchase_id,
            defaults={"user_id": owner_id, **state},
        )
    if subscription.checked_at > checked_at:
        # A concurrent request has already saved a later answer.
        return subscription

    previous_owner_id = subscription.user_id
    # Apple keeps the originalTransactionId when a customer subscribes again as another user.
    subscription.user_id = buyer_id or previous_owner_id
    for name, value in state.items():
        setattr(subscription, name, value)
    subscription.save()
    replaced_subscriptions.update(is_replaced=True, next_check_at=None)

    affected_ids = (subscription.user_id, previous_owner_id, replaced_owner_id)
    for user_id in sorted({user_id for user_id in affected_ids if user_id}):
        _update_entitlement(user_id)
    return subscription


def _get_state(purchase: StorePurchase, checked_at: datetime) -> dict[str, object]:
    return {
        **{name: getattr(purchase, name) for name in ENTITLEMENT_FIELDS},
        "checked_at": checked_at,
        "next_check_at": calculate_next_check(
            status=purchase.status, expires_at=purchase.expires_at, now=checked_at
        ),
    }


def _find_buyer_id(account_token: str | None) -> UUID | None:
    """Return None if `account_token` is absent or names a deleted user."""
    try:
        user_id = UUID(account_token or "")
    except ValueError:
        return None
    return user_id if User.objects.filter(id=user_id).exists() else None


def _update_entitlement(user_id: UUID) -> None:
    # The lock serialises updates that come from different subscriptions of one user.
    User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    subscriptions = Subscription.objects.filter(user_id=user_id, is_replaced=False)
    best = max(subscriptions.exclude(status=Status.ABANDONED), key=_rank_subscription, default=None)
    entitlements = Entitlement.objects.filter(user_id=user_id)
    previous_state = entitlements.values(*ENTITLEMENT_FIELDS).first()

    if best is None:
        state = None
        entitlements.delete()
    else:
        state = {name: getattr(best, name) for name in ENTITLEMENT_FIELDS}
        active = best.status in ENTITLING_STATUSES
        Entitlement.objects.update_or_create(
            user_id=user_id, defaults={**state, "active": active, "checked_at": best.checked_at}
        )
    if state != previous_state:
        publish_change(user_id=user_id, resource="entitlement")


def _rank_subscription(subscription: Subscription) -> tuple[bool, bool, datetime]:
    """Prefer one that grants access, then one that may yet grant it, then the latest."""
    grants_access = (
        subscription.status in ENTITLING_STATUSES and subscription.expires_at > timezone.now()
    )
    return grants_access, subscription.next_check_at is not None, subscription.expires_at
