"""Settings of Django REST framework and the OpenAPI file."""

from typing import Any

# The largest JSON body is a 180 s transcript with its caption pages, about 150 kB.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
# Path patterns and the most bytes that the ASGI application receives for each.
REQUEST_BODY_LIMITS: dict[str, int] = {}
APPEND_SLASH = False

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["daytake.accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "daytake.billing.permissions.HasEntitlement",
    ],
    "DEFAULT_PARSER_CLASSES": ["daytake.common.parsers.StrictCamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["daytake.common.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": [
        "daytake.common.throttling.UserThrottle",
        "daytake.common.throttling.ScopedThrottle",
    ],
    # For each user. "user" counts every request; the others are values of `throttle_scope`.
    "DEFAULT_THROTTLE_RATES": {
        "user": "600/minute",
        "brand_check": "300/hour",
        "generation": "100/hour",
        # Protects the stores' API quotas, and keeps transaction identifiers from being guessed.
        "purchase": "60/hour",
        "transcription": "120/hour",
        "upload": "120/hour",
    },
    "EXCEPTION_HANDLER": "daytake.common.exception_handler.handle_exception",
    # WebAuthn defines the keys inside these fields.
    "JSON_UNDERSCOREIZE": {"ignore_fields": ("credential", "options")},
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error message can quote a lone surrogate, which has no UTF-8 form.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Daytake API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default enum hook, each enum stays inline and needs no global name.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "daytake.common.schema.add_error_responses",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}
