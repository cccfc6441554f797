import pytest

from potli.bookings.models import BookingStatus
from tests.factories import insert_booking

# (action, status before) -> status after
ALLOWED_TRANSITIONS = {
    ("cancel", "booked"): "cancelled",
    ("dispatch", "booked"): "dispatched",
    ("arrive", "dispatched"): "arrived",
    ("payment-requests", "arrived"): "awaiting_payment",
    ("close", "dispatched"): "closed",
    ("close", "arrived"): "closed",
    ("close", "awaiting_payment"): "closed",
    ("close", "paid"): "closed",
}
REPEATED_TRANSITIONS = sorted(
    {(action, after) for (action, _), after in ALLOWED_TRANSITIONS.items()}
)
REFUSED_TRANSITIONS = sorted(
    {(action, status.value) for action, _ in ALLOWED_TRANSITIONS for status in BookingStatus}
    - {*ALLOWED_TRANSITIONS, *REPEATED_TRANSITIONS}
)


@pytest.fixture
def booking(parent, rider, status):
    return insert_booking(parent=parent, rider=rider, status=status, outcomes=["kept"])


@pytest.fixture
def client(parent_client, rider_client, action):
    return parent_client if action == "cancel" else rider_client


@pytest.mark.parametrize(("action", "status"), list(ALLOWED_TRANSITIONS))
def test_allowed_transition_changes_the_status(client, booking, action, status):
    client.post(f"/bookings/{booking.id}/{action}")

    assert booking.status == ALLOWED_TRANSITIONS[action, status]


@pytest.mark.parametrize(("action", "status"), REPEATED_TRANSITIONS)
def test_repeated_transition_succeeds_without_a_change(client, booking, action, status):
    response = client.post(f"/bookings/{booking.id}/{action}")

    assert response.status_code == 200
    assert [transition.status for transition in booking.timeline] == [status]


@pytest.mark.parametrize(("action", "status"), REFUSED_TRANSITIONS)
def test_any_other_transition_is_refused(client, booking, action, status):
    response = client.post(f"/bookings/{booking.id}/{action}")

    assert (response.status_code, booking.status) == (409, status)
