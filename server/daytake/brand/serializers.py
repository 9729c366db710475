from typing import Any

from rest_framework import serializers

from daytake.brand.guidelines import split_guidelines
from daytake.brand.models import MAX_GUIDELINES_LENGTH, BrandGuidelines
from daytake.takes.limits import MAX_WORD_COUNT
from daytake.takes.serializers import WordSerializer


class GuidelinesTextField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        """A pasted CRLF counts as one character."""
        return super().to_internal_value(data).replace("\r\n", "\n")


class BrandGuidelinesSerializer(serializers.Serializer[Any]):
    text = GuidelinesTextField(max_length=MAX_GUIDELINES_LENGTH, allow_blank=True)
    updated_at = serializers.DateTimeField(read_only=True, allow_null=True)
    rule_count = serializers.SerializerMethodField()

    def get_rule_count(self, guidelines: BrandGuidelines) -> int:
        return len(split_guidelines(guidelines.text))


class RunBrandCheckSerializer(serializers.Serializer[Any]):
    take_id = serializers.UUIDField()
    words = serializers.ListField(
        child=WordSerializer(),
        min_length=1,
        max_length=MAX_WORD_COUNT,
        help_text="The words that will be posted: spelling fixes applied, cut words left out.",
    )


class BrandFlagSerializer(serializers.Serializer[Any]):
    phrase = serializers.CharField()
    guideline = serializers.CharField()
    suggestion = serializers.CharField()
    start_ms = serializers.IntegerField(
        allow_null=True, help_text="Null if `phrase` is required and was not said."
    )
    end_ms = serializers.IntegerField(allow_null=True)


class BrandCheckSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    take_id = serializers.UUIDField()
    score = serializers.IntegerField(
        min_value=0, max_value=100, allow_null=True, help_text="Null if nothing could be checked."
    )
    flags = BrandFlagSerializer(many=True)
    checked_guideline_count = serializers.IntegerField()
    unchecked_guidelines = serializers.ListField(child=serializers.CharField())
    checked_text = serializers.CharField(help_text="The checked words, joined by spaces.")
    guidelines_updated_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()


class BrandCheckStateSerializer(serializers.Serializer[Any]):
    check = BrandCheckSerializer(allow_null=True)
