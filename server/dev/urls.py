from django.urls import include, path

from config import urls

urlpatterns = [
    *urls.urlpatterns,
    path("dev/coach/", include("dev.coach_simulator.urls")),
    path("dev/instagram/", include("dev.instagram_simulator.urls")),
    path("dev/media/", include("dev.media_storage.urls")),
    path("dev/seeding/", include("dev.seeding.urls")),
    path("dev/sign-in/", include("dev.sign_in.urls")),
    path("dev/stores/", include("dev.store_simulator.urls")),
    path("dev/video-editor/", include("dev.video_editor.urls")),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
