from tests.factories import SERVED_PINCODE, insert_address, insert_booking
from tests.responses import get_item_ids


def test_deleted_address_is_not_listed(parent, parent_client):
    deleted_address = insert_address(parent=parent)
    remaining_address = insert_address(parent=parent)

    parent_client.delete(f"/addresses/{deleted_address.id}")

    assert get_item_ids(parent_client.get("/addresses")) == [remaining_address.id]


def test_deletion_keeps_snapshot_in_open_booking(parent, parent_client):
    booking = insert_booking(parent=parent)

    response = parent_client.delete(f"/addresses/{booking.address_id}")

    assert response.status_code == 204
    assert parent_client.get(f"/bookings/{booking.id}").json["address"]["pincode"] == SERVED_PINCODE
