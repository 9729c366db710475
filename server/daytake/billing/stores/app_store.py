"""Client of the App Store Server API."""

from datetime import datetime, timedelta
from typing import Annotated, Any, Literal

import httpx
import jwt
from django.conf import settings
from django.utils import timezone
from pydantic import BeforeValidator, ValidationError

from daytake.billing.models import ENTITLING_STATUSES, Status, Store
from daytake.billing.stores.base import (
    PurchaseNotFoundError,
    StoreModel,
    StorePurchase,
    StoreUnavailableError,
    parse_response,
    send_request,
)

PURCHASE_ID_PATTERN = r"[0-9]{1,32}"
TOKEN_LIFETIME = timedelta(minutes=5)
# Apple rejects a token whose iat is ahead of its own clock.
CLOCK_SKEW = timedelta(seconds=30)
# InvalidTransactionIdError and TransactionIdNotFoundError.
NOT_FOUND_ERROR_CODES = (4000006, 4040010)
STATUS_BY_CODE = {
    1: Status.ACTIVE,
    2: Status.EXPIRED,
    3: Status.BILLING_RETRY,
    4: Status.GRACE_PERIOD,
    5: Status.REVOKED,
}


def _decode_payload(jws: Any) -> dict[str, Any]:
    """Return the payload of `jws` unverified: trust comes from TLS to Apple's API."""
    try:
        return jwt.decode(jws, options={"verify_signature": False})
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise ValueError("Value is not a JWS") from error


class TransactionInfo(StoreModel):
    product_id: str
    expires_date: datetime
    revocation_date: datetime | None = None
    app_account_token: str | None = None


class RenewalInfo(StoreModel):
    auto_renew_status: int
    auto_renew_product_id: str = ""
    grace_period_expires_date: datetime | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: Literal[1, 2, 3, 4, 5]
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(_decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(_decode_payload)]


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    bundle_id: str
    data: list[SubscriptionGroup]


class ErrorResponse(StoreModel):
    error_code: int


class NotifiedTransaction(StoreModel):
    original_transaction_id: str


class NotificationData(StoreModel):
    signed_transaction_info: Annotated[NotifiedTransaction, BeforeValidator(_decode_payload)]


class Notification(StoreModel):
    data: NotificationData


def fetch_purchase(transaction_id: str) -> StorePurchase:
    """Return the subscription to which `transaction_id`, original or renewal, belongs."""
    response = _fetch_statuses(transaction_id)
    purchases = [
        _convert_transaction(transaction)
        for group in response.data
        for transaction in group.last_transactions
        if transaction.signed_transaction_info.product_id in settings.SUBSCRIPTION_PRODUCT_IDS
    ]
    if response.bundle_id != settings.APP_STORE_BUNDLE_ID or not purchases:
        raise PurchaseNotFoundError
    # The response lists every subscription of the customer.
    return max(
        purchases,
        key=lambda purchase: (
            purchase.purchase_id == transaction_id,
            purchase.status in ENTITLING_STATUSES,
            purchase.expires_at,
        ),
    )


def read_notified_purchase_id(signed_payload: str) -> str | None:
    """Return the originalTransactionId that an unverified notification names, if any."""
    try:
        notification = Notification.model_validate(_decode_payload(signed_payload))
    except ValueError:
        return None
    return notification.data.signed_transaction_info.original_transaction_id


def _fetch_statuses(transaction_id: str) -> StatusResponse:
    """Ask production, then the sandbox, in which App Review and TestFlight buy."""
    production_response = _request_statuses(settings.APP_STORE_API_URL, transaction_id)
    # Production answers 401 until the app's first release.
    is_unauthorized = production_response.status_code == httpx.codes.UNAUTHORIZED
    if not is_unauthorized and not _is_not_found(production_response):
        return parse_response(production_response, StatusResponse)

    sandbox_response = _request_statuses(settings.APP_STORE_SANDBOX_API_URL, transaction_id)
    if not _is_not_found(sandbox_response):
        return parse_response(sandbox_response, StatusResponse)
    if is_unauthorized:
        raise StoreUnavailableError("The App Store rejected APP_STORE_PRIVATE_KEY with HTTP 401")
    raise PurchaseNotFoundError


def _request_statuses(api_url: str, transaction_id: str) -> httpx.Response:
    return send_request(
        "GET",
        f"{api_url}/inApps/v1/subscriptions/{transaction_id}",
        headers={"Authorization": f"Bearer {_create_api_token()}"},
    )


def _create_api_token() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APP_STORE_ISSUER_ID,
        "bid": settings.APP_STORE_BUNDLE_ID,
        "aud": "appstoreconnect-v1",
        "iat": now - CLOCK_SKEW,
        "exp": now + TOKEN_LIFETIME,
    }
    key = jwt.Key.load(settings.APP_STORE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, headers={"kid": settings.APP_STORE_KEY_ID})


def _is_not_found(response: httpx.Response) -> bool:
    try:
        error = ErrorResponse.model_validate_json(response.content)
    except ValidationError:
        return False
    return error.error_code in NOT_FOUND_ERROR_CODES


def _convert_transaction(transaction: LastTransaction) -> StorePurchase:
    info = transaction.signed_transaction_info
    renewal = transaction.signed_renewal_info
    status = STATUS_BY_CODE[transaction.status]
    expires_at = info.expires_date
    if status == Status.GRACE_PERIOD:
        expires_at = renewal.grace_period_expires_date or expires_at
    if status == Status.REVOKED:
        expires_at = info.revocation_date or expires_at
    return StorePurchase(
        store=Store.APP_STORE,
        purchase_id=transaction.original_transaction_id,
        status=status,
        product_id=info.product_id,
        expires_at=expires_at,
        renewal_product_id=renewal.auto_renew_product_id if renewal.auto_renew_status else "",
        account_token=info.app_account_token,
    )
