from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts import codes, passkeys
from daytake.accounts.authentication import get_session, get_user
from daytake.accounts.deletion import delete_account
from daytake.accounts.models import User
from daytake.accounts.rate_limits import limit_code_requests, limit_sign_in_attempts
from daytake.accounts.serializers import (
    CodeRequestSerializer,
    CodeVerificationSerializer,
    PasskeyChallengeSerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
    PasskeyVerificationSerializer,
    SessionSerializer,
)
from daytake.accounts.sessions import create_session, revoke_session
from daytake.common.validation import validate_input
from daytake.common.views import PublicAPIView


def respond_with_session(user: User) -> Response:
    session = {"token": create_session(user=user), "user_id": user.id, "email": user.email}
    return Response(SessionSerializer(session).data)


class CodeRequestView(PublicAPIView):
    @extend_schema(operation_id="requestCode", request=CodeRequestSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        email = validate_input(CodeRequestSerializer, request.data)["email"]
        limit_code_requests(request, email=email)
        codes.send_code(email=email)
        return Response(status=202)


class CodeVerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verifyCode", request=CodeVerificationSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        limit_sign_in_attempts(request)
        fields = validate_input(CodeVerificationSerializer, request.data)
        return respond_with_session(codes.verify_code(**fields))


class PasskeyRequestView(PublicAPIView):
    @extend_schema(
        operation_id="startPasskeySignIn", request=None, responses=PasskeyChallengeSerializer
    )
    def post(self, request: Request) -> Response:
        limit_sign_in_attempts(request)
        return Response(PasskeyChallengeSerializer(passkeys.start_sign_in()).data)


class PasskeyVerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verifyPasskey",
        request=PasskeyVerificationSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        limit_sign_in_attempts(request)
        fields = validate_input(PasskeyVerificationSerializer, request.data)
        return respond_with_session(passkeys.verify_passkey(**fields))


class SessionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        revoke_session(session=get_session(request))
        return Response(status=204)


class PasskeyRegistrationChallengeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="startPasskeyRegistration", request=None, responses=PasskeyChallengeSerializer
    )
    def post(self, request: Request) -> Response:
        limit_sign_in_attempts(request)
        challenge = passkeys.start_registration(user=get_user(request))
        return Response(PasskeyChallengeSerializer(challenge).data)


class PasskeyListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listPasskeys", responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        user_passkeys = get_user(request).passkeys.order_by("created_at")
        return Response(PasskeySerializer(user_passkeys, many=True).data)

    @extend_schema(
        operation_id="createPasskey",
        request=PasskeyRegistrationSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(PasskeyRegistrationSerializer, request.data)
        passkey = passkeys.register_passkey(user=get_user(request), **fields)
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deletePasskey", responses={204: None})
    def delete(self, request: Request, passkey_id: UUID) -> Response:
        get_object_or_404(get_user(request).passkeys, id=passkey_id).delete()
        return Response(status=204)


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_user(request))
        return Response(status=204)
