from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.validation import validate_input
from daytake.instagram import channels, oauth
from daytake.instagram.serializers import (
    ChannelSerializer,
    CompleteConnectionSerializer,
    ConnectionAttemptSerializer,
    StartConnectionSerializer,
)


class ChannelListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listChannels", responses=ChannelSerializer(many=True))
    def get(self, request: Request) -> Response:
        channel = channels.get_or_create_channel(user_id=get_user(request).id)
        return Response([ChannelSerializer(channel).data])


class StartConnectionView(APIView):
    @extend_schema(
        operation_id="startInstagramConnection",
        request=StartConnectionSerializer,
        responses=ConnectionAttemptSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(StartConnectionSerializer, request.data)
        return_url = fields.get("return_url", settings.INSTAGRAM_RETURN_URLS[0])
        url = oauth.start_connection(user_id=get_user(request).id, return_url=return_url)
        return Response({"authorization_url": url, "return_url": return_url})


class CompleteConnectionView(APIView):
    @extend_schema(
        operation_id="completeInstagramConnection",
        request=CompleteConnectionSerializer,
        responses=ChannelSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(CompleteConnectionSerializer, request.data)
        channel = oauth.complete_connection(user_id=get_user(request).id, **fields)
        return Response(ChannelSerializer(channel).data)


class CancelConnectionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="cancelInstagramConnection", request=None, responses=ChannelSerializer
    )
    def post(self, request: Request) -> Response:
        channel = oauth.cancel_connection(user_id=get_user(request).id)
        return Response(ChannelSerializer(channel).data)


class DisconnectView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="disconnectInstagram", request=None, responses=ChannelSerializer)
    def post(self, request: Request) -> Response:
        channel = channels.disconnect_channel(user_id=get_user(request).id)
        return Response(ChannelSerializer(channel).data)
