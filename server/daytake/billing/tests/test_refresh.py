from datetime import timedelta
from unittest import mock

import httpx
import pytest
from django.utils import timezone

from daytake.billing import services, subscriptions
from daytake.billing.stores import app_store
from daytake.billing.tasks import refresh_due_subscriptions
from daytake.billing.tests.stores import forward_to_simulator, notify_event
from dev.store_simulator.lifecycle import Event, apply_event

OUTAGES = {
    "timeout": httpx.ReadTimeout,
    "server_error": lambda request: httpx.Response(500, json={"errorCode": 5000001}),
    "rate_limit": lambda request: httpx.Response(429, json={"errorCode": 4290000}),
    "rejected_key": lambda request: httpx.Response(401),
    "html_page": lambda request: httpx.Response(200, text="<html>Maintenance</html>"),
}


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(timezone.now() + timedelta(**duration))


def test_a_refund_without_a_notification_is_found_within_a_day(customer, advance_time):
    apply_event(customer.subscribe(), Event.REFUND)

    advance_time(hours=24, seconds=1)
    refresh_due_subscriptions()

    assert not customer.is_entitled()


def test_a_subscription_is_checked_at_its_expiry(customer, advance_time):
    purchase = customer.subscribe(expires_at=timezone.now() + timedelta(hours=1))
    apply_event(purchase, Event.RENEW)

    advance_time(hours=1, seconds=1)
    refresh_due_subscriptions()

    assert customer.is_entitled()


def test_reading_a_lapsed_entitlement_finds_a_renewal(customer, advance_time):
    apply_event(customer.subscribe(), Event.RENEW)

    advance_time(days=31)

    assert customer.get_entitlement()["active"] is True


def test_repeated_reads_of_a_lapsed_entitlement_ask_the_store_once(apple_customer, store_route):
    notify_event(apple_customer.subscribe(), Event.END_GRACE_PERIOD)
    store_route.reset()

    apple_customer.get_entitlement()
    apple_customer.get_entitlement()

    assert store_route.call_count == 1


def test_reading_an_active_entitlement_takes_three_queries_and_no_store_request(
    apple_customer, store_route, django_assert_max_num_queries
):
    apple_customer.subscribe()
    store_route.reset()

    with django_assert_max_num_queries(3):
        apple_customer.get_entitlement()

    assert not store_route.called


def test_an_ended_subscription_is_not_checked_again(customer, advance_time):
    notify_event(customer.subscribe(), Event.EXPIRE)

    advance_time(days=90)

    assert services.claim_due_subscriptions() == []


def test_a_due_subscription_is_claimed_once(apple_customer, advance_time):
    apple_customer.subscribe()
    advance_time(days=2)

    assert [len(services.claim_due_subscriptions()) for _ in range(2)] == [1, 0]


@pytest.mark.parametrize("outage", OUTAGES)
def test_an_outage_keeps_access_until_the_known_expiry(customer, store_route, advance_time, outage):
    customer.subscribe()
    store_route.side_effect = OUTAGES[outage]

    advance_time(days=29)
    refresh_due_subscriptions()
    assert customer.get_entitlement()["active"] is True

    advance_time(days=2)
    assert customer.get_entitlement()["status"] == "expired"


@pytest.mark.parametrize("outage", OUTAGES)
def test_a_purchase_during_an_outage_can_be_reported_again(customer, store_route, outage):
    purchase = customer.buy_plan()
    store_route.side_effect = OUTAGES[outage]
    response = customer.report_purchase(purchase.purchase_id)
    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")

    store_route.side_effect = forward_to_simulator

    assert customer.report_purchase(purchase.purchase_id).json()["active"] is True


def test_a_subscription_that_the_store_no_longer_finds_keeps_its_expiry(customer, advance_time):
    customer.subscribe().delete()

    advance_time(days=2)
    refresh_due_subscriptions()

    assert customer.is_entitled()


def test_a_failed_acknowledgement_is_retried(play_customer, store_route, advance_time):
    store_route.side_effect = lambda request: (
        httpx.Response(503) if "acknowledge" in request.url.path else forward_to_simulator(request)
    )
    purchase = play_customer.subscribe()
    assert (play_customer.is_entitled(), purchase.is_acknowledged) == (True, False)
    store_route.side_effect = forward_to_simulator

    advance_time(minutes=6)
    refresh_due_subscriptions()

    purchase.refresh_from_db()
    assert purchase.is_acknowledged


def test_a_slow_response_does_not_overwrite_a_later_one(apple_customer):
    purchase = apple_customer.subscribe()
    stale_checked_at = timezone.now()
    stale_purchase = app_store.fetch_purchase(purchase.purchase_id)
    notify_event(purchase, Event.REFUND)

    subscriptions.save_purchase(purchase=stale_purchase, checked_at=stale_checked_at)

    assert not apple_customer.is_entitled()


def test_devices_are_told_only_of_a_changed_entitlement(apple_customer):
    purchase = apple_customer.subscribe()

    with mock.patch.object(subscriptions, "publish_change") as publish_change:
        apple_customer.report_purchase(purchase.purchase_id)
        notify_event(purchase, Event.CANCEL)

    publish_change.assert_called_once_with(user_id=apple_customer.user.id, resource="entitlement")
