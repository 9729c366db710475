import factory
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.brand.models import BrandCheck, BrandGuidelines
from daytake.speech.fillers import is_filler_text
from daytake.speech.transcript import Word
from daytake.takes.tests.factories import TakeFactory


class BrandGuidelinesFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BrandGuidelines

    user = factory.SubFactory(UserFactory)
    text = 'Never promise results.\nSay "everyone", not "you guys".'
    updated_at = factory.LazyFunction(timezone.now)


class BrandCheckFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BrandCheck

    take = factory.SubFactory(TakeFactory)
    score = 100
    checked_guideline_count = 2
    checked_text = "Hello everyone"
    guidelines_updated_at = factory.LazyFunction(timezone.now)


def create_words(text):
    """Return the words of `text`, one per second."""
    return [
        Word(word, index * 1000, index * 1000 + 800, is_filler_text(word))
        for index, word in enumerate(text.split())
    ]
