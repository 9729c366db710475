"""Sign-in with an emailed code. No response reveals whether an address has an account."""

import smtplib
from datetime import timedelta

import structlog
from allauth.account.adapter import get_adapter
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from daytake.accounts.models import SignInCode, User
from daytake.common.errors import ApplicationError

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5

logger = structlog.get_logger(__name__)


def send_code(*, email: str) -> None:
    """Email a new code. It replaces the previous code only if the mail server accepts it."""
    code = get_adapter().generate_login_code()
    _send_code_email(email, code)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": _hash_code(email, code),
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            "failed_attempt_count": 0,
        },
    )


def verify_code(*, email: str, code: str) -> User:
    """Return the user of `email`, creating it on the first sign-in."""
    if not _consume_code(email, code):
        message = "That code is wrong or has expired. Check it, or get a new one."
        raise ApplicationError("invalid_code", message, field_errors={"code": [message]})
    user, _ = User.objects.get_or_create(email=email)
    return user


def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()


@transaction.atomic
def _consume_code(email: str, code: str) -> bool:
    """Return False for an invalid `code`: raising would roll back the failed attempt's count."""
    valid_codes = SignInCode.objects.filter(
        expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPTS
    )
    stored_code = valid_codes.select_for_update().filter(email=email).first()
    if stored_code is None:
        return False
    if not constant_time_compare(stored_code.code_hash, _hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        stored_code.save(update_fields=["failed_attempt_count"])
        return False
    stored_code.delete()
    return True


def _send_code_email(email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    try:
        get_adapter().send_mail("accounts/email/sign_in_code", email, context)
    except (smtplib.SMTPRecipientsRefused, ValueError):
        # ValueError: Django cannot encode the address for SMTP.
        message = "We can’t send email to that address. Check it for typos."
        raise ApplicationError("invalid", message, field_errors={"email": [message]}) from None
    except OSError as error:
        # The error's text can contain the address, so only its type is logged.
        logger.error("sign_in_email_failed", error_type=type(error).__name__)
        message = "We couldn’t send the email. Try again in a moment."
        raise ApplicationError("email_failed", message, status_code=503) from None


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
