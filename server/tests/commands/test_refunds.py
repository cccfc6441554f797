from uuid import uuid4

import pytest

from potli.payments.attempts import list_attempts
from potli.payments.models import AttemptStatus
from potli.payments.tasks import refund_payments
from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import insert_paid_booking, insert_payment_request
from tests.payments.helpers import finish_attempt, start_attempt

OUTSTANDING_STATUSES = [AttemptStatus.REFUND_DUE, AttemptStatus.REFUND_FAILED]


@pytest.fixture
def attempt(parent, parent_client):
    """An attempt that is due for a refund, because the gateway captured ₹500 instead of ₹899."""
    attempt = start_attempt(parent_client, insert_payment_request(parent=parent))
    finish_attempt(parent_client, attempt, amount_paise=50_000)
    return attempt


@pytest.mark.parametrize("status", OUTSTANDING_STATUSES)
def test_list_shows_the_captured_amount(attempt, status):
    attempt.status = status

    row = find_row(run_command("refunds list"), attempt.gateway_order_id)

    assert row[1:3] == [status, "₹500.00"]


def test_list_omits_a_settled_payment():
    insert_paid_booking()

    assert "(none)" in run_command("refunds list")


@pytest.mark.parametrize("status", OUTSTANDING_STATUSES)
def test_mark_refunded_is_visible_to_the_parent(parent_client, attempt, status):
    attempt.status = status

    run_command(f"refunds mark-refunded {attempt.id}")

    assert parent_client.post(f"/payment-attempts/{attempt.id}/verify").json["status"] == "refunded"


def test_marked_payment_is_not_refunded_again_by_the_job(attempt, gateway):
    run_command(f"refunds mark-refunded {attempt.id}")

    refund_payments.run()

    assert not gateway.find_order(attempt.gateway_order_id).is_refunded


def test_mark_refunded_refuses_a_settled_payment():
    (attempt,) = list_attempts(insert_paid_booking().id)

    assert "has status 'succeeded'" in run_failing_command(f"refunds mark-refunded {attempt.id}")


def test_mark_refunded_refuses_an_unknown_id():
    assert "was not found" in run_failing_command(f"refunds mark-refunded {uuid4()}")
