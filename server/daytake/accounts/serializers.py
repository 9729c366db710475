import re
from typing import Any

from rest_framework import serializers

from daytake.accounts.models import Passkey


class CodeRequestSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.CharField(max_length=32)

    def validate_code(self, code: str) -> str:
        return re.sub(r"[\s-]", "", code)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user_id = serializers.UUIDField()
    email = serializers.CharField()


class PasskeyChallengeSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    options = serializers.DictField(help_text="WebAuthn options in their JSON form.")


class PasskeyVerificationSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    credential = serializers.DictField(help_text="A WebAuthn credential in its JSON form.")


class PasskeyRegistrationSerializer(PasskeyVerificationSerializer):
    name = serializers.CharField(max_length=60)


class PasskeySerializer(serializers.ModelSerializer[Passkey]):
    class Meta:
        model = Passkey
        fields = read_only_fields = ("id", "name", "created_at", "last_used_at")
