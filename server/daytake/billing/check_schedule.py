"""When to ask the store about a subscription again, in case a notification is lost."""

from datetime import datetime, timedelta

from daytake.billing.models import ENTITLING_STATUSES, Status

RETRY_INTERVAL = timedelta(minutes=5)
PENDING_INTERVAL = timedelta(hours=1)
REGULAR_INTERVAL = timedelta(hours=24)


def calculate_next_check(*, status: str, expires_at: datetime, now: datetime) -> datetime | None:
    """Return None if the subscription has ended."""
    if status in ENTITLING_STATUSES:
        # The store may still report the old period while it processes the renewal.
        is_awaiting_renewal = expires_at <= now
        return (
            now + RETRY_INTERVAL if is_awaiting_renewal else min(expires_at, now + REGULAR_INTERVAL)
        )
    if status == Status.PENDING:
        return now + PENDING_INTERVAL
    if status in (Status.BILLING_RETRY, Status.PAUSED):
        return now + REGULAR_INTERVAL
    return None
