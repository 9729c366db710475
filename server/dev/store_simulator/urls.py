from django.urls import path

from dev.store_simulator import apple, google, views

PLAY_PREFIX = "google/androidpublisher/v3/applications/<package_name>/purchases"

urlpatterns = [
    path("purchases", views.PurchaseView.as_view()),
    path("events", views.EventView.as_view()),
    path("apple/<environment>/inApps/v1/subscriptions/<transaction_id>", apple.get_statuses),
    path("google/token", google.create_access_token),
    path("google/certs", google.get_signing_keys),
    path(f"{PLAY_PREFIX}/subscriptionsv2/tokens/<token>", google.get_subscription),
    path(
        f"{PLAY_PREFIX}/subscriptions/<product_id>/tokens/<token>:acknowledge",
        google.acknowledge_subscription,
    ),
]
