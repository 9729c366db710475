from django.urls import path

from dev.video_editor import views

urlpatterns = [
    path("trim", views.trim_video),
    path("merge", views.merge_videos),
    path("audio", views.extract_audio),
]
