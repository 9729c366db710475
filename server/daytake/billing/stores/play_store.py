"""Client of the Google Play Developer API."""

import base64
from datetime import datetime
from typing import Any

import httpx
from django.conf import settings
from django.utils import timezone

from daytake.billing.models import ENTITLING_STATUSES, MAX_PURCHASE_ID_LENGTH, Status, Store
from daytake.billing.stores import google_auth
from daytake.billing.stores.base import (
    PurchaseNotFoundError,
    StoreModel,
    StorePurchase,
    StoreUnavailableError,
    parse_response,
    send_request,
)

# The first character keeps a token from being the path segment "." or "..".
PURCHASE_ID_PATTERN = rf"[A-Za-z0-9_-][A-Za-z0-9._-]{{0,{MAX_PURCHASE_ID_LENGTH - 1}}}"
# 410: the subscription expired more than 60 days ago.
NOT_FOUND_STATUS_CODES = (400, 404, 410)
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_PENDING": Status.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": Status.ACTIVE,
    # Renewal is off, and access continues until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": Status.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": Status.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": Status.BILLING_RETRY,
    "SUBSCRIPTION_STATE_PAUSED": Status.PAUSED,
    "SUBSCRIPTION_STATE_EXPIRED": Status.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": Status.ABANDONED,
}


class AutoRenewingPlan(StoreModel):
    auto_renew_enabled: bool = False


class ItemReplacement(StoreModel):
    product_id: str


class LineItem(StoreModel):
    product_id: str
    # Absent until the item has been paid for.
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    deferred_item_replacement: ItemReplacement | None = None


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(StoreModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str = ""
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


class NotifiedPurchase(StoreModel):
    purchase_token: str


class Notification(StoreModel):
    subscription_notification: NotifiedPurchase | None = None
    voided_purchase_notification: NotifiedPurchase | None = None


def fetch_purchase(purchase_token: str) -> StorePurchase:
    response = _send_api_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
    if response.status_code in NOT_FOUND_STATUS_CODES:
        raise PurchaseNotFoundError
    subscription = parse_response(response, SubscriptionPurchase)
    status = STATUS_BY_STATE.get(subscription.subscription_state)
    if status is None:
        raise StoreUnavailableError(f"Unknown subscriptionState {subscription.subscription_state}")

    item = _find_current_item(subscription.line_items)
    is_entitling = status in ENTITLING_STATUSES
    is_acknowledged = subscription.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
    return StorePurchase(
        store=Store.PLAY_STORE,
        purchase_id=purchase_token,
        status=status,
        product_id=item.product_id,
        expires_at=item.expiry_time or timezone.now(),
        renewal_product_id=_get_renewal_product_id(item),
        account_token=_get_account_token(subscription),
        # An unpaid plan change leaves the linked subscription in force.
        replaced_purchase_id=subscription.linked_purchase_token if is_entitling else None,
        needs_acknowledgement=is_entitling and not is_acknowledged,
    )


def acknowledge_purchase(purchase: StorePurchase) -> None:
    path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
    response = _send_api_request("POST", path, json={})
    if not response.is_success:
        raise StoreUnavailableError(f"Acknowledgement failed with HTTP {response.status_code}")


def read_notified_purchase_id(message_data: str) -> str | None:
    """Return the purchaseToken that the base64 `message_data` names, if any."""
    try:
        notification = Notification.model_validate_json(base64.b64decode(message_data))
    except ValueError:
        return None
    purchase = notification.subscription_notification or notification.voided_purchase_notification
    return purchase.purchase_token if purchase else None


def _send_api_request(method: str, path: str, **options: Any) -> httpx.Response:
    application_path = f"androidpublisher/v3/applications/{settings.PLAY_PACKAGE_NAME}"
    response = send_request(
        method,
        f"{settings.PLAY_API_URL}/{application_path}/purchases/{path}",
        headers={"Authorization": f"Bearer {google_auth.get_access_token()}"},
        **options,
    )
    if response.status_code == httpx.codes.UNAUTHORIZED:
        google_auth.discard_access_token()
    return response


def _find_current_item(line_items: list[LineItem]) -> LineItem:
    """Return the item that is paid for the longest. A deferred plan change lists two."""
    items = [item for item in line_items if item.product_id in settings.SUBSCRIPTION_PRODUCT_IDS]
    if not items:
        raise PurchaseNotFoundError
    return max(items, key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0)


def _get_renewal_product_id(item: LineItem) -> str:
    if item.deferred_item_replacement:
        return item.deferred_item_replacement.product_id
    return item.product_id if item.auto_renewing_plan.auto_renew_enabled else ""


def _get_account_token(subscription: SubscriptionPurchase) -> str | None:
    """A resubscription in the Play Store app carries the expired subscription's token."""
    expired = subscription.out_of_app_purchase_context.expired_external_account_identifiers
    return (
        subscription.external_account_identifiers.obfuscated_external_account_id
        or expired.obfuscated_external_account_id
    )
