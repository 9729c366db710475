import pytest

from dev.instagram_simulator.tests.fixtures import channel, clock, meta

__all__ = ["channel", "clock", "meta"]


@pytest.fixture(params=["instagram", "unified"])
def login_mode(request, settings):
    settings.INSTAGRAM_LOGIN_MODE = request.param
    return request.param
