"""Settings of the coach app."""

from typing import Any

from config.env import env

# The base URL of an OpenAI-compatible server, with its /v1. Empty selects the built-in coach.
MODEL_SERVER_URL: str = env.str("MODEL_SERVER_URL", default="")
MODEL_SERVER_MODEL: str = env.str("MODEL_SERVER_MODEL") if MODEL_SERVER_URL else ""
MODEL_SERVER_API_KEY: str = env.str("MODEL_SERVER_API_KEY", default="")

COACH_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
