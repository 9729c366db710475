import pytest

from daytake.takes.storage import get_media_storage
from daytake.takes.tasks import delete_orphaned_objects
from daytake.takes.tests.upload_steps import put_file, start_upload, upload_file

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("render_reel")]


def list_file_names():
    return sorted(key.rpartition("/")[2] for key in get_media_storage().list_keys("takes/"))


@pytest.mark.parametrize("path", ["/takes/{id}", "/takes/{id}/media", "/account"])
def test_deletion_removes_objects(api_client, take, video_content, path):
    upload_file(api_client, take, video_content)

    response = api_client.delete(path.format(id=take.id))

    assert response.status_code == 204
    assert list_file_names() == []


def test_refused_file_is_removed(api_client, take):
    upload_file(api_client, take, b"not a video")

    assert list_file_names() == []


def test_only_reel_and_cover_remain_after_render_and_cleanup(api_client, take, video_content):
    upload_file(api_client, take, video_content)

    delete_orphaned_objects()

    assert list_file_names() == ["cover.jpg", "reel.mp4"]


def test_cleanup_removes_file_that_arrived_after_take_deletion(api_client, take):
    target = start_upload(api_client, take, b"video").json()["target"]
    api_client.delete(f"/takes/{take.id}")
    put_file(target, b"video")
    assert list_file_names() == ["source"]

    delete_orphaned_objects()

    assert list_file_names() == []
