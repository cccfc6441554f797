from datetime import time

from potli.bookings.tasks import assign_riders
from tests.bookings.helpers import post_booking, prepare_booking_body
from tests.factories import insert_booking, insert_rider, insert_slot


def test_new_booking_goes_to_the_rider_with_the_fewest_trials_in_its_slot(parent, parent_client):
    slot, other_slot = insert_slot(), insert_slot(start=time(10))
    insert_booking(rider=insert_rider(name="Ravi"), slot=slot)
    rider_of_other_slot = insert_rider(name="Imran")
    insert_booking(rider=rider_of_other_slot, slot=other_slot)
    insert_booking(rider=rider_of_other_slot, slot=other_slot)

    response = post_booking(parent_client, prepare_booking_body(parent, slot=slot))

    assert response.json["rider_name"] == "Imran"


def test_new_booking_has_no_rider_when_none_is_active(parent, parent_client):
    insert_rider(active=False)

    assert post_booking(parent_client, prepare_booking_body(parent)).json["rider_name"] is None


def test_job_assigns_a_booking_without_a_rider(rider):
    booking = insert_booking()

    assign_riders.run()

    assert booking.rider_id == rider.id


def test_job_replaces_an_inactive_rider(rider):
    booking = insert_booking(rider=insert_rider(active=False))

    assign_riders.run()

    assert booking.rider_id == rider.id


def test_job_keeps_an_active_rider(rider):
    booking = insert_booking(rider=rider)
    insert_rider()

    assign_riders.run()

    assert booking.rider_id == rider.id
