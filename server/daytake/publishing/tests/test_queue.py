from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from daytake.publishing import queue, selectors
from daytake.publishing.tests.factories import PostFactory
from daytake.publishing.tests.pipeline import inject_outcome, run_until_idle
from daytake.takes.tests.factories import TakeFactory
from dev.instagram_simulator.models import Outcome

pytestmark = pytest.mark.usefixtures("channel")


def create_post(user, status, *, hours, **fields):
    time = timezone.now() + timedelta(hours=hours)
    return PostFactory(user=user, status=status, scheduled_at=time, take__created_at=time, **fields)


@pytest.fixture
def take_ids(user, channel):
    """One of each kind of item, in the Queue's order."""
    takes = [
        create_post(user, "failed", hours=-1).take,
        create_post(user, "failed", hours=-9).take,
        create_post(user, "posting", hours=0).take,
        create_post(user, "scheduled", hours=1).take,
        create_post(user, "scheduled", hours=9).take,
        TakeFactory(user=user),
        create_post(user, "draft", hours=-1).take,
        create_post(user, "cancelled", hours=-2).take,
        create_post(user, "posted", hours=-1).take,
        create_post(user, "posted", hours=-9).take,
    ]
    return [str(take.id) for take in takes]


def list_all_take_ids(api_client, **query):
    page = api_client.get("/queue", query).json()
    take_ids = [item["takeId"] for item in page["results"]]
    if page["nextCursor"]:
        take_ids += list_all_take_ids(api_client, **{**query, "cursor": page["nextCursor"]})
    return take_ids


@pytest.mark.parametrize("page_size", [1, 3, 20])
def test_order_is_failed_coming_up_drafts_posted(take_ids, api_client, monkeypatch, page_size):
    monkeypatch.setattr(queue, "PAGE_SIZE", page_size)

    assert list_all_take_ids(api_client) == take_ids


@pytest.mark.parametrize(
    ("section", "start", "end"),
    [("failed", 0, 2), ("scheduled", 2, 5), ("drafts", 5, 8), ("posted", 8, 10)],
)
def test_filter_returns_one_section(take_ids, api_client, section, start, end):
    assert list_all_take_ids(api_client, section=section) == take_ids[start:end]


@pytest.mark.parametrize("status", ["scheduled", "draft", "posted"])
def test_items_with_equal_times_appear_once(user, api_client, monkeypatch, status):
    monkeypatch.setattr(queue, "PAGE_SIZE", 2)
    take_ids = [str(create_post(user, status, hours=1).take_id) for _ in range(5)]

    assert sorted(list_all_take_ids(api_client)) == sorted(take_ids)


def test_query_count_does_not_depend_on_the_items(take_ids, api_client, django_assert_num_queries):
    # The session, the entitlement, four sections and the drafts' posts.
    with django_assert_num_queries(7):
        api_client.get("/queue")


def test_another_account_sees_nothing(take_ids, other_api_client):
    assert list_all_take_ids(other_api_client) == []
    assert other_api_client.get(f"/queue/{take_ids[0]}").status_code == 404


def test_invalid_cursor_is_refused(api_client):
    assert api_client.get("/queue", {"cursor": "🔥"}).json()["code"] == "invalid_cursor"


def test_counts_cover_failed_and_scheduled_posts(take_ids, api_client):
    PostFactory(status="failed")

    assert api_client.get("/posts/counts").json() == {"failedCount": 2, "scheduledCount": 2}


def test_detail_has_the_video_link_and_history(due_post, clock, api_client):
    inject_outcome(Outcome.VIDEO_REJECTED)
    run_until_idle(clock)
    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock)

    item = api_client.get(f"/queue/{due_post.take_id}").json()

    assert due_post.take.rendered_key in item["videoUrl"]
    assert "/reels/" in item["post"]["permalink"]
    assert [(change["status"], change["errorCode"]) for change in item["history"]] == [
        ("posting", None),
        ("failed", "video_rejected"),
        ("scheduled", None),
        ("posting", None),
        ("posted", None),
    ]


def test_detail_keeps_the_caption_of_a_cancelled_post(user, api_client):
    post = PostFactory(user=user, status="cancelled")

    item = api_client.get(f"/queue/{post.take_id}").json()

    assert (item["section"], item["post"], item["lastCaption"]) == ("drafts", None, post.caption)


@pytest.mark.parametrize(
    ("zone", "times", "weekday", "hour"),
    [
        ("America/New_York", ["2026-10-29T22:00Z", "2026-11-05T23:59Z"], 4, 18),
        ("Asia/Calcutta", ["2027-01-02T18:30Z", "2027-01-09T19:29Z"], 0, 0),
    ],
    ids=["across a clock change", "half-hour zone"],
)
def test_published_posts_are_counted_by_local_hour(user, api_client, zone, times, weekday, hour):
    user.profile.timezone = zone
    user.profile.save()
    for time in times:
        PostFactory(user=user, status="posted", scheduled_at=datetime.fromisoformat(time))
    PostFactory(user=user, status="failed")

    counts = api_client.get("/posts/times").json()["publishedCounts"]

    assert counts[weekday][hour] == sum(map(sum, counts)) == 2


def test_calendar_has_recent_and_coming_posts(user, api_client):
    create_post(user, "posted", hours=-72)
    for hours, status in enumerate(["posted", "failed", "cancelled", "scheduled", "draft"]):
        create_post(user, status, hours=hours)

    posts = api_client.get("/posts/times").json()["calendarPosts"]

    assert [post["status"] for post in posts] == ["posted", "scheduled", "draft"]


def test_post_times_take_three_queries(user, take_ids, django_assert_num_queries):
    with django_assert_num_queries(3):
        selectors.get_post_times(user_id=user.id)
