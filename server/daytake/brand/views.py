from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.brand import selectors, services
from daytake.brand.serializers import (
    BrandCheckSerializer,
    BrandCheckStateSerializer,
    BrandGuidelinesSerializer,
    RunBrandCheckSerializer,
)
from daytake.common.validation import validate_input
from daytake.speech.transcript import Word


class BrandGuidelinesView(APIView):
    @extend_schema(operation_id="getBrandGuidelines", responses=BrandGuidelinesSerializer)
    def get(self, request: Request) -> Response:
        guidelines = selectors.get_guidelines(user_id=get_user(request).id)
        return Response(BrandGuidelinesSerializer(guidelines).data)

    @extend_schema(
        operation_id="saveBrandGuidelines",
        request=BrandGuidelinesSerializer,
        responses=BrandGuidelinesSerializer,
    )
    def put(self, request: Request) -> Response:
        fields = validate_input(BrandGuidelinesSerializer, request.data)
        guidelines = services.save_guidelines(user_id=get_user(request).id, **fields)
        return Response(BrandGuidelinesSerializer(guidelines).data)


class RunBrandCheckView(APIView):
    throttle_scope = "brand_check"

    @extend_schema(
        operation_id="runBrandCheck",
        request=RunBrandCheckSerializer,
        responses=BrandCheckSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(RunBrandCheckSerializer, request.data)
        check = services.run_brand_check(
            user_id=get_user(request).id,
            take_id=fields["take_id"],
            words=[Word(**word) for word in fields["words"]],
        )
        return Response(BrandCheckSerializer(check).data)


class TakeBrandCheckView(APIView):
    @extend_schema(operation_id="getBrandCheck", responses=BrandCheckStateSerializer)
    def get(self, request: Request, take_id: UUID) -> Response:
        check = selectors.find_brand_check(user_id=get_user(request).id, take_id=take_id)
        return Response(BrandCheckStateSerializer({"check": check}).data)
