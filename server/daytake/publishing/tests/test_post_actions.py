from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from daytake.publishing.models import Post, Status
from daytake.publishing.states import InvalidTransitionError, transition_post
from daytake.publishing.tests.factories import PostFactory

pytestmark = pytest.mark.usefixtures("channel")


def send_action(api_client, post, action, **fields):
    body = {"scheduledAt": timezone.now() + timedelta(days=3), "suggested": False, **fields}
    return api_client.post(f"/posts/{post.id}/{action}", body)


@pytest.mark.parametrize(
    ("action", "status", "expected_status"),
    [
        ("cancel", "draft", "cancelled"),
        ("cancel", "scheduled", "cancelled"),
        ("cancel", "failed", "cancelled"),
        ("cancel", "cancelled", "cancelled"),
        ("reschedule", "scheduled", "scheduled"),
        ("reschedule", "draft", "scheduled"),
        ("reschedule", "failed", "scheduled"),
        ("retry", "failed", "scheduled"),
        ("retry", "posting", "posting"),
        ("retry", "posted", "posted"),
    ],
)
def test_action_sets_the_status(user, api_client, action, status, expected_status):
    post = PostFactory(user=user, status=status)

    body = send_action(api_client, post, action).json()

    assert (body["status"], body["error"]) == (expected_status, None)


@pytest.mark.parametrize(
    ("action", "status", "expected_code"),
    [
        ("cancel", "posting", "already_posting"),
        ("cancel", "posted", "already_posted"),
        ("reschedule", "posting", "already_posting"),
        ("reschedule", "posted", "already_posted"),
        ("reschedule", "cancelled", "post_cancelled"),
        ("retry", "draft", "upload_required"),
        ("retry", "cancelled", "post_cancelled"),
    ],
)
def test_action_that_does_not_apply_is_a_conflict(user, api_client, action, status, expected_code):
    response = send_action(api_client, PostFactory(user=user, status=status), action)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


@pytest.mark.parametrize("action", ["cancel", "reschedule", "retry"])
def test_another_accounts_post_is_not_found(user, other_api_client, action):
    post = PostFactory(user=user, status="failed")

    assert send_action(other_api_client, post, action).status_code == 404


@pytest.mark.parametrize("action", ["reschedule", "retry"])
def test_failed_post_needs_a_connected_channel(user, api_client, action):
    post = PostFactory(user=user, status="failed")
    api_client.post("/channels/instagram/disconnect")

    assert send_action(api_client, post, action).json()["code"] == "channel_not_connected"


def test_retry_makes_the_post_due_now(user, api_client):
    send_action(api_client, PostFactory(user=user, status="failed"), "retry")

    assert Post.objects.get().scheduled_at == timezone.now()


def test_retry_without_media_asks_for_an_upload(user, api_client):
    post = PostFactory(user=user, status="failed", take__media_status="none")

    assert send_action(api_client, post, "retry").json()["code"] == "upload_required"


def test_reschedule_changes_the_time_and_caption(user, api_client):
    post = PostFactory(user=user)

    send_action(api_client, post, "reschedule", caption="Shorter")

    post.refresh_from_db()
    assert (post.scheduled_at, post.caption) == (timezone.now() + timedelta(days=3), "Shorter")


def test_reschedule_checks_the_time_limits(user, api_client):
    post = PostFactory(user=user)

    response = send_action(api_client, post, "reschedule", scheduledAt=timezone.now())

    assert response.json()["code"] == "too_soon"


@pytest.mark.parametrize("status", ["draft", "failed"])
def test_rescheduled_post_without_media_is_a_draft(user, api_client, status):
    post = PostFactory(user=user, status=status, take__media_status="failed")

    assert send_action(api_client, post, "reschedule").json()["status"] == "draft"


def test_lapsed_creator_cancels_only_their_own_pending_posts(user, api_client):
    posts = [PostFactory(user=user), PostFactory(user=user, status="posted"), PostFactory()]
    user.entitlement.delete()

    api_client.post("/posts/cancel-scheduled")

    statuses = [Post.objects.get(id=post.id).status for post in posts]
    assert statuses == ["cancelled", "posted", "scheduled"]


def test_state_machine_refuses_to_leave_posted():
    with pytest.raises(InvalidTransitionError):
        transition_post(PostFactory(status="posted"), Status.SCHEDULED)


@pytest.mark.parametrize("status", ["posting", "posted", "failed", "unknown"])
def test_database_refuses_a_status_without_its_fields(status):
    PostFactory()

    with pytest.raises(IntegrityError):
        Post.objects.update(status=status)


def test_database_refuses_two_current_posts_of_one_take():
    post = PostFactory()

    with pytest.raises(IntegrityError):
        PostFactory(user=post.user, take=post.take, status="draft")
