from django.db import models

from daytake.billing.models import Status, Store
from daytake.common.models import BaseModel


class SimulatedPurchase(BaseModel):
    """The store's own record of a subscription."""

    store = models.CharField(max_length=20, choices=Store)
    purchase_id = models.CharField(max_length=100, unique=True)
    status = models.CharField(max_length=20, choices=Status)
    product_id = models.CharField(max_length=200)
    renewal_product_id = models.CharField(max_length=200, blank=True)
    # In a grace period, the end of that period.
    expires_at = models.DateTimeField()
    account_token = models.CharField(max_length=64, blank=True, db_index=True)
    # App Store only.
    is_sandbox = models.BooleanField(default=False)
    # Google Play only.
    is_acknowledged = models.BooleanField(default=False)
    linked_purchase_id = models.CharField(max_length=100, blank=True)
