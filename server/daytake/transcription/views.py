from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.common.validation import validate_input
from daytake.transcription import selectors, services
from daytake.transcription.serializers import TranscribeSerializer, TranscriptionSerializer
from daytake.transcription.validation import validate_size


class TranscribeView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "transcription"

    @extend_schema(
        operation_id="transcribeTake",
        request=TranscribeSerializer,
        responses=TranscriptionSerializer,
    )
    def post(self, request: Request, take_id: UUID) -> Response:
        """Wait up to 25 s for the result. If it is still "processing", an event follows."""
        user = get_user(request)
        audio = validate_input(TranscribeSerializer, request.data)["audio"]
        validate_size(audio.size)
        services.start_transcription(user=user, take_id=take_id, audio=audio)
        transcription = selectors.wait_for_transcription(user=user, take_id=take_id)
        return Response(TranscriptionSerializer(transcription).data)


class TranscriptView(APIView):
    @extend_schema(operation_id="getTranscript", responses=TranscriptionSerializer)
    def get(self, request: Request, take_id: UUID) -> Response:
        transcription = selectors.get_transcription(user=get_user(request), take_id=take_id)
        return Response(TranscriptionSerializer(transcription).data)
