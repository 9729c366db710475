"""Meta's deauthorize and data deletion callbacks."""

import hmac
import secrets

from django.conf import settings
from django.core.exceptions import BadRequest
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils.crypto import salted_hmac
from django.utils.http import urlsafe_base64_decode
from pydantic import Field

from daytake.instagram import channels
from daytake.instagram.models import Channel
from daytake.instagram.signals import channel_data_deleting
from daytake.instagram.transport import Payload

CONFIRMATION_SALT = "instagram.data-deletion"


class SignedPayload(Payload):
    user_id: str = Field(min_length=1)


@transaction.atomic
def deauthorize_account(*, signed_request: str) -> None:
    for channel in _lock_account_channels(signed_request):
        channels.revoke_channel(channel)


@transaction.atomic
def delete_account_data(*, signed_request: str) -> str:
    """Delete what came from the Instagram account, and return a confirmation code."""
    for channel in _lock_account_channels(signed_request):
        channel.account_id = ""
        channel.app_scoped_id = ""
        channels.mark_disconnected(channel)
        channel_data_deleting.send(sender=Channel, channel=channel)
    return _sign_confirmation(secrets.token_hex(8))


def is_valid_confirmation_code(code: str) -> bool:
    """Deletion finishes before its code is issued, so the signature alone proves it."""
    return hmac.compare_digest(code.encode(), _sign_confirmation(code[:16]).encode())


def _sign_confirmation(nonce: str) -> str:
    # Meta requires an alphanumeric code.
    return nonce + salted_hmac(CONFIRMATION_SALT, nonce, algorithm="sha256").hexdigest()[:16]


def _lock_account_channels(signed_request: str) -> QuerySet[Channel]:
    user_id = _parse_signed_request(signed_request).user_id
    return channels.lock_channels().filter(Q(account_id=user_id) | Q(app_scoped_id=user_id))


def _parse_signed_request(signed_request: str) -> SignedPayload:
    signature, _, payload = signed_request.partition(".")
    expected = hmac.digest(settings.INSTAGRAM_APP_SECRET.encode(), payload.encode(), "sha256")
    refusal = BadRequest("signed_request is not signed with INSTAGRAM_APP_SECRET.")
    try:
        if not hmac.compare_digest(urlsafe_base64_decode(signature), expected):
            raise refusal
        return SignedPayload.model_validate_json(urlsafe_base64_decode(payload))
    except ValueError:
        raise refusal from None
