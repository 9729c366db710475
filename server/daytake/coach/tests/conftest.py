import pytest

from daytake.coach.tests.feeds import FEED_HOST
from daytake.profiles.tests.factories import TopicFactory


@pytest.fixture(autouse=True)
def feed_route(settings, respx_mock):
    """The operator's one feed, empty unless a test sets a response. Other requests fail."""
    settings.COACH_FEED_URLS = [f"http://{FEED_HOST}/search?q={{topic}}"]
    settings.COACH_FEED_PRIVATE_HOSTS = [FEED_HOST]
    return respx_mock.get(host=FEED_HOST, path="/search").respond(200)


@pytest.fixture
def topic(user):
    return TopicFactory(profile=user.profile, label="Budgeting")
