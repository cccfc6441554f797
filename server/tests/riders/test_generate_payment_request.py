from datetime import timedelta

from potli.core.clock import get_now
from tests.factories import insert_booking, insert_payment_request, insert_piece
from tests.responses import get_error
from tests.riders.helpers import generate_request


def insert_marked_booking(rider, **overrides):
    pieces = [insert_piece(price_paise=price) for price in (89_900, 120_000, 219_900)]
    outcomes = ["kept", "kept", "returned"]
    return insert_booking(
        rider=rider, status="arrived", pieces=pieces, outcomes=outcomes, **overrides
    )


def test_amount_is_the_sum_of_the_kept_pieces(rider, rider_client):
    response = generate_request(rider_client, insert_marked_booking(rider))

    assert response.json["amount_paise"] == 209_900


def test_offer_reduces_the_amount(rider, rider_client):
    booking = insert_marked_booking(rider, offer_percent=15, offer_max_off_paise=50_000)

    assert generate_request(rider_client, booking).json["amount_paise"] == 209_900 - 31_485


def test_request_expires_after_30_minutes(time_machine):
    time_machine.move_to(get_now(), tick=False)

    assert insert_payment_request().expires_at == get_now() + timedelta(minutes=30)


def test_refuses_while_a_piece_is_unmarked(rider, rider_client):
    booking = insert_booking(rider=rider, status="arrived", outcomes=["kept", "pending"])

    assert get_error(generate_request(rider_client, booking)) == (409, "items_unmarked")


def test_refuses_when_nothing_is_kept(rider, rider_client):
    booking = insert_booking(rider=rider, status="arrived", outcomes=["returned"])

    assert get_error(generate_request(rider_client, booking)) == (409, "nothing_kept")


def test_repeat_returns_the_payable_request(rider, rider_client):
    payment_request = insert_payment_request(rider=rider)

    response = generate_request(rider_client, payment_request.booking)

    assert response.json["id"] == str(payment_request.id)


def test_repeat_replaces_an_expired_request(rider, rider_client, time_machine):
    expired_request = insert_payment_request(rider=rider)
    time_machine.move_to(expired_request.expires_at)

    response = generate_request(rider_client, expired_request.booking)

    assert response.json["id"] != str(expired_request.id)
