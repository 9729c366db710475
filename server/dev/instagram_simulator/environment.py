def get_environment(*, public_url: str, loopback_url: str) -> dict[str, str]:
    """Return the development values of this area's environment variables."""
    return {}
