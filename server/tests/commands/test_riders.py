import pytest

from potli.accounts.service import find_profile_by_phone
from potli.bookings.tasks import assign_riders
from tests.clients import create_client
from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import insert_booking, insert_parent, insert_rider


def list_assigned_numbers(rider):
    items = create_client(rider).get("/rider/bookings").json["items"]
    return [item["booking_number"] for item in items]


@pytest.mark.parametrize("phone", ["9876543210", "098765 43210", "+91-98765-43210"])
def test_add_creates_a_rider(phone):
    run_command(f"riders add '{phone}' ' Imran  Khan '")

    profile = create_client(find_profile_by_phone("+919876543210")).get("/me").json
    assert (profile["role"], profile["name"]) == ("rider", "Imran Khan")


def test_add_refuses_an_invalid_phone():
    assert "expected a 10-digit Indian mobile" in run_failing_command("riders add 12345 Imran")


def test_add_refuses_a_blank_name():
    assert "'NAME'" in run_failing_command("riders add 9876543210 ' '")


def test_add_refuses_the_phone_of_an_onboarded_parent(parent, parent_client):
    error = run_failing_command(f"riders add {parent.phone} Imran")

    assert "belongs to a parent's account" in error
    assert parent_client.get("/me").json["role"] == "parent"


def test_add_converts_a_profile_that_is_not_onboarded():
    profile = insert_parent(name="", consented_at=None)

    run_command(f"riders add {profile.phone} Imran")

    assert create_client(profile).get("/me").json["role"] == "rider"


def test_add_ends_the_sessions_of_a_converted_profile():
    profile = insert_parent(name="", consented_at=None)
    client = create_client(profile)

    run_command(f"riders add {profile.phone} Imran")

    assert client.get("/me").status_code == 401


def test_add_renames_a_rider(rider):
    run_command(f"riders add {rider.phone} 'Ravi K'")

    assert create_client(rider).get("/me").json["name"] == "Ravi K"


def test_add_keeps_the_sessions_of_an_existing_rider(rider, rider_client):
    run_command(f"riders add {rider.phone} 'Ravi K'")

    assert rider_client.get("/me").status_code == 200


def test_add_reactivates_a_rider():
    rider = insert_rider(active=False)

    run_command(f"riders add {rider.phone} Ravi")

    assert create_client(rider).get("/me").status_code == 200


def test_list_counts_only_open_bookings(rider):
    insert_booking(rider=rider)
    insert_booking(rider=rider, status="closed")

    output = run_command("riders list")

    assert find_row(output, rider.phone) == [rider.phone, "active", "1", "Ravi Kumar"]


def test_deactivate_ends_sessions_permanently(rider, rider_client):
    run_command(f"riders deactivate {rider.phone}")
    run_command(f"riders add {rider.phone} Ravi")

    assert rider_client.get("/me").status_code == 401


@pytest.mark.parametrize("status", ["booked", "dispatched", "arrived", "awaiting_payment"])
def test_deactivate_reassigns_an_open_booking(rider, status):
    booking = insert_booking(rider=rider, status=status)
    other_rider = insert_rider()

    run_command(f"riders deactivate {rider.phone}")

    assert list_assigned_numbers(other_rider) == [booking.booking_number]


def test_deactivate_reports_the_new_rider(rider):
    booking = insert_booking(rider=rider)
    insert_rider(name="Imran Khan")

    output = run_command(f"riders deactivate {rider.phone}")

    assert "Imran Khan" in find_row(output, booking.booking_number)


def test_deactivate_distributes_bookings_evenly(rider):
    other_riders = [insert_rider(), insert_rider()]
    for _ in range(4):
        insert_booking(rider=rider)

    run_command(f"riders deactivate {rider.phone}")

    assert [len(list_assigned_numbers(other_rider)) for other_rider in other_riders] == [2, 2]


def test_deactivate_keeps_the_rider_of_a_closed_booking(rider):
    booking = insert_booking(rider=rider, status="closed")
    insert_rider()

    run_command(f"riders deactivate {rider.phone}")

    assert booking.rider is rider


def test_deactivating_the_last_rider_reports_unassigned_bookings(rider):
    booking = insert_booking(rider=rider)

    output = run_command(f"riders deactivate {rider.phone}")

    assert "unassigned" in find_row(output, booking.booking_number)


def test_unassigned_booking_is_assigned_to_the_next_added_rider(rider):
    booking = insert_booking(rider=rider)
    run_command(f"riders deactivate {rider.phone}")
    run_command("riders add 9876543210 Imran")

    assign_riders.run()

    assert booking.rider.name == "Imran"


def test_deactivate_refuses_a_parent(parent, parent_client):
    error = run_failing_command(f"riders deactivate {parent.phone}")

    assert f"Rider '{parent.phone}' was not found" in error
    assert parent_client.get("/me").status_code == 200
