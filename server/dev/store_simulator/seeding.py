from django.utils import timezone

from daytake.accounts.models import User
from daytake.billing.models import Status, Store
from daytake.billing.stores.base import StorePurchase
from daytake.billing.subscriptions import save_purchase
from dev.store_simulator.lifecycle import create_purchase


def seed_subscription(*, user: User) -> None:
    """Buy the yearly plan and save it as verified, which needs no running server."""
    simulated = create_purchase(
        store=Store.PLAY_STORE, product_id="daytake.yearly", account_token=str(user.id)
    )
    purchase = StorePurchase(
        store=Store.PLAY_STORE,
        purchase_id=simulated.purchase_id,
        status=Status.ACTIVE,
        product_id=simulated.product_id,
        expires_at=simulated.expires_at,
        renewal_product_id=simulated.renewal_product_id,
        account_token=simulated.account_token,
    )
    save_purchase(purchase=purchase, checked_at=timezone.now())
