"""Authentication to Google's APIs, and of Google's push requests."""

from datetime import timedelta
from typing import Any

import jwt
from django.conf import settings
from django.core.cache import cache
from django.utils import timezone

from daytake.billing.stores.base import StoreModel, parse_response, send_request

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ISSUERS = ("https://accounts.google.com", "accounts.google.com")
ACCESS_TOKEN_CACHE_KEY = "billing:google-access-token"
SIGNING_KEYS_CACHE_KEY = "billing:google-signing-keys"
SIGNING_KEYS_CACHE_SECONDS = 60 * 60
CLOCK_SKEW_SECONDS = 60


class AccessToken(StoreModel):
    access_token: str
    expires_in: int


class KeySet(StoreModel):
    keys: list[dict[str, Any]]


def get_access_token() -> str:
    cached_token: str | None = cache.get(ACCESS_TOKEN_CACHE_KEY)
    if cached_token:
        return cached_token

    now = timezone.now()
    claims = {
        "iss": settings.PLAY_SERVICE_ACCOUNT_EMAIL,
        "scope": SCOPE,
        "aud": settings.GOOGLE_TOKEN_URL,
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": jwt.encode(claims, jwt.Key.load(settings.PLAY_PRIVATE_KEY, "RS256")),
    }
    token = parse_response(send_request("POST", settings.GOOGLE_TOKEN_URL, data=form), AccessToken)
    cache.set(ACCESS_TOKEN_CACHE_KEY, token.access_token, token.expires_in - CLOCK_SKEW_SECONDS)
    return token.access_token


def discard_access_token() -> None:
    cache.delete(ACCESS_TOKEN_CACHE_KEY)


def is_push_token_valid(token: str, *, audience: str) -> bool:
    """Return whether Google signed `token` for `audience` and PLAY_PUSH_ACCOUNT_EMAIL."""
    try:
        key_id = jwt.get_unverified_header(token)["kid"]
        claims = jwt.decode(
            token,
            _get_signing_keys()[key_id],
            algorithms=["RS256"],
            audience=audience,
            issuer=ISSUERS,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
    except (jwt.InvalidTokenError, KeyError):
        return False
    is_expected_account = claims.get("email") == settings.PLAY_PUSH_ACCOUNT_EMAIL
    return is_expected_account and claims.get("email_verified") is True


def _get_signing_keys() -> jwt.PyJWKSet:
    keys = cache.get(SIGNING_KEYS_CACHE_KEY)
    if keys is None:
        keys = parse_response(send_request("GET", settings.GOOGLE_JWKS_URL), KeySet).keys
        cache.set(SIGNING_KEYS_CACHE_KEY, keys, SIGNING_KEYS_CACHE_SECONDS)
    return jwt.PyJWKSet(keys)
