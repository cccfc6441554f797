"""Sends generated requests to every operation, and checks the responses against openapi.json."""

from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis.strategies import one_of, sampled_from
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.route_table import ROUTES, resolve_endpoint
from tests.api.scenario import insert_scenario
from tests.clients import create_client

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# A generated token would replace the client's own.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 8


def find_route(operation):
    endpoint_suffix = f".{operation.definition.raw['operationId']}"
    return next(route for route in ROUTES if resolve_endpoint(route).endswith(endpoint_suffix))


def get_real_inputs(app, route, scenario):
    """Return the path parameters, query parameters and body fields of the route's valid request."""
    method, url, body = route.build_request(scenario.values)
    with app.test_request_context(url, method=method) as context:
        path_parameters = {name: str(value) for name, value in context.request.view_args.items()}
        return path_parameters | context.request.args.to_dict() | (body or {})


def replace_inputs(case, inputs):
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: inputs[name] for name in container.keys() & inputs.keys()})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_schema(app, operation):
    route = find_route(operation)
    scenario = insert_scenario(route.booking_status)
    clients = [create_client(profile) for profile in scenario.profiles_by_role.values()]
    real_inputs = get_real_inputs(app, route, scenario)
    cases = one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        # Requests change the database, so a failure cannot be replayed for shrinking.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=cases, generated_name=sampled_from([None, *real_inputs]))
    def check_case(case, generated_name):
        # The other inputs are real, so that the generated one gets past the lookups of ids.
        replace_inputs(
            case, {name: value for name, value in real_inputs.items() if name != generated_name}
        )
        for client in clients:
            case.call_and_validate(app=app, session=client, checks=CHECKS)

    check_case()
