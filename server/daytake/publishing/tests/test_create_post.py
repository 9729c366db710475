import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from daytake.publishing.models import Post
from daytake.publishing.tests.factories import PostFactory
from daytake.publishing.tests.pipeline import list_history, run_until_idle
from daytake.takes.tests.factories import TakeFactory
from daytake.takes.tests.media_files import create_video
from daytake.takes.tests.upload_steps import upload_file


@pytest.fixture
def take(channel):
    return TakeFactory(user=channel.user)


@pytest.fixture
def body(take, channel):
    return {
        "id": uuid.uuid4(),
        "takeId": take.id,
        "channelIds": [channel.id],
        "caption": "Here is the first step.",
        "scheduledAt": timezone.now() + timedelta(hours=1),
        "suggested": True,
    }


@pytest.mark.parametrize(
    ("media_status", "expected_status"),
    [
        ("none", "draft"),
        ("uploading", "draft"),
        ("failed", "draft"),
        ("rendering", "scheduled"),
        ("rendered", "scheduled"),
    ],
)
def test_post_is_scheduled_only_once_uploaded(
    body, take, api_client, media_status, expected_status
):
    take.media_status = media_status
    take.save()

    response = api_client.post("/posts", body)

    assert (response.status_code, response.json()["status"]) == (201, expected_status)


def test_uploaded_and_rendered_take_is_accepted_by_instagram(
    body, take, api_client, meta, clock, tmp_path, django_capture_on_commit_callbacks
):
    api_client.post("/posts", body)
    with django_capture_on_commit_callbacks(execute=True):
        upload_file(api_client, take, create_video(tmp_path / "take.mp4").read_bytes())
    clock.move_to(body["scheduledAt"])

    run_until_idle(clock)

    assert list_history(Post.objects.get()) == ["draft", "scheduled", "posting", "posted"]


def test_acceptance_11_five_minutes_ahead_is_refused(body, api_client):
    body["scheduledAt"] = timezone.now() + timedelta(minutes=5)

    response = api_client.post("/posts", body)

    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {"scheduledAt": ["At least 10 minutes ahead"]}


@pytest.mark.parametrize(
    ("lead_time", "expected_code"),
    [
        (timedelta(minutes=10, seconds=-1), "too_soon"),
        (timedelta(minutes=10), None),
        (timedelta(days=30), None),
        (timedelta(days=30, seconds=1), "too_far"),
    ],
)
def test_time_limits_are_inclusive(body, api_client, lead_time, expected_code):
    body["scheduledAt"] = timezone.now() + lead_time

    assert api_client.post("/posts", body).json().get("code") == expected_code


def test_time_with_an_offset_is_stored_as_that_instant(body, api_client, settings):
    settings.TIME_ZONE = "Europe/Rome"
    body["scheduledAt"] = "2027-02-01T09:00:00+05:30"

    api_client.post("/posts", body)

    assert Post.objects.get().scheduled_at.isoformat() == "2027-02-01T03:30:00+00:00"


@pytest.mark.parametrize("value", ["2027-02-01T09:00:00", "0001-01-01T00:00:00+05:30", "soon"])
def test_ambiguous_or_invalid_time_is_refused(body, api_client, value):
    response = api_client.post("/posts", {**body, "scheduledAt": value})

    assert list(response.json()["fieldErrors"]) == ["scheduledAt"]


@pytest.mark.parametrize(
    "caption",
    ["", "a" * 2199 + "😀", "مرحبا 🔥", " ".join(["#tag"] * 30), " ".join(["me@example.com"] * 21)],
    ids=["empty", "2200 code points", "right to left", "30 hashtags", "email addresses"],
)
def test_caption_within_the_limits_is_stored_whole(body, api_client, caption):
    assert api_client.post("/posts", {**body, "caption": caption}).json()["caption"] == caption


@pytest.mark.parametrize(
    ("caption", "message"),
    [
        ("a" * 2200 + "😀", "At most 2,200 characters"),
        ("#投資" * 31, "At most 30 hashtags"),
        ("@mara " * 21, "At most 20 mentions"),
        ("a\x00", "Null characters are not allowed."),
    ],
    ids=["length", "hashtags", "mentions", "NUL"],
)
def test_caption_past_a_limit_is_refused(body, api_client, caption, message):
    response = api_client.post("/posts", {**body, "caption": caption})

    assert response.json()["fieldErrors"] == {"caption": [message]}


def test_pasted_line_endings_and_padding_are_normalized(body, api_client):
    response = api_client.post("/posts", {**body, "caption": " One\r\nTwo\n"})

    assert response.json()["caption"] == "One\nTwo"


def test_replay_returns_the_post_even_after_its_time(body, api_client, clock):
    first_response = api_client.post("/posts", body)
    clock.shift(timedelta(hours=2))

    assert api_client.post("/posts", body).json() == first_response.json()
    assert Post.objects.count() == 1


def test_replay_does_not_revive_a_cancelled_post(body, api_client):
    api_client.post("/posts", body)
    api_client.post(f"/posts/{body['id']}/cancel")

    assert api_client.post("/posts", body).json()["status"] == "cancelled"


@pytest.mark.parametrize("status", ["draft", "failed"])
def test_new_post_replaces_an_inactive_one(body, take, api_client, status):
    previous_post = PostFactory(user=take.user, take=take, status=status)

    response = api_client.post("/posts", body)

    previous_post.refresh_from_db()
    assert (response.status_code, previous_post.status) == (201, "cancelled")


@pytest.mark.parametrize("status", ["scheduled", "posting", "posted"])
def test_take_cannot_have_a_second_active_post(body, take, api_client, status):
    PostFactory(user=take.user, take=take, status=status)

    response = api_client.post("/posts", body)

    assert (response.status_code, response.json()["code"]) == (409, f"already_{status}")


def test_disconnected_channel_is_refused(body, api_client):
    api_client.post("/channels/instagram/disconnect")

    assert api_client.post("/posts", body).json()["code"] == "channel_not_connected"


def test_empty_channel_list_is_refused(body, api_client):
    response = api_client.post("/posts", {**body, "channelIds": []})

    assert response.json()["code"] == "channel_not_connected"


def test_another_accounts_channel_is_refused(body, api_client):
    response = api_client.post("/posts", {**body, "channelIds": PostFactory().channel_ids})

    assert response.json()["code"] == "channel_not_connected"


def test_another_accounts_take_is_not_found(body, other_api_client):
    assert other_api_client.post("/posts", body).status_code == 404


def test_another_accounts_post_id_is_not_found(body, api_client):
    assert api_client.post("/posts", {**body, "id": PostFactory().id}).status_code == 404
