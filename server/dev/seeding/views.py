import uuid
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from daytake.accounts.models import User
from daytake.accounts.sessions import create_session
from daytake.common.validation import validate_input
from daytake.common.views import PublicAPIView
from dev.seeding.accounts import DEFAULT_TOPIC_LABELS, seed_profile
from dev.seeding.history import seed_history
from dev.store_simulator.seeding import seed_subscription


class TestAccountSerializer(serializers.Serializer[Any]):
    onboarded = serializers.BooleanField(default=True)
    subscribed = serializers.BooleanField(default=True)
    history = serializers.BooleanField(default=False)
    topics = serializers.ListField(
        child=serializers.CharField(), default=list(DEFAULT_TOPIC_LABELS)
    )
    timezone = serializers.CharField(default="America/New_York")


class TestAccountView(PublicAPIView):
    """Creates a signed-in account for one end-to-end test."""

    def post(self, request: Request) -> Response:
        options = validate_input(TestAccountSerializer, request.data)
        user = User.objects.create(email=f"creator-{uuid.uuid4().hex[:8]}@daytake.test")
        if options["onboarded"]:
            seed_profile(user=user, topic_labels=options["topics"], timezone=options["timezone"])
        if options["subscribed"]:
            seed_subscription(user=user)
        if options["history"]:
            seed_history(user=user)
        token = create_session(user=user)
        return Response({"token": token, "user_id": user.id, "email": user.email}, status=201)
