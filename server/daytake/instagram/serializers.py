from typing import Any

from django.conf import settings
from rest_framework import serializers

from daytake.common.nullable_fields import BlankAsNullCharField, BlankAsNullChoiceField
from daytake.instagram.models import Channel, ChannelError


class ChannelSerializer(serializers.Serializer[Channel]):
    id = serializers.UUIDField()
    platform = serializers.ChoiceField(Channel.Platform.values)
    state = serializers.ChoiceField(Channel.State.values)
    handle = BlankAsNullCharField(help_text="Without the @.")
    error_code = BlankAsNullChoiceField(ChannelError.values)
    last_error = BlankAsNullCharField()


class StartConnectionSerializer(serializers.Serializer[Any]):
    return_url = serializers.CharField(
        required=False, help_text="One of INSTAGRAM_RETURN_URLS. Defaults to the first."
    )

    def validate_return_url(self, return_url: str) -> str:
        if return_url not in settings.INSTAGRAM_RETURN_URLS:
            raise serializers.ValidationError("returnUrl is not in INSTAGRAM_RETURN_URLS.")
        return return_url


class ConnectionAttemptSerializer(serializers.Serializer[Any]):
    authorization_url = serializers.CharField()
    return_url = serializers.CharField()


class CompleteConnectionSerializer(serializers.Serializer[Any]):
    result = serializers.CharField(
        max_length=4000, help_text="The `result` parameter of the return link."
    )
