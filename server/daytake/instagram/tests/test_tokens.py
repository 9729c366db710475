from datetime import timedelta

import pytest
from cryptography.fernet import Fernet
from django.utils import timezone

from daytake.accounts.tests.factories import UserFactory
from daytake.instagram.encryption import decrypt_text, encrypt_text
from daytake.instagram.tasks import refresh_expiring_tokens
from dev.instagram_simulator.grants import revoke_tokens
from dev.instagram_simulator.models import Account
from dev.instagram_simulator.seeding import seed_channel
from dev.instagram_simulator.tests.fixtures import respond_with_error


@pytest.fixture
def channels(settings, meta, clock):
    settings.INSTAGRAM_LOGIN_MODE = "instagram"
    return [seed_channel(user=UserFactory()) for _ in range(3)]


def refresh_and_reload(channels):
    refresh_expiring_tokens()
    for channel in channels:
        channel.refresh_from_db()


def test_rejected_refresh_does_not_stop_the_others(channels, clock):
    clock.shift(timedelta(days=58))
    revoke_tokens(Account.objects.get(id=channels[0].account_id))

    refresh_and_reload(channels)

    renewed_expiry = timezone.now() + timedelta(days=60)
    assert [channel.last_error for channel in channels] == ["Reconnect channel", "", ""]
    assert [channel.token_expires_at for channel in channels[1:]] == [renewed_expiry] * 2


def test_recent_tokens_are_not_refreshed(channels, clock, meta):
    clock.shift(timedelta(days=28))

    refresh_and_reload(channels)

    assert meta.requests == []


def test_transient_refresh_error_keeps_the_channel_connected(channels, clock, meta):
    clock.shift(timedelta(days=58))
    meta.intercept("/refresh_access_token", respond_with_error(2))

    refresh_and_reload(channels)

    assert all(channel.is_connected for channel in channels)


def test_rejection_of_a_replaced_token_keeps_the_channel_connected(channels, clock, meta):
    def reconnect_and_reject(request):
        for channel in channels:
            seed_channel(user=channel.user)
        return respond_with_error(190)(request)

    clock.shift(timedelta(days=58))
    meta.intercept("/refresh_access_token", reconnect_and_reject)

    refresh_and_reload(channels)

    assert all(channel.is_connected for channel in channels)


def test_text_stays_readable_after_a_new_key_is_added(settings):
    encrypted_text = encrypt_text("token")
    new_key = Fernet.generate_key().decode()
    settings.INSTAGRAM_ENCRYPTION_KEYS = [new_key, *settings.INSTAGRAM_ENCRYPTION_KEYS]

    assert decrypt_text(encrypted_text) == "token"
