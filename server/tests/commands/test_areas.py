import pytest

from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import SERVED_PINCODE, insert_booking


def is_serviceable(client, pincode):
    return client.get(f"/serviceability?pincode={pincode}").json["is_serviceable"]


@pytest.mark.parametrize(
    "pincodes", ["560038 560008", "560038, 560008", "'560 038' '560 008'", "560038 560008 560038"]
)
def test_add_serves_each_pincode(parent_client, pincodes):
    run_command(f"areas add {pincodes}")

    assert is_serviceable(parent_client, "560038")
    assert is_serviceable(parent_client, "560008")


@pytest.mark.parametrize("pincode", ["56003", "5600381", "060038", "Indiranagar"])
def test_add_with_an_invalid_pincode_adds_none(parent_client, pincode):
    error = run_failing_command(f"areas add 560008 {pincode}")

    assert f"'{pincode}': expected a 6-digit pincode" in error
    assert not is_serviceable(parent_client, "560008")


def test_add_reactivates_a_pincode(parent_client):
    run_command("areas add 560038")
    run_command("areas deactivate 560038")

    run_command("areas add 560038")

    assert is_serviceable(parent_client, "560038")


def test_deactivate_stops_serving_a_pincode(parent_client):
    run_command("areas add 560038")

    run_command("areas deactivate 560038")

    assert not is_serviceable(parent_client, "560038")


def test_deactivate_reports_the_bookings_that_remain():
    booking = insert_booking()

    output = run_command(f"areas deactivate {SERVED_PINCODE}")

    assert "booked" in find_row(output, booking.booking_number)


def test_deactivate_with_an_unknown_pincode_deactivates_none(parent_client):
    run_command("areas add 560038")

    error = run_failing_command("areas deactivate 560038 560099")

    assert "Service area '560099' was not found" in error
    assert is_serviceable(parent_client, "560038")


def test_list_shows_each_status():
    run_command("areas add 560038 560008")
    run_command("areas deactivate 560008")

    output = run_command("areas list")

    assert find_row(output, "560038") == ["560038", "active", "Bengaluru"]
    assert find_row(output, "560008") == ["560008", "inactive", "Bengaluru"]
