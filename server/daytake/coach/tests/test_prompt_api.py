import uuid
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from daytake.coach.activity import log_post_published, log_take_recorded
from daytake.coach.models import Activity
from daytake.coach.ranking.services import load_preferences
from daytake.coach.tests.factories import ActivityFactory, PromptFactory


def list_prompt_ids(client, list_filter="all"):
    results = client.get("/prompts", {"filter": list_filter}).json()["results"]
    return [uuid.UUID(prompt["id"]) for prompt in results]


def create_impression(prompt):
    return {"id": uuid.uuid4(), "kind": "prompt_shown", "refId": prompt.id, "at": timezone.now()}


def test_acceptance_4_hot_prompt_created_49_hours_ago_is_not_listed(api_client, user):
    PromptFactory(user=user, hot=True, created_at=timezone.now() - timedelta(hours=49))
    live = PromptFactory(user=user, hot=True, created_at=timezone.now() - timedelta(hours=47))

    assert list_prompt_ids(api_client) == [live.id]


def test_slow_prompt_never_expires(api_client, user):
    prompt = PromptFactory(user=user, created_at=timezone.now() - timedelta(days=900))

    assert list_prompt_ids(api_client) == [prompt.id]


def test_filter_selects_one_type(api_client, user):
    PromptFactory(user=user)
    hot_prompt = PromptFactory(user=user, hot=True)

    assert list_prompt_ids(api_client, "hot") == [hot_prompt.id]


def test_pages_follow_the_rank(api_client, user):
    prompts = PromptFactory.create_batch(31, user=user)

    cursor = api_client.get("/prompts").json()["nextCursor"]
    last_page = api_client.get("/prompts", {"cursor": cursor}).json()

    assert [prompt["id"] for prompt in last_page["results"]] == [str(prompts[0].id)]


@pytest.mark.parametrize(("path", "query_count"), [("/prompts", 3), ("/streak", 4)])
def test_query_count_is_constant(api_client, user, django_assert_num_queries, path, query_count):
    PromptFactory.create_batch(5, user=user)
    ActivityFactory.create_batch(5, user=user)

    with django_assert_num_queries(query_count):
        api_client.get(path)


def test_saved_hot_prompt_stays_in_the_saved_list_after_it_expires(api_client, user):
    prompt = PromptFactory(user=user, hot=True, created_at=timezone.now() - timedelta(hours=49))

    api_client.patch(f"/prompts/{prompt.id}", {"status": "saved"})

    assert list_prompt_ids(api_client, "saved") == [prompt.id]
    assert list_prompt_ids(api_client) == []


def test_repeated_dismissal_hides_the_prompt_and_is_logged_once(api_client, user):
    prompt = PromptFactory(user=user)

    api_client.patch(f"/prompts/{prompt.id}", {"status": "dismissed"})
    api_client.patch(f"/prompts/{prompt.id}", {"status": "dismissed"})

    assert list_prompt_ids(api_client) == []
    assert Activity.objects.get().kind == "prompt_dismissed"


def test_undoing_a_dismissal_restores_the_prompt_and_removes_the_activity(api_client, user):
    prompt = PromptFactory(user=user)
    api_client.patch(f"/prompts/{prompt.id}", {"status": "dismissed"})

    api_client.patch(f"/prompts/{prompt.id}", {"status": "new"})

    assert list_prompt_ids(api_client) == [prompt.id]
    assert not Activity.objects.exists()


def test_recorded_prompt_stays_used_after_a_late_save(api_client, user):
    prompt = PromptFactory(user=user)
    log_take_recorded(user_id=user.id, take_id=uuid.uuid4(), prompt_id=prompt.id, at=timezone.now())

    response = api_client.patch(f"/prompts/{prompt.id}", {"status": "saved"})

    assert response.json()["status"] == "used"


@pytest.mark.parametrize("method", ["get", "patch"])
def test_another_account_gets_404(other_api_client, user, method):
    prompt = PromptFactory(user=user)

    response = getattr(other_api_client, method)(f"/prompts/{prompt.id}", {"status": "saved"})

    assert response.status_code == 404


def test_resent_impression_is_logged_once(api_client, user):
    body = {"activities": [create_impression(PromptFactory(user=user))]}

    api_client.post("/activities", body)
    api_client.post("/activities", body)

    assert Activity.objects.count() == 1


def test_impression_of_another_accounts_prompt_is_ignored(other_api_client, user):
    body = {"activities": [create_impression(PromptFactory(user=user))]}

    other_api_client.post("/activities", body)

    assert not Activity.objects.exists()


def test_published_prompt_counts_for_more_than_a_recorded_one(user):
    now = timezone.now()
    PromptFactory(user=user, category="myth", status="used", status_changed_at=now)
    PromptFactory.create_batch(
        3, user=user, category="myth", status="dismissed", status_changed_at=now
    )
    PromptFactory.create_batch(
        3, user=user, category="story", status="dismissed", status_changed_at=now
    )
    published = PromptFactory(user=user, category="story", status="used", status_changed_at=now)
    log_post_published(user_id=user.id, post_id=uuid.uuid4(), prompt_id=published.id, at=now)

    estimates = load_preferences(user_id=user.id).category_estimates

    assert estimates["story"].rate > estimates["myth"].rate


def test_recorded_days_use_the_profiles_timezone_across_a_clock_change(api_client, user):
    user.profile.timezone = "Europe/Berlin"
    user.profile.save()
    for day, hour, minute in [(27, 22, 30), (28, 21, 30), (28, 22, 10)]:
        ActivityFactory(user=user, at=datetime(2027, 3, day, hour, minute, tzinfo=UTC))

    days = api_client.get("/streak").json()["recordedDays"]

    assert days == ["2027-03-27", "2027-03-28", "2027-03-29"]


def test_recorded_day_survives_deleting_the_take(api_client):
    take_id = uuid.uuid4()
    take = {"id": take_id, "promptId": None, "question": "", "durationSec": 20}
    api_client.post("/takes", {**take, "createdAt": "2026-05-04T10:00:00Z"})

    assert api_client.delete(f"/takes/{take_id}").status_code == 204
    assert api_client.get("/streak").json()["recordedDays"] == ["2026-05-04"]
