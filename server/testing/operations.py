"""The operations of the OpenAPI file."""

from dataclasses import dataclass

import yaml

from config.env import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "openapi.yaml"


@dataclass(frozen=True)
class Operation:
    method: str
    # With parameters in braces: /takes/{takeId}.
    path: str
    has_json_body: bool


OPERATIONS = {
    definition["operationId"]: Operation(
        method=method.upper(),
        path=path,
        has_json_body="application/json" in definition.get("requestBody", {}).get("content", {}),
    )
    for path, definitions in yaml.safe_load(SCHEMA_PATH.read_text())["paths"].items()
    for method, definition in definitions.items()
}
