from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.validation import validate_input
from daytake.publishing import queue, selectors, services
from daytake.publishing.serializers import (
    CreatePostSerializer,
    PostCountsSerializer,
    PostSerializer,
    PostTimesSerializer,
    QueueItemDetailSerializer,
    QueuePageSerializer,
    QueueQuerySerializer,
    ReschedulePostSerializer,
)


class CreatePostView(APIView):
    @extend_schema(
        operation_id="createPost", request=CreatePostSerializer, responses={201: PostSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(CreatePostSerializer, request.data)
        post = services.create_post(user_id=get_user(request).id, **fields)
        return Response(PostSerializer(post).data, status=201)


class ReschedulePostView(APIView):
    @extend_schema(
        operation_id="reschedulePost", request=ReschedulePostSerializer, responses=PostSerializer
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        fields = validate_input(ReschedulePostSerializer, request.data)
        post = services.reschedule_post(user_id=get_user(request).id, post_id=post_id, **fields)
        return Response(PostSerializer(post).data)


class RetryPostView(APIView):
    @extend_schema(operation_id="retryPost", request=None, responses=PostSerializer)
    def post(self, request: Request, post_id: UUID) -> Response:
        post = services.retry_post(user_id=get_user(request).id, post_id=post_id)
        return Response(PostSerializer(post).data)


class CancelPostView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="cancelPost", request=None, responses=PostSerializer)
    def post(self, request: Request, post_id: UUID) -> Response:
        post = services.cancel_post(user_id=get_user(request).id, post_id=post_id)
        return Response(PostSerializer(post).data)


class CancelScheduledPostsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="cancelScheduledPosts", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.cancel_pending_posts(user_id=get_user(request).id)
        return Response(status=204)


class PostTimesView(APIView):
    @extend_schema(operation_id="getPostTimes", responses=PostTimesSerializer)
    def get(self, request: Request) -> Response:
        times = selectors.get_post_times(user_id=get_user(request).id)
        return Response(PostTimesSerializer(times).data)


class PostCountsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getPostCounts", responses=PostCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = selectors.count_open_posts(user_id=get_user(request).id)
        return Response(PostCountsSerializer(counts).data)


class QueueView(APIView):
    @extend_schema(
        operation_id="listQueue", parameters=[QueueQuerySerializer], responses=QueuePageSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(QueueQuerySerializer, request.query_params)
        page = queue.get_queue_page(
            user_id=get_user(request).id, section=query.get("section"), cursor=query.get("cursor")
        )
        return Response(QueuePageSerializer(page).data)


class QueueItemView(APIView):
    @extend_schema(operation_id="getQueueItem", responses=QueueItemDetailSerializer)
    def get(self, request: Request, take_id: UUID) -> Response:
        item = queue.get_queue_item(user_id=get_user(request).id, take_id=take_id)
        return Response(QueueItemDetailSerializer(item).data)
