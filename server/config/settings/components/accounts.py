"""Settings of the accounts app."""

from typing import Any

from config.env import env

ACCOUNTS_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-expired-sign-in-data": {
        "task": "daytake.accounts.tasks.delete_expired_sign_in_data",
        "schedule": 60 * 60,
    },
}

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
ACCOUNT_EMAIL_SUBJECT_PREFIX = ""
ALLAUTH_USER_CODE_FORMAT = {"numeric": True, "length": 6, "dashed": False}
ALLAUTH_TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=1)

# "key" is the email address. With 5 attempts a code, 10 codes allow 50 guesses a day.
DEFAULT_CODE_RATE_LIMIT = "20/m/ip,3/m/key,10/d/key"
DEFAULT_SIGN_IN_RATE_LIMIT = "60/m/ip"
ACCOUNT_RATE_LIMITS = {
    "request_login_code": env.str("CODE_RATE_LIMIT", default=DEFAULT_CODE_RATE_LIMIT),
    "login": env.str("SIGN_IN_RATE_LIMIT", default=DEFAULT_SIGN_IN_RATE_LIMIT),
}

PASSKEY_DOMAIN: str = env.url("PUBLIC_URL").hostname
PASSKEY_WEB_ORIGINS: list[str] = env.list("PASSKEY_WEB_ORIGINS", default=[])
PASSKEY_IOS_APP_ID = f"{env.str('APPLE_TEAM_ID')}.{env.str('APP_STORE_BUNDLE_ID')}"
PASSKEY_ANDROID_PACKAGE_NAME: str = env.str("PLAY_PACKAGE_NAME")
# SHA-256 of each signing certificate, as colon-separated hexadecimal.
PASSKEY_ANDROID_FINGERPRINTS: list[str] = env.list("PASSKEY_ANDROID_FINGERPRINTS")
