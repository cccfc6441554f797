import pytest

from potli.accounts.models import Role
from potli.blueprints import PUBLIC_ENDPOINTS
from tests.api.route_table import ROUTES, generate_unknown_ids, resolve_endpoint
from tests.api.scenario import insert_scenario
from tests.clients import create_client
from tests.factories import insert_bag_item, insert_child
from tests.responses import get_error

PROTECTED_ROUTES = [route for route in ROUTES if route.roles]


@pytest.fixture
def clients_by_role(parent_client, rider_client):
    return {Role.PARENT: parent_client, Role.RIDER: rider_client}


def test_table_lists_every_route(app):
    endpoints = {rule.endpoint for rule in app.url_map.iter_rules()}
    product_endpoints = {endpoint for endpoint in endpoints if not endpoint.startswith("dev.")}

    assert {resolve_endpoint(route) for route in ROUTES} == product_endpoints


def test_table_lists_every_public_route():
    assert {resolve_endpoint(route) for route in ROUTES if not route.roles} == PUBLIC_ENDPOINTS


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
def test_missing_token_is_refused(anonymous_client, route):
    response = route.send_request(anonymous_client, generate_unknown_ids())

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("route", "role"),
    [(route, role) for route in PROTECTED_ROUTES for role in Role if role not in route.roles],
    ids=str,
)
def test_wrong_role_is_refused(clients_by_role, route, role):
    response = route.send_request(clients_by_role[role], generate_unknown_ids())

    assert get_error(response) == (403, "wrong_role")


@pytest.mark.parametrize(
    ("route", "role"),
    [(route, role) for route in ROUTES if route.has_owner for role in route.roles],
    ids=str,
)
def test_request_succeeds_only_for_owner(parent, clients_by_role, route, role):
    scenario = insert_scenario(route.booking_status)
    owner_client = create_client(scenario.profiles_by_role[role])
    # With an empty bag, POST /bookings would fail before it reads the address.
    insert_bag_item(child=insert_child(parent=parent))

    non_owner_response = route.send_request(clients_by_role[role], scenario.values)

    assert get_error(non_owner_response) == route.non_owner_result
    with route.send_request(owner_client, scenario.values) as owner_response:
        assert owner_response.status_code in (200, 204)
