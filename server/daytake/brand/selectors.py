from uuid import UUID

from daytake.brand.models import BrandCheck, BrandGuidelines
from daytake.takes.selectors import get_take


def get_guidelines(*, user_id: UUID) -> BrandGuidelines:
    """Return the user's guidelines, which are empty and unsaved until they write some."""
    return BrandGuidelines.objects.filter(user_id=user_id).first() or BrandGuidelines()


def find_brand_check(*, user_id: UUID, take_id: UUID) -> BrandCheck | None:
    return BrandCheck.objects.filter(take=get_take(user_id=user_id, take_id=take_id)).first()
