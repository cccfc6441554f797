"""A request runs the same number of SQL statements with few rows as with more."""

import pytest
from sqlalchemy import Engine, event

from dev.fake_gateway import FakeOrder
from potli.accounts.models import Role
from potli.core.database import db
from potli.payments.attempts import find_attempt_by_order_id
from tests.api.route_table import ROUTES
from tests.api.scenario import insert_scenario
from tests.clients import create_client
from tests.factories import insert_child, insert_parent, insert_piece


def count_statements(send_request):
    """Return the number of statements of a successful request. A batch counts as one."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    db.session.commit()
    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        with send_request() as response:
            assert response.status_code in (200, 204)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_count_does_not_grow_with_stored_rows(anonymous_client, gateway, monkeypatch, route):
    def count_route_statements(row_count):
        scenario = insert_scenario(route.booking_status, row_count)
        # The fake gateway refuses every webhook.
        monkeypatch.setattr(gateway, "parse_webhook", lambda *_: scenario.values["attempt_id"])
        client = anonymous_client
        if route.roles:
            client = create_client(scenario.profiles_by_role[route.roles[0]])
        return count_statements(lambda: route.send_request(client, scenario.values))

    assert count_route_statements(row_count=1) == count_route_statements(row_count=2)


def test_count_does_not_grow_with_added_bag_items():
    def count_bag_statements(item_count):
        parent = insert_parent()
        items = [
            {"child_id": insert_child(parent=parent).id, "piece_id": insert_piece().id}
            for _ in range(item_count)
        ]
        client = create_client(parent)
        return count_statements(lambda: client.put("/bag", json={"version": 0, "items": items}))

    assert count_bag_statements(item_count=1) == count_bag_statements(item_count=15)


def test_count_does_not_grow_with_settled_items(gateway):
    def count_settlement_statements(row_count):
        scenario = insert_scenario("awaiting_payment", row_count)
        order_id = scenario.values["attempt_id"]
        amount_paise = find_attempt_by_order_id(order_id).amount_paise
        gateway.save_order(order_id, FakeOrder(amount_paise=amount_paise, status="succeeded"))
        client = create_client(scenario.profiles_by_role[Role.PARENT])
        return count_statements(lambda: client.post(f"/payment-attempts/{order_id}/verify"))

    assert count_settlement_statements(row_count=1) == count_settlement_statements(row_count=3)
