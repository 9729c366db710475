from typing import Any

from rest_framework import serializers

from daytake.takes.models import Take
from daytake.takes.serializers import RangeSerializer, WordSerializer


class TranscribeSerializer(serializers.Serializer[Any]):
    audio = serializers.FileField(help_text="M4A or WAV, up to 185 s and 40 MB.")


class TranscriptionSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Take.Status.values, source="take.status")
    words = WordSerializer(many=True)
    silences = RangeSerializer(many=True, help_text="Dead air of 200 ms or more.")
    levels = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=100),
        help_text="Waveform heights, one per 100 ms.",
    )
