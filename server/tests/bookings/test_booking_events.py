import json
from contextlib import ExitStack, contextmanager

import pytest
from redis import Redis

from dev.processes import find_free_port
from tests.clients import create_http_client
from tests.factories import insert_booking
from tests.responses import get_error
from tests.riders.helpers import mark_item


@contextmanager
def open_event_stream(server_url, profile, booking, field_name="status"):
    """Yield an iterator over the value of `field_name` in each event."""
    with (
        create_http_client(server_url, profile) as client,
        client.stream("GET", f"/bookings/{booking.id}/events") as response,
    ):
        data_lines = (line for line in response.iter_lines() if line.startswith("data:"))
        yield (json.loads(line.removeprefix("data:"))[field_name] for line in data_lines)


@pytest.fixture
def unreachable_redis(app, monkeypatch):
    monkeypatch.setitem(
        app.extensions, "redis", Redis.from_url(f"redis://127.0.0.1:{find_free_port()}")
    )


def test_stream_starts_with_the_current_status(server_url, rider):
    booking = insert_booking(rider=rider, status="arrived")

    with open_event_stream(server_url, rider, booking) as statuses:
        assert next(statuses) == "arrived"


def test_stream_reports_a_transition(server_url, rider, rider_client):
    booking = insert_booking(rider=rider)

    with open_event_stream(server_url, booking.parent, booking) as statuses:
        rider_client.post(f"/bookings/{booking.id}/dispatch")

        assert [next(statuses), next(statuses)] == ["booked", "dispatched"]


def test_stream_reports_a_mark(server_url, rider, rider_client):
    booking = insert_booking(rider=rider, status="arrived")

    with open_event_stream(server_url, booking.parent, booking) as statuses:
        mark_item(rider_client, booking.items[0], "kept")

        assert [next(statuses), next(statuses)] == ["arrived", "arrived"]


def test_stream_starts_with_the_revision_of_the_response(server_url, rider, rider_client):
    booking = insert_booking(rider=rider)
    response = rider_client.post(f"/bookings/{booking.id}/dispatch")

    with open_event_stream(server_url, rider, booking, "revision") as revisions:
        assert next(revisions) == response.json["revision"]


def test_each_change_increments_the_revision(server_url, rider, rider_client):
    booking = insert_booking(rider=rider, status="arrived")

    with open_event_stream(server_url, rider, booking, "revision") as revisions:
        mark_item(rider_client, booking.items[0], "kept")
        mark_item(rider_client, booking.items[0], "returned")

        assert [next(revisions), next(revisions), next(revisions)] == [0, 1, 2]


def test_open_streams_hold_no_database_connection(server_url, parent):
    booking = insert_booking(parent=parent)
    # More than the connection pools of both workers hold.
    stream_count = 45

    with ExitStack() as stack:
        streams = [
            stack.enter_context(open_event_stream(server_url, parent, booking))
            for _ in range(stream_count)
        ]

        assert next(streams[-1]) == "booked"


@pytest.mark.usefixtures("unreachable_redis")
def test_stream_is_refused_without_redis(parent, parent_client):
    booking = insert_booking(parent=parent)

    response = parent_client.get(f"/bookings/{booking.id}/events")

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.usefixtures("unreachable_redis")
def test_transition_succeeds_without_redis(rider, rider_client):
    booking = insert_booking(rider=rider)

    assert rider_client.post(f"/bookings/{booking.id}/dispatch").json["status"] == "dispatched"
