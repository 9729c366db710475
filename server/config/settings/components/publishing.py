"""Settings of the publishing app."""

from typing import Any

from config.env import env

# How long a step may stay queued or running before the dispatcher claims it again.
PUBLISHING_LEASE_SECONDS: int = env.int("PUBLISHING_LEASE_SECONDS", default=120)
# The most steps that are queued or running at once. Further due posts stay scheduled.
PUBLISHING_MAX_LEASE_COUNT: int = env.int("PUBLISHING_MAX_LEASE_COUNT", default=500)
# The first delay between polls or retries. It doubles up to one minute.
PUBLISHING_BACKOFF_SECONDS: float = env.float("PUBLISHING_BACKOFF_SECONDS", default=5)
# How long Instagram may take to accept a video, and again to process it.
PUBLISHING_TIMEOUT_SECONDS: float = env.float("PUBLISHING_TIMEOUT_SECONDS", default=30 * 60)
# How long to look for the Reel after a publish call that did not report success.
PUBLISHING_RECONCILE_SECONDS: float = env.float("PUBLISHING_RECONCILE_SECONDS", default=3 * 60)

PUBLISHING_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "dispatch-due-posts": {
        "task": "daytake.publishing.tasks.dispatch_due_posts",
        "schedule": 2,
        # Runs that accumulate while the workers are down are redundant.
        "options": {"expires": 30},
    },
    "check-upcoming-channels": {
        "task": "daytake.publishing.tasks.check_upcoming_channels",
        "schedule": 5 * 60,
    },
    "fetch-missing-permalinks": {
        "task": "daytake.publishing.tasks.fetch_missing_permalinks",
        "schedule": 5 * 60,
    },
}
