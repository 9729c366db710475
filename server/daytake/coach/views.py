from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.coach import activity, selectors
from daytake.coach.generation import generate_prompts
from daytake.coach.serializers import (
    ActivityBatchSerializer,
    GenerationResultSerializer,
    PromptFilterSerializer,
    PromptSerializer,
    PromptStatusSerializer,
    RecordingHistorySerializer,
)
from daytake.common.pagination import CursorPagination
from daytake.common.validation import validate_input


class PromptListView(APIView):
    pagination_class = CursorPagination

    @extend_schema(
        operation_id="listPrompts",
        parameters=[PromptFilterSerializer],
        responses=PromptSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        user_id = get_user(request).id
        list_filter = validate_input(PromptFilterSerializer, request.query_params)["filter"]
        paginator = self.pagination_class()
        if list_filter == "saved":
            paginator.ordering = "-status_changed_at"
            prompts = selectors.list_saved_prompts(user_id=user_id)
        else:
            paginator.ordering = "-rank"
            prompt_type = None if list_filter == "all" else list_filter
            prompts = selectors.list_feed_prompts(user_id=user_id, prompt_type=prompt_type)
        page = paginator.paginate_queryset(prompts, request)
        return paginator.get_paginated_response(PromptSerializer(page, many=True).data)


class GenerationView(APIView):
    throttle_scope = "generation"

    @extend_schema(
        operation_id="generatePrompts", request=None, responses=GenerationResultSerializer
    )
    def post(self, request: Request) -> Response:
        result = generate_prompts(user_id=get_user(request).id)
        return Response(GenerationResultSerializer(result).data)


class PromptView(APIView):
    @extend_schema(operation_id="getPrompt", responses=PromptSerializer)
    def get(self, request: Request, prompt_id: UUID) -> Response:
        prompt = selectors.get_prompt(user_id=get_user(request).id, prompt_id=prompt_id)
        return Response(PromptSerializer(prompt).data)

    @extend_schema(
        operation_id="updatePrompt", request=PromptStatusSerializer, responses=PromptSerializer
    )
    def patch(self, request: Request, prompt_id: UUID) -> Response:
        fields = validate_input(PromptStatusSerializer, request.data)
        prompt = activity.set_prompt_status(
            user_id=get_user(request).id, prompt_id=prompt_id, status=fields["status"]
        )
        return Response(PromptSerializer(prompt).data)


class ActivityListView(APIView):
    @extend_schema(
        operation_id="logActivities", request=ActivityBatchSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ActivityBatchSerializer, request.data)
        activity.log_impressions(user_id=get_user(request).id, impressions=fields["activities"])
        return Response(status=204)


class StreakView(APIView):
    @extend_schema(operation_id="getRecordingHistory", responses=RecordingHistorySerializer)
    def get(self, request: Request) -> Response:
        history = selectors.get_recording_history(user_id=get_user(request).id)
        return Response(RecordingHistorySerializer(history).data)
