from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import httpx
import pytest
from django.test import Client

from daytake.instagram.encryption import decrypt_text
from daytake.instagram.models import Channel
from daytake.instagram.tasks import expire_connection_attempts
from dev.instagram_simulator.tests.fixtures import forward_request

pytestmark = pytest.mark.usefixtures("meta")


def start_connection(api_client, **body):
    return api_client.post("/channels/instagram/connect", body).json()["authorizationUrl"]


def submit_consent(authorization_url, decision="allow"):
    """Return the link to the app at which the browser ends."""
    browser = Client()
    consent = browser.post(authorization_url, {"decision": decision, "username": "mara.films"})
    return browser.get(consent["Location"])["Location"]


def complete_connection(api_client, return_link):
    result = parse_qs(urlsplit(return_link).query)["result"][0]
    return api_client.post("/channels/instagram/complete", {"result": result})


def connect_channel(api_client, decision="allow"):
    return complete_connection(api_client, submit_consent(start_connection(api_client), decision))


def get_channel(api_client):
    [channel] = api_client.get("/channels").json()
    return channel


def test_new_account_has_one_disconnected_channel(api_client):
    channel = get_channel(api_client)

    assert channel == {
        "id": channel["id"],
        "platform": "instagram",
        "state": "disconnected",
        "handle": None,
        "errorCode": None,
        "lastError": None,
    }


def test_acceptance_10_completing_oauth_shows_connected_with_the_handle(api_client, login_mode):
    authorization_url = start_connection(api_client)
    assert get_channel(api_client)["state"] == "connecting"

    complete_connection(api_client, submit_consent(authorization_url))

    channel = get_channel(api_client)
    assert (channel["state"], channel["handle"]) == ("connected", "mara.films")


@pytest.mark.parametrize(
    ("decision", "error_code", "advice"),
    [
        ("deny", "denied", "choose Allow"),
        ("missing_permissions", "missing_permissions", "leave every permission on"),
        ("personal_account", "personal_account", "Switch your account type"),
    ],
)
def test_refusal_says_what_to_do(api_client, login_mode, decision, error_code, advice):
    channel = connect_channel(api_client, decision).json()

    assert (channel["state"], channel["errorCode"]) == ("error", error_code)
    assert advice in channel["lastError"]


def test_several_assigned_accounts_are_refused(api_client, meta):
    accounts = {"data": [{"id": "1", "username": "one"}, {"id": "2", "username": "two"}]}
    meta.intercept("/assigned_instagram_accounts", lambda _: httpx.Response(200, json=accounts))

    assert connect_channel(api_client).json()["errorCode"] == "several_accounts"


def test_outage_during_the_exchange_ends_in_error(api_client, meta, login_mode):
    meta.intercept("/access_token", lambda _: httpx.Response(502, text="<html>"))

    assert connect_channel(api_client).json()["errorCode"] == "unavailable"


def test_instagram_login_accepts_a_flat_token_response(api_client, meta, settings):
    settings.INSTAGRAM_LOGIN_MODE = "instagram"
    meta.intercept(
        "/oauth/access_token",
        lambda request: httpx.Response(200, json=forward_request(request).json()["data"][0]),
    )

    assert connect_channel(api_client).json()["state"] == "connected"


def test_token_is_stored_encrypted_and_never_returned(api_client, meta):
    response = connect_channel(api_client)

    token = meta.requests[-1].headers["Authorization"].removeprefix("Bearer ")
    stored_fields = Channel.objects.values().get()
    assert decrypt_text(stored_fields["encrypted_token"]) == token
    assert token not in str(stored_fields)
    assert token not in response.text


def test_callback_redirects_to_the_app_and_connects_nothing(api_client):
    return_link = submit_consent(start_connection(api_client))

    assert return_link.startswith("daytake://channels/callback?result=")
    assert get_channel(api_client)["state"] == "connecting"


def test_callback_redirects_to_the_requested_return_url(api_client, settings):
    preview_url = settings.INSTAGRAM_RETURN_URLS[1]

    return_link = submit_consent(start_connection(api_client, returnUrl=preview_url))

    assert return_link.startswith(f"{preview_url}?result=")


def test_unlisted_return_url_is_refused(api_client):
    response = api_client.post("/channels/instagram/connect", {"returnUrl": "other://callback"})

    assert response.status_code == 400


def test_another_account_cannot_complete_the_attempt(api_client, other_api_client):
    return_link = submit_consent(start_connection(api_client))
    start_connection(other_api_client)

    assert complete_connection(other_api_client, return_link).json()["code"] == "invalid_attempt"
    assert complete_connection(api_client, return_link).json()["state"] == "connected"


def test_state_is_single_use(api_client):
    return_link = submit_consent(start_connection(api_client))
    complete_connection(api_client, return_link)

    assert complete_connection(api_client, return_link).json()["code"] == "invalid_attempt"


def test_new_attempt_invalidates_the_previous_one(api_client):
    return_link = submit_consent(start_connection(api_client))
    start_connection(api_client)

    assert complete_connection(api_client, return_link).json()["code"] == "invalid_attempt"


def test_expired_attempt_cannot_be_completed(clock, api_client):
    return_link = submit_consent(start_connection(api_client))
    clock.shift(timedelta(minutes=11))

    assert complete_connection(api_client, return_link).json()["code"] == "invalid_attempt"


def test_malformed_result_is_refused(api_client):
    response = api_client.post("/channels/instagram/complete", {"result": "🔥"})

    assert response.json()["code"] == "invalid_attempt"


@pytest.mark.parametrize(("minutes", "expected_state"), [(9, "connecting"), (11, "error")])
def test_abandoned_attempt_expires_after_ten_minutes(clock, api_client, minutes, expected_state):
    start_connection(api_client)
    clock.shift(timedelta(minutes=minutes))

    expire_connection_attempts()

    assert get_channel(api_client)["state"] == expected_state


def test_closing_the_browser_ends_in_error(api_client):
    start_connection(api_client)

    assert api_client.post("/channels/instagram/cancel").json()["errorCode"] == "cancelled"


def test_link_that_arrives_after_the_browser_closed_still_connects(api_client):
    return_link = submit_consent(start_connection(api_client))
    api_client.post("/channels/instagram/cancel")

    assert complete_connection(api_client, return_link).json()["state"] == "connected"


def test_cancel_leaves_a_connected_channel_connected(channel, api_client):
    assert api_client.post("/channels/instagram/cancel").json()["state"] == "connected"


def test_connected_channel_refuses_a_new_attempt(channel, api_client):
    assert api_client.post("/channels/instagram/connect").json()["code"] == "already_connected"


def test_disconnect_during_the_exchange_wins(api_client, meta):
    def disconnect_and_forward(request):
        api_client.post("/channels/instagram/disconnect")
        return forward_request(request)

    meta.intercept("/content_publishing_limit", disconnect_and_forward)

    connect_channel(api_client)

    assert get_channel(api_client)["state"] == "disconnected"


def test_disconnect_deletes_the_token_and_handle(channel, api_client):
    api_client.post("/channels/instagram/disconnect")

    channel.refresh_from_db()
    assert (channel.state, channel.encrypted_token, channel.handle) == ("disconnected", "", "")
