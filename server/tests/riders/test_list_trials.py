from datetime import timedelta

import pytest

from potli.core.clock import get_now, get_today
from tests.factories import (
    insert_booking,
    insert_child,
    insert_payment_request,
    insert_rider,
    insert_slot,
)
from tests.responses import get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")


def list_booking_ids(rider_client):
    return get_item_values(rider_client.get("/rider/bookings"), "id")


def test_lists_overdue_and_upcoming_trials_in_slot_order(rider, rider_client):
    upcoming = insert_booking(rider=rider, slot=insert_slot(date=get_today() + timedelta(days=3)))
    overdue = insert_booking(rider=rider, slot=insert_slot(date=get_today() - timedelta(days=1)))

    assert list_booking_ids(rider_client) == [str(overdue.id), str(upcoming.id)]


def test_omits_the_trials_of_other_riders(rider_client):
    insert_booking(rider=insert_rider())

    assert list_booking_ids(rider_client) == []


def test_lists_a_trial_that_was_closed_today(rider, rider_client):
    booking = insert_booking(rider=rider, status="closed")

    assert list_booking_ids(rider_client) == [str(booking.id)]


def test_omits_a_trial_that_was_closed_yesterday(rider, rider_client, time_machine):
    insert_booking(rider=rider, status="closed")
    time_machine.move_to(get_now() + timedelta(days=1))

    assert list_booking_ids(rider_client) == []


def test_unfinished_trial_shows_the_phone_of_the_parent(rider, rider_client):
    booking = insert_booking(rider=rider)

    contact = rider_client.get(f"/rider/bookings/{booking.id}").json["contact"]

    assert contact["phone"] == booking.parent.phone


def test_closed_trial_hides_the_contact(rider, rider_client):
    booking = insert_booking(rider=rider, status="closed")

    assert rider_client.get(f"/rider/bookings/{booking.id}").json["contact"] is None


@pytest.mark.parametrize(("status", "expected"), [("paid", "Anaya"), ("closed", None)])
def test_child_is_named_only_until_the_trial_closes(rider, rider_client, parent, status, expected):
    child = insert_child(parent=parent, name="Anaya")
    booking = insert_booking(parent=parent, child=child, rider=rider, status=status)

    (item,) = rider_client.get(f"/rider/bookings/{booking.id}").json["items"]

    assert item["child_name"] == expected


def test_trial_includes_its_current_payment_request(rider, rider_client):
    payment_request = insert_payment_request(rider=rider)

    response = rider_client.get(f"/rider/bookings/{payment_request.booking_id}")

    assert response.json["payment_request"]["short_code"] == payment_request.short_code
