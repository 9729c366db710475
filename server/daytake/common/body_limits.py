import json
import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from daytake.common.errors import TooLargeError, create_error_body

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyLimitMiddleware:
    """ASGI middleware that refuses a large body, which Django would first receive in full.

    `limits` maps path patterns to sizes in bytes. The first pattern that matches applies.
    """

    def __init__(self, application: Application, limits: Mapping[str, int]) -> None:
        self.application = application
        self.limits = limits

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_size = self._find_limit(scope["path"])
        if max_size is None:
            await self.application(scope, receive, send)
        elif int(dict(scope["headers"]).get(b"content-length", 0)) > max_size:
            await _send_refusal(send)
        else:
            await self.application(scope, _limit_receive(receive, send, max_size), send)

    def _find_limit(self, path: str) -> int | None:
        sizes = (size for pattern, size in self.limits.items() if re.match(pattern, path))
        return next(sizes, None)


def _limit_receive(receive: Receive, send: Send, max_size: int) -> Receive:
    """Count the bytes as they arrive, because a chunked body declares no length."""
    received_size = 0

    async def receive_within_limit() -> Message:
        nonlocal received_size
        message = await receive()
        received_size += len(message.get("body", b""))
        if received_size <= max_size:
            return message
        await _send_refusal(send)
        # Django then drops the request without a response of its own.
        return {"type": "http.disconnect"}

    return receive_within_limit


async def _send_refusal(send: Send) -> None:
    error = TooLargeError()
    headers = [(b"content-type", b"application/json")]
    body = json.dumps(create_error_body(error.code, error.message)).encode()
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
