from tests.payments.helpers import finish_attempt
from tests.responses import get_error


def test_success_pays_for_the_booking(parent_client, attempt, booking):
    finish_attempt(parent_client, attempt)

    assert (booking.status, booking.paid_amount_paise) == ("paid", 194_900)


def test_success_deducts_the_coins_through_the_ledger(parent_client, attempt):
    finish_attempt(parent_client, attempt)

    rewards = parent_client.get("/rewards").json
    assert (rewards["coins"], rewards["items"][0]["delta"]) == (0, -150)


def test_success_is_copied_to_the_request(parent_client, attempt, payment_request):
    finish_attempt(parent_client, attempt)

    assert payment_request.status == "paid"
    assert payment_request.amount_paise == 194_900
    assert payment_request.coins_used == 150
    assert payment_request.gateway_order_id == attempt.gateway_order_id


def test_verification_without_a_payment_settles_nothing(parent_client, attempt, booking):
    response = parent_client.post(f"/payment-attempts/{attempt.id}/verify")

    assert (response.json["status"], booking.status) == ("pending", "awaiting_payment")


def test_payment_in_progress_is_reported(parent_client, attempt):
    assert finish_attempt(parent_client, attempt, "in_progress").json["is_in_progress"] is True


def test_failure_leaves_the_booking_awaiting_payment(parent_client, attempt, booking):
    response = finish_attempt(parent_client, attempt, "failed")

    assert (response.json["status"], booking.status) == ("failed", "awaiting_payment")


def test_failure_leaves_the_coins_unchanged(parent, parent_client, attempt):
    finish_attempt(parent_client, attempt, "failed")

    assert parent.coins == 150


def test_failure_is_recorded_on_the_request(parent_client, attempt, payment_request):
    finish_attempt(parent_client, attempt, "failed")

    assert payment_request.status == "failed"


def test_receipt_lists_only_the_kept_pieces(parent_client, attempt, booking):
    finish_attempt(parent_client, attempt)

    receipt = parent_client.get(f"/bookings/{booking.id}/receipt").json

    assert [item["name"] for item in receipt["items"]] == ["Top", "Skirt"]


def test_unpaid_booking_has_no_receipt(parent_client, booking):
    assert get_error(parent_client.get(f"/bookings/{booking.id}/receipt")) == (404, "not_found")
