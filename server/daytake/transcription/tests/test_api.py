from unittest.mock import Mock

import pytest
from django.db import connection

from daytake.profiles.models import Topic
from daytake.speech.tests.audio import write_audio
from daytake.transcription import selectors, services, tasks, validation

pytestmark = pytest.mark.django_db(transaction=True)


def post_audio(client, take, path):
    with path.open("rb") as audio:
        return client.post(f"/takes/{take.id}/transcribe", {"audio": audio}, format="multipart")


@pytest.fixture
def stopped_worker(monkeypatch, settings):
    settings.TRANSCRIPTION_WAIT_SECONDS = 0.05
    monkeypatch.setattr(tasks.transcribe_take, "apply_async", Mock())


def test_spoken_words_are_returned(api_client, take, audio_path):
    body = post_audio(api_client, take, audio_path).json()

    words = [word["text"].strip(".,").lower() for word in body["words"]]
    assert body["status"] == "ready"
    assert words == ["start", "with", "a", "simple", "plan"]


def test_result_can_be_read_again(api_client, take, audio_path, engine):
    post_audio(api_client, take, audio_path)

    assert api_client.get(f"/takes/{take.id}/transcript").json() == {
        "status": "ready",
        "words": [{"text": "Hello", "startMs": 100, "endMs": 500, "filler": False}],
        "silences": [{"startMs": 500, "endMs": 1500}],
        "levels": [0, 100],
    }


def test_transcript_is_empty_before_the_first_request(api_client, take):
    body = api_client.get(f"/takes/{take.id}/transcript").json()

    assert body == {"status": "recorded", "words": [], "silences": [], "levels": []}


def test_question_and_topics_bias_the_spelling(api_client, take, audio_path, engine):
    Topic.objects.create(profile=take.user.profile, label="Roth IRA", source="custom")

    post_audio(api_client, take, audio_path)

    assert engine.transcribe_audio.call_args.args[1] == [take.question, "Roth IRA"]


def test_repeated_request_transcribes_once(api_client, take, audio_path, engine):
    first_body = post_audio(api_client, take, audio_path).json()

    assert post_audio(api_client, take, audio_path).json() == first_body
    assert engine.transcribe_audio.call_count == 1


def test_audio_is_deleted_afterwards(api_client, take, audio_path, engine, list_stored_files):
    post_audio(api_client, take, audio_path)

    assert list_stored_files() == []


def test_failed_job_can_be_tried_again(api_client, take, audio_path, engine):
    engine.transcribe_audio.side_effect = [RuntimeError, engine.transcribe_audio.return_value]

    statuses = [post_audio(api_client, take, audio_path).json()["status"] for _ in range(2)]

    assert statuses == ["failed", "ready"]


def test_job_continues_after_the_wait_times_out(
    api_client, take, audio_path, engine, stopped_worker
):
    assert post_audio(api_client, take, audio_path).json()["status"] == "processing"

    services.run_transcription(take_id=take.id)

    assert api_client.get(f"/takes/{take.id}/transcript").json()["status"] == "ready"


def test_wait_holds_no_database_connection(
    api_client, take, audio_path, stopped_worker, monkeypatch
):
    held_connections = set()
    clock = Mock(monotonic=Mock(side_effect=[0, 0, 1]))
    clock.sleep = lambda _: held_connections.add(connection.connection)
    monkeypatch.setattr(selectors, "time", clock)

    post_audio(api_client, take, audio_path)

    assert held_connections == {None}


@pytest.mark.parametrize("path", ["/takes/{take.id}", "/account"])
def test_deletion_removes_queued_audio(
    api_client, take, audio_path, stopped_worker, list_stored_files, path
):
    post_audio(api_client, take, audio_path)
    assert len(list_stored_files()) == 1

    api_client.delete(path.format(take=take))

    assert list_stored_files() == []


def test_file_that_is_not_audio_is_refused(api_client, take, tmp_path):
    path = tmp_path / "take.m4a"
    path.write_text("not audio")

    assert post_audio(api_client, take, path).json()["code"] == "invalid_audio"


def test_audio_over_the_duration_limit_is_refused(api_client, take, tmp_path):
    path = write_audio(tmp_path / "take.wav", "anullsrc=r=1000:cl=mono:d=186")

    assert post_audio(api_client, take, path).json()["code"] == "too_long"


def test_audio_over_the_size_limit_is_refused(api_client, take, audio_path, monkeypatch):
    monkeypatch.setattr(validation, "MAX_SIZE_BYTES", 100)

    assert post_audio(api_client, take, audio_path).status_code == 413


def test_another_account_gets_404(other_api_client, take, audio_path):
    assert post_audio(other_api_client, take, audio_path).status_code == 404
    assert other_api_client.get(f"/takes/{take.id}/transcript").status_code == 404
