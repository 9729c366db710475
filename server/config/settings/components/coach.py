"""Settings of the coach app."""

from typing import Any

COACH_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
