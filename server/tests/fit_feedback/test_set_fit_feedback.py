import pytest

from tests.factories import insert_booking, insert_paid_booking, insert_parent
from tests.fit_feedback.trials import insert_returned_items, set_feedback
from tests.responses import get_error, get_field_errors


@pytest.fixture
def item(parent):
    return insert_returned_items(parent)[0]


def list_feedback(client, booking_id):
    return client.get(f"/bookings/{booking_id}/fit-feedback").json["items"]


@pytest.mark.parametrize("reason", ["too_small", "too_large", "disliked"])
def test_reason_is_stored(parent_client, item, reason):
    set_feedback(parent_client, item, reason)

    feedback = list_feedback(parent_client, item.booking_id)
    assert feedback == [{"item_id": str(item.id), "reason": reason}]


def test_new_reason_replaces_previous_reason(parent_client, item):
    set_feedback(parent_client, item, "too_small")

    response = set_feedback(parent_client, item, "disliked")

    assert response.json["items"] == [{"item_id": str(item.id), "reason": "disliked"}]


def test_null_reason_removes_feedback(parent_client, item):
    set_feedback(parent_client, item, "too_small")

    set_feedback(parent_client, item, None)

    assert list_feedback(parent_client, item.booking_id) == []


def test_list_omits_feedback_of_other_bookings(parent, parent_client, item):
    set_feedback(parent_client, insert_returned_items(parent)[0], "too_small")

    assert list_feedback(parent_client, item.booking_id) == []


def test_unknown_reason_is_refused(parent_client, item):
    assert get_field_errors(set_feedback(parent_client, item, "itchy")) == {"reason": "enum"}


def test_feedback_is_accepted_once_booking_is_paid(parent, parent_client):
    booking = insert_paid_booking(parent=parent, outcomes=["kept", "returned"])

    assert set_feedback(parent_client, booking.items[1], "too_small").status_code == 200


def test_kept_item_is_refused(parent, parent_client):
    booking = insert_paid_booking(parent=parent, outcomes=["kept"])

    response = set_feedback(parent_client, booking.items[0], "too_small")

    assert get_error(response) == (409, "item_not_returned")


def test_item_of_no_show_is_refused(parent, parent_client):
    booking = insert_booking(
        parent=parent, outcomes=["returned"], status="closed", close_reason="no_show"
    )

    response = set_feedback(parent_client, booking.items[0], "too_small")

    assert get_error(response) == (409, "item_not_returned")


@pytest.mark.parametrize("status", ["arrived", "awaiting_payment", "cancelled"])
def test_booking_that_is_not_paid_or_closed_is_refused(parent, parent_client, status):
    booking = insert_booking(parent=parent, outcomes=["returned"], status=status)

    response = set_feedback(parent_client, booking.items[0], "too_small")

    assert get_error(response) == (409, "booking_status_conflict")


def test_item_of_another_booking_is_not_found(parent_client, item):
    (other_item,) = insert_returned_items(insert_parent())
    path = f"/bookings/{item.booking_id}/items/{other_item.id}/fit-feedback"

    assert get_error(parent_client.put(path, json={"reason": "disliked"})) == (404, "not_found")
