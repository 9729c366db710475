from django.urls import path

from dev.media_storage.views import ObjectView

urlpatterns = [path("<path:key>", ObjectView.as_view())]
