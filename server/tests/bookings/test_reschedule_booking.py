from datetime import time

from potli.core.clock import get_now
from tests.factories import insert_booking, insert_slot
from tests.responses import get_error


def reschedule_booking(client, booking, slot):
    return client.post(f"/bookings/{booking.id}/reschedule", json={"slot_id": slot.id})


def test_response_has_the_new_slot(parent, parent_client):
    booking = insert_booking(parent=parent)

    response = reschedule_booking(parent_client, booking, insert_slot(start=time(10)))

    assert response.json["slot"]["start"] == "10:00:00"


def test_reservation_moves_to_the_new_slot(parent, parent_client):
    old_slot, new_slot = insert_slot(), insert_slot(start=time(10))

    reschedule_booking(parent_client, insert_booking(parent=parent, slot=old_slot), new_slot)

    assert (old_slot.booked, new_slot.booked) == (0, 1)


def test_full_new_slot_keeps_the_old_reservation(parent, parent_client):
    old_slot = insert_slot()
    booking = insert_booking(parent=parent, slot=old_slot)

    reschedule_booking(parent_client, booking, insert_slot(start=time(10), capacity=1, booked=1))

    assert (booking.slot_id, old_slot.booked) == (old_slot.id, 1)


def test_move_to_the_current_slot_succeeds_even_if_it_is_full(parent, parent_client):
    booking = insert_booking(parent=parent, slot=insert_slot(capacity=1))

    assert reschedule_booking(parent_client, booking, booking.slot).status_code == 200


def test_moved_booking_gets_a_new_reminder(parent, parent_client):
    booking = insert_booking(parent=parent, reminder_sent_at=get_now())

    reschedule_booking(parent_client, booking, insert_slot(start=time(10)))

    assert booking.reminder_sent_at is None


def test_refuses_a_dispatched_booking(parent, parent_client):
    booking = insert_booking(parent=parent, status="dispatched")

    response = reschedule_booking(parent_client, booking, insert_slot(start=time(10)))

    assert get_error(response) == (409, "booking_status_conflict")
