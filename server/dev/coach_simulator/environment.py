from urllib.parse import urlsplit


def get_environment(*, public_url: str, loopback_url: str) -> dict[str, str]:
    """Return the development values of this area's environment variables."""
    feed_urls = [f"{loopback_url}/dev/coach/feeds/{name}?q={{topic}}" for name in ("forum", "news")]
    return {
        "COACH_FEED_URLS": " ".join(feed_urls),
        "COACH_FEED_PRIVATE_HOSTS": urlsplit(loopback_url).netloc,
        "MODEL_SERVER_MODEL": "simulator",
    }
