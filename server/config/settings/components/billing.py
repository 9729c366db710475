"""Settings of the billing app."""

from typing import Any

from config.env import env

# Each product is one plan, with the same identifier in both stores.
SUBSCRIPTION_PRODUCT_IDS: list[str] = env.list(
    "SUBSCRIPTION_PRODUCT_IDS", default=["daytake.yearly", "daytake.monthly"]
)

APP_STORE_BUNDLE_ID: str = env.str("APP_STORE_BUNDLE_ID")
APP_STORE_ISSUER_ID: str = env.str("APP_STORE_ISSUER_ID")
APP_STORE_KEY_ID: str = env.str("APP_STORE_KEY_ID")
APP_STORE_PRIVATE_KEY: str = env.str("APP_STORE_PRIVATE_KEY", multiline=True)
APP_STORE_API_URL: str = env.str("APP_STORE_API_URL", default="https://api.storekit.apple.com")
APP_STORE_SANDBOX_API_URL: str = env.str(
    "APP_STORE_SANDBOX_API_URL", default="https://api.storekit-sandbox.apple.com"
)

PLAY_PACKAGE_NAME: str = env.str("PLAY_PACKAGE_NAME")
PLAY_SERVICE_ACCOUNT_EMAIL: str = env.str("PLAY_SERVICE_ACCOUNT_EMAIL")
PLAY_PRIVATE_KEY: str = env.str("PLAY_PRIVATE_KEY", multiline=True)
# The service account with which Pub/Sub signs its push requests.
PLAY_PUSH_ACCOUNT_EMAIL: str = env.str(
    "PLAY_PUSH_ACCOUNT_EMAIL", default=PLAY_SERVICE_ACCOUNT_EMAIL
)
PLAY_API_URL: str = env.str("PLAY_API_URL", default="https://androidpublisher.googleapis.com")
GOOGLE_TOKEN_URL: str = env.str("GOOGLE_TOKEN_URL", default="https://oauth2.googleapis.com/token")
GOOGLE_JWKS_URL: str = env.str(
    "GOOGLE_JWKS_URL", default="https://www.googleapis.com/oauth2/v3/certs"
)

# Named in the Terms and the Privacy Policy.
OPERATOR_NAME: str = env.str("OPERATOR_NAME")
OPERATOR_CONTACT_EMAIL: str = env.str("OPERATOR_CONTACT_EMAIL")

BILLING_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "refresh-due-subscriptions": {
        "task": "daytake.billing.tasks.refresh_due_subscriptions",
        "schedule": 60,
    },
}
