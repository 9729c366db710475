from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

UNCONVERTED_FIELDS = frozenset(api_settings.JSON_UNDERSCOREIZE["ignore_fields"])
CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer converts it for every list item."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return super().render(_convert_keys(data), accepted_media_type, renderer_context)


def _convert_keys(data: Any) -> Any:
    if not isinstance(data, CONTAINER_TYPES):
        return data
    if isinstance(data, dict):
        return {
            _convert_key(key): value if key in UNCONVERTED_FIELDS else _convert_keys(value)
            for key, value in data.items()
        }
    return [_convert_keys(item) for item in data]


@lru_cache(maxsize=1024)
def _convert_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))
