from django.urls import path

from daytake.publishing import views

urlpatterns = [
    path("posts", views.CreatePostView.as_view()),
    path("posts/cancel-scheduled", views.CancelScheduledPostsView.as_view()),
    path("posts/counts", views.PostCountsView.as_view()),
    path("posts/times", views.PostTimesView.as_view()),
    path("posts/<uuid:post_id>/cancel", views.CancelPostView.as_view()),
    path("posts/<uuid:post_id>/reschedule", views.ReschedulePostView.as_view()),
    path("posts/<uuid:post_id>/retry", views.RetryPostView.as_view()),
    path("queue", views.QueueView.as_view()),
    path("queue/<uuid:take_id>", views.QueueItemView.as_view()),
]
