from datetime import datetime, timedelta

import httpx
import pytest
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.billing.models import Status, Store, Subscription
from daytake.billing.tests.stores import Customer, forward_to_simulator
from dev.store_simulator.lifecycle import Event, apply_event


def test_a_new_account_has_no_entitlement(apple_customer):
    entitlement = apple_customer.get_entitlement()

    assert (entitlement["active"], entitlement["status"]) == (False, "none")


def test_the_product_list_comes_from_the_settings(apple_customer, settings):
    settings.SUBSCRIPTION_PRODUCT_IDS = ["daytake.weekly"]

    assert apple_customer.client.get("/products").json() == {"productIds": ["daytake.weekly"]}


def test_a_verified_purchase_entitles_until_the_expiry_that_the_store_reports(customer):
    purchase = customer.buy_plan("daytake.yearly")

    entitlement = customer.report_purchase(purchase.purchase_id).json()

    assert entitlement["active"] is True
    assert entitlement["productId"] == entitlement["renewalProductId"] == "daytake.yearly"
    expiry_error = datetime.fromisoformat(entitlement["expiresAt"]) - purchase.expires_at
    assert abs(expiry_error) < timedelta(seconds=1)


def test_reporting_a_purchase_twice_stores_it_once(customer):
    purchase = customer.subscribe()

    response = customer.report_purchase(purchase.purchase_id)

    assert response.json()["active"] is True
    assert Subscription.objects.count() == 1


def test_a_purchase_unknown_to_the_store_grants_nothing(customer):
    response = customer.report_purchase("2000000000000001")

    assert (response.status_code, response.json()["code"]) == (400, "purchase_not_found")
    assert not customer.is_entitled()


@pytest.mark.parametrize("purchase_id", ["..", "1/../2", "1?a=b", "1 2", "١٢٣", "🎬", "1\x002"])
def test_a_malformed_identifier_is_refused_without_a_store_request(
    customer, store_route, purchase_id
):
    response = customer.report_purchase(purchase_id)

    assert response.status_code == 400
    assert not store_route.called


def test_a_product_that_is_not_a_plan_grants_nothing(customer, settings):
    purchase = customer.buy_plan("daytake.monthly")
    settings.SUBSCRIPTION_PRODUCT_IDS = ["daytake.yearly"]

    assert customer.report_purchase(purchase.purchase_id).status_code == 400
    assert not customer.is_entitled()


@pytest.mark.parametrize("event", [Event.EXPIRE, Event.REFUND])
def test_restoring_an_ended_purchase_grants_nothing(customer, event):
    purchase = apply_event(customer.buy_plan(), event)

    assert customer.report_purchase(purchase.purchase_id).json()["active"] is False


def test_an_ended_purchase_does_not_hide_an_active_one(customer):
    customer.subscribe(product_id="daytake.yearly")
    ended_purchase = apply_event(customer.buy_plan(), Event.EXPIRE)

    entitlement = customer.report_purchase(ended_purchase.purchase_id).json()

    assert (entitlement["active"], entitlement["productId"]) == (True, "daytake.yearly")


def test_another_accounts_purchase_is_refused(customer):
    purchase = customer.subscribe()
    other_customer = Customer(UserFactory(), customer.store)

    response = other_customer.report_purchase(purchase.purchase_id)

    assert response.status_code == 409
    assert response.json()["code"] == "purchase_owned_by_another_account"
    assert (customer.is_entitled(), other_customer.is_entitled()) == (True, False)


def test_a_purchase_goes_to_its_buyer_when_another_account_reports_it_first(customer):
    purchase = customer.buy_plan()
    other_customer = Customer(UserFactory(), customer.store)

    assert other_customer.report_purchase(purchase.purchase_id).status_code == 409
    assert (customer.is_entitled(), other_customer.is_entitled()) == (True, False)


def test_a_purchase_made_outside_the_app_stays_with_the_first_account(customer):
    purchase = customer.subscribe(account_token="")
    other_customer = Customer(UserFactory(), customer.store)

    assert other_customer.report_purchase(purchase.purchase_id).status_code == 409
    assert customer.is_entitled()


def test_a_deleted_accounts_purchase_can_be_restored_to_a_new_account(customer):
    purchase = customer.subscribe()
    customer.user.delete()
    new_customer = Customer(UserFactory(), customer.store)

    assert new_customer.report_purchase(purchase.purchase_id).json()["active"] is True


def test_subscribing_again_as_another_user_moves_the_apple_subscription(apple_customer):
    purchase = apple_customer.subscribe()
    new_customer = Customer(UserFactory(), Store.APP_STORE)
    purchase.account_token = str(new_customer.user.id)
    purchase.save()

    assert new_customer.report_purchase(purchase.purchase_id).json()["active"] is True
    assert not apple_customer.is_entitled()


def test_a_sandbox_purchase_is_verified_after_production_does_not_find_it(apple_customer):
    apple_customer.subscribe(is_sandbox=True)

    assert apple_customer.is_entitled()


def test_a_sandbox_purchase_is_verified_before_the_first_release(apple_customer, store_route):
    store_route.side_effect = lambda request: (
        httpx.Response(401) if "production" in request.url.path else forward_to_simulator(request)
    )

    apple_customer.subscribe(is_sandbox=True)

    assert apple_customer.is_entitled()


def test_a_purchase_of_another_bundle_grants_nothing(apple_customer, store_route):
    def replace_bundle_id(request):
        body = forward_to_simulator(request).json()
        return httpx.Response(200, json={**body, "bundleId": "com.example.other"})

    store_route.side_effect = replace_bundle_id

    assert apple_customer.report_purchase(apple_customer.buy_plan().purchase_id).status_code == 400


def test_a_play_purchase_is_acknowledged(play_customer):
    assert play_customer.subscribe().is_acknowledged


def test_a_pending_play_purchase_is_neither_entitled_nor_acknowledged(play_customer, store_route):
    play_customer.subscribe(status=Status.PENDING)

    entitlement = play_customer.get_entitlement()

    assert (entitlement["active"], entitlement["status"]) == (False, "pending")
    assert not any(call.request.url.path.endswith(":acknowledge") for call in store_route.calls)


def test_the_google_access_token_is_reused(play_customer, store_route):
    play_customer.subscribe()
    play_customer.subscribe()

    assert sum(call.request.url.path.endswith("/token") for call in store_route.calls) == 1


def test_a_deferred_play_plan_change_keeps_the_paid_plan(play_customer, store_route):
    purchase = play_customer.subscribe()
    expiry_time = (timezone.now() + timedelta(days=9)).strftime("%Y-%m-%dT%H:%M:%S.123456789Z")
    line_items = [
        {"productId": "daytake.yearly", "autoRenewingPlan": {"autoRenewEnabled": True}},
        {
            "productId": "daytake.monthly",
            "expiryTime": expiry_time,
            "deferredItemReplacement": {"productId": "daytake.yearly"},
        },
    ]
    body = {"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE", "lineItems": line_items}
    store_route.side_effect = lambda request: httpx.Response(200, json=body)

    entitlement = play_customer.report_purchase(purchase.purchase_id).json()

    assert entitlement["active"] is True
    assert entitlement["productId"] == "daytake.monthly"
    assert entitlement["renewalProductId"] == "daytake.yearly"


def test_purchase_reports_are_limited_to_60_an_hour(apple_customer):
    status_codes = [apple_customer.report_purchase("x").status_code for _ in range(61)]

    assert status_codes == [400] * 60 + [429]
