from datetime import datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from daytake.common.nullable_fields import BlankAsNullCharField, BlankAsNullChoiceField
from daytake.publishing.failures import Failure
from daytake.publishing.limits import find_caption_error, normalize_caption
from daytake.publishing.models import Post, Status, StatusChange
from daytake.publishing.queue import QueueItem, QueuePage, Section
from daytake.takes import media
from daytake.takes.models import Take

SECTION_NAMES = [section.value for section in Section]


class CaptionField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        caption = normalize_caption(super().to_internal_value(data))
        if message := find_caption_error(caption):
            raise serializers.ValidationError(message)
        return caption


class AwareDateTimeField(serializers.DateTimeField):
    """Refuses a time without an offset, which would otherwise be read as UTC."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("The time must include a UTC offset.")
        return super().enforce_timezone(value)


class CreatePostSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="post_id")
    take_id = serializers.UUIDField()
    channel_ids = serializers.ListField(child=serializers.UUIDField(), max_length=10)
    caption = CaptionField(allow_blank=True)
    scheduled_at = AwareDateTimeField()
    suggested = serializers.BooleanField()


class ReschedulePostSerializer(serializers.Serializer[Any]):
    scheduled_at = AwareDateTimeField()
    suggested = serializers.BooleanField()
    caption = CaptionField(allow_blank=True, required=False)


class QueueQuerySerializer(serializers.Serializer[Any]):
    section = serializers.ChoiceField(SECTION_NAMES, required=False)
    cursor = serializers.CharField(required=False)


class PostSerializer(serializers.Serializer[Post]):
    id = serializers.UUIDField()
    take_id = serializers.UUIDField()
    channel_ids = serializers.ListField(child=serializers.UUIDField())
    caption = serializers.CharField()
    scheduled_at = serializers.DateTimeField()
    suggested = serializers.BooleanField()
    status = serializers.ChoiceField(Status.values)
    posted_at = serializers.DateTimeField(allow_null=True)
    external_id = BlankAsNullCharField()
    permalink = BlankAsNullCharField()
    error_code = BlankAsNullChoiceField(Failure.values)
    error = BlankAsNullCharField()


class StatusChangeSerializer(serializers.Serializer[StatusChange]):
    status = serializers.ChoiceField(Status.values)
    at = serializers.DateTimeField()
    scheduled_at = serializers.DateTimeField()
    error_code = BlankAsNullChoiceField(Failure.values)
    error = BlankAsNullCharField()


class QueueItemSerializer(serializers.Serializer[QueueItem]):
    take_id = serializers.UUIDField(source="take.id")
    section = serializers.ChoiceField(SECTION_NAMES)
    question = serializers.CharField(source="take.question")
    duration_sec = serializers.FloatField(source="take.duration_sec")
    created_at = serializers.DateTimeField(source="take.created_at")
    media_status = serializers.ChoiceField(Take.MediaStatus.values, source="take.media_status")
    media_error = BlankAsNullCharField(source="take.media_error")
    cover_url = serializers.SerializerMethodField()
    post = PostSerializer(allow_null=True, help_text="Never a cancelled post.")

    def get_cover_url(self, item: QueueItem) -> str | None:
        return media.get_cover_url(item.take)


class QueueItemDetailSerializer(QueueItemSerializer):
    video_url = serializers.SerializerMethodField()
    history = StatusChangeSerializer(many=True, help_text="Of all the take's posts, oldest first.")
    last_caption = serializers.CharField(
        allow_null=True, help_text="Of the take's newest post, even a cancelled one."
    )

    def get_video_url(self, item: QueueItem) -> str | None:
        return media.get_video_url(item.take)


class QueuePageSerializer(serializers.Serializer[QueuePage]):
    results = QueueItemSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class PostCountsSerializer(serializers.Serializer[Any]):
    failed_count = serializers.IntegerField()
    scheduled_count = serializers.IntegerField()


class CalendarPostSerializer(serializers.Serializer[Any]):
    take_id = serializers.UUIDField()
    status = serializers.ChoiceField(Status.values)
    scheduled_at = serializers.DateTimeField()


class PostTimesSerializer(serializers.Serializer[Any]):
    timezone = serializers.CharField()
    published_counts = serializers.ListField(
        child=serializers.ListField(child=serializers.IntegerField()),
        help_text="Posted posts by [weekday][hour] in `timezone`. Weekday 0 is Sunday.",
    )
    calendar_posts = CalendarPostSerializer(
        many=True, help_text="Posts that are not failed or cancelled, from two days ago onwards."
    )
