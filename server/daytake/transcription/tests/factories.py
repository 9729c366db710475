import factory

from daytake.takes.models import Take
from daytake.takes.tests.factories import TakeFactory
from daytake.transcription.models import Transcription


class TranscriptionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Transcription

    take = factory.SubFactory(TakeFactory, status=Take.Status.READY)
    words = [{"text": "Hello", "start_ms": 100, "end_ms": 500, "filler": False}]
    silences = [{"start_ms": 500, "end_ms": 1500}]
    levels = [0, 80, 100]
