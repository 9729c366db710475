from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection
from django.utils import timezone

from daytake.coach.generation import generate_prompts
from daytake.coach.models import Prompt
from daytake.coach.selectors import load_generation_input
from daytake.coach.tests.factories import ActivityFactory, PromptFactory
from daytake.coach.tests.feeds import create_rss
from daytake.instagram.comments import Comment
from daytake.instagram.errors import ErrorKind, InstagramError
from daytake.instagram.models import Channel
from daytake.instagram.signals import channel_data_deleting

QUESTION = "Is budgeting worth it on a low income?"


def list_hot_questions(user):
    return list(user.prompts.filter(type="hot").values_list("question", flat=True))


def mock_comments(monkeypatch, **behaviour):
    monkeypatch.setattr("daytake.coach.hot_takes.sources.fetch_recent_comments", Mock(**behaviour))


def test_refresh_adds_at_most_ten_prompts_of_each_type(api_client, topic, feed_route):
    titles = [f"Is budgeting possible at {age}?" for age in range(20, 35)]
    feed_route.respond(content=create_rss(*titles))

    response = api_client.post("/prompts/generate")

    assert response.json() == {"hotCount": 10, "slowCount": 10}
    assert len(api_client.get("/prompts").json()["results"]) == 20


def test_every_prompt_has_three_talking_points_and_a_reason(user, topic, feed_route):
    feed_route.respond(content=create_rss(QUESTION))

    generate_prompts(user_id=user.id)

    assert {len(prompt.talking_points) for prompt in user.prompts.all()} == {3}
    assert all(prompt.reason for prompt in user.prompts.all())


def test_hot_prompt_expires_after_48_hours(user, topic, feed_route):
    feed_route.respond(content=create_rss(QUESTION))

    generate_prompts(user_id=user.id)

    prompt = user.prompts.get(type="hot")
    assert prompt.expires_at - prompt.created_at == timedelta(hours=48)


def test_nothing_is_generated_without_topics(api_client, feed_route):
    response = api_client.post("/prompts/generate")

    assert response.json() == {"hotCount": 0, "slowCount": 0}
    assert not feed_route.called


@pytest.mark.parametrize(
    "existing_question", [QUESTION.upper(), "Is budgeting really worth it on low incomes?"]
)
def test_duplicate_of_a_dismissed_question_is_dropped(user, topic, feed_route, existing_question):
    PromptFactory(user=user, question=existing_question, status="dismissed")
    feed_route.respond(content=create_rss(QUESTION))

    generate_prompts(user_id=user.id)

    assert list_hot_questions(user) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_create_no_duplicates(user, topic, feed_route):
    feed_route.respond(content=create_rss(QUESTION))

    def refresh(_):
        generate_prompts(user_id=user.id)
        connection.close()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(refresh, range(3)))

    questions = list(user.prompts.values_list("question", flat=True))
    assert len(questions) == len(set(questions)) > 10


def test_deleting_a_topic_keeps_its_prompts(api_client, user, topic):
    generate_prompts(user_id=user.id)

    topic.delete()

    prompts = api_client.get("/prompts").json()["results"]
    assert [(item["topicId"], item["topicLabel"]) for item in prompts] == [(None, "Budgeting")] * 10


def test_failing_feed_does_not_hide_comments(user, topic, feed_route, monkeypatch):
    feed_route.respond(500)
    mock_comments(monkeypatch, return_value=[Comment("1", QUESTION, timezone.now(), "m", 0, True)])

    generate_prompts(user_id=user.id)

    assert list_hot_questions(user) == [QUESTION]


def test_failing_instagram_does_not_hide_feeds(user, topic, feed_route, monkeypatch):
    feed_route.respond(content=create_rss(QUESTION))
    mock_comments(monkeypatch, side_effect=InstagramError(ErrorKind.TOKEN_INVALID, "code=190"))

    generate_prompts(user_id=user.id)

    assert list_hot_questions(user) == [QUESTION]


def test_input_has_only_the_last_50_activities(user, topic):
    ActivityFactory(user=user, kind="post_published", at=timezone.now() - timedelta(days=1))
    ActivityFactory.create_batch(50, user=user)

    activities = load_generation_input(user_id=user.id).recent_activities

    assert [activity.kind for activity in activities] == ["take_recorded"] * 50


def test_feed_starts_with_the_category_that_the_creator_records(api_client, user, topic):
    now = timezone.now()
    PromptFactory.create_batch(8, user=user, category="story", status="used", status_changed_at=now)
    PromptFactory.create_batch(40, user=user, status="dismissed", status_changed_at=now)

    generate_prompts(user_id=user.id)

    first_prompt = api_client.get("/prompts").json()["results"][0]
    assert first_prompt["reason"] == "You’ve recorded 8 takes of this kind: personal stories."


def test_instagram_data_deletion_removes_only_prompts_from_comments(user):
    PromptFactory(user=user, hot=True, source="comments")
    feed_prompt = PromptFactory(user=user, hot=True)

    channel_data_deleting.send(Channel, channel=Channel.objects.create(user=user))

    assert list(Prompt.objects.all()) == [feed_prompt]
