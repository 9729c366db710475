from django.urls import path

from daytake.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
