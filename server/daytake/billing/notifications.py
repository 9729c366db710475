"""Store notifications. Each is only a reason to fetch a purchase, so its order is irrelevant."""

from django.conf import settings
from django.urls import reverse

from daytake.billing import services, tasks
from daytake.billing.models import Store, Subscription
from daytake.billing.stores import app_store, google_auth, play_store
from daytake.billing.stores.base import PurchaseNotFoundError, StoreUnavailableError
from daytake.common.errors import ApplicationError


def handle_app_store_notification(*, signed_payload: str) -> None:
    """The sender is not authenticated, so only a stored subscription is fetched."""
    purchase_id = app_store.read_notified_purchase_id(signed_payload) or ""
    if not services.is_purchase_id_valid(store=Store.APP_STORE, purchase_id=purchase_id):
        return
    subscription = Subscription.objects.filter(
        store=Store.APP_STORE, purchase_id=purchase_id
    ).first()
    if subscription:
        tasks.request_refresh(subscription_id=subscription.id)


def handle_play_notification(*, push_token: str, message_data: str) -> None:
    """The sender is authenticated, so an unknown purchase is fetched too.

    This acknowledges a purchase that the app never reported. Pub/Sub delivers again after an error.
    """
    try:
        if not google_auth.is_push_token_valid(push_token, audience=get_play_notification_url()):
            raise ApplicationError("invalid_push_token", "The push token is not valid.")
        if purchase_id := play_store.read_notified_purchase_id(message_data):
            services.sync_purchase(store=Store.PLAY_STORE, purchase_id=purchase_id)
    except PurchaseNotFoundError:
        return
    except StoreUnavailableError:
        raise services.create_unavailable_error() from None


def get_play_notification_url() -> str:
    return settings.PUBLIC_URL + reverse("play-store-notification")
