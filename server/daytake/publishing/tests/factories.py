from datetime import timedelta

import factory
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.instagram.tests.factories import ChannelFactory
from daytake.publishing.failures import Failure
from daytake.publishing.models import Post, PublishAttempt, Status, StatusChange, Step
from daytake.takes.models import Take
from daytake.takes.tests.factories import TakeFactory


class PostFactory(factory.django.DjangoModelFactory):
    """Fills in the fields that the constraints require for `status`."""

    class Meta:
        model = Post

    user = factory.SubFactory(UserFactory)
    take = factory.SubFactory(
        TakeFactory, user=factory.SelfAttribute("..user"), media_status=Take.MediaStatus.RENDERED
    )
    channel = factory.SubFactory(ChannelFactory, user=factory.SelfAttribute("..user"))
    caption = "Starting at 35 still gives you 30 years. #investing"
    scheduled_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    status = Status.SCHEDULED
    error_code = factory.LazyAttribute(
        lambda post: Failure.TIMED_OUT if post.status == Status.FAILED else ""
    )
    posted_at = factory.LazyAttribute(
        lambda post: post.scheduled_at if post.status == Status.POSTED else None
    )
    step = factory.LazyAttribute(
        lambda post: Step.CREATE_CONTAINER if post.status == Status.POSTING else ""
    )
    started_at = factory.LazyAttribute(lambda post: timezone.now() if post.step else None)
    next_step_at = factory.SelfAttribute("started_at")


class StatusChangeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StatusChange

    post = factory.SubFactory(PostFactory)
    status = factory.SelfAttribute("post.status")
    scheduled_at = factory.SelfAttribute("post.scheduled_at")
    at = factory.LazyFunction(timezone.now)


class PublishAttemptFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PublishAttempt

    post = factory.SubFactory(PostFactory, status=Status.FAILED)
    account_id = factory.SelfAttribute("post.channel.account_id")
    container_id = "1"
