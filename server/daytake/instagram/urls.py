from django.urls import path

from daytake.instagram import callback_views, views

urlpatterns = [
    path("channels", views.ChannelListView.as_view()),
    path("channels/instagram/connect", views.StartConnectionView.as_view()),
    path("channels/instagram/complete", views.CompleteConnectionView.as_view()),
    path("channels/instagram/cancel", views.CancelConnectionView.as_view()),
    path("channels/instagram/disconnect", views.DisconnectView.as_view()),
    path("channels/instagram/callback", callback_views.redirect_to_app),
    path("channels/instagram/deauthorize", callback_views.handle_deauthorization),
    path("channels/instagram/data-deletion", callback_views.handle_data_deletion),
    path("channels/instagram/data-deletion/<slug:code>", callback_views.show_deletion_status),
]
