from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import BigIntegerField, Count, Q
from django.db.models.functions import Cast, Extract
from django.utils import timezone

from daytake.profiles.models import Profile
from daytake.publishing.models import Post, Status

# Reaches back to the start of today in every timezone.
CALENDAR_LOOKBACK = timedelta(days=2)


@dataclass(frozen=True)
class PostTimes:
    timezone: str
    published_counts: list[list[int]]
    calendar_posts: list[Any]


def get_post_times(*, user_id: UUID) -> PostTimes:
    profile_timezones = Profile.objects.filter(user_id=user_id).values_list("timezone", flat=True)
    timezone_name = profile_timezones.first() or "UTC"
    calendar_posts = Post.objects.filter(
        user_id=user_id,
        status__in=[Status.DRAFT, Status.SCHEDULED, Status.POSTING, Status.POSTED],
        scheduled_at__gte=timezone.now() - CALENDAR_LOOKBACK,
    ).order_by("scheduled_at")
    return PostTimes(
        timezone=timezone_name,
        published_counts=_count_published_posts(user_id, ZoneInfo(timezone_name)),
        calendar_posts=list(calendar_posts.values("take_id", "status", "scheduled_at")),
    )


def count_open_posts(*, user_id: UUID) -> dict[str, int]:
    posts = Post.objects.filter(user_id=user_id, status__in=[Status.FAILED, Status.SCHEDULED])
    return posts.aggregate(
        failed_count=Count("status", filter=Q(status=Status.FAILED)),
        scheduled_count=Count("status", filter=Q(status=Status.SCHEDULED)),
    )


def _count_published_posts(user_id: UUID, zone: ZoneInfo) -> list[list[int]]:
    """Return counts indexed by local weekday (0 is Sunday) and hour.

    Converted here because PostgreSQL may lack zone aliases that phones report (Asia/Calcutta).
    """
    counts = [[0] * 24 for _ in range(7)]
    posts = Post.objects.filter(user_id=user_id, status=Status.POSTED)
    # One array of integers loads faster than a row for each post.
    epoch_seconds = Cast(Extract("posted_at", "epoch", tzinfo=UTC), BigIntegerField())
    for seconds in posts.aggregate(times=ArrayAgg(epoch_seconds, default=[]))["times"]:
        local_time = datetime.fromtimestamp(seconds, zone)
        counts[local_time.isoweekday() % 7][local_time.hour] += 1
    return counts
