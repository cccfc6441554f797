import pytest

from potli.bookings.models import OPEN_STATUSES
from tests.factories import insert_bag_item, insert_booking, insert_child
from tests.responses import get_error, get_item_ids, get_item_values


@pytest.fixture
def sibling(parent):
    return insert_child(parent=parent, name="Kabir")


def delete_child(client, child):
    return client.delete(f"/children/{child.id}")


def test_deleted_child_is_not_listed(parent_client, child, sibling):
    delete_child(parent_client, child)

    assert get_item_ids(parent_client.get("/children")) == [sibling.id]


def test_deletion_clears_name_and_dob(parent_client, child):
    delete_child(parent_client, child)

    assert (child.name, child.dob) == (None, None)


def test_deletion_removes_only_bag_items_of_child(parent_client, child, sibling):
    insert_bag_item(child=child)
    insert_bag_item(child=sibling)

    delete_child(parent_client, child)

    assert get_item_ids(parent_client.get("/bag"), "child_id") == [sibling.id]


def test_deletion_increments_bag_version(parent_client, child):
    delete_child(parent_client, child)

    assert parent_client.get("/bag").json["version"] == 1


@pytest.mark.parametrize("status", OPEN_STATUSES)
def test_item_in_open_booking_blocks_deletion(parent, parent_client, child, status):
    insert_booking(parent=parent, child=child, status=status)

    assert get_error(delete_child(parent_client, child)) == (409, "open_booking_exists")


@pytest.mark.parametrize("status", ["paid", "closed", "cancelled"])
def test_item_in_past_booking_allows_deletion(parent, parent_client, child, status):
    insert_booking(parent=parent, child=child, status=status)

    assert delete_child(parent_client, child).status_code == 204


def test_open_booking_for_sibling_allows_deletion(parent, parent_client, child, sibling):
    insert_booking(parent=parent, child=sibling)

    assert delete_child(parent_client, child).status_code == 204


def test_past_booking_keeps_items_without_child_name(parent, parent_client, child):
    booking = insert_booking(parent=parent, child=child, status="closed")

    delete_child(parent_client, child)

    assert get_item_values(parent_client.get(f"/bookings/{booking.id}"), "child_name") == [None]


def test_deleted_child_cannot_be_updated(parent_client, child):
    (body,) = parent_client.get("/children").json["items"]
    delete_child(parent_client, child)

    assert get_error(parent_client.put(f"/children/{child.id}", json=body)) == (404, "not_found")
