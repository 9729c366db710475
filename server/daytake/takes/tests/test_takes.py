import uuid

import pytest
from django.utils import timezone

from daytake.billing.models import Entitlement
from daytake.coach.models import Activity
from daytake.coach.tests.factories import PromptFactory
from daytake.takes.models import Take

WORD = {"text": "café 🔥", "startMs": 100, "endMs": 400, "filler": False}


def create_body(**fields):
    return {
        "id": str(uuid.uuid4()),
        "promptId": None,
        "question": "Why index funds?",
        "durationSec": 42.5,
        "createdAt": "2026-01-05T10:00:00Z",
        **fields,
    }


def test_repeated_creation_stores_one_take_and_one_activity(api_client):
    body = create_body()

    responses = [api_client.post("/takes", body) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [body["id"]] * 2
    assert Take.objects.count() == 1
    assert Activity.objects.filter(kind="take_recorded", ref_id=body["id"]).count() == 1


def test_creation_links_own_prompt(api_client, user):
    prompt_id = str(PromptFactory(user=user).id)

    response = api_client.post("/takes", create_body(promptId=prompt_id))

    assert response.json()["promptId"] == prompt_id


def test_creation_ignores_prompt_of_another_account(api_client):
    response = api_client.post("/takes", create_body(promptId=str(PromptFactory().id)))

    assert response.json()["promptId"] is None


def test_future_creation_time_becomes_now(api_client):
    api_client.post("/takes", create_body(createdAt="2999-01-01T00:00:00Z"))

    assert Take.objects.get().created_at <= timezone.now()


def test_take_over_185_seconds_is_refused(api_client):
    response = api_client.post("/takes", create_body(durationSec=186))

    assert response.status_code == 400
    assert "too long" in response.json()["message"]


def test_creation_with_id_of_another_account_is_not_found(other_api_client, take):
    assert other_api_client.post("/takes", create_body(id=str(take.id))).status_code == 404


def test_edit_is_stored(api_client, take):
    edit = {
        "transcript": [WORD],
        "cuts": [{"startMs": 1000, "endMs": 3000}],
        "captionsOn": False,
        "captionStyle": "boxed",
        "coverTimeMs": 5000,
    }

    api_client.patch(f"/takes/{take.id}", edit)

    assert api_client.get(f"/takes/{take.id}").json().items() >= edit.items()


def test_edit_keeps_omitted_fields(api_client, take):
    api_client.patch(f"/takes/{take.id}", {"transcript": [WORD]})

    response = api_client.patch(f"/takes/{take.id}", {"captionStyle": "clean"})

    assert response.json()["transcript"] == [WORD]


@pytest.mark.parametrize(
    "word", [{"text": "incomplete"}, {**WORD, "text": "a\x00b"}, {**WORD, "endMs": 99}]
)
def test_invalid_word_is_a_field_error(api_client, take, word):
    response = api_client.patch(f"/takes/{take.id}", {"transcript": [word]})

    assert list(response.json()["fieldErrors"]) == ["transcript"]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("patch", ""),
        ("delete", ""),
        ("post", "/upload/complete"),
        ("delete", "/media"),
    ],
)
def test_take_of_another_account_is_not_found(other_api_client, take, method, suffix):
    response = getattr(other_api_client, method)(f"/takes/{take.id}{suffix}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "expected_status"),
    [("delete", "", 204), ("delete", "/media", 204), ("patch", "", 403), ("post", "/upload", 403)],
)
def test_only_deletion_works_without_entitlement(api_client, take, method, suffix, expected_status):
    Entitlement.objects.all().delete()

    response = getattr(api_client, method)(f"/takes/{take.id}{suffix}")

    assert response.status_code == expected_status
