"""Formats each log record as one line of JSON, without personal data.

Daytake's own calls pass an event name and identifiers. Libraries pass URLs, task arguments and
rows as message arguments and exception messages, so neither of those is written.
"""

import logging
import re
import sys
import traceback
from collections.abc import Iterator
from typing import Any

import structlog
from structlog.typing import EventDict, WrappedLogger

URL_OR_EMAIL_PATTERN = re.compile(r"\S*(://|@)\S*")


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        # Leaves a library's message as its template, without the arguments.
        use_get_message=False,
        foreign_pre_chain=[_redact_library_message],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            _describe_exceptions,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def _redact_library_message(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Cover libraries that format a message before they log it, or log an exception object."""
    message = event["_record"].msg
    first_line = message.partition("\n")[0] if isinstance(message, str) else type(message).__name__
    event["event"] = URL_OR_EMAIL_PATTERN.sub("[redacted]", first_line)
    return event


def _describe_exceptions(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    exception = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if exception:
        event["exceptions"] = [_describe_exception(item) for item in _iterate_causes(exception)]
    return event


def _describe_exception(exception: BaseException) -> dict[str, Any]:
    frames = traceback.walk_tb(exception.__traceback__)
    return {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in frames
        ],
    }


def _iterate_causes(exception: BaseException | None) -> Iterator[BaseException]:
    seen_ids = set()
    while exception is not None and id(exception) not in seen_ids:
        seen_ids.add(id(exception))
        yield exception
        exception = exception.__cause__ or exception.__context__
