import pytest

from daytake.accounts.tests.factories import UserFactory
from daytake.billing.models import Store
from daytake.billing.tests.stores import Customer, route_to_simulators


@pytest.fixture
def store_route(db, respx_mock):
    """The route of every store request. A test may replace its response."""
    return route_to_simulators(respx_mock)


@pytest.fixture(params=Store.values)
def customer(request, store_route):
    """A user without a subscription, once for each store."""
    return Customer(UserFactory(), request.param)


@pytest.fixture
def apple_customer(store_route):
    return Customer(UserFactory(), Store.APP_STORE)


@pytest.fixture
def play_customer(store_route):
    return Customer(UserFactory(), Store.PLAY_STORE)
