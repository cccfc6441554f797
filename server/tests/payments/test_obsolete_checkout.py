"""A checkout stops working as soon as its payment could only be refunded."""

import pytest

from tests.payments.helpers import fail_gateway_call, finish_attempt, start_attempt
from tests.riders.helpers import close_trial, mark_item


def return_kept_item(rider_client, booking):
    return mark_item(rider_client, booking.kept_items[0], "returned")


for_each_withdrawal = pytest.mark.parametrize("withdraw_request", [return_kept_item, close_trial])


@for_each_withdrawal
def test_withdrawn_request_cancels_its_checkout(
    rider_client, attempt, booking, gateway, withdraw_request
):
    withdraw_request(rider_client, booking)

    assert gateway.find_order(attempt.gateway_order_id).status == "failed"


@for_each_withdrawal
def test_payment_in_progress_stays_pending(
    rider_client, attempt, booking, gateway, withdraw_request
):
    gateway.update_order(attempt.gateway_order_id, status="in_progress")

    withdraw_request(rider_client, booking)

    assert attempt.status == "pending"


@for_each_withdrawal
@pytest.mark.usefixtures("attempt")
def test_unreachable_gateway_does_not_block_the_rider(
    rider_client, payment_request, booking, withdraw_request
):
    with fail_gateway_call("cancel_payment"):
        response = withdraw_request(rider_client, booking)

    assert (response.status_code, payment_request.status) == (200, "expired")


def test_late_success_cancels_the_checkout_of_the_retry(
    parent_client, payment_request, attempt, gateway
):
    finish_attempt(parent_client, attempt, "failed")
    second_attempt = start_attempt(parent_client, payment_request)

    finish_attempt(parent_client, attempt)

    assert gateway.find_order(second_attempt.gateway_order_id).status == "failed"


def test_refunded_success_keeps_the_checkout_of_the_retry(parent_client, payment_request, attempt):
    finish_attempt(parent_client, attempt, "failed")
    second_attempt = start_attempt(parent_client, payment_request)

    finish_attempt(parent_client, attempt, amount_paise=100)

    assert second_attempt.status == "pending"
