"""The transcription job. Each transition holds the take's row lock."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID, uuid4

import structlog
from celery import signature
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from daytake.accounts.models import User
from daytake.common.database import release_connection
from daytake.common.events import publish_change
from daytake.speech.transcript import Transcript
from daytake.takes.limits import MAX_DURATION_SEC
from daytake.takes.models import Take
from daytake.takes.selectors import get_take
from daytake.transcription.models import Transcription
from daytake.transcription.selectors import get_expected_phrases
from daytake.transcription.validation import validate_audio

logger = structlog.get_logger(__name__)

LEASE_DURATION = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 3
STARTABLE_STATUSES = (Take.Status.RECORDED, Take.Status.FAILED)


def start_transcription(*, user: User, take_id: UUID, audio: "File[Any]") -> None:
    """Queue the job, unless the take has one already or its result."""
    if get_take(user_id=user.id, take_id=take_id).status not in STARTABLE_STATUSES:
        return
    release_connection()
    with _copy_to_disk(audio) as path:
        validate_audio(path)
    audio_key = default_storage.save(f"transcription/{uuid4()}", audio)

    with transaction.atomic():
        take = _lock_take(take_id)
        if take is None or take.status not in STARTABLE_STATUSES:
            delete_audio(audio_key=audio_key)
            return
        _queue_attempt(Transcription(take=take, audio_key=audio_key))
        _set_status(take, Take.Status.PROCESSING)


def run_transcription(*, take_id: UUID) -> None:
    """Run the job, unless another worker has claimed it or it has ended."""
    job = _claim_job(take_id)
    if job is None:
        return
    expected_phrases = get_expected_phrases(take=job.take)
    release_connection()
    try:
        transcript = _transcribe_stored_audio(job.audio_key, expected_phrases)
    except Exception:
        logger.exception("transcription_failed", take_id=str(take_id))
        transcript = None

    with transaction.atomic():
        _lock_take(take_id)
        # The take may have been deleted, or the job ended by another attempt.
        current_job = Transcription.objects.filter(pk=take_id, audio_key=job.audio_key).first()
        if current_job:
            _end_job(current_job, transcript)


def recover_expired_jobs() -> None:
    """Queue again each job whose worker or message was lost, and fail it after the last attempt."""
    expired_jobs = Transcription.objects.filter(lease_expires_at__lt=timezone.now())
    for take_id in expired_jobs.values_list("pk", flat=True):
        with transaction.atomic():
            _lock_take(take_id)
            job = expired_jobs.filter(pk=take_id).first()
            if job and job.attempt_count < MAX_ATTEMPT_COUNT:
                _queue_attempt(job)
            elif job:
                _end_job(job, transcript=None)


def delete_audio(*, audio_key: str) -> None:
    if audio_key:
        _send_task_after_commit("delete_stored_audio", audio_key)


def _lock_take(take_id: UUID) -> Take | None:
    return Take.objects.select_for_update().filter(id=take_id).first()


def _queue_attempt(job: Transcription) -> None:
    job.attempt_count += 1
    job.is_claimed = False
    job.lease_expires_at = timezone.now() + LEASE_DURATION
    job.save()
    _send_task_after_commit("transcribe_take", str(job.pk))


@transaction.atomic
def _claim_job(take_id: UUID) -> Transcription | None:
    _lock_take(take_id)
    queued_jobs = Transcription.objects.filter(is_claimed=False, lease_expires_at__isnull=False)
    job = queued_jobs.filter(pk=take_id).first()
    if job:
        job.is_claimed = True
        job.lease_expires_at = timezone.now() + LEASE_DURATION
        job.save()
    return job


def _transcribe_stored_audio(audio_key: str, expected_phrases: list[str]) -> Transcript:
    # Imported here so that web processes do not load the inference libraries.
    from daytake.speech.audio import decode_upload
    from daytake.speech.engine import get_engine

    with default_storage.open(audio_key) as audio, _copy_to_disk(audio) as path:
        samples = decode_upload(path, max_duration_sec=MAX_DURATION_SEC)
    return get_engine().transcribe_audio(samples, expected_phrases)


def _end_job(job: Transcription, transcript: Transcript | None) -> None:
    """Store `transcript` and release the job's audio. None marks the take as failed."""
    delete_audio(audio_key=job.audio_key)
    Transcription(take=job.take, **(asdict(transcript) if transcript else {})).save()
    _set_status(job.take, Take.Status.READY if transcript else Take.Status.FAILED)
    publish_change(user_id=job.take.user_id, resource="transcripts")


def _set_status(take: Take, status: Take.Status) -> None:
    take.status = status
    take.save(update_fields=["status"])


def _send_task_after_commit(task_name: str, argument: str) -> None:
    # By name, because the tasks module imports this one.
    task = signature(f"daytake.transcription.tasks.{task_name}", args=(argument,))
    # robust: `recover_expired_jobs` queues a job again if the broker was unreachable.
    transaction.on_commit(lambda: task.delay(), robust=True)


@contextmanager
def _copy_to_disk(audio: "File[Any]") -> Iterator[Path]:
    """FFmpeg needs a seekable file, because an M4A file has its index at the end."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "audio"
        with path.open("wb") as output:
            output.writelines(audio.chunks())
        yield path
