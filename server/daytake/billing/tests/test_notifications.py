import base64
from datetime import UTC, datetime, timedelta
from unittest import mock

import httpx
import jwt
import pytest
from django.utils import timezone

from daytake.billing import tasks
from daytake.billing.models import Entitlement, Status, Store
from daytake.billing.tests.stores import create_notification, notify_event, post_notification
from dev.store_simulator import google
from dev.store_simulator.lifecycle import Event, apply_event

UNRELATED_KEY = jwt.Key.load("s" * 32, "HS256")


def get_stored_state(customer):
    entitlements = Entitlement.objects.filter(user=customer.user)
    return entitlements.values("active", "status", "expires_at", "product_id").get()


def test_a_renewal_extends_the_entitlement(customer, time_machine):
    purchase = customer.subscribe()

    notify_event(purchase, Event.RENEW)
    time_machine.move_to(timezone.now() + timedelta(days=45))

    assert customer.is_entitled()


def test_a_cancelled_plan_entitles_until_its_expiry(customer, time_machine):
    purchase = customer.subscribe()

    notify_event(purchase, Event.CANCEL)

    entitlement = customer.get_entitlement()
    assert (entitlement["active"], entitlement["renewalProductId"]) == (True, None)
    time_machine.move_to(purchase.expires_at + timedelta(seconds=1))
    assert not customer.is_entitled()


def test_a_grace_period_entitles_until_its_end(customer, time_machine):
    purchase = notify_event(customer.subscribe(), Event.FAIL_RENEWAL)

    time_machine.move_to(purchase.expires_at - timedelta(minutes=1))
    entitlement = customer.get_entitlement()
    assert (entitlement["active"], entitlement["status"]) == (True, "grace_period")
    time_machine.move_to(purchase.expires_at + timedelta(seconds=1))
    assert not customer.is_entitled()


@pytest.mark.parametrize("event", [Event.END_GRACE_PERIOD, Event.EXPIRE, Event.REFUND])
def test_access_ends_at_once(customer, event):
    notify_event(customer.subscribe(), event)

    assert not customer.is_entitled()


def test_a_recovered_payment_restores_access(customer):
    purchase = notify_event(customer.subscribe(), Event.END_GRACE_PERIOD)

    notify_event(purchase, Event.RENEW)

    assert customer.is_entitled()


def test_an_apple_plan_change_takes_effect_at_the_renewal(apple_customer):
    purchase = notify_event(apple_customer.subscribe(), Event.CHANGE_PLAN)
    entitlement = apple_customer.get_entitlement()
    assert entitlement["productId"] == "daytake.monthly"
    assert entitlement["renewalProductId"] == "daytake.yearly"

    notify_event(purchase, Event.RENEW)

    assert apple_customer.get_entitlement()["productId"] == "daytake.yearly"


def test_a_play_plan_change_retires_the_old_token(play_customer):
    old_purchase = play_customer.subscribe(product_id="daytake.yearly")
    new_purchase = notify_event(old_purchase, Event.CHANGE_PLAN)
    assert play_customer.get_entitlement()["productId"] == "daytake.monthly"

    notify_event(new_purchase, Event.REFUND)

    assert play_customer.report_purchase(old_purchase.purchase_id).json()["active"] is False


def test_a_pending_play_plan_change_keeps_the_old_plan(play_customer):
    old_purchase = play_customer.subscribe()

    play_customer.subscribe(status=Status.PENDING, linked_purchase_id=old_purchase.purchase_id)

    assert play_customer.is_entitled()


def test_an_approved_play_purchase_is_entitled_and_acknowledged(play_customer):
    purchase = notify_event(play_customer.subscribe(status=Status.PENDING), Event.APPROVE)

    purchase.refresh_from_db()
    assert purchase.is_acknowledged
    assert play_customer.is_entitled()


def test_a_declined_play_purchase_leaves_no_subscription(play_customer):
    notify_event(play_customer.subscribe(status=Status.PENDING), Event.DECLINE)

    assert play_customer.get_entitlement()["status"] == "none"


