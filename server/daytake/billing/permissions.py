from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from daytake.accounts.authentication import get_user
from daytake.billing.selectors import has_entitlement

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class HasEntitlement(BasePermission):
    code = "subscription_required"
    message = "This needs an active Daytake subscription."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return has_entitlement(user_id=get_user(request).id)
