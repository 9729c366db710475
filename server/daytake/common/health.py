"""The routes that a load balancer polls."""

from django.core.cache import cache
from django.db import Error as DatabaseError
from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from redis import RedisError


class HealthMiddleware(MiddlewareMixin):
    """Answers before the host check and the HTTPS redirect: probes use HTTP and an IP address."""

    def process_request(self, request: HttpRequest) -> HttpResponse | None:
        if request.path == "/health":
            return JsonResponse({"alive": True})
        if request.path == "/ready":
            return _create_readiness_response()
        return None


def _create_readiness_response() -> JsonResponse:
    """Only the database decides the status, because most routes work without Redis."""
    checks = {"database": _is_database_reachable(), "redis": _is_redis_reachable()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def _is_redis_reachable() -> bool:
    try:
        cache.has_key("readiness")
    except RedisError:
        return False
    return True
