"""Whichever request commits first, the parent pays once and only for kept pieces."""

from functools import partial

import pytest

from potli.core.database import db
from potli.payments.models import PaymentAttempt
from tests.clients import create_client
from tests.concurrency import run_concurrently


@pytest.fixture
def verify_path(attempt, gateway):
    """The path that verifies an attempt which the gateway has captured."""
    gateway.update_order(attempt.gateway_order_id, status="succeeded")
    return f"/payment-attempts/{attempt.id}/verify"


def test_concurrent_starts_create_one_attempt(parent, payment_request):
    path = f"/payment-requests/{payment_request.id}/pay"

    run_concurrently(
        [partial(create_client(parent).post, path, json={"use_coins": True}) for _ in range(4)]
    )

    assert db.session.query(PaymentAttempt).count() == 1


def test_concurrent_verifications_settle_once(parent, verify_path):
    responses = run_concurrently(
        [partial(create_client(parent).post, verify_path) for _ in range(4)]
    )

    assert [response.json["status"] for response in responses] == ["succeeded"] * 4


def test_piece_is_either_paid_for_or_returned_with_a_refund(
    parent_client, rider_client, attempt, booking, verify_path
):
    item = booking.kept_items[0]
    outcome_path = f"/bookings/{booking.id}/items/{item.id}/outcome"

    run_concurrently(
        [
            partial(parent_client.post, verify_path),
            partial(rider_client.put, outcome_path, json={"outcome": "returned"}),
        ]
    )

    assert (item.outcome, attempt.status) in [("kept", "succeeded"), ("returned", "refund_due")]


def test_close_during_settlement_does_not_return_the_sold_pieces(
    parent_client, rider_client, booking, verify_path
):
    run_concurrently(
        [
            partial(parent_client.post, verify_path),
            partial(rider_client.post, f"/bookings/{booking.id}/close"),
        ]
    )

    assert [item.name for item in booking.kept_items] == ["Top", "Skirt"]
