import secrets

import factory

from daytake.accounts.models import Passkey, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"creator{index}@example.com")


class PasskeyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Passkey

    user = factory.SubFactory(UserFactory)
    name = "iPhone"
    credential_id = factory.LazyFunction(secrets.token_bytes)
    public_key = b"unused"
    sign_count = 0
