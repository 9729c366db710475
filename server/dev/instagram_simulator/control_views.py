"""Routes for the dev controls and end-to-end tests. Each acts on the signed-in user."""

from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from rest_framework import serializers
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.errors import ApplicationError
from daytake.common.validation import validate_input
from daytake.instagram.serializers import ChannelSerializer
from daytake.publishing.models import Post, Status
from daytake.publishing.serializers import PostSerializer
from daytake.publishing.states import transition_post
from dev.instagram_simulator.models import Account, Outcome
from dev.instagram_simulator.reel_views import describe_reel, list_playable_reels
from dev.instagram_simulator.seeding import DEFAULT_HANDLE, seed_channel


class SeedChannelSerializer(serializers.Serializer[Any]):
    handle = serializers.CharField(max_length=30, default=DEFAULT_HANDLE)


class OutcomeSerializer(serializers.Serializer[Any]):
    outcome = serializers.ChoiceField(Outcome.values)


class MakeDueSerializer(serializers.Serializer[Any]):
    minutes_late = serializers.IntegerField(min_value=0, max_value=24 * 60, default=0)


class ControlView(APIView):
    permission_classes = [IsAuthenticated]


class SeedChannelView(ControlView):
    def post(self, request: Request) -> Response:
        fields = validate_input(SeedChannelSerializer, request.data)
        channel = seed_channel(user=get_user(request), **fields)
        return Response(ChannelSerializer(channel).data)


class OutcomeView(ControlView):
    def get(self, request: Request) -> Response:
        account = Account.objects.filter(owner=get_user(request)).first()
        return Response(
            {
                "outcome": account.next_outcome if account else Outcome.SUCCESS,
                "outcomes": [{"id": value, "label": label} for value, label in Outcome.choices],
            }
        )

    def post(self, request: Request) -> Response:
        outcome = validate_input(OutcomeSerializer, request.data)["outcome"]
        if not Account.objects.filter(owner=get_user(request)).update(next_outcome=outcome):
            raise ApplicationError("not_found", "Connect Instagram first.", status_code=404)
        return self.get(request)


class MakeDueView(ControlView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        lateness = timedelta(
            minutes=validate_input(MakeDueSerializer, request.data)["minutes_late"]
        )
        posts = Post.objects.filter(user=get_user(request), status=Status.SCHEDULED)
        post = posts.select_for_update().order_by("scheduled_at").first()
        if post is None:
            raise ApplicationError("not_found", "No post is scheduled.", status_code=404)
        transition_post(post, Status.SCHEDULED, scheduled_at=timezone.now() - lateness)
        return Response(PostSerializer(post).data)


class ReelListView(ControlView):
    def get(self, request: Request) -> Response:
        reels = list_playable_reels().filter(account__owner=get_user(request))
        return Response({"reels": [describe_reel(reel) for reel in reels]})
