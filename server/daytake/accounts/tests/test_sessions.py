from unittest import mock

from daytake.accounts.models import DeviceSession
from daytake.accounts.sessions import create_session
from testing.clients import create_api_client


def test_unknown_token_is_401(anonymous_client):
    anonymous_client.credentials(HTTP_AUTHORIZATION="Bearer unknown")

    assert anonymous_client.get("/profile").status_code == 401


def test_token_is_not_stored_in_clear(user):
    token = create_session(user=user)

    assert token not in str(DeviceSession.objects.values_list().get())


def test_signing_out_revokes_only_that_device(user, api_client):
    second_device = create_api_client(user)

    assert api_client.delete("/auth/session").status_code == 204

    assert api_client.get("/profile").status_code == 401
    assert second_device.get("/profile").status_code == 200


def test_signing_out_closes_the_socket_of_that_device(user, api_client):
    session = DeviceSession.objects.get()

    with mock.patch("daytake.accounts.sessions.publish_sign_out") as publish_sign_out:
        api_client.delete("/auth/session")

    publish_sign_out.assert_called_once_with(user_id=user.id, session_id=session.id)
