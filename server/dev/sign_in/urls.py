from django.urls import path

from dev.sign_in.views import LastEmailView, TestLoginView

urlpatterns = [
    path("last-email", LastEmailView.as_view()),
    path("test-login", TestLoginView.as_view()),
]
