"""Settings of the instagram app."""

from typing import Any

INSTAGRAM_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
