from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from daytake.accounts.authentication import get_user
from daytake.billing import notifications, selectors, serializers, services
from daytake.common.validation import validate_input
from daytake.common.views import PublicAPIView


class EntitlementView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getEntitlement", responses=serializers.EntitlementSerializer)
    def get(self, request: Request) -> Response:
        user_id = get_user(request).id
        services.refresh_lapsed_entitlement(user_id=user_id)
        return _create_entitlement_response(user_id)


class ProductListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getProducts", responses=serializers.ProductListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"product_ids": settings.SUBSCRIPTION_PRODUCT_IDS})


class PurchaseView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_scope = "purchase"

    @extend_schema(
        operation_id="verifyPurchase",
        request=serializers.PurchaseSerializer,
        responses=serializers.EntitlementSerializer,
    )
    def post(self, request: Request) -> Response:
        user_id = get_user(request).id
        purchase = validate_input(serializers.PurchaseSerializer, request.data)
        services.verify_purchase(user_id=user_id, **purchase)
        return _create_entitlement_response(user_id)


class AppStoreNotificationView(PublicAPIView):
    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=serializers.AppStoreNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.AppStoreNotificationSerializer, request.data)
        notifications.handle_app_store_notification(signed_payload=body["signed_payload"])
        return Response(status=204)


class PlayStoreNotificationView(PublicAPIView):
    @extend_schema(
        operation_id="receivePlayStoreNotification",
        request=serializers.PlayStoreNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = validate_input(serializers.PlayStoreNotificationSerializer, request.data)
        notifications.handle_play_notification(
            push_token=request.headers.get("Authorization", "").removeprefix("Bearer "),
            message_data=body["message"]["data"],
        )
        return Response(status=204)


def _create_entitlement_response(user_id: UUID) -> Response:
    summary = selectors.get_entitlement_summary(user_id=user_id)
    return Response(serializers.EntitlementSerializer(summary).data)
