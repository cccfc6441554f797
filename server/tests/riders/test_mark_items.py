import pytest

from tests.factories import insert_booking, insert_payment_request
from tests.responses import get_error
from tests.riders.helpers import mark_item


def test_parent_sees_the_mark(parent, parent_client, rider, rider_client):
    booking = insert_booking(parent=parent, rider=rider, status="arrived")

    mark_item(rider_client, booking.items[0], "kept")

    assert parent_client.get(f"/bookings/{booking.id}").json["items"][0]["outcome"] == "kept"


@pytest.mark.parametrize("status", ["booked", "dispatched", "paid", "closed", "cancelled"])
def test_refuses_a_mark_outside_the_trial(rider, rider_client, status):
    booking = insert_booking(rider=rider, status=status)

    response = mark_item(rider_client, booking.items[0], "kept")

    assert get_error(response) == (409, "booking_status_conflict")


def test_changed_mark_returns_the_booking_to_arrived(rider, rider_client):
    booking = insert_payment_request(rider=rider).booking

    assert mark_item(rider_client, booking.items[0], "returned").json["status"] == "arrived"


def test_changed_mark_expires_the_payment_request(rider, rider_client):
    payment_request = insert_payment_request(rider=rider)

    mark_item(rider_client, payment_request.booking.items[0], "returned")

    assert payment_request.status == "expired"


def test_unchanged_mark_keeps_the_payment_request(rider, rider_client):
    payment_request = insert_payment_request(rider=rider)

    response = mark_item(rider_client, payment_request.booking.items[0], "kept")

    assert response.json["payment_request"]["is_payable"] is True
