"""Settings of the takes app."""

from typing import Any

TAKES_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "sweep-uploads": {"task": "takes.sweep_uploads", "schedule": 15, "options": {"expires": 15}},
    "delete-orphaned-objects": {"task": "takes.delete_orphaned_objects", "schedule": 6 * 60 * 60},
}
