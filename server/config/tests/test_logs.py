"""The production log handler receives no personal data, whichever code logs."""

import io
import json
import logging
import logging.config
from unittest.mock import Mock

import httpx
import pytest
import structlog
from django.db import transaction

from config.settings.components.logs import LOGGING
from daytake.accounts.sessions import create_session
from daytake.accounts.tests.factories import UserFactory
from daytake.takes import tasks
from testing.operations import OPERATIONS
from testing.sample_requests import create_bodies, send_request

SECRET = "confidential"


@pytest.fixture
def log_stream(settings):
    stream = io.StringIO()
    handler = {**LOGGING["handlers"]["stdout"], "stream": stream}
    logging.config.dictConfig({**LOGGING, "handlers": {"stdout": handler}})
    yield stream
    logging.config.dictConfig(settings.LOGGING)


def read_records(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


def test_request_is_logged_by_its_route(log_stream, api_client, user, ids):
    response = api_client.get(f"/takes/{ids['takeId']}")

    [record] = read_records(log_stream)
    assert (record["route"], record["status"]) == ("takes/<uuid:take_id>", 200)
    assert (record["request_id"], record["user_id"]) == (response["X-Request-ID"], str(user.id))


def test_no_operation_logs_text_emails_or_tokens(log_stream, anonymous_client, user, ids):
    token = create_session(user=user)
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    bodies = create_bodies(ids, SECRET)

    for operation_id in OPERATIONS:
        send_request(anonymous_client, operation_id, ids, bodies.get(operation_id))

    assert len(read_records(log_stream)) >= len(OPERATIONS)
    for text in (SECRET, token, "@example.com", "://"):
        assert text not in log_stream.getvalue()


def test_query_string_is_not_logged(log_stream, anonymous_client):
    anonymous_client.get(f"/channels/instagram/callback?code={SECRET}")

    assert read_records(log_stream)
    assert SECRET not in log_stream.getvalue()


def test_database_error_is_logged_without_its_row(log_stream, user, api_client, monkeypatch):
    create_duplicate = transaction.atomic(lambda **_: UserFactory(email=user.email))
    monkeypatch.setattr("daytake.profiles.selectors.find_profile", create_duplicate)
    api_client.raise_request_exception = False

    assert api_client.get("/profile").status_code == 500

    exception = read_records(log_stream)[0]["exceptions"][0]
    assert exception["type"] == "django.db.utils.IntegrityError"
    assert any("daytake.profiles.views" in frame for frame in exception["stack"])
    assert user.email not in log_stream.getvalue()


def test_failed_task_is_logged_without_its_arguments(log_stream, db, monkeypatch):
    monkeypatch.setattr(tasks.cleanup, "delete_objects", Mock(side_effect=ValueError(SECRET)))

    tasks.delete_objects.apply([SECRET], throw=False)

    [record] = read_records(log_stream)
    assert record["task"] == "daytake.takes.tasks.delete_objects"
    assert SECRET not in log_stream.getvalue()


def test_outbound_url_is_not_logged(log_stream, respx_mock):
    respx_mock.get(host="bucket.test").respond(403)

    httpx.get(f"https://bucket.test/reel.mp4?X-Amz-Signature={SECRET}")

    assert log_stream.getvalue() == ""


def test_logged_exception_has_no_message(log_stream):
    try:
        raise ValueError(SECRET)
    except ValueError:
        structlog.get_logger("daytake").exception("step_failed")

    assert read_records(log_stream)[0]["exceptions"][0]["type"] == "builtins.ValueError"
    assert SECRET not in log_stream.getvalue()


@pytest.mark.parametrize(
    "arguments",
    [
        ("Invalid request: %s", SECRET),
        (f"Retrying https://bucket.test/?signature={SECRET}",),
        (f"Refused <{SECRET}@example.com>",),
        (f"Unhandled error\nvalue: {SECRET}",),
        (ValueError(SECRET),),
    ],
    ids=["argument", "url", "email", "detail_line", "exception_object"],
)
def test_library_message_is_redacted(log_stream, arguments):
    logging.getLogger("uvicorn.error").error(*arguments)

    assert len(read_records(log_stream)) == 1
    assert SECRET not in log_stream.getvalue()
