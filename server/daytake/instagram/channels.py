"""Reads a user's channel and changes its state."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from daytake.common.events import publish_change
from daytake.instagram.client import GraphClient
from daytake.instagram.encryption import decrypt_text, encrypt_text
from daytake.instagram.logins import Account, Token, get_login
from daytake.instagram.models import Channel, ChannelError
from daytake.instagram.signals import channel_disconnected, channel_revoked


def get_or_create_channel(*, user_id: UUID) -> Channel:
    return Channel.objects.get_or_create(user_id=user_id, platform=Channel.Platform.INSTAGRAM)[0]


def lock_channels() -> QuerySet[Channel]:
    # no_key: the lock must not block the insertion of posts that reference the channel.
    return Channel.objects.select_for_update(no_key=True)


def lock_user_channel(*, user_id: UUID) -> Channel:
    return lock_channels().get(id=get_or_create_channel(user_id=user_id).id)


def create_graph_client(channel: Channel) -> GraphClient:
    """Return the client of a connected `channel`."""
    return GraphClient(
        graph_url=get_login(channel.login_mode).get_graph_url(),
        account_id=channel.account_id,
        token=decrypt_text(channel.encrypted_token),
    )


def set_state(channel: Channel, state: Channel.State, *, error: ChannelError | None = None) -> None:
    """Save a locked `channel` in `state`. Only a connected channel keeps its token."""
    channel.state = state
    channel.error_code = error or ""
    if not channel.is_connected:
        channel.encrypted_token = ""
        channel.token_expires_at = None
    channel.save()
    publish_change(user_id=channel.user_id, resource="channels")


def assign_token(channel: Channel, token: Token) -> None:
    now = timezone.now()
    channel.encrypted_token = encrypt_text(token.access_token)
    channel.token_expires_at = (
        now + timedelta(seconds=token.expires_in) if token.expires_in else None
    )
    channel.token_checked_at = now


def mark_connected(channel: Channel, *, login_mode: str, account: Account, token: Token) -> None:
    channel.login_mode = login_mode
    channel.account_id = account.id
    channel.app_scoped_id = account.app_scoped_id
    channel.handle = account.handle
    assign_token(channel, token)
    set_state(channel, Channel.State.CONNECTED)


def mark_disconnected(channel: Channel) -> None:
    """Keeps the account's identifiers, by which a later data deletion request finds the channel."""
    channel.handle = ""
    channel.oauth_state_hash = ""
    channel.oauth_started_at = None
    set_state(channel, Channel.State.DISCONNECTED)
    channel_disconnected.send(sender=Channel, channel=channel)


@transaction.atomic
def disconnect_channel(*, user_id: UUID) -> Channel:
    channel = lock_user_channel(user_id=user_id)
    mark_disconnected(channel)
    return channel


@transaction.atomic
def revoke_channel(channel: Channel) -> None:
    """Record that Meta rejected the token in `channel`, unless it has been replaced since."""
    current = lock_channel_with_same_token(channel)
    if current:
        set_state(current, Channel.State.ERROR, error=ChannelError.REVOKED)
        channel_revoked.send(sender=Channel, channel=current)


def lock_channel_with_same_token(channel: Channel) -> Channel | None:
    connected = lock_channels().filter(state=Channel.State.CONNECTED)
    return connected.filter(id=channel.id, encrypted_token=channel.encrypted_token).first()
