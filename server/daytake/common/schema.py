"""Postprocessing hooks for the OpenAPI file."""

from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message", "fieldErrors"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def add_error_responses(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    """Declare the one error shape as the default response of every operation."""
    result["components"].setdefault("schemas", {})["ErrorBody"] = ERROR_SCHEMA
    result["components"]["responses"] = {
        "Error": {
            "description": "401: signed out. 403: no entitlement. 404: not this account's.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
        }
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
