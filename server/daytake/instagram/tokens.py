"""Keeps tokens valid, and finds revoked ones before a post needs them."""

from datetime import timedelta
from uuid import UUID

import structlog
from django.db import transaction
from django.utils import timezone

from daytake.instagram import channels
from daytake.instagram.encryption import decrypt_text
from daytake.instagram.errors import InstagramError
from daytake.instagram.logins import get_login
from daytake.instagram.models import Channel

logger = structlog.get_logger(__name__)

# Tokens last 60 days. Posts are at most 30 days ahead, so no token expires under a scheduled post.
REFRESH_MARGIN = timedelta(days=31)


def list_expiring_channel_ids() -> list[UUID]:
    expiring = Channel.objects.filter(token_expires_at__lt=timezone.now() + REFRESH_MARGIN)
    return list(expiring.values_list("id", flat=True))


def refresh_token(*, channel_id: UUID | str) -> None:
    channel = _find_connected_channel(channel_id)
    if channel is None:
        return
    try:
        token = get_login(channel.login_mode).refresh_token(decrypt_text(channel.encrypted_token))
    except InstagramError as error:
        _handle_error(channel, error)
        return
    if token is None:
        check_token(channel_id=channel_id)
        return
    with transaction.atomic():
        if current := channels.lock_channel_with_same_token(channel):
            channels.assign_token(current, token)
            current.save()


def check_token(*, channel_id: UUID | str) -> None:
    channel = _find_connected_channel(channel_id)
    if channel is None:
        return
    try:
        channels.create_graph_client(channel).check_publishing_access()
    except InstagramError as error:
        _handle_error(channel, error)
        return
    Channel.objects.filter(id=channel.id).update(token_checked_at=timezone.now())


def _find_connected_channel(channel_id: UUID | str) -> Channel | None:
    return Channel.objects.filter(id=channel_id, state=Channel.State.CONNECTED).first()


def _handle_error(channel: Channel, error: InstagramError) -> None:
    if error.requires_reconnect:
        channels.revoke_channel(channel)
    else:
        logger.warning("token_request_deferred", channel_id=str(channel.id), reason=str(error))
