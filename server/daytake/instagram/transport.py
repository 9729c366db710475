"""HTTP requests to Meta. Every failure becomes an `InstagramError`."""

from functools import cache
from typing import Any, TypeVar

import httpx
from django.conf import settings
from pydantic import BaseModel, ConfigDict, ValidationError

from daytake.instagram.errors import ErrorKind, InstagramError, classify_error


class Payload(BaseModel):
    # Meta sends some identifiers as numbers.
    model_config = ConfigDict(coerce_numbers_to_str=True, frozen=True)


class ErrorDetail(Payload):
    code: int = 0
    error_subcode: int = 0


class ErrorPayload(Payload):
    error: ErrorDetail


PayloadT = TypeVar("PayloadT", bound=Payload)


def send_request(
    method: str,
    url: str,
    *,
    response_type: type[PayloadT],
    token: str | None = None,
    params: dict[str, Any] | None = None,
    form: dict[str, Any] | None = None,
    timeout_seconds: float | None = None,
) -> PayloadT:
    # `from None`: the original exceptions can quote URLs and bodies, which hold secrets.
    try:
        response = _get_http_client().request(
            method,
            url,
            params=params,
            data=form,
            headers={"Authorization": f"Bearer {token}"} if token else None,
            timeout=timeout_seconds or settings.INSTAGRAM_TIMEOUT_SECONDS,
        )
    except httpx.HTTPError as error:
        raise InstagramError(ErrorKind.UNKNOWN, f"transport={type(error).__name__}") from None

    try:
        if response.is_success:
            return response_type.model_validate_json(response.content)
        detail = ErrorPayload.model_validate_json(response.content).error
    except ValidationError:
        raise InstagramError(
            ErrorKind.UNKNOWN, f"status={response.status_code}, unexpected body"
        ) from None
    kind = classify_error(code=detail.code, subcode=detail.error_subcode)
    raise InstagramError(kind, f"code={detail.code}, subcode={detail.error_subcode}")


@cache
def _get_http_client() -> httpx.Client:
    """Return this process's connection pool. It is created lazily, after a worker has forked."""
    return httpx.Client()
