"""Every request here is mocked, and so is DNS."""

import asyncio
from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from daytake.coach.hot_takes import feed_cache, feed_download
from daytake.coach.tests.feeds import FEED_HOST, create_rss

URL = f"http://{FEED_HOST}/search?q=budgeting"
TITLE = "How do I budget on tips?"


def load_titles(url=URL):
    return [entry.title for entry in feed_cache.load_feed_entries([url])[url]]


@pytest.fixture
def shift_time(time_machine):
    time_machine.move_to(timezone.now())
    return time_machine.shift


def mock_dns(monkeypatch, addresses):
    async def resolve_host(host):
        return addresses

    monkeypatch.setattr(feed_download, "resolve_host", resolve_host)


def test_feed_is_fetched_once_an_hour(feed_route, shift_time):
    feed_route.respond(content=create_rss(TITLE))
    load_titles()
    shift_time(timedelta(minutes=59))

    assert load_titles() == [TITLE]
    assert feed_route.call_count == 1


def test_topics_that_differ_in_case_share_one_fetch(feed_route):
    load_titles(URL)
    load_titles(URL.replace("budgeting", "Budgeting"))

    assert feed_route.call_count == 1


def test_unchanged_feed_keeps_its_entries(feed_route, shift_time):
    validators = {"ETag": '"v1"', "Last-Modified": "Sun, 10 Jan 2027 09:00:00 GMT"}
    feed_route.respond(content=create_rss(TITLE), headers=validators)
    load_titles()
    shift_time(timedelta(hours=1))
    feed_route.respond(304)

    assert load_titles() == [TITLE]
    assert feed_route.calls.last.request.headers["If-None-Match"] == '"v1"'
    assert feed_route.calls.last.request.headers["If-Modified-Since"] == validators["Last-Modified"]


@pytest.mark.parametrize(("status", "headers"), [(429, {"Retry-After": "86400"}), (410, {})])
def test_refusal_postpones_the_next_request(feed_route, shift_time, status, headers):
    feed_route.respond(status, headers=headers)
    load_titles()
    shift_time(timedelta(hours=23))

    load_titles()

    assert feed_route.call_count == 1


def test_permanent_redirect_is_remembered(feed_route, respx_mock, shift_time):
    feed_route.respond(301, headers={"Location": "/moved"})
    moved_route = respx_mock.get(f"http://{FEED_HOST}/moved").respond(content=create_rss(TITLE))
    load_titles()
    shift_time(timedelta(hours=1))

    load_titles()

    assert (feed_route.call_count, moved_route.call_count) == (1, 2)


def test_oversized_feed_is_dropped(feed_route):
    feed_route.respond(content=create_rss(TITLE) + b" " * feed_download.MAX_FEED_BYTES)

    assert load_titles() == []


def test_slow_feed_does_not_hide_another(feed_route, respx_mock, monkeypatch):
    async def respond_late(request):
        await asyncio.sleep(60)
        return httpx.Response(200)

    monkeypatch.setattr(feed_cache, "FETCH_TIMEOUT_SECONDS", 1)
    slow_url = f"http://{FEED_HOST}/slow"
    respx_mock.get(slow_url).mock(side_effect=respond_late)
    feed_route.respond(content=create_rss(TITLE))

    entries = feed_cache.load_feed_entries([slow_url, URL])

    assert (len(entries[slow_url]), len(entries[URL])) == (0, 1)


@pytest.mark.parametrize("address", ["10.0.0.8", "192.168.0.8", "fd00::8"])
def test_redirect_to_a_private_address_is_refused(feed_route, respx_mock, monkeypatch, address):
    mock_dns(monkeypatch, [address])
    feed_route.respond(302, headers={"Location": "http://internal.test/feed"})
    private_route = respx_mock.get(path="/feed").respond(content=create_rss(TITLE))

    assert load_titles() == []
    assert not private_route.called


def test_request_goes_to_the_address_that_was_checked(respx_mock, monkeypatch):
    mock_dns(monkeypatch, ["93.184.216.34"])
    route = respx_mock.get("https://93.184.216.34/feed").respond(content=create_rss(TITLE))

    assert load_titles("https://news.test/feed") == [TITLE]
    assert route.calls.last.request.headers["Host"] == "news.test"
    assert route.calls.last.request.extensions["sni_hostname"] == "news.test"
