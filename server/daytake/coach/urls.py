from django.urls import path

from daytake.coach import views

urlpatterns = [
    path("prompts", views.PromptListView.as_view()),
    path("prompts/generate", views.GenerationView.as_view()),
    path("prompts/<uuid:prompt_id>", views.PromptView.as_view()),
    path("activities", views.ActivityListView.as_view()),
    path("streak", views.StreakView.as_view()),
]
