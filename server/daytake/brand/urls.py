from django.urls import path

from daytake.brand import views

urlpatterns = [
    path("brand-guidelines", views.BrandGuidelinesView.as_view()),
    path("brand-check", views.RunBrandCheckView.as_view()),
    path("takes/<uuid:take_id>/brand-check", views.TakeBrandCheckView.as_view()),
]
