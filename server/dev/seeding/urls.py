from django.urls import path

from dev.seeding.views import TestAccountView

urlpatterns = [path("accounts", TestAccountView.as_view())]
