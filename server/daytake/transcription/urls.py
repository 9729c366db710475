from django.urls import path

from daytake.transcription import views

urlpatterns = [
    path("takes/<uuid:take_id>/transcribe", views.TranscribeView.as_view()),
    path("takes/<uuid:take_id>/transcript", views.TranscriptView.as_view()),
]
