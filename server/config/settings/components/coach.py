"""Settings of the coach app."""

import re
from typing import Any

from django.core.exceptions import ImproperlyConfigured

from config.env import env

# The base URL of an OpenAI-compatible server, with its /v1. Empty selects the built-in coach.
MODEL_SERVER_URL: str = env.str("MODEL_SERVER_URL", default="")
MODEL_SERVER_MODEL: str = env.str("MODEL_SERVER_MODEL") if MODEL_SERVER_URL else ""
MODEL_SERVER_API_KEY: str = env.str("MODEL_SERVER_API_KEY", default="")

# RSS or Atom URLs, separated by whitespace because a URL may contain commas.
COACH_FEED_URLS: list[str] = env.str("COACH_FEED_URLS").split()
if not any("{topic}" in url for url in COACH_FEED_URLS):
    raise ImproperlyConfigured("COACH_FEED_URLS must have at least one URL with {topic}.")
if not all(re.match(r"https?://[^/?{}]+[/?]", f"{url}/") for url in COACH_FEED_URLS):
    raise ImproperlyConfigured("Each of COACH_FEED_URLS must be http(s), with a fixed host.")
# Feed hosts, as host or host:port, that may have a private address.
COACH_FEED_PRIVATE_HOSTS: list[str] = env.list("COACH_FEED_PRIVATE_HOSTS", default=[])

COACH_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "enqueue-due-generations": {
        "task": "daytake.coach.tasks.enqueue_due_generations",
        "schedule": 5 * 60,
    },
}
