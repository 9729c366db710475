from django.urls import path

from daytake.takes import views

urlpatterns = [
    path("takes", views.TakeListView.as_view()),
    path("deleted-takes", views.DeletedTakeListView.as_view()),
    path("takes/<uuid:take_id>", views.TakeView.as_view()),
    path("takes/<uuid:take_id>/upload", views.UploadView.as_view()),
    path("takes/<uuid:take_id>/upload/complete", views.UploadCompletionView.as_view()),
    path("takes/<uuid:take_id>/media", views.MediaView.as_view()),
]
