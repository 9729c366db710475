"""Runs the production storage backend against moto's S3 server."""

import uuid
from urllib.parse import parse_qs, urlsplit

import httpx
import pytest
from moto.server import ThreadedMotoServer

from daytake.takes.storage import get_media_storage
from daytake.takes.tests.upload_steps import complete_upload, start_upload


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture(autouse=True)
def use_s3(settings, endpoint_url):
    options = {
        "bucket_name": uuid.uuid4().hex,
        "access_key": "test",
        "secret_key": "test",
        "region_name": "us-east-1",
        "endpoint_url": endpoint_url,
        "signature_version": "s3v4",
    }
    backend = "daytake.takes.storage.S3MediaStorage"
    settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": options}}
    get_media_storage().bucket.create()


def upload_to_s3(api_client, take, content):
    target = start_upload(api_client, take, content).json()["target"]
    headers = {"Content-Type": target["contentType"]}
    httpx.put(target["url"], content=content, headers=headers).raise_for_status()
    complete_upload(api_client, take)


def test_target_signs_length_and_content_type(api_client, take):
    url = start_upload(api_client, take).json()["target"]["url"]

    signed_headers = parse_qs(urlsplit(url).query)["X-Amz-SignedHeaders"]

    assert signed_headers == ["content-length;content-type;host"]


def test_completion_without_object_is_a_conflict(api_client, take):
    start_upload(api_client, take)

    assert complete_upload(api_client, take).status_code == 409


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("render_reel")
def test_rendered_reel_is_downloadable(api_client, take, video_content):
    upload_to_s3(api_client, take, video_content)

    response = httpx.get(api_client.get(f"/takes/{take.id}").json()["videoUrl"])

    assert (response.content, response.headers["Content-Type"]) == (b"reel", "video/mp4")


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("render_reel")
def test_media_deletion_empties_bucket(api_client, take, video_content):
    upload_to_s3(api_client, take, video_content)

    api_client.delete(f"/takes/{take.id}/media")

    assert list(get_media_storage().list_keys("")) == []
