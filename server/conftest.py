import uuid

import pytest
import redis
from rest_framework.test import APIClient

from testing.clients import create_api_client
from testing.factories import create_subscriber


@pytest.fixture(autouse=True)
def isolate_cache(settings):
    """Give each test its own cache keys. `cache.clear()` would also flush development data."""
    key_prefix = f"{settings.REDIS_KEY_PREFIX}:{uuid.uuid4().hex}"
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": key_prefix}}
    yield
    with redis.from_url(settings.REDIS_URL) as connection:
        for key in connection.scan_iter(f"{key_prefix}:*", count=10_000):
            connection.delete(key)


@pytest.fixture(autouse=True)
def isolate_files(settings, tmp_path):
    settings.DEV_DATA_DIRECTORY = tmp_path / "data"
    settings.MEDIA_ROOT = tmp_path / "data" / "media"


@pytest.fixture
def user(db):
    """An onboarded user with an active entitlement."""
    return create_subscriber()


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def other_api_client(db):
    """A client signed in as an unrelated subscriber."""
    return create_api_client(create_subscriber())


@pytest.fixture
def anonymous_client(db):
    return APIClient()
