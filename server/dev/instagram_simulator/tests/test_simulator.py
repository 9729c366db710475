from datetime import timedelta

import pytest
from django.utils import timezone

from daytake.instagram.channels import create_graph_client
from daytake.instagram.errors import InstagramError
from daytake.publishing.models import Status
from daytake.publishing.tests.factories import PostFactory
from daytake.takes.tests.factories import TakeFactory
from dev.instagram_simulator.models import Account, Reel
from dev.instagram_simulator.sample_video import generate_video
from dev.media_storage.storage import DiskMediaStorage
from dev.seeding.posts import seed_post


@pytest.fixture
def graph(meta, channel):
    return create_graph_client(channel)


def create_container(graph, video_key, *, caption="", cover_time_ms=0):
    video_url = DiskMediaStorage().get_download_url(video_key, expires_in_seconds=60)
    return graph.create_container(video_url=video_url, caption=caption, cover_time_ms=cover_time_ms)


@pytest.mark.parametrize(
    "options",
    [
        ("-t", "2"),
        ("-r", "12"),
        ("-use_editlist", "1"),
        ("-movflags", "0"),
        ("-pix_fmt", "yuv444p"),
    ],
    ids=["too short", "low frame rate", "edit list", "moov last", "4:4:4"],
)
def test_video_outside_the_specification_is_rejected(graph, tmp_path, options):
    path = generate_video(tmp_path / "video.mp4", options)
    DiskMediaStorage().upload_file(path, "video.mp4", content_type="video/mp4")

    assert "2207026" in graph.fetch_container(create_container(graph, "video.mp4")).status


def test_cover_past_the_end_is_rejected(graph, video_key):
    container_id = create_container(graph, video_key, cover_time_ms=4000)

    assert "2207057" in graph.fetch_container(container_id).status


def test_container_expires_after_a_day(graph, video_key, clock):
    container_id = create_container(graph, video_key)
    clock.shift(timedelta(hours=25))

    assert graph.fetch_container(container_id).status_code == "EXPIRED"


def test_daily_quota_is_enforced(graph, video_key):
    account = Account.objects.get()
    Reel.objects.bulk_create(Reel(account=account) for _ in range(50))

    with pytest.raises(InstagramError, match="2207042"):
        graph.publish_container(create_container(graph, video_key))


def test_publishing_a_container_twice_creates_two_reels(graph, video_key, api_client):
    container_id = create_container(graph, video_key)

    graph.publish_container(container_id)
    graph.publish_container(container_id)

    assert len(api_client.get("/dev/instagram/reels.json").json()["reels"]) == 2


def test_permalink_shows_the_video_and_escaped_caption(graph, video_key, client):
    media_id = graph.publish_container(create_container(graph, video_key, caption="<b>Hi</b>"))

    page = client.get(graph.fetch_media(media_id).permalink).text

    assert "<video" in page
    assert "&lt;b&gt;Hi" in page


def test_outcome_applies_to_one_container(graph, video_key, api_client):
    api_client.post("/dev/instagram/outcome", {"outcome": "stuck_processing"})

    containers = [graph.fetch_container(create_container(graph, video_key)) for _ in range(2)]

    assert [container.status_code for container in containers] == ["IN_PROGRESS", "FINISHED"]


def test_make_due_moves_the_users_next_post(channel, api_client):
    PostFactory(scheduled_at=timezone.now() + timedelta(hours=1))
    PostFactory(user=channel.user, scheduled_at=timezone.now() + timedelta(hours=3))
    post = PostFactory(user=channel.user, scheduled_at=timezone.now() + timedelta(hours=2))

    api_client.post("/dev/instagram/make-due")

    post.refresh_from_db()
    assert post.scheduled_at == timezone.now()


@pytest.mark.parametrize("status", [Status.POSTED, Status.FAILED])
def test_seeded_post_has_a_chronological_history(channel, status):
    scheduled_at = timezone.now() - timedelta(days=3)

    post = seed_post(take=TakeFactory(user=channel.user), status=status, scheduled_at=scheduled_at)

    statuses = post.status_changes.order_by("at").values_list("status", flat=True)
    assert list(statuses) == ["draft", "scheduled", "posting", status]
