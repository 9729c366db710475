from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from daytake.coach.models import Activity
from daytake.publishing import leases
from daytake.publishing.models import Post
from daytake.publishing.tasks import (
    check_upcoming_channels,
    dispatch_due_posts,
    fetch_missing_permalinks,
)
from daytake.publishing.tests.factories import PostFactory
from daytake.publishing.tests.pipeline import (
    inject_outcome,
    list_history,
    list_reels,
    run_next_step,
    run_until_idle,
)
from daytake.takes.models import Take
from daytake.takes.tests.factories import UploadFactory
from dev.instagram_simulator.grants import revoke_tokens
from dev.instagram_simulator.models import Account, Container, Outcome
from dev.instagram_simulator.tests.fixtures import forward_request, respond_with_error


def test_due_post_becomes_a_reel_with_its_caption_and_cover(create_due_post, clock):
    post = create_due_post(caption="café & 你好 🔥\n#a=b", take__rendered_cover_time_ms=1500)

    run_until_idle(clock, post)

    [reel] = list_reels()
    assert (reel.caption, reel.thumb_offset) == (post.caption, 1500)
    assert (post.status, post.external_id, post.permalink) == ("posted", reel.id, reel.permalink)
    assert list_history(post) == ["posting", "posted"]


def test_posting_logs_one_activity(due_post, clock):
    run_until_idle(clock)

    assert Activity.objects.get(kind="post_published").ref_id == due_post.id


def test_each_status_change_notifies_the_owner(due_post, clock, monkeypatch):
    events = []
    monkeypatch.setattr(
        "daytake.publishing.states.publish_change", lambda **event: events.append(event)
    )

    run_until_idle(clock)

    assert events == [{"user_id": due_post.user_id, "resource": "posts"}] * 2


def test_future_post_is_not_claimed(create_due_post):
    create_due_post(scheduled_at=timezone.now() + timedelta(seconds=1))

    assert leases.claim_due_posts() == []


def test_post_goes_out_after_the_subscription_lapses(due_post, clock):
    due_post.user.entitlement.delete()

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"


@pytest.mark.parametrize("lateness", [timedelta(minutes=20), timedelta(hours=6)])
def test_post_up_to_six_hours_late_goes_out(due_post, clock, lateness):
    clock.shift(lateness)

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"


def test_post_over_six_hours_late_fails(due_post, clock):
    clock.shift(timedelta(hours=6, seconds=1))

    run_until_idle(clock, due_post)

    assert "missed its time" in due_post.error
    assert list_reels() == []


def test_post_interrupted_by_a_long_outage_fails(due_post, clock):
    run_next_step(clock)
    clock.shift(timedelta(hours=7))

    dispatch_due_posts()

    due_post.refresh_from_db()
    assert due_post.error_code == "missed_time"


@pytest.mark.parametrize(
    ("outcome", "error_code"),
    [
        (Outcome.QUOTA_EXCEEDED, "quota_exceeded"),
        (Outcome.RESTRICTED, "account_restricted"),
        (Outcome.VIDEO_REJECTED, "video_rejected"),
    ],
)
def test_permanent_error_fails_the_post_with_a_reason(due_post, clock, outcome, error_code):
    inject_outcome(outcome)

    run_until_idle(clock, due_post)

    assert (due_post.status, due_post.error_code) == ("failed", error_code)
    assert list_reels() == []


@pytest.mark.parametrize(
    "outcome",
    [
        Outcome.RATE_LIMITED,
        Outcome.OUTAGE,
        Outcome.DOWNLOAD_FAILED,
        Outcome.NOT_READY,
        Outcome.CAPTION_DROPPED,
    ],
)
def test_transient_error_is_overcome(due_post, clock, outcome):
    inject_outcome(outcome)

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"
    assert len(list_reels()) == 1


def test_container_that_never_finishes_fails_at_the_deadline(due_post, clock):
    inject_outcome(Outcome.STUCK_PROCESSING)

    run_until_idle(clock, due_post)

    assert due_post.error_code == "timed_out"
    assert timezone.now() - due_post.scheduled_at == timedelta(minutes=30)


