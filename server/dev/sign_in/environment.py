from config.env import env


def get_environment(*, public_url: str, loopback_url: str) -> dict[str, str]:
    """Return the development values of this area's environment variables."""
    return {
        # Every development and end-to-end client shares one IP address, so none is limited by it.
        "CODE_RATE_LIMIT": "30/m/key",
        "SIGN_IN_RATE_LIMIT": "",
        "TRUSTED_PROXY_COUNT": "0",
        "PASSKEY_WEB_ORIGINS": f"http://localhost:{env.int('PREVIEW_PORT')}",
        "APPLE_TEAM_ID": "TEAMID1234",
        "PASSKEY_ANDROID_FINGERPRINTS": ":".join(["AB"] * 32),
    }
