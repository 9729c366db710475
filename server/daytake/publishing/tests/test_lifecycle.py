from datetime import timedelta

import pytest
from django.db.models.signals import pre_delete

from daytake.instagram.channels import revoke_channel
from daytake.instagram.tests.signed_requests import send_callback
from daytake.publishing.models import Post
from daytake.publishing.tests.factories import PostFactory
from daytake.publishing.tests.pipeline import list_reels, run_next_step, run_until_idle
from daytake.takes.models import Take
from daytake.takes.signals import render_finished, upload_verified
from dev.instagram_simulator.models import Account
from dev.instagram_simulator.tests.fixtures import forward_request

pytestmark = pytest.mark.usefixtures("channel")


def send_take_signal(signal, post):
    signal.send(Take, take=post.take)
    post.refresh_from_db()


def test_verified_upload_schedules_the_draft(user, clock):
    post = PostFactory(user=user, status="draft")
    clock.move_to(post.scheduled_at - timedelta(minutes=1))

    send_take_signal(upload_verified, post)

    assert post.status == "scheduled"


def test_draft_whose_time_has_passed_asks_for_a_new_one(user, clock):
    post = PostFactory(user=user, status="draft")
    clock.move_to(post.scheduled_at)

    send_take_signal(upload_verified, post)

    assert (post.status, post.error_code) == ("draft", "time_passed")


def test_draft_of_a_revoked_channel_is_not_scheduled(user, channel):
    post = PostFactory(user=user, status="draft")
    revoke_channel(channel)

    send_take_signal(upload_verified, post)

    assert (post.status, post.error) == ("draft", "Reconnect channel")


@pytest.mark.parametrize(
    ("media_status", "expected_status"), [("failed", "failed"), ("rendered", "scheduled")]
)
def test_failed_render_fails_the_post_before_it_is_due(user, media_status, expected_status):
    post = PostFactory(user=user, take__media_status=media_status)

    send_take_signal(render_finished, post)

    assert post.status == expected_status


@pytest.mark.parametrize("status", ["scheduled", "posting"])
def test_media_of_an_active_post_cannot_change(user, api_client, status):
    post = PostFactory(user=user, status=status)

    assert api_client.delete(f"/takes/{post.take_id}/media").json()["code"] == f"already_{status}"


def test_acceptance_12_deleting_the_take_cancels_the_post_then_removes_both(user, api_client):
    post = PostFactory(user=user)
    statuses_at_deletion = []

    def record_status(instance, **_):
        statuses_at_deletion.append(instance.status)

    pre_delete.connect(record_status, sender=Post)
    api_client.delete(f"/takes/{post.take_id}")
    pre_delete.disconnect(record_status, sender=Post)

    assert statuses_at_deletion == ["cancelled"]
    assert api_client.get("/queue").json()["results"] == []


def test_take_cannot_be_deleted_while_posting(user, api_client):
    post = PostFactory(user=user, status="posting")

    assert api_client.delete(f"/takes/{post.take_id}").json()["code"] == "already_posting"


def test_posted_take_can_be_deleted(due_post, clock, api_client):
    run_until_idle(clock)

    api_client.delete(f"/takes/{due_post.take_id}")

    assert not Post.objects.exists()


def test_disconnect_returns_scheduled_takes_to_drafts(user, api_client):
    PostFactory(user=user)

    api_client.post("/channels/instagram/disconnect")

    [item] = api_client.get("/queue").json()["results"]
    assert (item["section"], item["post"]) == ("drafts", None)


def test_disconnect_stops_a_post_that_is_not_yet_published(due_post, clock, api_client):
    run_next_step(clock)

    api_client.post("/channels/instagram/disconnect")
    run_until_idle(clock, due_post)

    assert (due_post.error, list_reels()) == ("Reconnect channel", [])


def test_account_deleted_during_a_step_is_not_published(due_post, clock, meta, api_client):
    def forward_and_delete_account(request):
        response = forward_request(request)
        api_client.delete("/account")
        return response

    run_next_step(clock)
    meta.intercept("/media", forward_and_delete_account)

    run_until_idle(clock)

    assert not Post.objects.exists()
    assert meta.count_requests("/media_publish") == 0


def test_data_deletion_removes_instagram_identifiers_from_posts(due_post, clock):
    run_until_idle(clock)

    send_callback("data-deletion", user_id=Account.objects.get().app_scoped_id)

    post = Post.objects.get()
    assert (post.external_id, post.permalink, hasattr(post, "attempt")) == ("", "", False)
