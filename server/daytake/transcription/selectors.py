import time
from uuid import UUID

from django.conf import settings
from django.shortcuts import get_object_or_404

from daytake.accounts.models import User
from daytake.common.database import release_connection
from daytake.profiles.models import Topic
from daytake.takes.models import Take
from daytake.transcription.models import Transcription

POLL_INTERVAL_SECONDS = 0.2


def get_transcription(*, user: User, take_id: UUID) -> Transcription:
    """Return the take's transcription, which is empty and unsaved before the first request."""
    take = get_object_or_404(Take.objects.select_related("transcription"), user=user, id=take_id)
    return getattr(take, "transcription", None) or Transcription(take=take)


def wait_for_transcription(*, user: User, take_id: UUID) -> Transcription:
    """Return the transcription once its job has ended, or as it is when the wait times out."""
    deadline = time.monotonic() + settings.TRANSCRIPTION_WAIT_SECONDS
    processing_takes = Take.objects.filter(id=take_id, status=Take.Status.PROCESSING)
    while processing_takes.exists() and time.monotonic() < deadline:
        release_connection()
        time.sleep(POLL_INTERVAL_SECONDS)
    return get_transcription(user=user, take_id=take_id)


def get_expected_phrases(*, take: Take) -> list[str]:
    """Return the texts whose words the creator is likely to say in `take`."""
    labels = Topic.objects.filter(profile__user_id=take.user_id).values_list("label", flat=True)
    return [take.question, *labels]
