from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from daytake.takes.models import Take, Upload
from daytake.takes.object_keys import get_upload_keys
from daytake.takes.storage import get_media_storage
from daytake.takes.tasks import sweep_uploads
from daytake.takes.tests.media_files import create_video
from daytake.takes.tests.upload_steps import (
    CAPTION_PAGE,
    complete_upload,
    put_file,
    send_file,
    start_upload,
    upload_file,
)

pytestmark = pytest.mark.usefixtures("render_reel")


def sweep_after(**delay):
    with time_machine.travel(timezone.now() + timedelta(**delay)):
        sweep_uploads()


@pytest.mark.django_db(transaction=True)
def test_completed_upload_is_rendered_and_downloadable(api_client, take, video_content):
    upload_file(api_client, take, video_content)

    body = api_client.get(f"/takes/{take.id}").json()

    assert body["mediaStatus"] == "rendered"
    assert Client().get(body["videoUrl"]).content == b"reel"
    assert Client().get(body["coverUrl"]).content == b"cover"


def test_sweep_verifies_upload_without_completion_call(api_client, take, video_content):
    send_file(api_client, take, video_content)

    sweep_after(seconds=20)

    assert Take.objects.get().media_status == "rendering"


def test_sweep_waits_for_file_that_has_not_arrived(api_client, take):
    start_upload(api_client, take)

    sweep_after(hours=23)

    assert Take.objects.get().media_status == "uploading"


def test_sweep_removes_abandoned_upload(api_client, take):
    start_upload(api_client, take)

    sweep_after(hours=25)

    assert Take.objects.get().media_status == "failed"
    assert not Upload.objects.exists()


def test_completion_without_file_is_a_conflict(api_client, take):
    start_upload(api_client, take)

    assert complete_upload(api_client, take).json()["code"] == "upload_missing"


def test_repeated_completion_succeeds(api_client, take, video_content):
    upload_file(api_client, take, video_content)

    assert complete_upload(api_client, take).status_code == 200


def test_repeated_request_keeps_first_target_valid(api_client, take, video_content):
    first_target = start_upload(api_client, take, video_content).json()["target"]
    start_upload(api_client, take, video_content)

    put_file(first_target, video_content)

    assert complete_upload(api_client, take).status_code == 200


def test_unchanged_edit_needs_no_second_transfer(api_client, take, video_content):
    upload_file(api_client, take, video_content)

    assert start_upload(api_client, take, video_content).json()["target"] is None


def test_changed_edit_replaces_upload(api_client, take, video_content):
    upload_file(api_client, take, video_content)

    body = start_upload(api_client, take, video_content, captionStyle="boxed").json()

    assert body["target"] is not None
    assert body["take"]["mediaStatus"] == "uploading"


def test_size_over_300_megabytes_is_refused_before_transfer(api_client, take):
    response = start_upload(api_client, take, sizeBytes=300_000_001)

    assert (response.status_code, response.json()["code"]) == (413, "video_too_large")


def test_object_of_another_size_is_refused(api_client, take, video_content):
    start_upload(api_client, take, b"short")
    key = get_upload_keys(Upload.objects.get()).source
    get_media_storage().write_object(key, BytesIO(video_content))

    assert complete_upload(api_client, take).status_code == 400


def test_video_over_185_seconds_is_refused(api_client, take, tmp_path):
    picture = "color=size=16x16:rate=1"
    path = create_video(tmp_path / "long.mp4", picture=picture, audio=None, seconds=186)

    response = upload_file(api_client, take, path.read_bytes())

    assert "too long" in response.json()["message"]


def test_text_file_is_refused(api_client, take):
    response = upload_file(api_client, take, b"not a video")

    assert response.status_code == 400
    assert "isn’t a video" in take.media_error


def test_audio_file_is_refused(api_client, take, tmp_path):
    path = create_video(tmp_path / "audio.m4a", arguments=["-vn"])

    response = upload_file(api_client, take, path.read_bytes())

    assert "isn’t a video" in response.json()["message"]


def test_overlapping_caption_words_are_refused(api_client, take):
    response = start_upload(api_client, take, captionPages=[CAPTION_PAGE, CAPTION_PAGE])

    assert list(response.json()["fieldErrors"]) == ["captionPages"]


def test_upload_to_take_of_another_account_is_not_found(other_api_client, take):
    assert start_upload(other_api_client, take).status_code == 404
