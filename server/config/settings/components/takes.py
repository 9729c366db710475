"""Settings of the takes app."""

from typing import Any

TAKES_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "sweep-uploads": {
        "task": "daytake.takes.tasks.sweep_uploads",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "delete-orphaned-objects": {
        "task": "daytake.takes.tasks.delete_orphaned_objects",
        "schedule": 6 * 60 * 60,
    },
}
