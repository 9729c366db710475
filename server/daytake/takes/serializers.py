from datetime import UTC, datetime
from itertools import pairwise
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from daytake.takes import limits
from daytake.takes.media import get_cover_url, get_video_url
from daytake.takes.models import CaptionStyle, Take
from daytake.takes.rendering.subtitles import CaptionPage
from daytake.takes.verification import TOO_LONG_MESSAGE

EARLIEST_CREATION_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def create_time_field() -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=limits.MAX_TIME_MS)


class RangeSerializer(serializers.Serializer[Any]):
    start_ms = create_time_field()
    end_ms = create_time_field()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_ms"] < attrs["start_ms"]:
            raise serializers.ValidationError("endMs must not be less than startMs.")
        return attrs


class WordSerializer(RangeSerializer):
    text = serializers.CharField(max_length=limits.MAX_WORD_LENGTH, allow_blank=True)
    filler = serializers.BooleanField()


class TakeSummarySerializer(serializers.Serializer[Take]):
    """A take without its edit, for lists."""

    id = serializers.UUIDField()
    prompt_id = serializers.UUIDField(allow_null=True)
    question = serializers.CharField()
    duration_sec = serializers.FloatField()
    status = serializers.ChoiceField(Take.Status.values)
    created_at = serializers.DateTimeField()
    media_status = serializers.ChoiceField(Take.MediaStatus.values)
    media_error = serializers.CharField()
    remote_key = serializers.SerializerMethodField()
    cover_url = serializers.SerializerMethodField()
    video_url = serializers.SerializerMethodField()

    def get_remote_key(self, take: Take) -> str | None:
        return take.rendered_key or None

    def get_cover_url(self, take: Take) -> str | None:
        return get_cover_url(take)

    def get_video_url(self, take: Take) -> str | None:
        return get_video_url(take)


class TakeSerializer(TakeSummarySerializer):
    transcript = WordSerializer(many=True)
    cuts = RangeSerializer(many=True)
    captions_on = serializers.BooleanField()
    caption_style = serializers.ChoiceField(CaptionStyle.values)
    cover_time_ms = serializers.IntegerField()


class TakeCreationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="take_id")
    prompt_id = serializers.UUIDField(allow_null=True)
    question = serializers.CharField(max_length=300, allow_blank=True)
    duration_sec = serializers.FloatField(
        min_value=0,
        max_value=limits.MAX_DURATION_SEC,
        error_messages={"max_value": TOO_LONG_MESSAGE},
    )
    created_at = serializers.DateTimeField(validators=[MinValueValidator(EARLIEST_CREATION_TIME)])


class TakeEditSerializer(serializers.Serializer[Any]):
    """Fields are optional here, because `partial=True` would also accept incomplete words."""

    transcript = serializers.ListField(
        child=WordSerializer(), max_length=limits.MAX_WORD_COUNT, required=False
    )
    cuts = serializers.ListField(
        child=RangeSerializer(), max_length=limits.MAX_CUT_COUNT, required=False
    )
    captions_on = serializers.BooleanField(required=False)
    caption_style = serializers.ChoiceField(CaptionStyle.values, required=False)
    cover_time_ms = serializers.IntegerField(
        min_value=0, max_value=limits.MAX_TIME_MS, required=False
    )


class CaptionWordSerializer(RangeSerializer):
    """A word as it is displayed, and the interval in which it is highlighted."""

    text = serializers.CharField(max_length=limits.MAX_WORD_LENGTH)


class CaptionPageSerializer(serializers.Serializer[Any]):
    font_scale = serializers.FloatField(min_value=0.01, max_value=1)
    lines = serializers.ListField(
        child=serializers.ListField(child=CaptionWordSerializer(), min_length=1, max_length=6),
        min_length=1,
        max_length=2,
    )


class UploadStartSerializer(serializers.Serializer[Any]):
    """The exported file. Times refer to that file, after cuts."""

    export_id = serializers.UUIDField()
    size_bytes = serializers.IntegerField(min_value=1)
    caption_style = serializers.ChoiceField(CaptionStyle.values)
    caption_pages = serializers.ListField(
        child=CaptionPageSerializer(), max_length=limits.MAX_WORD_COUNT
    )
    cover_time_ms = create_time_field()

    def validate_caption_pages(self, pages: list[CaptionPage]) -> list[CaptionPage]:
        words = [word for page in pages for line in page["lines"] for word in line]
        if len(words) > limits.MAX_WORD_COUNT:
            raise serializers.ValidationError(f"Send at most {limits.MAX_WORD_COUNT} words.")
        if any(second["start_ms"] < first["end_ms"] for first, second in pairwise(words)):
            raise serializers.ValidationError("Caption words must be in order and not overlap.")
        return pages


class UploadTargetSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
    content_type = serializers.CharField()


class UploadStateSerializer(serializers.Serializer[Any]):
    take = TakeSummarySerializer()
    target = UploadTargetSerializer(
        allow_null=True, help_text="Send the file here with PUT. Null if the server has it."
    )


class DeletedTakesSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField(), help_text="Latest deletion first.")
