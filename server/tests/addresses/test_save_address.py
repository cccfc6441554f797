import pytest

from tests.factories import SERVED_PINCODE, insert_address, insert_booking, insert_parent
from tests.responses import get_field_errors, get_item_ids

ADDRESS = {
    "label": "नानी का घर",
    "line1": "12/B, Lake View",
    "area": "Andheri",
    "landmark": "Near the metro",
    "pincode": "400053",
}


def create_address(client, **overrides):
    return client.post("/addresses", json=ADDRESS | overrides)


def test_address_outside_service_area_is_saved(parent_client):
    address_id = create_address(parent_client).json["id"]

    items = parent_client.get("/addresses").json["items"]
    assert items == [ADDRESS | {"id": address_id, "is_serviceable": False}]


def test_new_address_in_service_area_is_serviceable(parent, parent_client):
    served_pincode = insert_address(parent=parent).pincode

    assert create_address(parent_client, pincode=served_pincode).json["is_serviceable"] is True


def test_addresses_are_listed_in_creation_order(parent, parent_client):
    address_ids = [insert_address(parent=parent).id for _ in range(3)]

    assert get_item_ids(parent_client.get("/addresses")) == address_ids


def test_list_omits_addresses_of_other_parents(parent_client):
    insert_address(parent=insert_parent())

    assert parent_client.get("/addresses").json["items"] == []


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("pincode", " 560 038 ", "560038"),
        ("pincode", "\u202a560038\u202c", "560038"),
        ("line1", "204,\r\nPalm Court ", "204, Palm Court"),
        ("landmark", "  ", None),
        ("landmark", None, None),
    ],
)
def test_field_is_normalized(parent_client, field, value, expected_value):
    assert create_address(parent_client, **{field: value}).json[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("label", ""),
        ("label", "a" * 41),
        ("line1", " "),
        ("line1", "a" * 161),
        ("area", ""),
        ("area", "a" * 81),
        ("landmark", "a" * 121),
        ("pincode", "56003"),
        ("pincode", 560038),
    ],
)
def test_invalid_field_is_refused(parent_client, field, value):
    assert get_field_errors(create_address(parent_client, **{field: value})).keys() == {field}


def test_update_recomputes_serviceability(parent, parent_client):
    address = insert_address(parent=parent)

    response = parent_client.put(f"/addresses/{address.id}", json=ADDRESS)

    assert response.json == ADDRESS | {"id": str(address.id), "is_serviceable": False}


def test_update_keeps_snapshot_in_booking(parent, parent_client):
    booking = insert_booking(parent=parent)

    parent_client.put(f"/addresses/{booking.address_id}", json=ADDRESS)

    assert parent_client.get(f"/bookings/{booking.id}").json["address"]["pincode"] == SERVED_PINCODE


def test_retry_with_the_same_key_saves_one_address(parent_client):
    for _ in range(2):
        parent_client.post("/addresses", json=ADDRESS, headers={"Idempotency-Key": "key"})

    assert len(parent_client.get("/addresses").json["items"]) == 1
