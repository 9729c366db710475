from datetime import timedelta

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command
from django.utils import timezone

from daytake.accounts import passkeys
from daytake.accounts.models import SignInCode, User
from daytake.accounts.tests.factories import PasskeyFactory, UserFactory
from daytake.billing.models import Status, Store, Subscription
from daytake.brand.tests.factories import BrandCheckFactory, BrandGuidelinesFactory
from daytake.coach.models import GenerationState
from daytake.coach.tests.factories import ActivityFactory, PromptFactory
from daytake.profiles.tests.factories import TopicFactory
from daytake.publishing.leases import claim_due_posts
from daytake.publishing.tests.factories import (
    PostFactory,
    PublishAttemptFactory,
    StatusChangeFactory,
)
from daytake.takes.models import DeletedTake
from daytake.takes.object_keys import get_upload_keys
from daytake.takes.storage import get_media_storage
from daytake.takes.tests.factories import UploadFactory
from daytake.transcription.tests.factories import TranscriptionFactory
from testing.clients import create_api_client
from testing.factories import create_subscriber


def create_account_with_all_data():
    """Return the API client of an account that has a row in every model, and stored objects."""
    user = create_subscriber()
    now = timezone.now()
    SignInCode.objects.create(email=user.email, code_hash="hash", expires_at=now)
    PasskeyFactory(user=user)
    passkeys.start_registration(user=user)
    Subscription.objects.create(
        user=user,
        store=Store.APP_STORE,
        status=Status.ACTIVE,
        purchase_id=str(user.id),
        expires_at=now,
        checked_at=now,
    )
    prompt = PromptFactory(user=user, topic=TopicFactory(profile=user.profile))
    ActivityFactory(user=user, prompt=prompt)
    GenerationState.objects.create(user=user, started_at=now)
    BrandGuidelinesFactory(user=user)
    post = PostFactory(user=user, take__prompt=prompt)
    StatusChangeFactory(post=post)
    PublishAttemptFactory(post__user=user)
    BrandCheckFactory(take=post.take)
    DeletedTake.objects.create(user=user)

    keys = get_upload_keys(UploadFactory(take=post.take))
    audio_key = TranscriptionFactory(take=post.take, audio_key=f"transcription/{user.id}").audio_key
    for key in (keys.source, keys.reel, keys.cover, audio_key):
        default_storage.save(key, ContentFile(b"media"))
    return create_api_client(user)


def list_rows():
    models = [model for model in apps.get_models() if model.__module__.startswith("daytake.")]
    return {model._meta.label: set(model.objects.values_list("pk")) for model in models}


def list_object_keys():
    return set(get_media_storage().list_keys(""))


@pytest.fixture
def delete_account(db, django_capture_on_commit_callbacks):
    def send_request(client):
        with django_capture_on_commit_callbacks(execute=True):
            assert client.delete("/account").status_code == 204

    return send_request


def test_sample_account_has_a_row_in_every_model(db):
    create_account_with_all_data()

    assert [label for label, rows in list_rows().items() if not rows] == []


def test_deletion_removes_every_row_of_only_that_account(delete_account):
    create_account_with_all_data()
    expected_rows = list_rows()

    delete_account(create_account_with_all_data())

    assert list_rows() == expected_rows


def test_deletion_removes_every_object_of_only_that_account(delete_account):
    create_account_with_all_data()
    expected_keys = list_object_keys()

    delete_account(create_account_with_all_data())

    assert len(expected_keys) == 4
    assert list_object_keys() == expected_keys


def test_no_post_of_a_deleted_account_becomes_due(user, api_client, delete_account, time_machine):
    scheduled_at = PostFactory(user=user).scheduled_at
    other_post = PostFactory(scheduled_at=scheduled_at)

    delete_account(api_client)
    time_machine.move_to(scheduled_at + timedelta(seconds=1))

    assert list(claim_due_posts()) == [other_post.id]


def test_deletion_ends_the_sessions_of_other_devices(user, api_client, delete_account):
    second_device = create_api_client(user)

    delete_account(api_client)

    assert second_device.get("/profile").status_code == 401


def test_deletion_needs_neither_a_profile_nor_a_subscription(delete_account):
    delete_account(create_api_client(UserFactory()))

    assert not User.objects.exists()


def test_command_deletes_the_account_of_an_address(user):
    call_command("delete_account", user.email.upper())

    assert not User.objects.exists()


def test_command_refuses_an_unknown_address(db):
    with pytest.raises(CommandError, match="No account"):
        call_command("delete_account", "nobody@example.com")
