import pytest

from testing.operations import OPERATIONS
from testing.sample_requests import create_bodies, send_request

ID_PATH_OPERATIONS = [name for name, operation in OPERATIONS.items() if "{" in operation.path]
# The operation, its body field, and the resource that the field names.
ID_BODY_FIELDS = [
    ("createPost", "takeId", "takeId"),
    ("createPost", "id", "postId"),
    ("createTake", "id", "takeId"),
    ("createTopic", "id", "topicId"),
    ("runBrandCheck", "takeId", "takeId"),
]


@pytest.mark.parametrize("operation_id", ID_PATH_OPERATIONS)
def test_path_id_is_found_only_by_its_owner(operation_id, ids, api_client, other_api_client):
    assert send_request(api_client, operation_id, ids).status_code != 404
    assert send_request(other_api_client, operation_id, ids).status_code == 404


@pytest.mark.parametrize(("operation_id", "field_name", "id_name"), ID_BODY_FIELDS)
def test_body_id_of_another_account_is_not_found(
    operation_id, field_name, id_name, ids, other_ids, api_client
):
    body = {**create_bodies(ids)[operation_id], field_name: other_ids[id_name]}

    assert send_request(api_client, operation_id, ids, body).status_code == 404


def test_post_cannot_use_the_channel_of_another_account(ids, other_ids, api_client):
    response = send_request(api_client, "createPost", {**ids, "channelId": other_ids["channelId"]})

    assert response.json()["code"] == "channel_not_connected"


def test_no_read_returns_an_id_of_another_account(ids, other_ids, api_client):
    read_names = [name for name, operation in OPERATIONS.items() if operation.method == "GET"]

    content = "".join(send_request(api_client, name, ids).text for name in read_names)

    assert all(row_id in content for row_id in ids.values())
    assert not any(row_id in content for row_id in other_ids.values())
