import json

import pytest

from testing.operations import OPERATIONS
from testing.sample_requests import create_bodies, send_request

JSON_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.has_json_body]
# The operations whose response holds the stored text.
STORING_OPERATIONS = [
    "createPost",
    "createTake",
    "createTopic",
    "reschedulePost",
    "runBrandCheck",
    "saveBrandGuidelines",
    "updateProfile",
    "updateTake",
]
VALID_TEXTS = {"emoji": "Family 👩‍👩‍👧 🇵🇹", "right_to_left": "\u200fمرحبا שלום"}
INVALID_TEXTS = {"nul": "before\x00after", "lone_surrogate": "cut \ud83d"}


def replace_each_string(data, text):
    """Yield a copy of `data` for each string in it, with that string replaced by `text`."""
    if isinstance(data, str):
        yield text
    elif isinstance(data, dict):
        for key, value in data.items():
            yield from ({**data, key: copy} for copy in replace_each_string(value, text))
    elif isinstance(data, list):
        yield from ([copy] for copy in replace_each_string(data[0], text))


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS)
def test_unusual_text_in_any_field_causes_no_server_error(operation_id, ids, api_client):
    sample_body = create_bodies(ids)[operation_id]

    for text in [*VALID_TEXTS.values(), *INVALID_TEXTS.values()]:
        for body in replace_each_string(sample_body, text):
            assert send_request(api_client, operation_id, ids, body).status_code < 500, body


@pytest.mark.parametrize("operation_id", STORING_OPERATIONS)
def test_emoji_and_right_to_left_text_are_stored(operation_id, ids, api_client):
    text = " ".join(VALID_TEXTS.values())

    response = send_request(api_client, operation_id, ids, create_bodies(ids, text)[operation_id])

    assert response.status_code in (200, 201)
    assert text in json.dumps(response.json(), ensure_ascii=False)


@pytest.mark.parametrize("operation_id", [*STORING_OPERATIONS, "createPasskey", "startUpload"])
def test_text_that_postgresql_cannot_store_gets_a_field_error(operation_id, ids, api_client):
    for text in INVALID_TEXTS.values():
        body = create_bodies(ids, text)[operation_id]

        response = send_request(api_client, operation_id, ids, body)

        assert response.status_code == 400
        assert response.json()["fieldErrors"]


@pytest.mark.parametrize(
    "path_prefix",
    [
        "/prompts?cursor=",
        "/prompts?filter=",
        "/queue?cursor=",
        "/queue?section=",
        "/channels/instagram/callback?state=",
    ],
)
def test_unusual_query_text_causes_no_server_error(path_prefix, api_client):
    for text in ["%00", "%ED%A0%BD", "%F0%9F%98%80", "%D7%A9"]:
        assert api_client.get(path_prefix + text).status_code < 500
