from collections.abc import Sequence
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.validation import validate_input
from daytake.profiles import selectors, services
from daytake.profiles.serializers import (
    NicheSerializer,
    OnboardingSerializer,
    ProfileSerializer,
    ProfileStateSerializer,
    ProfileUpdateSerializer,
    TimezoneSerializer,
    TopicCreationSerializer,
    TopicSerializer,
    TopicSuggestionsSerializer,
)
from daytake.profiles.suggestions import suggest_topics
from daytake.profiles.timezones import list_timezones


class PartlyEntitledAPIView(APIView):
    """A view whose `free_methods` need a session but no entitlement."""

    free_methods: tuple[str, ...]

    def get_permissions(self) -> Sequence[Any]:
        if self.request.method in self.free_methods:
            return [IsAuthenticated()]
        return super().get_permissions()


class ProfileView(PartlyEntitledAPIView):
    free_methods = ("GET", "POST")

    @extend_schema(operation_id="getProfile", responses=ProfileStateSerializer)
    def get(self, request: Request) -> Response:
        profile = selectors.find_profile(user=get_user(request))
        return Response(ProfileStateSerializer({"profile": profile}).data)

    @extend_schema(
        operation_id="createProfile",
        request=OnboardingSerializer,
        responses={201: ProfileSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(OnboardingSerializer, request.data)
        profile = services.create_profile(user=get_user(request), **fields)
        return Response(ProfileSerializer(profile).data, status=201)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileUpdateSerializer, request.data, partial=True)
        profile = services.update_profile(user=get_user(request), changes=changes)
        return Response(ProfileSerializer(profile).data)


class TopicListView(PartlyEntitledAPIView):
    free_methods = ("GET",)

    @extend_schema(operation_id="listTopics", responses=TopicSerializer(many=True))
    def get(self, request: Request) -> Response:
        topics = selectors.list_topics(user=get_user(request))
        return Response(TopicSerializer(topics, many=True).data)

    @extend_schema(
        operation_id="createTopic",
        request=TopicCreationSerializer,
        responses={201: TopicSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TopicCreationSerializer, request.data)
        topic = services.create_topic(user=get_user(request), topic_id=fields.pop("id"), **fields)
        return Response(TopicSerializer(topic).data, status=201)


class TopicDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteTopic", responses={204: None})
    def delete(self, request: Request, topic_id: UUID) -> Response:
        services.delete_topic(user=get_user(request), topic_id=topic_id)
        return Response(status=204)


class TopicSuggestionsView(APIView):
    permission_classes = [IsAuthenticated]

    # POST keeps the creator's text out of URLs, and so out of access logs.
    @extend_schema(
        operation_id="suggestTopics", request=NicheSerializer, responses=TopicSuggestionsSerializer
    )
    def post(self, request: Request) -> Response:
        niche = validate_input(NicheSerializer, request.data)["niche"]
        return Response(TopicSuggestionsSerializer(suggest_topics(niche)).data)


class TimezoneListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listTimezones", responses=TimezoneSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TimezoneSerializer(list_timezones(), many=True).data)
