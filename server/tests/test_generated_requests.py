"""Generated requests to every route of openapi.json: no 500, and every reply matches its schema.

FUZZ_EXAMPLES and FUZZ_SEED widen the search.
"""

import base64
import json
import os
import re
from pathlib import Path
from uuid import UUID

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.factory import PASSWORD
from tests.support.route_case import RouteRequest
from tests.test_route_authorization import CASES

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "4"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Values that JSON allows and PostgreSQL, UTF-8 or `datetime` may not.
BOUNDARY_VALUES = [
    None,
    "nul \x00 byte",
    "lone \ud800 surrogate",
    "%_\\'",
    2**63,
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
]
BOUNDARY_CURSORS = [
    base64.urlsafe_b64encode(json.dumps([*key, str(UUID(int=0))]).encode()).decode()
    for key in (["0001-01-01T00:00:00+23:59"], ["2030-01-01T00:00:00"], ["9999-12-31"], [0, "\x00"])
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]
ROUTE_CASES = {f"{case.method} {case.path}": case for case in CASES}


def generate_cases(operation):
    """Generate requests that match the description, and as many that violate it."""
    cases = []
    has_input = operation.path_parameters or operation.query or operation.body
    for mode in schemathesis.GenerationMode if has_input else ["positive"]:

        @hypothesis.seed(SEED)
        @hypothesis.settings(
            max_examples=EXAMPLE_COUNT,
            database=None,
            deadline=None,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=hypothesis.HealthCheck,
        )
        @hypothesis.given(operation.as_strategy(generation_mode=schemathesis.GenerationMode(mode)))
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


def list_body_fields(operation):
    if not operation.body:
        return []
    content = operation.definition.raw["requestBody"]["content"]["application/json"]
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(schema.raw_schema["components"]["schemas"][schema_name]["properties"])


def replace_field(request, location, name, value):
    """Copy `request` with one field of `location`, which is "params" or "json", set to `value`."""
    return request | {location: (request[location] or {}) | {name: value}}


def list_generated_requests(operation, valid_request):
    """Yield each generated request, also aimed at a real row, and each field in a valid request."""
    for case in generate_cases(operation):
        arguments = case.as_transport_kwargs(base_url="http://localhost")
        request = {name: arguments.get(name) for name in valid_request}
        yield request
        if operation.path_parameters:
            yield request | {"url": valid_request["url"]}
        for location in ("params", "json"):
            fields = request[location] if isinstance(request[location], dict) else {}
            for name, value in fields.items():
                yield replace_field(valid_request, location, name, value)


def list_boundary_requests(operation, valid_request, real_ids):
    """Yield the valid request with each field set to each boundary value and each real id."""
    fields = [("params", parameter.name) for parameter in operation.query]
    fields += [("json", name) for name in list_body_fields(operation)]
    for location, name in fields:
        is_id = name.lower().endswith("id")
        values = BOUNDARY_CURSORS if name == "cursor" else real_ids if is_id else BOUNDARY_VALUES
        for value in values:
            # A URL cannot carry a lone surrogate.
            if location == "json" or "\ud800" not in str(value):
                yield replace_field(valid_request, location, name, value)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_replies_match_the_description(operation, factory, club, manager, manager_client):
    if operation.label in ROUTE_CASES:
        valid_request = vars(await ROUTE_CASES[operation.label].prepare(factory, club, manager))
    else:
        account = {"name": manager.name, "email": manager.email, "password": PASSWORD}
        valid_request = vars(RouteRequest(operation.path, account))
    real_ids = [str(manager.id), str(club.id), *re.findall("[0-9a-f-]{36}", valid_request["url"])]

    case = operation.Case(
        path_parameters=dict.fromkeys(re.findall("{(.+?)}", operation.path), "id")
    )
    for request in (
        *list_generated_requests(operation, valid_request),
        *list_boundary_requests(operation, valid_request, real_ids),
    ):
        response = await manager_client.request(
            operation.method,
            request["url"],
            params=request["params"],
            content=json.dumps(request["json"]) if operation.body else None,
            headers={"Content-Type": "application/json"},
        )
        case.validate_response(response, checks=CHECKS)
