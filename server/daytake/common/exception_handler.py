"""Converts every failure to the API's one error shape."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, views
from rest_framework.response import Response

from daytake.common.errors import ApplicationError, TooLargeError, create_error_body

NOT_FOUND_MESSAGE = "We couldn’t find that. It may have been deleted."
THROTTLED_MESSAGE = "That’s a lot at once. Try again in a little while."


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = TooLargeError()
    if isinstance(exception, ApplicationError):
        body = create_error_body(exception.code, exception.message, exception.field_errors)
        return Response(body, status=exception.status_code)

    response = views.exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = _create_validation_body(exception.detail)
    elif isinstance(exception, Http404 | exceptions.NotFound):
        response.data = create_error_body("not_found", NOT_FOUND_MESSAGE)
    elif isinstance(exception, exceptions.Throttled):
        response.data = create_error_body("throttled", THROTTLED_MESSAGE)
    else:
        detail = response.data["detail"]
        response.data = create_error_body(detail.code, str(detail))
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(
        create_error_body("bad_request", "We couldn’t read that request."), status=400
    )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(create_error_body("not_found", NOT_FOUND_MESSAGE), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = create_error_body("server_error", "Something went wrong on our side.")
    return JsonResponse(body, status=500)


def _create_validation_body(detail: Any) -> dict[str, Any]:
    details_by_field = detail if isinstance(detail, dict) else {"non_field_errors": detail}
    field_errors = {name: list(_iterate_messages(item)) for name, item in details_by_field.items()}
    return create_error_body("invalid", next(_iterate_messages(detail)), field_errors)


def _iterate_messages(detail: Any) -> Iterator[str]:
    """Yield the messages of `detail`, which nested serializers nest in dicts and lists."""
    if isinstance(detail, str):
        yield str(detail)
        return
    for item in detail.values() if isinstance(detail, dict) else detail:
        yield from _iterate_messages(item)
