import time
from typing import Any
from uuid import uuid4

import structlog
from django.core.signals import got_request_exception
from django.dispatch import receiver
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

logger = structlog.get_logger(__name__)


@receiver(got_request_exception)
def log_unhandled_exception(**_: Any) -> None:
    logger.exception("request_failed")


class RequestLogMiddleware(MiddlewareMixin):
    """Logs each request with its route pattern, because paths and queries can hold secrets."""

    def process_request(self, request: HttpRequest) -> None:
        request.META["daytake.start_time"] = time.perf_counter()
        request.META["daytake.request_id"] = request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        # Django REST framework sets `user` when it authenticates the request.
        user = getattr(request, "user", None)
        logger.info(
            "request_finished",
            method=request.method,
            route=request.resolver_match.route if request.resolver_match else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - request.META["daytake.start_time"]) * 1000),
            user_id=str(user.pk) if user and user.is_authenticated else None,
        )
        structlog.contextvars.unbind_contextvars("request_id")
        response["X-Request-ID"] = request.META["daytake.request_id"]
        return response
