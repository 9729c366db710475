import unicodedata
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from daytake.profiles.models import MAX_TOPIC_COUNT, Profile, Topic
from daytake.profiles.timezones import get_accepted_timezones


class SingleLineField(serializers.CharField):
    """Text in NFC with each run of whitespace collapsed, before its length is checked."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(unicodedata.normalize("NFC", super().to_internal_value(data)).split())


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class TimeOfDayField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class TopicSerializer(serializers.ModelSerializer[Topic]):
    profile_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Topic
        fields = read_only_fields = ("id", "profile_id", "label", "source", "created_at")


class NewTopicSerializer(serializers.Serializer[Any]):
    label = SingleLineField(min_length=2, max_length=40)  # type: ignore[assignment]
    source = serializers.ChoiceField(Topic.Source.choices)  # type: ignore[assignment]


class TopicCreationSerializer(NewTopicSerializer):
    id = serializers.UUIDField()


class ProfileSerializer(serializers.ModelSerializer[Profile]):
    reminder_time = TimeOfDayField(allow_null=True, read_only=True)

    class Meta:
        model = Profile
        fields = read_only_fields = (
            "id",
            "display_name",
            "niche",
            "experience_notes",
            "reminder_time",
            "timezone",
            "created_at",
        )


class ProfileStateSerializer(serializers.Serializer[Any]):
    profile = ProfileSerializer(allow_null=True, help_text="Null until onboarding is finished.")


class ProfileFieldsSerializer(serializers.Serializer[Any]):
    display_name = SingleLineField(min_length=2, max_length=60)
    niche = SingleLineField(min_length=2, max_length=60)
    experience_notes = serializers.CharField(max_length=2000, allow_blank=True)
    timezone = serializers.CharField(max_length=64)

    def validate_timezone(self, timezone: str) -> str:
        if timezone not in get_accepted_timezones():
            raise serializers.ValidationError("Choose a time zone from the list.")
        return timezone


class OnboardingSerializer(ProfileFieldsSerializer):
    topics = serializers.ListField(child=NewTopicSerializer(), max_length=MAX_TOPIC_COUNT)


class ProfileUpdateSerializer(ProfileFieldsSerializer):
    reminder_time = TimeOfDayField(allow_null=True)


class NicheSerializer(serializers.Serializer[Any]):
    niche = SingleLineField(min_length=2, max_length=60)


class TopicSuggestionsSerializer(serializers.Serializer[Any]):
    niches = serializers.ListField(
        child=serializers.CharField(), help_text="Matched niches; empty for the general topics."
    )
    labels = serializers.ListField(child=serializers.CharField())


class TimezoneSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    country = serializers.CharField()
