"""The device's side of the stores: what the development app and its controls call."""

from typing import Any

import httpx
from django.conf import settings
from rest_framework import serializers
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.billing.models import Store
from daytake.common.errors import ApplicationError
from daytake.common.validation import validate_input
from daytake.common.views import PublicAPIView
from dev.store_simulator import apple, google, lifecycle
from dev.store_simulator.models import SimulatedPurchase


class NewPurchaseSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.values)
    product_id = serializers.ChoiceField(list(lifecycle.PERIOD_BY_PRODUCT_ID))
    account_token = serializers.CharField(max_length=64)
    is_pending = serializers.BooleanField(default=False)


class EventSerializer(serializers.Serializer[Any]):
    event = serializers.ChoiceField(list(lifecycle.Event))


class PurchaseView(PublicAPIView):
    """Charges the customer. Daytake's own tables know nothing until the app reports it."""

    def post(self, request: Request) -> Response:
        purchase = lifecycle.create_purchase(**validate_input(NewPurchaseSerializer, request.data))
        return Response({"purchase_id": purchase.purchase_id}, status=201)


class EventView(APIView):
    """Applies an event to the signed-in user's latest purchase and sends its notification."""

    permission_classes = [IsAuthenticated]

    def post(self, request: Request) -> Response:
        event = validate_input(EventSerializer, request.data)["event"]
        purchases = SimulatedPurchase.objects.filter(account_token=str(get_user(request).id))
        purchase = purchases.order_by("-created_at").first()
        if purchase is None:
            raise ApplicationError("no_purchase", "This account has not bought a plan.")
        notified_purchase = lifecycle.apply_event(purchase, event)
        _send_notification(notified_purchase)
        return Response({"purchase_id": notified_purchase.purchase_id})


def _send_notification(purchase: SimulatedPurchase) -> None:
    base_url = f"{settings.LOOPBACK_URL}/store-notifications"
    if purchase.store == Store.APP_STORE:
        response = httpx.post(f"{base_url}/app-store", json=apple.create_notification(purchase))
    else:
        response = httpx.post(
            f"{base_url}/play-store",
            json=google.create_notification(purchase),
            headers={"Authorization": f"Bearer {google.create_push_token()}"},
        )
    response.raise_for_status()
