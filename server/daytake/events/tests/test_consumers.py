import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from daytake.accounts.sessions import create_session, find_session
from daytake.accounts.tests.factories import UserFactory
from daytake.common.events import publish_change, publish_sign_out

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(user):
    return create_session(user=user)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/events")
    await communicator.connect()
    yield communicator
    await communicator.disconnect()


@pytest.fixture
async def subscribed_socket(socket, token):
    await socket.send_to(token)
    await socket.receive_json_from(timeout=10)
    return socket


async def test_unknown_token_closes_the_socket(socket):
    await socket.send_to("unknown")

    assert await socket.receive_output(timeout=10) == {"type": "websocket.close", "code": 4401}


async def test_change_reaches_the_user(subscribed_socket, user):
    await database_sync_to_async(publish_change)(user_id=user.id, resource="posts")

    assert await subscribed_socket.receive_json_from(timeout=10) == {"resource": "posts"}


async def test_change_does_not_reach_another_user(subscribed_socket):
    other_user = await database_sync_to_async(UserFactory)()

    await database_sync_to_async(publish_change)(user_id=other_user.id, resource="posts")

    assert await subscribed_socket.receive_nothing(timeout=0.3)


async def test_sign_out_closes_the_socket_of_that_session(subscribed_socket, user, token):
    session = await database_sync_to_async(find_session)(token=token)

    await database_sync_to_async(publish_sign_out)(user_id=user.id, session_id=session.id)

    assert (await subscribed_socket.receive_output(timeout=10))["code"] == 4401
