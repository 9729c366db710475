"""Fixtures that connect the production Graph API client to the simulator, without sockets."""

from datetime import UTC, datetime
from io import BytesIO

import httpx
import pytest
import time_machine
from django.test import Client

from dev.instagram_simulator.sample_video import generate_video
from dev.instagram_simulator.seeding import seed_channel
from dev.media_storage.storage import DiskMediaStorage

VIDEO_KEY = "sample/reel.mp4"


def forward_request(request):
    response = Client().generic(
        request.method,
        request.url.raw_path.decode(),
        data=request.content,
        content_type=request.headers.get("Content-Type", ""),
        headers={"Authorization": request.headers.get("Authorization", "")},
    )
    return httpx.Response(response.status_code, content=response.content)


class Meta:
    """Records requests, and lets a test replace the simulator's answer to some of them."""

    def __init__(self):
        self.requests = []
        self._handlers = {}

    def intercept(self, path_suffix, handler):
        self._handlers[path_suffix] = handler

    def restore(self):
        self._handlers.clear()

    def count_requests(self, path_suffix):
        return sum(request.url.path.endswith(path_suffix) for request in self.requests)

    def handle_request(self, request):
        self.requests.append(request)
        for path_suffix, handler in self._handlers.items():
            if request.url.path.endswith(path_suffix):
                return handler(request)
        return forward_request(request)


def respond_with_error(code, subcode=0):
    body = {"error": {"type": "OAuthException", "code": code, "error_subcode": subcode}}
    return lambda request: httpx.Response(400, json=body)


@pytest.fixture
def meta(db, respx_mock):
    meta = Meta()
    respx_mock.route().mock(side_effect=meta.handle_request)
    return meta


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 20, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def channel(clock, user):
    return seed_channel(user=user)


@pytest.fixture(scope="session")
def video_content(tmp_path_factory):
    return generate_video(tmp_path_factory.mktemp("video") / "reel.mp4").read_bytes()


@pytest.fixture
def video_key(video_content):
    DiskMediaStorage().write_object(VIDEO_KEY, BytesIO(video_content))
    return VIDEO_KEY
