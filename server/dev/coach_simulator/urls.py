from django.urls import path

from dev.coach_simulator import views

urlpatterns = [
    path("feeds/<site_name>", views.search_site),
    path("model/<outcome>/v1/chat/completions", views.complete_chat),
]
