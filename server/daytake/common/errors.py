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
