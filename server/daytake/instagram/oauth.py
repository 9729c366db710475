"""The OAuth flow.

Meta's callback has no session, so it connects nothing: it encrypts its parameters into a `result`
and redirects to the app, which submits that with its session. Completing an attempt therefore
needs both the browser in which consent was given and the account that started the attempt.
"""

import hashlib
import json
import secrets
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from daytake.common.database import release_connection
from daytake.common.errors import ApplicationError
from daytake.instagram import channels
from daytake.instagram.client import GraphClient
from daytake.instagram.encryption import decrypt_text, encrypt_text
from daytake.instagram.errors import ErrorKind, InstagramError
from daytake.instagram.logins import Account, LoginRefusedError, Token, get_login
from daytake.instagram.models import Channel, ChannelError

logger = structlog.get_logger(__name__)

ATTEMPT_TIMEOUT = timedelta(minutes=10)


@transaction.atomic
def start_connection(*, user_id: UUID, return_url: str) -> str:
    """Replace any pending attempt, and return the URL of Meta's consent page."""
    channel = channels.lock_user_channel(user_id=user_id)
    if channel.is_connected:
        raise ApplicationError(
            "already_connected", "Instagram is already connected.", status_code=409
        )
    state = secrets.token_urlsafe(32)
    channel.oauth_state_hash = _hash_state(state)
    channel.oauth_return_url = return_url
    channel.oauth_started_at = timezone.now()
    channels.set_state(channel, Channel.State.CONNECTING)
    return get_login(settings.INSTAGRAM_LOGIN_MODE).build_authorization_url(state=state)


def find_channel_by_state(state: str) -> Channel | None:
    return Channel.objects.filter(oauth_state_hash=_hash_state(state)).first()


def build_return_link(*, state: str, code: str) -> str:
    """Return the app link for Meta's callback. `code` is empty after a denial."""
    channel = find_channel_by_state(state)
    return_url = channel.oauth_return_url if channel else settings.INSTAGRAM_RETURN_URLS[0]
    result = encrypt_text(json.dumps([_hash_state(state), code]))
    return f"{return_url}?{urlencode({'result': result})}"


def complete_connection(*, user_id: UUID, result: str) -> Channel:
    """Return the channel, either connected or in the error state with the reason."""
    state_hash, code = _decrypt_result(result)
    attempt = _consume_state(user_id=user_id, state_hash=state_hash)
    release_connection()

    try:
        account, token = _authorize_account(code)
    except LoginRefusedError as error:
        return _finish_attempt(attempt, error.reason)
    return _finish_attempt(attempt, (account, token))


@transaction.atomic
def cancel_connection(*, user_id: UUID) -> Channel:
    """Leaves the state valid: Android can report a closed browser before it delivers the link."""
    channel = channels.lock_user_channel(user_id=user_id)
    if channel.state == Channel.State.CONNECTING:
        channels.set_state(channel, Channel.State.ERROR, error=ChannelError.CANCELLED)
    return channel


@transaction.atomic
def expire_attempts() -> None:
    abandoned = channels.lock_channels().filter(
        state=Channel.State.CONNECTING, oauth_started_at__lt=timezone.now() - ATTEMPT_TIMEOUT
    )
    for channel in abandoned:
        channels.set_state(channel, Channel.State.ERROR, error=ChannelError.ABANDONED)


def _decrypt_result(result: str) -> tuple[str, str]:
    try:
        state_hash, code = json.loads(decrypt_text(result))
    except (InvalidToken, ValueError):
        raise _create_invalid_attempt_error() from None
    return state_hash, code


@transaction.atomic
def _consume_state(*, user_id: UUID, state_hash: str) -> Channel:
    pending = channels.lock_channels().filter(
        oauth_state_hash=state_hash, oauth_started_at__gte=timezone.now() - ATTEMPT_TIMEOUT
    )
    channel = pending.filter(user_id=user_id).first()
    if channel is None:
        raise _create_invalid_attempt_error()
    channel.oauth_state_hash = ""
    channel.save(update_fields=["oauth_state_hash"])
    return channel


def _authorize_account(code: str) -> tuple[Account, Token]:
    if not code:
        raise LoginRefusedError(ChannelError.DENIED)
    login = get_login(settings.INSTAGRAM_LOGIN_MODE)
    try:
        token = login.exchange_code(code)
        account = login.fetch_account(token.access_token)
        GraphClient(login.get_graph_url(), account.id, token.access_token).check_publishing_access()
    except InstagramError as error:
        if error.kind == ErrorKind.PERMISSION_MISSING:
            raise LoginRefusedError(ChannelError.MISSING_PERMISSIONS) from error
        logger.warning("code_exchange_failed", reason=str(error))
        raise LoginRefusedError(ChannelError.UNAVAILABLE) from error
    return account, token


@transaction.atomic
def _finish_attempt(attempt: Channel, outcome: tuple[Account, Token] | ChannelError) -> Channel:
    # A disconnect or a newer attempt during the requests to Meta changes oauth_started_at.
    unchanged = channels.lock_channels().filter(oauth_started_at=attempt.oauth_started_at)
    channel = unchanged.filter(id=attempt.id).first()
    if channel is None:
        raise _create_invalid_attempt_error()
    if isinstance(outcome, ChannelError):
        channels.set_state(channel, Channel.State.ERROR, error=outcome)
    else:
        account, token = outcome
        channels.mark_connected(
            channel, login_mode=settings.INSTAGRAM_LOGIN_MODE, account=account, token=token
        )
    return channel


def _hash_state(state: str) -> str:
    return hashlib.sha256(state.encode()).hexdigest()


def _create_invalid_attempt_error() -> ApplicationError:
    return ApplicationError("invalid_attempt", "That Instagram link has expired. Connect again.")
