import uuid
from contextlib import suppress
from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from daytake.publishing import leases
from daytake.publishing.models import Post
from daytake.publishing.tasks import dispatch_due_posts, run_step
from daytake.publishing.tests.pipeline import (
    WorkerKilledError,
    inject_outcome,
    list_reels,
    run_next_step,
    run_until_idle,
)
from dev.instagram_simulator.grants import revoke_tokens
from dev.instagram_simulator.models import Account, Outcome, Reel
from dev.instagram_simulator.seeding import seed_channel
from dev.instagram_simulator.tests.fixtures import forward_request, respond_with_error


def kill_before_request(request):
    raise WorkerKilledError


def kill_after_request(request):
    forward_request(request)
    raise WorkerKilledError


def run_until_killed(clock, meta, handler):
    meta.intercept("/media_publish", handler)
    with pytest.raises(WorkerKilledError):
        run_until_idle(clock)
    meta.restore()


def publish_unlisted_and_fail(clock, post):
    """Instagram publishes, answers 4/2207051, and lists the Reel only after the post failed."""
    inject_outcome(Outcome.SPAM_BUT_PUBLISHED)
    while not list_reels():
        run_next_step(clock)
    Reel.objects.filter(id=list_reels()[0].id).update(listed_at=timezone.now() + timedelta(hours=1))
    run_until_idle(clock, post)
    assert "Check Instagram first" in post.error
    clock.shift(timedelta(hours=1))


def assert_posted_once(post):
    [reel] = list_reels()
    assert (post.status, post.external_id, post.permalink) == ("posted", reel.id, reel.permalink)


def test_worker_killed_after_instagram_accepted(due_post, clock, meta):
    run_until_killed(clock, meta, kill_after_request)

    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_worker_killed_after_instagram_accepted_and_dropped_the_caption(due_post, clock, meta):
    inject_outcome(Outcome.CAPTION_DROPPED)
    run_until_killed(clock, meta, kill_after_request)

    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_published_container_counts_when_the_reel_is_never_listed(due_post, clock, meta):
    run_until_killed(clock, meta, kill_after_request)
    Reel.objects.update(listed_at=timezone.now() + timedelta(days=1))

    run_until_idle(clock, due_post)

    assert due_post.status == "posted"
    assert len(list_reels()) == 1


@pytest.mark.parametrize("outcome", [Outcome.SPAM_BUT_PUBLISHED, Outcome.RESPONSE_LOST])
def test_reel_published_despite_an_error_is_found(due_post, clock, outcome):
    inject_outcome(outcome)

    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_retry_finds_the_reel_instead_of_publishing(due_post, clock, api_client):
    publish_unlisted_and_fail(clock, due_post)

    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_new_post_of_the_same_take_finds_the_reel(due_post, clock, api_client):
    publish_unlisted_and_fail(clock, due_post)
    api_client.post(f"/posts/{due_post.id}/cancel")
    body = {
        "id": uuid.uuid4(),
        "takeId": due_post.take_id,
        "channelIds": due_post.channel_ids,
        "caption": "A different caption",
        "scheduledAt": timezone.now() + timedelta(days=2),
        "suggested": False,
    }
    api_client.post("/posts", body)
    clock.shift(timedelta(days=2))

    run_until_idle(clock)

    assert_posted_once(Post.objects.get(id=body["id"]))


def test_retry_after_reconnecting_finds_the_reel(due_post, clock, meta, api_client):
    run_until_killed(clock, meta, kill_after_request)
    revoke_tokens(Account.objects.get())
    run_until_idle(clock, due_post)
    assert due_post.error == "Reconnect channel"

    seed_channel(user=due_post.user)
    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_retry_after_switching_accounts_posts_to_the_new_one(due_post, clock, api_client):
    inject_outcome(Outcome.PUBLISH_FAILED)
    run_until_idle(clock)
    seed_channel(user=due_post.user, handle="second.account")

    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock)

    assert [reel.account.username for reel in list_reels()] == ["second.account"]


@pytest.mark.parametrize(
    "handler",
    [respond_with_error(2), respond_with_error(-1, 2207032), lambda _: httpx.Response(504)],
    ids=["unknown error", "container error", "gateway timeout"],
)
def test_unconfirmed_publish_call_is_not_repeated(due_post, clock, meta, handler):
    meta.intercept("/media_publish", handler)

    run_until_idle(clock, due_post)

    assert due_post.error_code == "unconfirmed"
    assert meta.count_requests("/media_publish") == 1


def test_retry_publishes_when_no_reel_exists(due_post, clock, meta, api_client):
    run_until_killed(clock, meta, kill_before_request)
    run_until_idle(clock, due_post)
    assert due_post.error_code == "unconfirmed"

    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_retry_does_not_publish_while_the_search_fails(due_post, clock, meta, api_client):
    publish_unlisted_and_fail(clock, due_post)
    meta.intercept("/media", respond_with_error(2))

    api_client.post(f"/posts/{due_post.id}/retry")
    run_until_idle(clock, due_post)

    assert due_post.error_code == "unconfirmed"
    assert len(list_reels()) == 1


def test_earlier_reel_with_the_same_caption_is_not_matched(due_post, clock, meta):
    Reel.objects.create(account=Account.objects.get(), caption=due_post.caption)
    run_until_killed(clock, meta, kill_before_request)

    run_until_idle(clock, due_post)

    assert due_post.error_code == "unconfirmed"


def test_later_reel_with_another_caption_is_not_matched(due_post, clock, meta):
    run_until_killed(clock, meta, kill_before_request)
    Reel.objects.create(account=Account.objects.get(), caption="Posted from the Instagram app")

    run_until_idle(clock, due_post)

    assert due_post.error_code == "unconfirmed"


def test_posts_with_the_same_caption_do_not_share_a_reel(create_due_post, clock, meta):
    posts = [create_due_post(), create_due_post()]
    run_until_killed(clock, meta, kill_before_request)

    run_until_idle(clock, *posts)

    assert sorted(post.status for post in posts) == ["failed", "posted"]
    assert len(list_reels()) == 1


def test_step_delivered_to_two_workers_publishes_once(due_post, clock, meta):
    def deliver_again_and_forward(request):
        run_step(str(due_post.id))
        return forward_request(request)

    meta.intercept("/media", deliver_again_and_forward)

    run_until_idle(clock, due_post)

    assert_posted_once(due_post)
    assert meta.count_requests("/media_publish") == 1


def test_worker_whose_lease_expired_does_not_publish(due_post, clock, meta):
    def stall_until_another_worker_finishes(request):
        meta.restore()
        clock.shift(timedelta(minutes=3))
        dispatch_due_posts()
        return forward_request(request)

    run_next_step(clock)
    meta.intercept("/media", stall_until_another_worker_finishes)

    run_until_idle(clock, due_post)

    assert_posted_once(due_post)


def test_step_that_always_kills_its_worker_fails_the_post(due_post, clock, meta):
    meta.intercept("/media", kill_before_request)

    for _ in range(6):
        with suppress(WorkerKilledError):
            run_next_step(clock)

    due_post.refresh_from_db()
    assert due_post.error_code == "unavailable"


def test_cancelled_post_is_not_claimed(due_post, api_client):
    api_client.post(f"/posts/{due_post.id}/cancel")

    assert leases.claim_due_posts() == []
