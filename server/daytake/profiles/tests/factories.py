import factory

from daytake.accounts.tests.factories import UserFactory
from daytake.profiles.models import Profile, Topic


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    user = factory.SubFactory(UserFactory)
    display_name = "Mara"
    niche = "Personal finance"
    timezone = "UTC"


class TopicFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Topic

    profile = factory.SubFactory(ProfileFactory)
    label = factory.Sequence(lambda index: f"Topic {index}")
    source = Topic.Source.CUSTOM
