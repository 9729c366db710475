"""Settings of the takes app."""

from typing import Any

TAKES_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
