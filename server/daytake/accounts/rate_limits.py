"""Limits of the public sign-in routes. `ACCOUNT_RATE_LIMITS` holds the rates."""

from allauth.core import ratelimit
from rest_framework.request import Request

from daytake.common.errors import ApplicationError


def limit_code_requests(request: Request, *, email: str) -> None:
    if not ratelimit.consume(request._request, action="request_login_code", key=email):
        message = "Too many codes were requested. Try again later, or use a passkey."
        raise ApplicationError("throttled", message, status_code=429)


def limit_sign_in_attempts(request: Request) -> None:
    if not ratelimit.consume(request._request, action="login"):
        message = "Too many sign-in attempts. Try again in a minute."
        raise ApplicationError("throttled", message, status_code=429)
