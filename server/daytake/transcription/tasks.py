from uuid import UUID

from celery import shared_task
from django.core.files.storage import default_storage

from daytake.transcription import services


@shared_task(time_limit=services.LEASE_DURATION.seconds)
def transcribe_take(take_id: str) -> None:
    services.run_transcription(take_id=UUID(take_id))


@shared_task
def recover_expired_transcriptions() -> None:
    services.recover_expired_jobs()


@shared_task(acks_late=True, autoretry_for=(Exception,), retry_backoff=True, max_retries=12)
def delete_stored_audio(audio_key: str) -> None:
    default_storage.delete(audio_key)
