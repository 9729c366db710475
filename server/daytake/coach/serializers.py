from typing import Any

from rest_framework import serializers

from daytake.coach.models import Activity, Prompt

MAX_ACTIVITIES_PER_REQUEST = 100


class PromptSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(Prompt.Type.choices)
    question = serializers.CharField()
    talking_points = serializers.ListField(child=serializers.CharField())
    topic_id = serializers.UUIDField(allow_null=True)
    topic_label = serializers.CharField(help_text="Empty if no topic matches.")
    source_kind = serializers.ChoiceField(Prompt.Source.choices, source="source")
    # The metaclass removes declared fields from the class, so `Serializer.context` still works.
    context = serializers.CharField(  # type: ignore[assignment]
        help_text="One line on the angle or the note behind the question."
    )
    source_summary = serializers.SerializerMethodField(help_text="Where a Hot Take was asked.")
    reason = serializers.CharField(help_text="Why the prompt was picked.")
    rank = serializers.IntegerField(help_text="The Feed lists the highest rank first.")
    status = serializers.ChoiceField(Prompt.Status.choices)
    asked_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(allow_null=True)

    def get_source_summary(self, prompt: Prompt) -> str | None:
        return prompt.source_summary or None


class PromptFilterSerializer(serializers.Serializer[Any]):
    filter = serializers.ChoiceField(["all", "hot", "slow", "saved"], default="all")


class PromptStatusSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(
        [Prompt.Status.NEW.value, Prompt.Status.SAVED.value, Prompt.Status.DISMISSED.value]
    )


class GenerationResultSerializer(serializers.Serializer[Any]):
    hot_count = serializers.IntegerField()
    slow_count = serializers.IntegerField()


class ActivitySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    # The server logs every other kind as part of the write that causes it.
    kind = serializers.ChoiceField([Activity.Kind.PROMPT_SHOWN.value])
    ref_id = serializers.UUIDField()
    at = serializers.DateTimeField()


class ActivityBatchSerializer(serializers.Serializer[Any]):
    activities = serializers.ListField(
        child=ActivitySerializer(), max_length=MAX_ACTIVITIES_PER_REQUEST
    )


class RecordingHistorySerializer(serializers.Serializer[Any]):
    timezone = serializers.CharField()
    recorded_days = serializers.ListField(
        child=serializers.DateField(), help_text="The days with a take, in `timezone`."
    )
