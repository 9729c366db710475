from datetime import timedelta

from django.utils import timezone

from daytake.accounts.models import User
from daytake.billing.models import Entitlement


def seed_subscription(*, user: User) -> None:
    now = timezone.now()
    Entitlement.objects.create(
        user=user,
        active=True,
        store="app_store",
        status="active",
        product_id="daytake.yearly",
        expires_at=now + timedelta(days=365),
        checked_at=now,
    )
