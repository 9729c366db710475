from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from daytake.common.errors import TooLargeError

# Above every serializer's own limit, which a serializer checks only after it has validated each
# item. The largest valid body has 2,000 caption pages with 8 values each.
MAX_LIST_LENGTH = 2500
MAX_VALUE_COUNT = 20_000


class StrictCamelCaseJSONParser(JSONParser):
    """Unlike the library's camelCase parser, refuses NaN, deep nesting and long lists."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
            _validate_size(data)
            return underscoreize(data, **api_settings.JSON_UNDERSCOREIZE)
        except RecursionError as error:
            raise ParseError("JSON body exceeds the nesting limit.") from error


def _validate_size(data: Any) -> None:
    pending_values = [data]
    value_count = 0
    while pending_values:
        value = pending_values.pop()
        if isinstance(value, dict | list):
            value_count += len(value)
            if len(value) > MAX_LIST_LENGTH or value_count > MAX_VALUE_COUNT:
                raise TooLargeError
            pending_values.extend(value.values() if isinstance(value, dict) else value)
