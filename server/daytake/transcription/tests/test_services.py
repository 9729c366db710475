from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from django.core.files import File
from django.utils import timezone

from daytake.takes.models import Take
from daytake.transcription import services
from daytake.transcription.models import Transcription

AFTER_LEASE = services.LEASE_DURATION + timedelta(seconds=1)


class WorkerKilled(BaseException):
    pass


@pytest.fixture
def queued_take(take, audio_path):
    """A take whose job is queued. The test's open transaction keeps the task from being sent."""
    with audio_path.open("rb") as audio:
        services.start_transcription(user=take.user, take_id=take.id, audio=File(audio))
    return take


def kill_worker_during_job(take, engine):
    engine.transcribe_audio.side_effect = WorkerKilled
    with pytest.raises(WorkerKilled):
        services.run_transcription(take_id=take.id)
    engine.transcribe_audio.side_effect = None


def get_status(take):
    return Take.objects.get(id=take.id).status


def test_completion_publishes_an_event(queued_take, engine, monkeypatch):
    publish_change = Mock()
    monkeypatch.setattr(services, "publish_change", publish_change)

    services.run_transcription(take_id=queued_take.id)

    publish_change.assert_called_once_with(user_id=queued_take.user_id, resource="transcripts")


def test_claimed_job_is_not_run_by_a_second_worker(queued_take, engine):
    kill_worker_during_job(queued_take, engine)

    services.run_transcription(take_id=queued_take.id)

    assert engine.transcribe_audio.call_count == 1


def test_job_of_a_killed_worker_runs_again(queued_take, engine, django_capture_on_commit_callbacks):
    kill_worker_during_job(queued_take, engine)

    with (
        time_machine.travel(timezone.now() + AFTER_LEASE),
        django_capture_on_commit_callbacks(execute=True),
    ):
        services.recover_expired_jobs()

    assert get_status(queued_take) == Take.Status.READY


def test_job_fails_after_the_last_attempt(queued_take, engine):
    with time_machine.travel(timezone.now()) as clock:
        for _ in range(services.MAX_ATTEMPT_COUNT):
            kill_worker_during_job(queued_take, engine)
            clock.shift(AFTER_LEASE)
            services.recover_expired_jobs()

    assert get_status(queued_take) == Take.Status.FAILED


def test_take_deleted_during_the_job_leaves_no_transcript(queued_take, engine):
    def delete_take(*_):
        Take.objects.filter(id=queued_take.id).delete()
        return engine.transcribe_audio.return_value

    engine.transcribe_audio.side_effect = delete_take

    services.run_transcription(take_id=queued_take.id)

    assert not Transcription.objects.exists()
