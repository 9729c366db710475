from django.db.models import QuerySet

from daytake.accounts.models import User
from daytake.profiles.models import Profile, Topic


def find_profile(*, user: User) -> Profile | None:
    return Profile.objects.filter(user=user).first()


def list_topics(*, user: User) -> QuerySet[Topic]:
    return Topic.objects.filter(profile__user=user).order_by("created_at", "label")
