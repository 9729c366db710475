import pytest
from rest_framework.throttling import SimpleRateThrottle

from daytake.takes import limits
from testing.sample_requests import create_bodies, send_request

SCOPE_BY_OPERATION = {
    "generatePrompts": "generation",
    "getProfile": "user",
    "runBrandCheck": "brand_check",
    "startUpload": "upload",
    "transcribeTake": "transcription",
    "verifyPurchase": "purchase",
}


@pytest.fixture
def allow_one_request(monkeypatch):
    return lambda scope: monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "1/minute")


@pytest.mark.parametrize(("operation_id", "scope"), SCOPE_BY_OPERATION.items())
def test_request_above_the_rate_is_refused(operation_id, scope, allow_one_request, ids, api_client):
    allow_one_request(scope)
    assert send_request(api_client, operation_id, ids).status_code != 429

    response = send_request(api_client, operation_id, ids)

    assert (response.status_code, response["Retry-After"]) == (429, "60")
    assert "Try again in a little while." in response.json()["message"]


def test_rate_is_counted_for_each_user(allow_one_request, api_client, other_api_client):
    allow_one_request("user")
    api_client.get("/profile")

    assert other_api_client.get("/profile").status_code == 200


@pytest.mark.parametrize(
    "body",
    [{"cuts": [{}] * 2501}, {"cuts": [[{}] * 200] * 200}, {"padding": "x" * 1024 * 1024}],
    ids=["list_length", "value_count", "byte_count"],
)
def test_large_body_is_refused_before_validation(body, ids, api_client):
    response = send_request(api_client, "updateTake", ids, body)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_largest_valid_body_is_accepted(ids, api_client):
    pages = [
        {"fontScale": 1, "lines": [[{"text": "word", "startMs": index, "endMs": index}]]}
        for index in range(limits.MAX_WORD_COUNT)
    ]
    body = {**create_bodies(ids)["startUpload"], "captionPages": pages}

    assert send_request(api_client, "startUpload", ids, body).status_code == 200
