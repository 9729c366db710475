"""Settings of the accounts app."""

from typing import Any

ACCOUNTS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
