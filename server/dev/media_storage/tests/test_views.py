from io import BytesIO

import pytest

from dev.media_storage.storage import DiskMediaStorage

KEY = "takes/reel.mp4"


@pytest.fixture
def storage():
    storage = DiskMediaStorage()
    storage.write_object(KEY, BytesIO(b"0123456789"))
    return storage


@pytest.mark.parametrize(
    ("header", "expected"),
    [("bytes=2-4", b"234"), ("bytes=7-", b"789"), ("bytes=-2", b"89"), ("bytes=0-0", b"0")],
)
def test_range_request_returns_part(client, storage, header, expected):
    url = storage.get_download_url(KEY, expires_in_seconds=60)

    response = client.get(url, headers={"Range": header})

    assert (response.status_code, response.content) == (206, expected)


def test_range_past_end_is_unsatisfiable(client, storage):
    url = storage.get_download_url(KEY, expires_in_seconds=60)

    assert client.get(url, headers={"Range": "bytes=10-"}).status_code == 416


def test_expired_url_is_refused(client, storage):
    assert client.get(storage.get_download_url(KEY, expires_in_seconds=-1)).status_code == 403


def test_download_url_does_not_permit_upload(client, storage):
    url = storage.get_download_url(KEY, expires_in_seconds=60)

    assert client.put(url, b"0123456789").status_code == 403


def test_upload_of_another_length_is_refused(client, storage):
    target = storage.create_upload_target(KEY, size_bytes=3, expires_in_seconds=60)

    assert client.put(target.url, b"1234").status_code == 403
