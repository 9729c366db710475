"""Settings of the publishing app."""

from typing import Any

PUBLISHING_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
