"""The App Store Server API's subscription status route, and its notifications."""

import uuid
from datetime import datetime
from typing import Any

import jwt
from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone

from daytake.billing.models import Status, Store
from dev.store_simulator.keys import get_apple_key
from dev.store_simulator.lifecycle import GRACE_PERIOD
from dev.store_simulator.models import SimulatedPurchase

# A purchase that awaits approval has no transaction, and so no status.
CODE_BY_STATUS: dict[str, int] = {
    Status.ACTIVE: 1,
    Status.EXPIRED: 2,
    Status.BILLING_RETRY: 3,
    Status.GRACE_PERIOD: 4,
    Status.REVOKED: 5,
}


def get_statuses(request: HttpRequest, environment: str, transaction_id: str) -> HttpResponse:
    if not _is_authorized(request):
        return HttpResponse("Unauthenticated", status=401)
    purchase = SimulatedPurchase.objects.filter(
        store=Store.APP_STORE,
        purchase_id=transaction_id,
        is_sandbox=environment == "sandbox",
        status__in=CODE_BY_STATUS,
    ).first()
    if purchase is None:
        error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
        return JsonResponse(error, status=404)

    transaction = {"originalTransactionId": purchase.purchase_id, **_describe_purchase(purchase)}
    return JsonResponse(
        {
            "environment": environment.title(),
            "bundleId": settings.APP_STORE_BUNDLE_ID,
            "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [transaction]}],
        }
    )


def create_notification(purchase: SimulatedPurchase) -> dict[str, Any]:
    payload = {
        "notificationType": "DID_RENEW" if purchase.status == Status.ACTIVE else "EXPIRED",
        "notificationUUID": str(uuid.uuid4()),
        "data": {"bundleId": settings.APP_STORE_BUNDLE_ID, **_describe_purchase(purchase)},
    }
    return {"signedPayload": _sign_payload(payload)}


def _describe_purchase(purchase: SimulatedPurchase) -> dict[str, Any]:
    transaction: dict[str, Any] = {
        "originalTransactionId": purchase.purchase_id,
        "bundleId": settings.APP_STORE_BUNDLE_ID,
        "productId": purchase.product_id,
        "expiresDate": _convert_to_epoch_ms(purchase.expires_at),
    }
    renewal: dict[str, Any] = {
        "autoRenewStatus": int(bool(purchase.renewal_product_id)),
        "autoRenewProductId": purchase.renewal_product_id or purchase.product_id,
    }
    if purchase.account_token:
        transaction["appAccountToken"] = purchase.account_token
    if purchase.status == Status.REVOKED:
        transaction["revocationDate"] = transaction["expiresDate"]
    if purchase.status == Status.GRACE_PERIOD:
        renewal["gracePeriodExpiresDate"] = transaction["expiresDate"]
        transaction["expiresDate"] = _convert_to_epoch_ms(purchase.expires_at - GRACE_PERIOD)
    return {
        "status": CODE_BY_STATUS.get(purchase.status),
        "signedTransactionInfo": _sign_payload(transaction),
        "signedRenewalInfo": _sign_payload(renewal),
    }


def _is_authorized(request: HttpRequest) -> bool:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        decoded = jwt.decode_complete(
            token,
            jwt.Key.load(get_apple_key().public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer=settings.APP_STORE_ISSUER_ID,
            options={"require": ["iat", "exp", "bid"]},
        )
    except jwt.InvalidTokenError:
        return False
    return bool(decoded["header"].get("kid") == settings.APP_STORE_KEY_ID)


def _sign_payload(payload: dict[str, Any]) -> str:
    signed_date = _convert_to_epoch_ms(timezone.now())
    return jwt.encode(
        {**payload, "signedDate": signed_date}, jwt.Key.load(get_apple_key(), "ES256")
    )


def _convert_to_epoch_ms(moment: datetime) -> int:
    return int(moment.timestamp() * 1000)
