import base64

from config.env import env


def get_environment(*, public_url: str, loopback_url: str) -> dict[str, str]:
    """Return the development values of this area's environment variables."""
    preview_port = env.int("PREVIEW_PORT")
    return_urls = [
        "daytake://channels/callback",
        f"http://localhost:{preview_port}/channels/callback",
        f"http://127.0.0.1:{preview_port}/channels/callback",
    ]
    return {
        "INSTAGRAM_APP_ID": "990602627938098",
        "INSTAGRAM_APP_SECRET": "development-only-app-secret",
        "INSTAGRAM_CONFIG_ID": "1402391847261553",
        "INSTAGRAM_ENCRYPTION_KEYS": base64.urlsafe_b64encode(b"development-only" * 2).decode(),
        "INSTAGRAM_RETURN_URLS": ",".join(return_urls),
        "INSTAGRAM_LOGIN_AUTHORIZE_URL": f"{public_url}/dev/instagram/oauth/authorize",
        "INSTAGRAM_LOGIN_TOKEN_URL": f"{loopback_url}/dev/instagram/oauth/access_token",
        "INSTAGRAM_LOGIN_GRAPH_URL": f"{loopback_url}/dev/instagram/graph",
        "UNIFIED_LOGIN_AUTHORIZE_URL": f"{public_url}/dev/instagram/dialog/oauth",
        "UNIFIED_LOGIN_GRAPH_URL": f"{loopback_url}/dev/instagram/graph",
        # The simulator answers at once, so injected faults can resolve in seconds.
        "PUBLISHING_BACKOFF_SECONDS": "1",
        "PUBLISHING_TIMEOUT_SECONDS": "45",
        "PUBLISHING_RECONCILE_SECONDS": "10",
    }
