from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from daytake.accounts.models import User
from daytake.common.errors import ApplicationError
from daytake.profiles.models import MAX_TOPIC_COUNT, Profile, Topic


@transaction.atomic
def create_profile(*, user: User, topics: list[dict[str, str]], **fields: str) -> Profile:
    """Finish onboarding. A repeated call returns the existing profile unchanged."""
    profile, is_created = Profile.objects.get_or_create(user=user, defaults=fields)
    if is_created:
        topics_by_label: dict[str, Topic] = {}
        for topic in topics:
            topics_by_label.setdefault(topic["label"].lower(), Topic(profile=profile, **topic))
        Topic.objects.bulk_create(topics_by_label.values())
    return profile


def update_profile(*, user: User, changes: dict[str, Any]) -> Profile:
    Profile.objects.filter(user=user).update(**changes)
    return get_object_or_404(Profile, user=user)


@transaction.atomic
def create_topic(*, user: User, topic_id: UUID, label: str, source: str) -> Topic:
    """Add a topic. A repeated call with the same `topic_id` returns the existing topic."""
    # The lock serialises the duplicate and count checks of concurrent requests.
    profile = get_object_or_404(Profile.objects.select_for_update(), user=user)
    if existing_topic := Topic.objects.filter(id=topic_id).first():
        if existing_topic.profile_id != profile.id:
            raise Http404
        return existing_topic

    labels = [other.lower() for other in profile.topics.values_list("label", flat=True)]
    if label.lower() in labels:
        raise _create_label_error("duplicate_topic", f"“{label}” is already one of your topics.")
    if len(labels) >= MAX_TOPIC_COUNT:
        message = f"You can have {MAX_TOPIC_COUNT} topics. Remove one to add another."
        raise _create_label_error("too_many_topics", message)
    return Topic.objects.create(id=topic_id, profile=profile, label=label, source=source)


def delete_topic(*, user: User, topic_id: UUID) -> None:
    get_object_or_404(Topic, id=topic_id, profile__user=user).delete()


def _create_label_error(code: str, message: str) -> ApplicationError:
    return ApplicationError(code, message, field_errors={"label": [message]})
