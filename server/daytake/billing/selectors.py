from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from daytake.billing.models import ENTITLING_STATUSES, Entitlement, Status

NO_SUBSCRIPTION_STATUS = "none"


@dataclass(frozen=True)
class EntitlementSummary:
    checked_at: datetime
    active: bool = False
    status: str = NO_SUBSCRIPTION_STATUS
    store: str | None = None
    product_id: str | None = None
    renewal_product_id: str | None = None
    expires_at: datetime | None = None


def has_entitlement(*, user_id: UUID) -> bool:
    entitlements = Entitlement.objects.filter(active=True, expires_at__gt=timezone.now())
    return entitlements.filter(user_id=user_id).exists()


def get_entitlement_summary(*, user_id: UUID) -> EntitlementSummary:
    now = timezone.now()
    entitlement = Entitlement.objects.filter(user_id=user_id).first()
    if entitlement is None:
        return EntitlementSummary(checked_at=now)

    active = entitlement.active and entitlement.expires_at > now
    has_expired_since_check = not active and entitlement.status in ENTITLING_STATUSES
    return EntitlementSummary(
        checked_at=now,
        active=active,
        status=Status.EXPIRED if has_expired_since_check else entitlement.status,
        store=entitlement.store,
        product_id=entitlement.product_id,
        renewal_product_id=entitlement.renewal_product_id or None,
        expires_at=entitlement.expires_at,
    )
