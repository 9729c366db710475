import structlog
from botocore import exceptions as botocore_exceptions
from django import db
from django.http import HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from daytake.common.errors import create_error_body

logger = structlog.get_logger(__name__)

OUTAGE_ERRORS = (
    db.OperationalError,
    db.InterfaceError,
    RedisError,
    BrokerError,
    botocore_exceptions.ConnectionError,
    botocore_exceptions.HTTPClientError,
)
RETRY_AFTER_SECONDS = 5


class OutageMiddleware(MiddlewareMixin):
    """Answers 503 if PostgreSQL, Redis or S3 is unreachable.

    The app retries a queued write after a 503 without limit, and after a 500 only a few times.
    """

    def process_exception(self, request: HttpRequest, exception: Exception) -> JsonResponse | None:
        if not isinstance(exception, OUTAGE_ERRORS):
            return None
        logger.error("dependency_unavailable", exc_info=exception)
        body = create_error_body("unavailable", "Daytake is busy right now. Try again in a moment.")
        return JsonResponse(body, status=503, headers={"Retry-After": str(RETRY_AFTER_SECONDS)})
