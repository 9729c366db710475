import pytest
from django.utils import timezone

from daytake.publishing.tests.factories import PostFactory
from dev.instagram_simulator.tests.fixtures import channel, clock, meta, video_content, video_key

__all__ = ["channel", "clock", "meta", "video_content", "video_key"]


@pytest.fixture(autouse=True)
def use_production_timing(settings):
    settings.PUBLISHING_BACKOFF_SECONDS = 5
    settings.PUBLISHING_TIMEOUT_SECONDS = 30 * 60
    settings.PUBLISHING_RECONCILE_SECONDS = 3 * 60


@pytest.fixture
def create_due_post(meta, channel, video_key):
    def create_post(**fields):
        defaults = {"user": channel.user, "scheduled_at": timezone.now()}
        return PostFactory(take__rendered_key=video_key, **{**defaults, **fields})

    return create_post


@pytest.fixture
def due_post(create_due_post):
    return create_due_post()
