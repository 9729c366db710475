from django.db import models

from daytake.accounts.models import User
from daytake.common.models import BaseModel

MAX_PURCHASE_ID_LENGTH = 1024


class Store(models.TextChoices):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Status(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    BILLING_RETRY = "billing_retry"
    PAUSED = "paused"
    EXPIRED = "expired"
    REVOKED = "revoked"
    # A pending purchase that was never paid for.
    ABANDONED = "abandoned"


ENTITLING_STATUSES = (Status.ACTIVE, Status.GRACE_PERIOD)


class PlanState(BaseModel):
    """What a store reported about a plan at `checked_at`."""

    store = models.CharField(max_length=20, choices=Store)
    status = models.CharField(max_length=20, choices=Status)
    product_id = models.CharField(max_length=200)
    # The end of access: in a grace period, the end of that period.
    expires_at = models.DateTimeField()
    # The product that the next renewal buys. Empty when renewal is turned off.
    renewal_product_id = models.CharField(max_length=200, blank=True)
    checked_at = models.DateTimeField()

    class Meta:
        abstract = True


class Subscription(PlanState):
    """One store subscription, bound to one account."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="subscriptions")
    # Apple's originalTransactionId or Google's purchaseToken.
    purchase_id = models.CharField(max_length=MAX_PURCHASE_ID_LENGTH)
    # Google issues a new purchaseToken for a plan change, after which the old one grants nothing.
    is_replaced = models.BooleanField(default=False)
    # None once the subscription has ended: only a notification or a restore can revive it.
    next_check_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "purchase_id"], name="unique_store_purchase")
        ]
        indexes = [
            models.Index(
                fields=["next_check_at"],
                condition=models.Q(next_check_at__isnull=False),
                name="subscription_next_check",
            )
        ]


class Entitlement(PlanState):
    """The state of the user's best subscription: the one row that each request reads."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="entitlement")
    active = models.BooleanField()
