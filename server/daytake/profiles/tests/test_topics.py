import uuid

import pytest

from daytake.profiles.models import MAX_TOPIC_COUNT, Topic
from daytake.profiles.tests.factories import TopicFactory
from testing.clients import create_api_client


def add_topic(client, label, topic_id=None):
    body = {"id": topic_id or uuid.uuid4(), "label": label, "source": "custom"}
    return client.post("/topics", body)


def test_added_topic_is_listed(api_client):
    topic = add_topic(api_client, "Budgeting").json()

    assert api_client.get("/topics").json() == [topic]


def test_label_whitespace_is_collapsed(api_client):
    assert add_topic(api_client, " Index \n funds ").json()["label"] == "Index funds"


@pytest.mark.parametrize(
    ("label", "duplicate_label"), [("Budgeting", " budgeting "), ("Caf\u00e9s", "Cafe\u0301s")]
)
def test_duplicate_label_is_refused_with_a_message(api_client, label, duplicate_label):
    add_topic(api_client, label)

    response = add_topic(api_client, duplicate_label)

    assert "is already one of your topics" in response.json()["fieldErrors"]["label"][0]
    assert Topic.objects.get().label == label


def test_repeated_request_returns_the_same_topic(api_client):
    topic = add_topic(api_client, "Budgeting").json()

    assert add_topic(api_client, "Budgeting", topic["id"]).json() == topic


@pytest.mark.parametrize("label", ["x", "x" * 41, "Bud\x00get"])
def test_invalid_label_is_a_field_error(api_client, label):
    assert list(add_topic(api_client, label).json()["fieldErrors"]) == ["label"]


def test_topic_count_is_limited(user, api_client):
    TopicFactory.create_batch(MAX_TOPIC_COUNT - 1, profile=user.profile)

    assert add_topic(api_client, "Last topic").status_code == 201
    assert add_topic(api_client, "Excess topic").json()["code"] == "too_many_topics"


def test_listing_takes_a_constant_query_count(user, api_client, django_assert_num_queries):
    TopicFactory.create_batch(10, profile=user.profile)

    with django_assert_num_queries(2):
        api_client.get("/topics")


def test_adding_needs_a_subscription(db):
    client = create_api_client(TopicFactory().profile.user)

    assert add_topic(client, "Budgeting").status_code == 403


def test_deleting_needs_no_subscription(db):
    topic = TopicFactory()

    create_api_client(topic.profile.user).delete(f"/topics/{topic.id}")

    assert not Topic.objects.exists()


def test_topic_of_another_account_is_not_found(user, other_api_client):
    topic = TopicFactory(profile=user.profile)

    assert other_api_client.get("/topics").json() == []
    assert other_api_client.delete(f"/topics/{topic.id}").status_code == 404
    assert add_topic(other_api_client, "Budgeting", topic.id).status_code == 404
