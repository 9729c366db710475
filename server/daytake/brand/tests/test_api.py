from dataclasses import asdict

import pytest

from daytake.brand.tests.factories import BrandGuidelinesFactory, create_words
from daytake.coach import model_server
from daytake.coach.tests.model_server import mock_model_server
from daytake.takes.tests.factories import TakeFactory

TEXT = "Hi you guys, these are guaranteed returns."


@pytest.fixture
def take(user):
    return TakeFactory(user=user)


@pytest.fixture
def guidelines(user):
    return BrandGuidelinesFactory(user=user)


def run_check(client, take, text=TEXT):
    words = [asdict(word) for word in create_words(text)]
    return client.post("/brand-check", {"takeId": take.id, "words": words})


def save_guidelines(client, text):
    return client.put("/brand-guidelines", {"text": text})


def create_finding(index, status, phrase=""):
    return {"guideline_index": index, "status": status, "phrase": phrase, "rewording": "growth"}


def test_guidelines_are_empty_at_first(api_client):
    body = api_client.get("/brand-guidelines").json()

    assert body == {"text": "", "updatedAt": None, "ruleCount": 0}


def test_guidelines_are_stored(api_client):
    save_guidelines(api_client, "No 🔥\r\nبدون وعود")

    assert api_client.get("/brand-guidelines").json()["text"] == "No 🔥\nبدون وعود"


@pytest.mark.parametrize("text", ["a" * 5001, "a\x00"], ids=["too long", "NUL"])
def test_invalid_guidelines_get_a_field_error(api_client, text):
    assert "text" in save_guidelines(api_client, text).json()["fieldErrors"]


def test_another_account_has_its_own_guidelines(other_api_client, guidelines):
    assert other_api_client.get("/brand-guidelines").json()["text"] == ""


def test_check_returns_flags_in_spoken_order(api_client, take, guidelines):
    body = run_check(api_client, take).json()

    assert body["score"] == 50
    assert body["flags"] == [
        {
            "phrase": "you guys",
            "guideline": 'Say "everyone", not "you guys".',
            "suggestion": "Try “everyone”",
            "startMs": 1000,
            "endMs": 2800,
        },
        {
            "phrase": "guaranteed returns",
            "guideline": "Never promise results.",
            "suggestion": "Try “potential returns”",
            "startMs": 5000,
            "endMs": 6800,
        },
    ]


def test_check_lists_unchecked_guidelines(api_client, take):
    save_guidelines(api_client, "No swearing.\nSmile.")

    body = run_check(api_client, take).json()

    assert (body["checkedGuidelineCount"], body["uncheckedGuidelines"]) == (1, ["Smile."])


def test_check_needs_guidelines(api_client, take):
    assert run_check(api_client, take).json()["code"] == "no_guidelines"


def test_latest_check_can_be_read_again(api_client, take, guidelines):
    run_check(api_client, take)
    latest_check = run_check(api_client, take, "Hi everyone.").json()

    assert api_client.get(f"/takes/{take.id}/brand-check").json() == {"check": latest_check}


def test_only_a_changed_text_makes_a_check_stale(api_client, take, guidelines):
    checked_version = run_check(api_client, take).json()["guidelinesUpdatedAt"]

    assert save_guidelines(api_client, guidelines.text).json()["updatedAt"] == checked_version
    assert save_guidelines(api_client, "No swearing.").json()["updatedAt"] != checked_version


def test_another_account_gets_404(other_api_client, take):
    assert run_check(other_api_client, take).status_code == 404
    assert other_api_client.get(f"/takes/{take.id}/brand-check").status_code == 404


def test_model_server_flags_get_times(api_client, take, guidelines, settings, respx_mock):
    route = mock_model_server(settings, respx_mock)

    flags = run_check(api_client, take).json()["flags"]

    assert route.called
    assert [(flag["phrase"], flag["startMs"]) for flag in flags] == [
        ("you guys", 1000),
        ("guaranteed returns", 5000),
    ]


def test_model_phrase_that_was_not_said_is_dropped(
    api_client, take, guidelines, settings, respx_mock
):
    findings = [create_finding(0, "broken", "free money"), create_finding(1, "followed")]
    mock_model_server(settings, respx_mock, reply={"findings": findings})

    body = run_check(api_client, take).json()

    assert (body["flags"], body["uncheckedGuidelines"]) == ([], ["Never promise results."])


def test_guidelines_that_the_model_skipped_are_not_passed(
    api_client, take, guidelines, settings, respx_mock
):
    mock_model_server(settings, respx_mock, reply={"findings": [create_finding(9, "followed")]})

    assert run_check(api_client, take).json()["score"] is None


@pytest.mark.parametrize("outcome", ["malformed", "truncated", "slow"])
def test_model_server_failure_asks_to_try_again(
    api_client, take, guidelines, settings, respx_mock, monkeypatch, outcome
):
    mock_model_server(settings, respx_mock, outcome=outcome)
    monkeypatch.setitem(model_server.request_completion.__kwdefaults__, "timeout_seconds", 0.3)

    response = run_check(api_client, take)

    assert response.status_code == 503
    assert "Try again" in response.json()["message"]
