import pytest

from daytake.instagram.tests.signed_requests import send_callback


@pytest.mark.parametrize("id_field", ["account_id", "app_scoped_id"])
def test_deauthorization_revokes_the_channel(channel, id_field):
    response = send_callback("deauthorize", user_id=getattr(channel, id_field))

    channel.refresh_from_db()
    assert response.status_code == 200
    assert (channel.last_error, channel.encrypted_token) == ("Reconnect channel", "")


def test_deauthorization_of_another_account_changes_nothing(channel):
    response = send_callback("deauthorize", user_id=1)

    channel.refresh_from_db()
    assert response.status_code == 200
    assert channel.is_connected


@pytest.mark.parametrize("name", ["deauthorize", "data-deletion"])
def test_wrong_signature_is_refused(channel, name):
    response = send_callback(name, user_id=channel.account_id, secret="another-secret")

    channel.refresh_from_db()
    assert response.status_code == 400
    assert channel.is_connected


@pytest.mark.parametrize("signed_request", ["", "no-separator", "🔥.🔥", "a.b.c"])
def test_malformed_signed_request_is_refused(db, client, signed_request):
    response = client.post("/channels/instagram/deauthorize", {"signed_request": signed_request})

    assert response.status_code == 400


def test_data_deletion_clears_the_channel(channel):
    send_callback("data-deletion", user_id=channel.app_scoped_id)

    channel.refresh_from_db()
    assert channel.state == "disconnected"
    assert not any(
        [channel.handle, channel.account_id, channel.app_scoped_id, channel.encrypted_token]
    )


def test_data_deletion_links_to_a_status_page(channel, client):
    body = send_callback("data-deletion", user_id=channel.app_scoped_id).json()

    assert f"Request {body['confirmation_code']} is complete" in client.get(body["url"]).text


def test_unknown_confirmation_code_is_not_found(client):
    assert client.get(f"/channels/instagram/data-deletion/{'0' * 32}").status_code == 404
