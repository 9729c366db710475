"""Settings of Django REST framework and the OpenAPI file."""

from typing import Any

# The largest JSON body is a 180 s transcript with its caption pages, about 150 kB.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
APPEND_SLASH = False

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["daytake.accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "daytake.billing.permissions.HasEntitlement",
    ],
    "DEFAULT_PARSER_CLASSES": ["daytake.common.parsers.StrictCamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "daytake.common.exception_handler.handle_exception",
    # WebAuthn defines the keys inside these fields.
    "JSON_UNDERSCOREIZE": {"ignore_fields": ("credential", "options")},
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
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
