from django.urls import path

from daytake.accounts import pages, views

urlpatterns = [
    path("auth/code/request", views.CodeRequestView.as_view()),
    path("auth/code/verify", views.CodeVerificationView.as_view()),
    path("auth/passkey/request", views.PasskeyRequestView.as_view()),
    path("auth/passkey/verify", views.PasskeyVerificationView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("passkeys", views.PasskeyListView.as_view()),
    path("passkeys/challenge", views.PasskeyRegistrationChallengeView.as_view()),
    path("passkeys/<uuid:passkey_id>", views.PasskeyDetailView.as_view()),
    path("account", views.AccountView.as_view()),
    path("terms", pages.render_page, {"page_name": "terms"}),
    path("privacy", pages.render_page, {"page_name": "privacy"}),
    path("delete-account", pages.render_page, {"page_name": "delete_account"}),
    path(".well-known/apple-app-site-association", pages.render_apple_app_site_association),
    path(".well-known/assetlinks.json", pages.render_asset_links),
]
