from datetime import timedelta
from unittest.mock import patch

import pytest

from potli.core.database import db
from potli.core.protocols import GatewayRefundStatus
from potli.invoices.models import Invoice
from potli.payments.tasks import expire_payment_requests, reconcile_payments, refund_payments
from tests.payments.helpers import fail_gateway_call, finish_attempt


@pytest.fixture
def refund_due_attempt(parent_client, attempt):
    finish_attempt(parent_client, attempt, amount_paise=100)
    return attempt


@pytest.mark.parametrize(("minutes", "expected_status"), [(-1, "open"), (0, "expired")])
def test_expiry_is_recorded_from_expires_at(
    payment_request, time_machine, minutes, expected_status
):
    time_machine.move_to(payment_request.expires_at + timedelta(minutes=minutes))

    expire_payment_requests.run()

    assert payment_request.status == expected_status


def test_expiry_skips_a_paid_request(parent_client, attempt, payment_request, time_machine):
    finish_attempt(parent_client, attempt)
    time_machine.move_to(payment_request.expires_at)

    expire_payment_requests.run()

    assert payment_request.status == "paid"


def test_reconciliation_settles_an_unreported_success(attempt, booking, gateway):
    gateway.update_order(attempt.gateway_order_id, status="succeeded")

    reconcile_payments.run()

    assert booking.status == "paid"


def test_second_reconciliation_issues_no_second_invoice(attempt, gateway):
    gateway.update_order(attempt.gateway_order_id, status="succeeded")

    reconcile_payments.run()
    reconcile_payments.run()

    assert db.session.query(Invoice).count() == 1


@pytest.mark.parametrize(("hours", "expected_status"), [(23, "succeeded"), (24, "failed")])
def test_failed_attempt_is_reconciled_for_24_hours(
    parent_client, attempt, gateway, time_machine, hours, expected_status
):
    finish_attempt(parent_client, attempt, "failed")
    gateway.update_order(attempt.gateway_order_id, status="succeeded")
    time_machine.move_to(attempt.created_at + timedelta(hours=hours))

    reconcile_payments.run()

    assert attempt.status == expected_status


def test_reconciliation_cancels_an_unused_checkout_after_expiry(
    attempt, payment_request, time_machine
):
    time_machine.move_to(payment_request.expires_at)

    reconcile_payments.run()

    assert attempt.status == "cancelled"


def test_reconciliation_keeps_the_checkout_of_a_payable_request(attempt):
    reconcile_payments.run()

    assert attempt.status == "pending"


@pytest.mark.parametrize(
    ("refund_status", "expected_status"),
    [("succeeded", "refunded"), ("pending", "refund_due"), ("failed", "refund_failed")],
)
def test_attempt_follows_the_state_of_its_refund(
    refund_due_attempt, gateway, refund_status, expected_status
):
    with patch.object(gateway, "refund_payment", return_value=GatewayRefundStatus(refund_status)):
        refund_payments.run()

    assert refund_due_attempt.status == expected_status


def test_refund_is_retried_after_a_gateway_timeout(refund_due_attempt):
    with fail_gateway_call("refund_payment"):
        refund_payments.run()

    refund_payments.run()

    assert refund_due_attempt.status == "refunded"


def test_second_run_requests_no_second_refund(refund_due_attempt, gateway):
    with patch.object(gateway, "refund_payment", wraps=gateway.refund_payment) as refund_payment:
        refund_payments.run()
        refund_payments.run()

    refund_payment.assert_called_once_with(refund_due_attempt.gateway_order_id)
