from django.urls import path

from daytake.profiles import views

urlpatterns = [
    path("profile", views.ProfileView.as_view()),
    path("topics", views.TopicListView.as_view()),
    path("topics/suggestions", views.TopicSuggestionsView.as_view()),
    path("topics/<uuid:topic_id>", views.TopicDetailView.as_view()),
    path("timezones", views.TimezoneListView.as_view()),
]
