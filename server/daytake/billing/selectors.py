from uuid import UUID

from django.utils import timezone

from daytake.billing.models import Entitlement


def has_entitlement(*, user_id: UUID) -> bool:
    entitlements = Entitlement.objects.filter(active=True, expires_at__gt=timezone.now())
    return entitlements.filter(user_id=user_id).exists()
