"""Runs the production store clients against the simulators, without a socket."""

import httpx
from django.conf import settings
from django.test import Client
from rest_framework.test import APIClient

from daytake.billing.models import Store
from daytake.billing.selectors import has_entitlement
from dev.store_simulator import apple, google, lifecycle
from testing.clients import create_api_client


def route_to_simulators(respx_mock):
    route = respx_mock.route(url__startswith=f"{settings.LOOPBACK_URL}/dev/stores/")
    return route.mock(side_effect=forward_to_simulator)


def forward_to_simulator(request):
    response = Client().generic(
        request.method,
        request.url.path,
        request.content,
        content_type=request.headers.get("Content-Type", ""),
        headers={"Authorization": request.headers.get("Authorization", "")},
    )
    return httpx.Response(response.status_code, content=response.content)


def create_notification(purchase):
    simulator = apple if purchase.store == Store.APP_STORE else google
    return simulator.create_notification(purchase)


def post_notification(store, body, push_token=None):
    return APIClient().post(
        f"/store-notifications/{store.replace('_', '-')}",
        body,
        headers={"Authorization": f"Bearer {push_token or google.create_push_token()}"},
    )


def notify_event(purchase, event):
    notified_purchase = lifecycle.apply_event(purchase, event)
    response = post_notification(purchase.store, create_notification(notified_purchase))
    assert response.status_code == 204
    return notified_purchase


class Customer:
    """A signed-in user with a device of one store."""

    def __init__(self, user, store):
        self.user = user
        self.store = store
        self.client = create_api_client(user)

    def buy_plan(self, product_id="daytake.monthly", **field_overrides):
        """Pay the store without telling the server."""
        purchase = lifecycle.create_purchase(
            store=self.store, product_id=product_id, account_token=str(self.user.id)
        )
        for name, value in field_overrides.items():
            setattr(purchase, name, value)
        purchase.save()
        return purchase

    def report_purchase(self, purchase_id):
        return self.client.post("/purchases", {"store": self.store, "purchaseId": purchase_id})

    def subscribe(self, **options):
        purchase = self.buy_plan(**options)
        assert self.report_purchase(purchase.purchase_id).status_code == 200
        purchase.refresh_from_db()
        return purchase

    def get_entitlement(self):
        return self.client.get("/entitlement").json()

    def is_entitled(self):
        return has_entitlement(user_id=self.user.id)
