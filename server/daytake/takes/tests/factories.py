import factory

from daytake.accounts.tests.factories import UserFactory
from daytake.takes.models import Take


class TakeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Take

    user = factory.SubFactory(UserFactory)
    question = "Is it too late to start investing at 35?"
    duration_sec = 30
