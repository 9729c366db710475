from contextlib import contextmanager
from unittest.mock import Mock

import pytest
import redis
from django.db import OperationalError, connection

from testing.sample_requests import send_request


@contextmanager
def fail_database():
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        yield


@pytest.fixture
def fail_redis(monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(redis.Redis, "execute_command", Mock(side_effect=redis.ConnectionError))
        yield


def test_database_outage_answers_503(api_client):
    with fail_database():
        response = api_client.patch("/profile", {"niche": "Cooking"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_write_succeeds_during_a_redis_outage(ids, api_client, fail_redis):
    assert send_request(api_client, "createTake", ids).status_code == 201


def test_sign_in_is_refused_during_a_redis_outage(settings, ids, anonymous_client, fail_redis):
    settings.ACCOUNT_RATE_LIMITS = {"login": settings.DEFAULT_SIGN_IN_RATE_LIMIT}

    assert send_request(anonymous_client, "verifyCode", ids).status_code == 503


def test_database_outage_fails_readiness(anonymous_client):
    with fail_database():
        response = anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True})


def test_database_outage_does_not_fail_health(anonymous_client):
    with fail_database():
        assert anonymous_client.get("/health").status_code == 200


def test_redis_outage_does_not_fail_readiness(anonymous_client, fail_redis):
    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})
