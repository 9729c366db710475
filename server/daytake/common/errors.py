from typing import Any


class ApplicationError(Exception):
    """A refusal that the API returns as `{code, message, fieldErrors}`.

    The app shows `message` to the creator and branches on `code`.
    """

    def __init__(
        self,
        code: str,
        message: str,
        *,
        status_code: int = 400,
        field_errors: dict[str, list[str]] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = status_code
        self.field_errors = field_errors or {}


class TooLargeError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("too_large", "That is too much to send.", status_code=413)


def create_error_body(
    code: str, message: str, field_errors: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": field_errors or {}}
