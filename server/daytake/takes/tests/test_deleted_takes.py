import pytest

from daytake.accounts.tests.factories import UserFactory
from daytake.takes.models import Take
from daytake.takes.services import delete_take
from daytake.takes.tests.factories import TakeFactory


@pytest.fixture
def deleted_take_id(api_client, user):
    take_id = str(TakeFactory(user=user).id)
    api_client.delete(f"/takes/{take_id}")
    return take_id


def test_deleted_take_cannot_be_created_again(api_client, deleted_take_id):
    body = {
        "id": deleted_take_id,
        "promptId": None,
        "question": "",
        "durationSec": 10,
        "createdAt": "2026-01-05T10:00:00Z",
    }

    response = api_client.post("/takes", body)

    assert (response.status_code, response.json()["code"]) == (404, "take_deleted")
    assert not Take.objects.exists()


def test_edit_of_deleted_take_names_the_deletion(api_client, deleted_take_id):
    response = api_client.patch(f"/takes/{deleted_take_id}", {"captionsOn": False})

    assert response.json()["code"] == "take_deleted"


def test_list_has_own_deleted_takes(api_client, deleted_take_id):
    assert api_client.get("/deleted-takes").json() == {"ids": [deleted_take_id]}


def test_deletion_by_another_account_is_not_disclosed(api_client):
    take = TakeFactory(user=UserFactory())
    delete_take(user_id=take.user_id, take_id=take.id)

    assert api_client.get("/deleted-takes").json() == {"ids": []}
    assert api_client.get(f"/takes/{take.id}").json()["code"] == "not_found"
