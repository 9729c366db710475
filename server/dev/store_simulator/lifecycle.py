"""What a customer, a bank or the passage of time does to a simulated subscription."""

import secrets
from datetime import timedelta
from enum import StrEnum

from django.utils import timezone

from daytake.billing.models import Status, Store
from dev.store_simulator.models import SimulatedPurchase

PERIOD_BY_PRODUCT_ID = {
    "daytake.yearly": timedelta(days=365),
    "daytake.quarterly": timedelta(days=91),
    "daytake.monthly": timedelta(days=30),
}
GRACE_PERIOD = timedelta(days=16)


class Event(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    RENEW = "renew"
    CANCEL = "cancel"
    FAIL_RENEWAL = "fail_renewal"
    END_GRACE_PERIOD = "end_grace_period"
    EXPIRE = "expire"
    REFUND = "refund"
    CHANGE_PLAN = "change_plan"


def create_purchase(
    *, store: str, product_id: str, account_token: str, is_pending: bool = False
) -> SimulatedPurchase:
    apple_id = str(2 * 10**15 + secrets.randbelow(10**15))
    return SimulatedPurchase.objects.create(
        store=store,
        purchase_id=apple_id if store == Store.APP_STORE else f"play.{secrets.token_urlsafe()}",
        status=Status.PENDING if is_pending else Status.ACTIVE,
        product_id=product_id,
        renewal_product_id=product_id,
        expires_at=timezone.now() + PERIOD_BY_PRODUCT_ID[product_id],
        account_token=account_token,
    )


def apply_event(purchase: SimulatedPurchase, event: Event) -> SimulatedPurchase:
    """Return the purchase that the store's notification about `event` would name."""
    now = timezone.now()
    match event:
        case Event.APPROVE:
            purchase.status = Status.ACTIVE
        case Event.DECLINE:
            purchase.status = Status.ABANDONED
        case Event.RENEW:
            is_active = purchase.status == Status.ACTIVE
            period_start = max(purchase.expires_at, now) if is_active else now
            purchase.product_id = purchase.renewal_product_id or purchase.product_id
            purchase.renewal_product_id = purchase.product_id
            purchase.status = Status.ACTIVE
            purchase.expires_at = period_start + PERIOD_BY_PRODUCT_ID[purchase.product_id]
        case Event.CANCEL:
            purchase.renewal_product_id = ""
        case Event.FAIL_RENEWAL:
            purchase.status, purchase.expires_at = Status.GRACE_PERIOD, now + GRACE_PERIOD
        case Event.END_GRACE_PERIOD:
            purchase.status, purchase.expires_at = Status.BILLING_RETRY, now
        case Event.EXPIRE | Event.REFUND:
            purchase.status = Status.EXPIRED if event == Event.EXPIRE else Status.REVOKED
            purchase.expires_at, purchase.renewal_product_id = now, ""
        case Event.CHANGE_PLAN:
            return _change_plan(purchase)
    purchase.save()
    return purchase


def _change_plan(purchase: SimulatedPurchase) -> SimulatedPurchase:
    """The App Store changes the plan at the next renewal; Google Play issues a new token now."""
    is_yearly = purchase.product_id == "daytake.yearly"
    product_id = "daytake.monthly" if is_yearly else "daytake.yearly"
    if purchase.store == Store.APP_STORE:
        purchase.renewal_product_id = product_id
        purchase.save()
        return purchase

    replacement = create_purchase(
        store=purchase.store, product_id=product_id, account_token=purchase.account_token
    )
    replacement.linked_purchase_id = purchase.purchase_id
    replacement.save()
    return replacement
