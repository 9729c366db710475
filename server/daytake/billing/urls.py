from django.urls import path

from daytake.billing import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("products", views.ProductListView.as_view()),
    path("purchases", views.PurchaseView.as_view()),
    path(
        "store-notifications/app-store",
        views.AppStoreNotificationView.as_view(),
        name="app-store-notification",
    ),
    path(
        "store-notifications/play-store",
        views.PlayStoreNotificationView.as_view(),
        name="play-store-notification",
    ),
]
