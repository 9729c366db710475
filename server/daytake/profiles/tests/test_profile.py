import pytest

from daytake.accounts.tests.factories import UserFactory
from daytake.profiles.models import Profile
from daytake.profiles.tests.factories import ProfileFactory
from testing.clients import create_api_client


@pytest.fixture
def new_client(db):
    """A client of an account with neither a profile nor a subscription."""
    return create_api_client(UserFactory())


def create_topics(*labels):
    return [{"label": label, "source": "custom"} for label in labels]


def finish_onboarding(client, **fields):
    defaults = {
        "displayName": "Mara",
        "niche": "Personal finance",
        "experienceNotes": "",
        "timezone": "Europe/Berlin",
        "topics": create_topics("Budgeting"),
    }
    return client.post("/profile", defaults | fields)


def get_topic_labels(client):
    return [topic["label"] for topic in client.get("/topics").json()]


def test_profile_is_null_before_onboarding(new_client):
    assert new_client.get("/profile").json() == {"profile": None}


def test_onboarding_saves_the_profile(new_client):
    profile = finish_onboarding(new_client).json()

    assert profile["displayName"] == "Mara"
    assert new_client.get("/profile").json() == {"profile": profile}


def test_onboarding_saves_topics_in_order(new_client):
    finish_onboarding(new_client, topics=create_topics("Taxes", "Budgeting"))

    assert get_topic_labels(new_client) == ["Taxes", "Budgeting"]


def test_onboarding_merges_duplicate_topics(new_client):
    finish_onboarding(new_client, topics=create_topics("Budgeting", " budgeting "))

    assert get_topic_labels(new_client) == ["Budgeting"]


def test_repeated_onboarding_returns_the_first_profile(new_client):
    profile = finish_onboarding(new_client).json()

    assert finish_onboarding(new_client).json() == profile
    assert get_topic_labels(new_client) == ["Budgeting"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " M "),
        ("displayName", "x" * 61),
        ("displayName", "Ma\x00ra"),
        ("niche", "x"),
        ("niche", "x" * 61),
        ("experienceNotes", "x" * 2001),
        ("timezone", "Mars/Olympus"),
        ("topics", create_topics("x")),
        ("topics", create_topics(*(f"Topic {index}" for index in range(31)))),
    ],
    ids=lambda value: repr(value)[:20],
)
def test_invalid_onboarding_is_a_field_error_and_saves_nothing(new_client, field, value):
    response = finish_onboarding(new_client, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]
    assert not Profile.objects.exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "🎬" * 60),
        ("niche", "التمويل الشخصي"),
        ("experienceNotes", "First line\n\nSecond line"),
        ("timezone", "Asia/Calcutta"),
        ("reminderTime", "09:05"),
        ("reminderTime", None),
    ],
    ids=lambda value: repr(value)[:20],
)
def test_update_changes_only_the_given_field(api_client, field, value):
    profile = api_client.get("/profile").json()["profile"]

    api_client.patch("/profile", {field: value})

    assert api_client.get("/profile").json()["profile"] == profile | {field: value}


def test_update_leaves_other_accounts_unchanged(api_client, other_api_client):
    api_client.patch("/profile", {"displayName": "Noor"})

    assert other_api_client.get("/profile").json()["profile"]["displayName"] == "Mara"


def test_invalid_reminder_time_is_a_field_error(api_client):
    response = api_client.patch("/profile", {"reminderTime": "24:00"})

    assert list(response.json()["fieldErrors"]) == ["reminderTime"]


def test_update_needs_a_subscription(db):
    client = create_api_client(ProfileFactory().user)

    assert client.patch("/profile", {"displayName": "Noor"}).status_code == 403


def test_timezone_list_names_the_country(api_client):
    assert {"name": "Europe/Berlin", "country": "Germany"} in api_client.get("/timezones").json()
