import pytest

from potli.core.database import db
from potli.payments.models import PaymentAttempt
from tests.payments.helpers import fail_gateway_call, finish_attempt, post_payment
from tests.responses import get_error


def test_gateway_gets_the_amount_less_the_coins(attempt, gateway):
    assert gateway.find_order(attempt.gateway_order_id).amount_paise == 194_900


def test_coins_are_not_deducted_before_the_payment_succeeds(parent, attempt):
    assert (attempt.coins_used, parent.coins) == (150, 150)


def test_repeat_returns_the_pending_attempt(parent_client, payment_request, attempt):
    response = post_payment(parent_client, payment_request, use_coins=True)

    assert response.json["id"] == str(attempt.id)


def test_other_coin_choice_replaces_an_attempt_that_was_not_started(
    parent_client, payment_request, attempt
):
    response = post_payment(parent_client, payment_request, use_coins=False)

    assert (attempt.status, response.json["amount_paise"]) == ("cancelled", 209_900)


def test_replaced_attempt_is_cancelled_at_the_gateway(
    parent_client, payment_request, attempt, gateway
):
    post_payment(parent_client, payment_request, use_coins=False)

    assert gateway.find_order(attempt.gateway_order_id).status == "failed"


def test_other_coin_choice_is_refused_while_a_payment_is_in_progress(
    parent_client, payment_request, attempt, gateway
):
    gateway.update_order(attempt.gateway_order_id, status="in_progress")

    response = post_payment(parent_client, payment_request, use_coins=False)

    assert get_error(response) == (409, "payment_pending")


def test_unreported_success_prevents_a_second_payment(
    parent_client, payment_request, attempt, gateway
):
    gateway.update_order(attempt.gateway_order_id, status="succeeded")

    response = post_payment(parent_client, payment_request)

    assert get_error(response) == (409, "already_paid")


@pytest.mark.parametrize(
    ("gateway_status", "expected_code"),
    [("succeeded", "already_paid"), ("in_progress", "payment_pending")],
)
def test_failure_that_the_gateway_has_reversed_prevents_a_second_payment(
    parent_client, payment_request, attempt, gateway, gateway_status, expected_code
):
    finish_attempt(parent_client, attempt, "failed")
    gateway.update_order(attempt.gateway_order_id, status=gateway_status)

    response = post_payment(parent_client, payment_request)

    assert get_error(response) == (409, expected_code)


def test_failed_request_can_be_paid_again(parent_client, payment_request, attempt):
    finish_attempt(parent_client, attempt, "failed")

    response = post_payment(parent_client, payment_request, use_coins=True)

    assert response.json["id"] != str(attempt.id)


def test_expired_request_cannot_be_paid(parent_client, payment_request, time_machine):
    time_machine.move_to(payment_request.expires_at)

    response = post_payment(parent_client, payment_request)

    assert get_error(response) == (410, "payment_request_expired")


def test_gateway_timeout_is_reported(parent_client, payment_request):
    with fail_gateway_call("create_payment"):
        response = post_payment(parent_client, payment_request)

    assert get_error(response) == (503, "gateway_unavailable")


def test_retry_after_a_gateway_timeout_reuses_the_attempt(parent_client, payment_request):
    with fail_gateway_call("create_payment"):
        post_payment(parent_client, payment_request)
    committed_attempt = db.session.query(PaymentAttempt).one()

    response = post_payment(parent_client, payment_request)

    assert response.json["id"] == str(committed_attempt.id)
