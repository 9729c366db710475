"""The Graph API's error responses."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt


class GraphError(Exception):
    def __init__(self, code: int, subcode: int | None, message: str, *, status: int = 400) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode
        self.status = status


class OutageError(Exception):
    """Answered with an HTML page, as Meta's edge does."""


def graph_view(view: Callable[..., dict[str, Any]]) -> Callable[..., HttpResponse]:
    @csrf_exempt
    @wraps(view)
    def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            return JsonResponse(view(request, **kwargs))
        except OutageError:
            return HttpResponse("<h1>Sorry, something went wrong.</h1>", status=502)
        except GraphError as error:
            detail = {"message": str(error), "type": "OAuthException", "code": error.code}
            if error.subcode:
                detail["error_subcode"] = error.subcode
            return JsonResponse({"error": detail}, status=error.status)

    return handle_request
