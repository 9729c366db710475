from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.validation import validate_input
from daytake.takes import selectors, services, uploads
from daytake.takes.serializers import (
    DeletedTakesSerializer,
    TakeCreationSerializer,
    TakeEditSerializer,
    TakeSerializer,
    TakeSummarySerializer,
    UploadStartSerializer,
    UploadStateSerializer,
)


class TakeListView(APIView):
    @extend_schema(
        operation_id="createTake", request=TakeCreationSerializer, responses={201: TakeSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TakeCreationSerializer, request.data)
        take = services.create_take(user_id=get_user(request).id, **fields)
        return Response(TakeSerializer(take).data, status=201)


class DeletedTakeListView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="listDeletedTakes", responses=DeletedTakesSerializer)
    def get(self, request: Request) -> Response:
        ids = selectors.list_deleted_take_ids(user_id=get_user(request).id)
        return Response(DeletedTakesSerializer({"ids": ids}).data)


class TakeView(APIView):
    def get_permissions(self) -> Any:
        """Deleting one's own data needs no entitlement."""
        return [IsAuthenticated()] if self.request.method == "DELETE" else super().get_permissions()

    @extend_schema(operation_id="getTake", responses=TakeSerializer)
    def get(self, request: Request, take_id: UUID) -> Response:
        take = selectors.get_take(user_id=get_user(request).id, take_id=take_id)
        return Response(TakeSerializer(take).data)

    @extend_schema(operation_id="updateTake", request=TakeEditSerializer, responses=TakeSerializer)
    def patch(self, request: Request, take_id: UUID) -> Response:
        changes = validate_input(TakeEditSerializer, request.data)
        take = services.update_take(user_id=get_user(request).id, take_id=take_id, changes=changes)
        return Response(TakeSerializer(take).data)

    @extend_schema(operation_id="deleteTake", responses={204: None})
    def delete(self, request: Request, take_id: UUID) -> Response:
        services.delete_take(user_id=get_user(request).id, take_id=take_id)
        return Response(status=204)


class UploadView(APIView):
    throttle_scope = "upload"

    @extend_schema(
        operation_id="startUpload", request=UploadStartSerializer, responses=UploadStateSerializer
    )
    def post(self, request: Request, take_id: UUID) -> Response:
        fields = validate_input(UploadStartSerializer, request.data)
        state = uploads.start_upload(
            user_id=get_user(request).id, take_id=take_id, request=uploads.UploadRequest(**fields)
        )
        return Response(UploadStateSerializer(state).data)


class UploadCompletionView(APIView):
    @extend_schema(operation_id="completeUpload", request=None, responses=TakeSummarySerializer)
    def post(self, request: Request, take_id: UUID) -> Response:
        take = uploads.complete_upload(user_id=get_user(request).id, take_id=take_id)
        return Response(TakeSummarySerializer(take).data)


class MediaView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="deleteTakeMedia", responses={204: None})
    def delete(self, request: Request, take_id: UUID) -> Response:
        services.delete_media(user_id=get_user(request).id, take_id=take_id)
        return Response(status=204)
