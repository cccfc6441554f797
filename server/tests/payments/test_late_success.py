"""Captured money is settled once or refunded, whenever the gateway reports it."""

from potli.core.database import db
from potli.invoices.models import Invoice
from potli.payments.settlement import settle_payment
from tests.payments.helpers import finish_attempt, start_attempt
from tests.riders.helpers import close_trial, generate_request, mark_item


def set_outcomes(rider_client, booking, outcomes):
    for item, outcome in zip(booking.items, outcomes, strict=True):
        mark_item(rider_client, item, outcome)


def test_second_verification_returns_the_same_result(parent_client, attempt):
    first_response = finish_attempt(parent_client, attempt)

    second_response = finish_attempt(parent_client, attempt)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_second_settlement_changes_nothing(parent_client, attempt):
    finish_attempt(parent_client, attempt)

    settle_payment(attempt, attempt.amount_paise)

    assert (attempt.status, db.session.query(Invoice).count()) == ("succeeded", 1)


def test_success_after_expiry_is_settled(
    parent_client, attempt, payment_request, booking, time_machine
):
    time_machine.move_to(payment_request.expires_at)

    finish_attempt(parent_client, attempt)

    assert booking.paid_amount_paise == 194_900


def test_success_after_regeneration_is_settled(
    parent_client, rider_client, attempt, payment_request, booking, time_machine
):
    time_machine.move_to(payment_request.expires_at)
    generate_request(rider_client, booking)

    finish_attempt(parent_client, attempt)

    assert booking.paid_amount_paise == 194_900


def test_regenerated_request_cannot_be_paid_after_a_late_success(
    parent_client, rider_client, attempt, payment_request, booking, time_machine
):
    time_machine.move_to(payment_request.expires_at)
    new_request = generate_request(rider_client, booking).json
    finish_attempt(parent_client, attempt)

    response = parent_client.post(
        f"/payment-requests/{new_request['id']}/pay", json={"use_coins": False}
    )

    assert response.json["code"] == "already_paid"


def test_success_after_a_reported_failure_is_settled(parent_client, attempt, booking):
    finish_attempt(parent_client, attempt, "failed")

    finish_attempt(parent_client, attempt)

    assert booking.paid_amount_paise == 194_900


def test_success_after_a_mark_changed_is_due_for_refund(
    parent_client, rider_client, attempt, booking
):
    set_outcomes(rider_client, booking, ["kept", "returned", "returned"])

    assert finish_attempt(parent_client, attempt).json["status"] == "refund_due"


def test_success_for_other_pieces_of_the_same_price_is_due_for_refund(
    parent_client, rider_client, attempt, booking
):
    set_outcomes(rider_client, booking, ["kept", "returned", "kept"])
    generate_request(rider_client, booking)

    assert finish_attempt(parent_client, attempt).json["status"] == "refund_due"


def test_success_after_an_unpaid_close_is_due_for_refund(
    parent_client, rider_client, attempt, booking
):
    close_trial(rider_client, booking)

    assert finish_attempt(parent_client, attempt).json["status"] == "refund_due"


def test_success_after_another_attempt_paid_is_due_for_refund(
    parent_client, payment_request, attempt
):
    finish_attempt(parent_client, attempt, "failed")
    finish_attempt(parent_client, start_attempt(parent_client, payment_request))

    assert finish_attempt(parent_client, attempt).json["status"] == "refund_due"


def test_success_with_another_amount_is_due_for_refund(parent_client, attempt):
    assert finish_attempt(parent_client, attempt, amount_paise=100).json["status"] == "refund_due"


def test_payment_due_for_refund_uses_no_coins(parent, parent_client, attempt):
    finish_attempt(parent_client, attempt, amount_paise=100)

    assert parent.coins == 150


def test_payment_due_for_refund_has_no_invoice(parent_client, attempt):
    finish_attempt(parent_client, attempt, amount_paise=100)

    assert db.session.query(Invoice).count() == 0
