import pytest

from dev.instagram_simulator.tests.fixtures import forward_request
from testing.factories import create_subscriber
from testing.sample_requests import create_resources


@pytest.fixture(autouse=True)
def route_to_simulators(settings, respx_mock):
    """Answer store and Meta requests in this process. Other outbound requests fail."""
    settings.COACH_FEED_URLS = []
    respx_mock.route(url__startswith=settings.LOOPBACK_URL).mock(side_effect=forward_request)


@pytest.fixture
def ids(user):
    return create_resources(user)


@pytest.fixture
def other_ids(db):
    return create_resources(create_subscriber())
