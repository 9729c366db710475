import uuid

import factory
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.takes.models import Take, Upload


class TakeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Take

    user = factory.SubFactory(UserFactory)
    question = "Is it too late to start investing at 35?"
    duration_sec = 30


class UploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    take = factory.SubFactory(TakeFactory, media_status=Take.MediaStatus.UPLOADING)
    export_id = factory.LazyFunction(uuid.uuid4)
    size_bytes = 1000
    caption_style = "bold"
    cover_time_ms = 0
    target_expires_at = factory.LazyFunction(timezone.now)
