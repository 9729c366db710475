from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from daytake.transcription.models import Transcription
from daytake.transcription.services import delete_audio


@receiver(post_delete, sender=Transcription)
def delete_pending_audio(instance: Transcription, **_: Any) -> None:
    """Runs in the cascade of both a take's and an account's deletion."""
    delete_audio(audio_key=instance.audio_key)
