"""WebAuthn registration and sign-in, with discoverable credentials and user verification."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone
from webauthn.helpers import (
    bytes_to_base64url,
    options_to_json_dict,
    parse_authentication_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialDescriptor,
    PublicKeyCredentialRequestOptions,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from daytake.accounts.models import Passkey, PasskeyChallenge, User
from daytake.common.errors import ApplicationError

CHALLENGE_LIFETIME = timedelta(minutes=5)
CHALLENGE_TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
MAX_PASSKEY_COUNT = 20
# py_webauthn lets decoding errors through for a credential with malformed fields.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError)


@dataclass(frozen=True)
class IssuedChallenge:
    challenge_id: UUID
    options: dict[str, Any]


def start_registration(*, user: User) -> IssuedChallenge:
    credential_ids = list(user.passkeys.values_list("credential_id", flat=True))
    if len(credential_ids) >= MAX_PASSKEY_COUNT:
        message = f"You can have {MAX_PASSKEY_COUNT} passkeys. Remove one to add another."
        raise ApplicationError("too_many_passkeys", message)
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_DOMAIN,
        rp_name="Daytake",
        user_id=user.id.bytes,
        user_name=user.email,
        timeout=CHALLENGE_TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(credential_id))
            for credential_id in credential_ids
        ],
    )
    return _issue_challenge(options, user)


def register_passkey(
    *, user: User, challenge_id: UUID, credential: dict[str, Any], name: str
) -> Passkey:
    challenge = _consume_challenge(challenge_id, user)
    try:
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=_get_allowed_origins(),
            require_user_verification=True,
        )
        with transaction.atomic():
            return Passkey.objects.create(
                user=user,
                name=name,
                credential_id=registration.credential_id,
                public_key=registration.credential_public_key,
                sign_count=registration.sign_count,
            )
    except (*VERIFICATION_ERRORS, IntegrityError) as error:
        message = "We couldn’t save that passkey. Try again."
        raise ApplicationError("invalid_passkey", message) from error


def start_sign_in() -> IssuedChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_DOMAIN,
        timeout=CHALLENGE_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return _issue_challenge(options, None)


def verify_passkey(*, challenge_id: UUID, credential: dict[str, Any]) -> User:
    challenge = _consume_challenge(challenge_id, None)
    try:
        assertion = parse_authentication_credential_json(credential)
        passkey = Passkey.objects.select_related("user").get(credential_id=assertion.raw_id)
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=_get_allowed_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (*VERIFICATION_ERRORS, Passkey.DoesNotExist) as error:
        message = "That passkey doesn’t work for Daytake. Sign in with an email code."
        raise ApplicationError("invalid_passkey", message) from error
    Passkey.objects.filter(id=passkey.id).update(
        sign_count=authentication.new_sign_count, last_used_at=timezone.now()
    )
    return passkey.user


def delete_expired_challenges() -> None:
    PasskeyChallenge.objects.filter(expires_at__lte=timezone.now()).delete()


def _issue_challenge(
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    user: User | None,
) -> IssuedChallenge:
    challenge = PasskeyChallenge.objects.create(
        user=user, value=options.challenge, expires_at=timezone.now() + CHALLENGE_LIFETIME
    )
    return IssuedChallenge(challenge.id, options_to_json_dict(options))


@transaction.atomic
def _consume_challenge(challenge_id: UUID, user: User | None) -> bytes:
    valid_challenges = PasskeyChallenge.objects.filter(user=user, expires_at__gt=timezone.now())
    challenge = valid_challenges.select_for_update().filter(id=challenge_id).first()
    if challenge is None:
        raise ApplicationError("expired_challenge", "That took too long. Try again.")
    challenge.delete()
    return bytes(challenge.value)


def _get_allowed_origins() -> list[str]:
    ios_origin = f"https://{settings.PASSKEY_DOMAIN}"
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.PASSKEY_ANDROID_FINGERPRINTS
    ]
    return [ios_origin, *android_origins, *settings.PASSKEY_WEB_ORIGINS]
