"""Settings of the billing app."""

from typing import Any

BILLING_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
