"""Settings of the instagram app."""

from typing import Any

from django.core.exceptions import ImproperlyConfigured

from config.env import env

INSTAGRAM_LOGIN_MODE: str = env.str("INSTAGRAM_LOGIN_MODE", default="unified")
if INSTAGRAM_LOGIN_MODE not in ("instagram", "unified"):
    raise ImproperlyConfigured("INSTAGRAM_LOGIN_MODE must be 'instagram' or 'unified'.")

INSTAGRAM_APP_ID: str = env.str("INSTAGRAM_APP_ID")
INSTAGRAM_APP_SECRET: str = env.str("INSTAGRAM_APP_SECRET")
INSTAGRAM_CONFIG_ID: str = (
    env.str("INSTAGRAM_CONFIG_ID") if INSTAGRAM_LOGIN_MODE == "unified" else ""
)
# Fernet keys. The first encrypts and all decrypt, which allows rotation.
INSTAGRAM_ENCRYPTION_KEYS: list[str] = env.list("INSTAGRAM_ENCRYPTION_KEYS")

INSTAGRAM_API_VERSION: str = env.str("INSTAGRAM_API_VERSION", default="v25.0")
INSTAGRAM_TIMEOUT_SECONDS: float = env.float("INSTAGRAM_TIMEOUT_SECONDS", default=20)
# The links to which the OAuth callback may redirect. The first is the default.
INSTAGRAM_RETURN_URLS: list[str] = env.list(
    "INSTAGRAM_RETURN_URLS", default=["daytake://channels/callback"]
)

INSTAGRAM_LOGIN_AUTHORIZE_URL: str = env.str(
    "INSTAGRAM_LOGIN_AUTHORIZE_URL", default="https://www.instagram.com/oauth/authorize"
)
INSTAGRAM_LOGIN_TOKEN_URL: str = env.str(
    "INSTAGRAM_LOGIN_TOKEN_URL", default="https://api.instagram.com/oauth/access_token"
)
INSTAGRAM_LOGIN_GRAPH_URL: str = env.str(
    "INSTAGRAM_LOGIN_GRAPH_URL", default="https://graph.instagram.com"
)
UNIFIED_LOGIN_AUTHORIZE_URL: str = env.str(
    "UNIFIED_LOGIN_AUTHORIZE_URL", default="https://www.facebook.com/dialog/oauth"
)
UNIFIED_LOGIN_GRAPH_URL: str = env.str(
    "UNIFIED_LOGIN_GRAPH_URL", default="https://graph.facebook.com"
)

INSTAGRAM_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "expire-connection-attempts": {
        "task": "daytake.instagram.tasks.expire_connection_attempts",
        "schedule": 60,
    },
    "refresh-expiring-tokens": {
        "task": "daytake.instagram.tasks.refresh_expiring_tokens",
        "schedule": 60 * 60,
    },
}
