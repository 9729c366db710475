"""Every operation of the OpenAPI file needs a session and an entitlement, unless listed here."""

import re
import uuid

import pytest
import yaml
from django.urls import URLResolver, get_resolver

from config.env import SERVER_DIRECTORY
from daytake.billing.tests.factories import EntitlementFactory
from daytake.profiles.tests.factories import ProfileFactory
from testing.clients import create_api_client

OPERATIONS_WITHOUT_SESSION = {
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/passkey/request",
    "POST /auth/passkey/verify",
    "POST /store-notifications/app-store",
    "POST /store-notifications/play-store",
}
OPERATIONS_WITHOUT_ENTITLEMENT = {
    # Signing in and out.
    "DELETE /auth/session",
    "GET /passkeys",
    "POST /passkeys",
    "POST /passkeys/challenge",
    "DELETE /passkeys/{passkeyId}",
    # Onboarding, which comes before the paywall.
    "GET /profile",
    "POST /profile",
    "GET /timezones",
    "GET /topics",
    "POST /topics/suggestions",
    # Buying.
    "GET /entitlement",
    "GET /products",
    "POST /purchases",
    # Stopping posts and deleting data.
    "GET /posts/counts",
    "POST /posts/{postId}/cancel",
    "POST /posts/cancel-scheduled",
    "GET /channels",
    "POST /channels/instagram/cancel",
    "POST /channels/instagram/disconnect",
    "DELETE /takes/{takeId}",
    "GET /deleted-takes",
    "DELETE /takes/{takeId}/media",
    "DELETE /topics/{topicId}",
    "DELETE /account",
}

SCHEMA_PATHS = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_text())["paths"]
OPERATIONS = {
    f"{method.upper()} {path}" for path, methods in SCHEMA_PATHS.items() for method in methods
}


def request_operation(client, operation):
    method, path = operation.split()
    return client.generic(method, re.sub(r"\{\w+\}", str(uuid.uuid4()), path))


def iterate_routes(patterns, prefix=""):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from iterate_routes(pattern.url_patterns, prefix + str(pattern.pattern))
        else:
            yield prefix + str(pattern.pattern)


def test_only_the_listed_operations_work_without_a_session(anonymous_client):
    open_operations = {
        operation
        for operation in OPERATIONS
        if request_operation(anonymous_client, operation).status_code != 401
    }

    assert open_operations == OPERATIONS_WITHOUT_SESSION


@pytest.mark.django_db
@pytest.mark.parametrize(
    "entitlement_fields",
    [None, {"active": False}, {"expires_at": "2020-01-01T00:00:00Z"}],
    ids=["never_subscribed", "revoked", "expired"],
)
def test_only_the_listed_operations_work_without_an_entitlement(entitlement_fields):
    open_operations = set()
    for operation in OPERATIONS - OPERATIONS_WITHOUT_SESSION:
        # A new user for each operation, because some delete the session or the account.
        user = ProfileFactory().user
        if entitlement_fields:
            EntitlementFactory(user=user, **entitlement_fields)
        if request_operation(create_api_client(user), operation).status_code != 403:
            open_operations.add(operation)

    assert open_operations == OPERATIONS_WITHOUT_ENTITLEMENT


def test_production_serves_no_simulator_route():
    routes = list(iterate_routes(get_resolver("config.urls").url_patterns))

    assert "purchases" in routes
    assert [route for route in routes if route.startswith("dev/")] == []
