"""Sends generated requests to every operation. FUZZ_EXAMPLE_COUNT sets the length of the run."""

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given, settings, strategies
from rest_framework.views import APIView
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from config.env import env
from daytake.accounts.sessions import create_session
from testing.operations import OPERATIONS, SCHEMA_PATH

EXAMPLE_COUNT = env.int("FUZZ_EXAMPLE_COUNT", default=12)
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_path(SCHEMA_PATH)
    schema.app = WSGIHandler()
    return schema


@pytest.fixture(autouse=True)
def keep_connection_open(monkeypatch):
    """The handler closes the connection after a request, but it holds the test's transaction."""
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)


@pytest.fixture(autouse=True)
def disable_rate_limits(settings, monkeypatch):
    settings.ACCOUNT_RATE_LIMITS = False
    monkeypatch.setattr(APIView, "throttle_classes", ())


def use_existing_ids(values, ids):
    """Random identifiers would stop most requests at a 404."""
    if isinstance(values, dict):
        existing_ids = {**ids, "channelIds": [ids["channelId"]], "refId": ids["promptId"]}
        values.update({name: existing_ids[name] for name in values.keys() & existing_ids.keys()})


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_responses_match_the_schema(operation_id, schema, user, ids):
    operation = schema.find_operation_by_id(operation_id)
    headers = {"Authorization": f"Bearer {create_session(user=user)}"}
    modes = schemathesis.GenerationMode
    cases = strategies.one_of([operation.as_strategy(generation_mode=mode) for mode in modes])

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_case(case):
        use_existing_ids(case.path_parameters, ids)
        use_existing_ids(case.body, ids)
        with transaction.atomic():
            response = case.call(base_url="http://localhost", headers=headers)
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)

    check_case()
