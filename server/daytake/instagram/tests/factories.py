import factory

from daytake.accounts.tests.factories import UserFactory
from daytake.instagram.encryption import encrypt_text
from daytake.instagram.models import Channel


class ChannelFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Channel
        django_get_or_create = ("user",)

    user = factory.SubFactory(UserFactory)
    state = Channel.State.CONNECTED
    handle = "moneywithmara"
    account_id = factory.Sequence(str)
    login_mode = "unified"
    encrypted_token = factory.LazyFunction(lambda: encrypt_text("token"))
