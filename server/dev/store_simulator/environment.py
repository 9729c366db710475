from dev.store_simulator.keys import get_apple_key, get_google_key, serialize_key


def get_environment(*, public_url: str, loopback_url: str) -> dict[str, str]:
    """Return the development values of this area's environment variables."""
    simulator_url = f"{loopback_url}/dev/stores"
    return {
        "SUBSCRIPTION_PRODUCT_IDS": "daytake.yearly,daytake.quarterly,daytake.monthly",
        "APP_STORE_BUNDLE_ID": "app.daytake",
        "APP_STORE_ISSUER_ID": "00000000-0000-4000-8000-000000000000",
        "APP_STORE_KEY_ID": "SIMULATOR1",
        "APP_STORE_PRIVATE_KEY": serialize_key(get_apple_key()),
        "APP_STORE_API_URL": f"{simulator_url}/apple/production",
        "APP_STORE_SANDBOX_API_URL": f"{simulator_url}/apple/sandbox",
        "PLAY_PACKAGE_NAME": "app.daytake",
        "PLAY_SERVICE_ACCOUNT_EMAIL": "billing@daytake.test",
        "PLAY_PRIVATE_KEY": serialize_key(get_google_key()),
        "PLAY_API_URL": f"{simulator_url}/google",
        "GOOGLE_TOKEN_URL": f"{simulator_url}/google/token",
        "GOOGLE_JWKS_URL": f"{simulator_url}/google/certs",
        "OPERATOR_NAME": "Daytake",
        "OPERATOR_CONTACT_EMAIL": "hello@daytake.test",
    }
