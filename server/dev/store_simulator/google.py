"""Google's token and key routes, the Play subscription routes, and Pub/Sub push requests."""

import base64
import json
import uuid
from datetime import timedelta
from typing import Any

import jwt
from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from jwt.algorithms import RSAAlgorithm

from daytake.billing.models import Status, Store
from dev.store_simulator.keys import get_google_key
from dev.store_simulator.models import SimulatedPurchase

ACCESS_TOKEN = "simulated-access-token"
KEY_ID = "simulator"
STATE_BY_STATUS: dict[str, str] = {
    Status.PENDING: "PENDING",
    Status.ACTIVE: "ACTIVE",
    Status.GRACE_PERIOD: "IN_GRACE_PERIOD",
    Status.BILLING_RETRY: "ON_HOLD",
    Status.PAUSED: "PAUSED",
    Status.EXPIRED: "EXPIRED",
    Status.REVOKED: "EXPIRED",
    Status.ABANDONED: "PENDING_PURCHASE_CANCELED",
}
UNPAID_STATUSES = (Status.PENDING, Status.ABANDONED)


@csrf_exempt
@require_POST
def create_access_token(request: HttpRequest) -> HttpResponse:
    try:
        jwt.decode(
            request.POST.get("assertion", ""),
            jwt.Key.load(get_google_key().public_key(), "RS256"),
            audience=settings.GOOGLE_TOKEN_URL,
            issuer=settings.PLAY_SERVICE_ACCOUNT_EMAIL,
            options={"require": ["iat", "exp", "scope"]},
        )
    except jwt.InvalidTokenError:
        return JsonResponse({"error": "invalid_grant"}, status=400)
    return JsonResponse({"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"})


def get_signing_keys(request: HttpRequest) -> HttpResponse:
    key = RSAAlgorithm.to_jwk(get_google_key().public_key(), as_dict=True)
    return JsonResponse({"keys": [{**key, "kid": KEY_ID, "alg": "RS256"}]})


def get_subscription(request: HttpRequest, package_name: str, token: str) -> HttpResponse:
    if not _is_authorized(request):
        return _create_error(401, "Request had invalid authentication credentials.")
    purchase = _find_purchase(package_name, token)
    if purchase is None:
        return _create_error(400, "Invalid Value")
    return JsonResponse(_describe_purchase(purchase))


@csrf_exempt
@require_POST
def acknowledge_subscription(
    request: HttpRequest, package_name: str, product_id: str, token: str
) -> HttpResponse:
    if not _is_authorized(request):
        return _create_error(401, "Request had invalid authentication credentials.")
    purchase = _find_purchase(package_name, token)
    if purchase is None or purchase.product_id != product_id or purchase.status in UNPAID_STATUSES:
        return _create_error(400, "The purchase is not in a valid state for this operation.")
    purchase.is_acknowledged = True
    purchase.save(update_fields=["is_acknowledged"])
    return HttpResponse(status=204)


def create_notification(purchase: SimulatedPurchase) -> dict[str, Any]:
    notification = {
        "packageName": settings.PLAY_PACKAGE_NAME,
        "subscriptionNotification": {
            "notificationType": 2 if purchase.status == Status.ACTIVE else 13,
            "purchaseToken": purchase.purchase_id,
        },
    }
    data = base64.b64encode(json.dumps(notification).encode()).decode()
    return {"message": {"data": data, "messageId": uuid.uuid4().hex}}


def create_push_token(**claim_overrides: Any) -> str:
    claims = {
        "iss": "https://accounts.google.com",
        "aud": f"{settings.PUBLIC_URL}/store-notifications/play-store",
        "email": settings.PLAY_PUSH_ACCOUNT_EMAIL,
        "email_verified": True,
        "exp": timezone.now() + timedelta(hours=1),
        **claim_overrides,
    }
    return jwt.encode(claims, jwt.Key.load(get_google_key(), "RS256"), headers={"kid": KEY_ID})


def _describe_purchase(purchase: SimulatedPurchase) -> dict[str, Any]:
    is_cancelled = purchase.status == Status.ACTIVE and not purchase.renewal_product_id
    state = "CANCELED" if is_cancelled else STATE_BY_STATUS[purchase.status]
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    line_item: dict[str, Any] = {
        "productId": purchase.product_id,
        # Google leaves out a field that has its default value.
        "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.renewal_product_id else {},
    }
    if purchase.status not in UNPAID_STATUSES:
        line_item["expiryTime"] = purchase.expires_at
    body: dict[str, Any] = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [line_item],
    }
    if purchase.account_token:
        body["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": purchase.account_token}
    if purchase.linked_purchase_id:
        body["linkedPurchaseToken"] = purchase.linked_purchase_id
    return body


def _is_authorized(request: HttpRequest) -> bool:
    return request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"


def _find_purchase(package_name: str, token: str) -> SimulatedPurchase | None:
    if package_name != settings.PLAY_PACKAGE_NAME:
        return None
    return SimulatedPurchase.objects.filter(store=Store.PLAY_STORE, purchase_id=token).first()


def _create_error(status_code: int, message: str) -> HttpResponse:
    return JsonResponse({"error": {"code": status_code, "message": message}}, status=status_code)
