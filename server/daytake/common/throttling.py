"""Rate limits of signed-in users. `DEFAULT_THROTTLE_RATES` holds the rates."""

from typing import TYPE_CHECKING

import structlog
from redis import RedisError
from rest_framework import throttling
from rest_framework.request import Request

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = structlog.get_logger(__name__)


class FailOpenThrottle(throttling.SimpleRateThrottle):
    """Allows the request if Redis, which holds the counts, is unreachable."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("rate_limit_skipped", error_type=type(error).__name__)
            return True


class UserThrottle(FailOpenThrottle, throttling.UserRateThrottle):
    """Limits all of a user's requests."""


class ScopedThrottle(FailOpenThrottle, throttling.ScopedRateThrottle):
    """Limits a user's requests to a view that sets `throttle_scope`."""
