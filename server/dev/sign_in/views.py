import re

from rest_framework.request import Request
from rest_framework.response import Response

from daytake.accounts.models import User
from daytake.accounts.serializers import CodeRequestSerializer
from daytake.accounts.views import respond_with_session
from daytake.common.errors import ApplicationError
from daytake.common.validation import validate_input
from daytake.common.views import PublicAPIView
from dev.sign_in.mail import ANY_RECIPIENT, find_last_email

TEST_EMAIL_SUFFIX = "@daytake.test"


class LastEmailView(PublicAPIView):
    """Returns the last email to `?to=`, or to any address, with the sign-in code in it."""

    def get(self, request: Request) -> Response:
        email = find_last_email(recipient=request.query_params.get("to", ANY_RECIPIENT))
        if email is None:
            return Response(status=204)
        code_match = re.search(r"\d{6}", email["subject"])
        return Response({**email, "code": code_match and code_match[0]})


class TestLoginView(PublicAPIView):
    """Signs a test address in without a code."""

    def post(self, request: Request) -> Response:
        email = validate_input(CodeRequestSerializer, request.data)["email"]
        if not email.endswith(TEST_EMAIL_SUFFIX):
            raise ApplicationError("not_test_email", f"email must end with {TEST_EMAIL_SUFFIX}.")
        user, _ = User.objects.get_or_create(email=email)
        return respond_with_session(user)