def test_container_accepted_at_the_deadline_is_published(due_post, clock):
    inject_outcome(Outcome.RATE_LIMITED)
    run_next_step(clock)
    clock.shift(timedelta(minutes=30))
    dispatch_due_posts()

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"


def test_backoff_doubles_up_to_one_minute(due_post, clock, meta):
    meta.intercept("/media", respond_with_error(4))

    delays = []
    for _ in range(6):
        run_next_step(clock)
        delays.append((Post.objects.get().next_step_at - timezone.now()).total_seconds())

    assert delays == [5, 10, 20, 40, 60, 60]


def test_unusable_containers_are_replaced_at_most_twice(create_due_post, clock):
    post = create_due_post()
    Take.objects.update(rendered_key="missing.mp4")

    run_until_idle(clock, post)

    assert post.error_code == "unavailable"
    assert Container.objects.count() == 3


def test_revoked_token_fails_the_channel_and_its_scheduled_posts(due_post, channel, clock):
    later_post = PostFactory(user=channel.user)
    other_users_post = PostFactory()
    inject_outcome(Outcome.REVOKED)

    run_until_idle(clock, due_post, later_post, other_users_post, channel)

    assert [due_post.error, later_post.error, channel.last_error] == ["Reconnect channel"] * 3
    assert other_users_post.status == "scheduled"


def test_revoked_token_is_found_before_the_post_is_due(channel, meta, clock):
    post = PostFactory(user=channel.user, scheduled_at=timezone.now() + timedelta(hours=3))
    revoke_tokens(Account.objects.get())
    clock.shift(timedelta(hours=2, minutes=5))

    check_upcoming_channels()

    post.refresh_from_db()
    assert post.error == "Reconnect channel"


def test_recently_checked_token_is_not_checked_again(channel, meta, clock):
    PostFactory(user=channel.user, scheduled_at=timezone.now() + timedelta(hours=3))
    clock.shift(timedelta(hours=2, minutes=5))

    check_upcoming_channels()
    check_upcoming_channels()

    assert len(meta.requests) == 1


def test_due_post_waits_for_its_render(create_due_post, clock, meta):
    post = create_due_post(take__media_status="rendering")
    for _ in range(3):
        run_next_step(clock)
    assert meta.requests == []

    Take.objects.update(media_status="rendered")
    run_until_idle(clock, post)

    assert post.status == "posted"


def test_render_that_never_finishes_fails_the_post(create_due_post, clock):
    post = create_due_post(take__media_status="rendering")

    run_until_idle(clock, post)

    assert post.error_code == "render_failed"


def test_retry_after_a_failed_render_renders_again(due_post, clock, api_client):
    UploadFactory(take=due_post.take)
    Take.objects.update(media_status="failed", rendered_key="")
    run_until_idle(clock, due_post)
    assert due_post.error_code == "render_failed"

    response = api_client.post(f"/posts/{due_post.id}/retry")

    assert response.json()["status"] == "scheduled"
    assert Take.objects.get().media_status == "rendering"


def test_permalink_error_does_not_fail_the_post_and_is_repaired(due_post, clock, meta):
    def publish_and_break_media(request):
        response = forward_request(request)
        meta.intercept(response.json()["id"], lambda _: httpx.Response(500))
        return response

    meta.intercept("/media_publish", publish_and_break_media)
    run_until_idle(clock, due_post)
    assert (due_post.status, due_post.permalink) == ("posted", "")

    meta.restore()
    fetch_missing_permalinks()

    due_post.refresh_from_db()
    assert due_post.permalink == list_reels()[0].permalink


def test_dispatcher_leases_the_earliest_posts_up_to_the_limit(create_due_post, settings):
    settings.PUBLISHING_MAX_LEASE_COUNT = 2
    now = timezone.now()
    posts = [create_due_post(scheduled_at=now - timedelta(minutes=age)) for age in (3, 2, 1)]

    assert leases.claim_due_posts() == [posts[0].id, posts[1].id]
    assert leases.claim_due_posts() == []


def test_lost_message_is_dispatched_again(due_post, clock):
    leases.claim_due_posts()

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"