def test_a_play_purchase_that_the_app_never_reported_is_acknowledged(play_customer):
    purchase = play_customer.buy_plan()

    post_notification(Store.PLAY_STORE, create_notification(purchase))

    purchase.refresh_from_db()
    assert purchase.is_acknowledged
    assert play_customer.is_entitled()


def test_a_replayed_renewal_does_not_undo_a_refund(customer):
    purchase = customer.subscribe()
    renewal_notification = create_notification(apply_event(purchase, Event.RENEW))
    notify_event(purchase, Event.REFUND)

    post_notification(customer.store, renewal_notification)

    assert not customer.is_entitled()


def test_a_late_expiry_notification_does_not_undo_a_renewal(customer):
    purchase = customer.subscribe()
    expiry_notification = create_notification(apply_event(purchase, Event.EXPIRE))
    notify_event(purchase, Event.RENEW)

    post_notification(customer.store, expiry_notification)

    assert customer.is_entitled()


@pytest.mark.parametrize("claimed_status", [Status.ACTIVE, Status.REVOKED])
def test_the_state_that_a_notification_claims_is_ignored(customer, claimed_status):
    purchase = customer.subscribe()
    expected_state = get_stored_state(customer)
    purchase.status, purchase.expires_at = claimed_status, datetime(2099, 1, 1, tzinfo=UTC)

    post_notification(customer.store, create_notification(purchase))

    assert get_stored_state(customer) == expected_state


def test_an_apple_notification_of_an_unknown_purchase_makes_no_request(apple_customer, store_route):
    response = post_notification(Store.APP_STORE, create_notification(apple_customer.buy_plan()))

    assert response.status_code == 204
    assert not store_route.called


def test_a_burst_of_apple_notifications_enqueues_one_refresh(apple_customer):
    notification = create_notification(apple_customer.subscribe())

    with mock.patch.object(tasks.refresh_subscription, "apply_async") as apply_async:
        for _ in range(3):
            post_notification(Store.APP_STORE, notification)

    assert apply_async.call_count == 1


@pytest.mark.parametrize(
    "claim_overrides",
    [
        {"aud": "https://example.test/other"},
        {"email": "other@example.test"},
        {"email_verified": False},
        {"iss": "https://example.test"},
        {"exp": 1},
    ],
)
def test_a_push_token_with_a_wrong_claim_is_refused(play_customer, claim_overrides):
    notification = create_notification(play_customer.buy_plan())

    response = post_notification(
        Store.PLAY_STORE, notification, google.create_push_token(**claim_overrides)
    )

    assert response.status_code == 400
    assert not play_customer.is_entitled()


def test_a_push_token_that_google_did_not_sign_is_refused(play_customer):
    claims = jwt.decode(google.create_push_token(), options={"verify_signature": False})
    push_token = jwt.encode(claims, UNRELATED_KEY, headers={"kid": google.KEY_ID})

    response = post_notification(
        Store.PLAY_STORE, create_notification(play_customer.buy_plan()), push_token
    )

    assert response.status_code == 400


def test_a_play_notification_during_an_outage_asks_for_redelivery(play_customer, store_route):
    notification = create_notification(play_customer.subscribe())
    store_route.side_effect = httpx.ConnectTimeout

    assert post_notification(Store.PLAY_STORE, notification).status_code == 503


@pytest.mark.parametrize(
    ("store", "body"),
    [
        (Store.APP_STORE, {"signedPayload": "not a JWS 🎬"}),
        (
            Store.APP_STORE,
            {"signedPayload": jwt.encode({"notificationType": "TEST"}, UNRELATED_KEY)},
        ),
        (Store.PLAY_STORE, {"message": {"data": "not base64 🎬"}}),
        (
            Store.PLAY_STORE,
            {"message": {"data": base64.b64encode(b'{"testNotification":{}}').decode()}},
        ),
    ],
)
def test_a_notification_without_a_purchase_is_accepted(store_route, store, body):
    assert post_notification(store, body).status_code == 204
