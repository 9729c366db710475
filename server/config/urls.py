from django.urls import include, path

urlpatterns = [
    path("", include("daytake.accounts.urls")),
    path("", include("daytake.profiles.urls")),
    path("", include("daytake.billing.urls")),
    path("", include("daytake.instagram.urls")),
    path("", include("daytake.coach.urls")),
    path("", include("daytake.takes.urls")),
    path("", include("daytake.transcription.urls")),
    path("", include("daytake.brand.urls")),
    path("", include("daytake.publishing.urls")),
]

handler400 = "daytake.common.exception_handler.render_bad_request"
handler404 = "daytake.common.exception_handler.render_not_found"
handler500 = "daytake.common.exception_handler.render_server_error"
