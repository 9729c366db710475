from typing import Any

from rest_framework import serializers

from daytake.billing.models import MAX_PURCHASE_ID_LENGTH, Status, Store
from daytake.billing.selectors import NO_SUBSCRIPTION_STATUS

ENTITLEMENT_STATUSES = [
    NO_SUBSCRIPTION_STATUS,
    *(status for status in Status.values if status != Status.ABANDONED),
]


class EntitlementSerializer(serializers.Serializer[Any]):
    active = serializers.BooleanField()
    status = serializers.ChoiceField(ENTITLEMENT_STATUSES)
    store = serializers.ChoiceField(Store.values, allow_null=True)
    product_id = serializers.CharField(allow_null=True)
    renewal_product_id = serializers.CharField(
        allow_null=True, help_text="The product of the next renewal. Null when renewal is off."
    )
    expires_at = serializers.DateTimeField(allow_null=True)
    checked_at = serializers.DateTimeField(help_text="The server's time at this response.")


class ProductListSerializer(serializers.Serializer[Any]):
    product_ids = serializers.ListField(child=serializers.CharField())


class PurchaseSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.values)
    purchase_id = serializers.CharField(
        max_length=MAX_PURCHASE_ID_LENGTH,
        help_text="Apple's transaction identifier or Google's purchase token.",
    )


class AppStoreNotificationSerializer(serializers.Serializer[Any]):
    signed_payload = serializers.CharField()


class PubSubMessageSerializer(serializers.Serializer[Any]):
    data = serializers.CharField()  # type: ignore[assignment]


class PlayStoreNotificationSerializer(serializers.Serializer[Any]):
    message = PubSubMessageSerializer()
