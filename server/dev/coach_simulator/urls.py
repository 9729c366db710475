from django.urls import path

from dev.coach_simulator import views

urlpatterns = [path("model/<outcome>/v1/chat/completions", views.complete_chat)]
