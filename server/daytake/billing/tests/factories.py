from datetime import UTC, datetime

import factory
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.billing.models import Entitlement, Status, Store


class EntitlementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Entitlement

    user = factory.SubFactory(UserFactory)
    active = True
    store = Store.APP_STORE
    status = Status.ACTIVE
    product_id = "daytake.yearly"
    renewal_product_id = "daytake.yearly"
    expires_at = datetime(2100, 1, 1, tzinfo=UTC)
    checked_at = factory.LazyFunction(timezone.now)
