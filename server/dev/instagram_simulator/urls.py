from django.conf import settings
from django.urls import include, path

from dev.instagram_simulator import control_views, graph_views, oauth_views, reel_views

versioned_graph_patterns = [
    path("oauth/access_token", oauth_views.exchange_unified_code),
    path("me", graph_views.get_profile),
    path("me/assigned_instagram_accounts", graph_views.list_assigned_accounts),
    path("<slug:account_id>/media", graph_views.handle_media),
    path("<slug:account_id>/media_publish", graph_views.publish_media),
    path("<slug:account_id>/content_publishing_limit", graph_views.get_publishing_limit),
    path("<slug:media_id>/comments", graph_views.list_comments),
    path("<slug:object_id>", graph_views.get_object),
]

urlpatterns = [
    path(f"graph/{settings.INSTAGRAM_API_VERSION}/", include(versioned_graph_patterns)),
    path("graph/access_token", oauth_views.exchange_short_lived_token),
    path("graph/refresh_access_token", oauth_views.refresh_token),
    path("oauth/access_token", oauth_views.exchange_instagram_code),
    path("oauth/authorize", oauth_views.handle_consent, {"mode_parameter": "scope"}),
    path("dialog/oauth", oauth_views.handle_consent, {"mode_parameter": "config_id"}),
    path("reels", reel_views.show_reels),
    path("reels/<slug:reel_id>", reel_views.show_reel),
    path("reels.json", control_views.ReelListView.as_view()),
    path("seed-channel", control_views.SeedChannelView.as_view()),
    path("outcome", control_views.OutcomeView.as_view()),
    path("make-due", control_views.MakeDueView.as_view()),
]
