from datetime import timedelta

from potli.bookings.models import Booking
from potli.core.clock import get_today
from potli.core.database import db
from potli.payments.models import PaymentRequest
from tests.bookings.helpers import post_booking, prepare_booking_body
from tests.factories import (
    insert_address,
    insert_bag_item,
    insert_booking,
    insert_child,
    insert_look,
    insert_offer,
    insert_parent,
    insert_piece,
    insert_slot,
)
from tests.responses import get_error, get_item_values


def test_booking_holds_the_pieces_in_bag_order(parent, parent_client):
    pieces = [insert_piece(name="Top"), insert_piece(name="Skirt")]

    response = post_booking(parent_client, prepare_booking_body(parent, pieces=pieces))

    assert get_item_values(response, "name") == ["Top", "Skirt"]


def test_booking_reserves_stock(parent, parent_client):
    piece = insert_piece(stock=3)

    post_booking(parent_client, prepare_booking_body(parent, pieces=[piece]))

    assert piece.stock == 2


def test_booking_counts_in_its_slot(parent, parent_client):
    slot = insert_slot()

    post_booking(parent_client, prepare_booking_body(parent, slot=slot))

    assert slot.booked == 1


def test_booking_empties_the_bag(parent, parent_client):
    post_booking(parent_client, prepare_booking_body(parent))

    assert parent_client.get("/bag").json["items"] == []


def test_booking_increments_the_bag_version(parent, parent_client):
    post_booking(parent_client, prepare_booking_body(parent))

    assert parent_client.get("/bag").json["version"] == 1


def test_booking_creates_no_payment(parent, parent_client):
    response = post_booking(parent_client, prepare_booking_body(parent))

    assert response.json["paid_amount_paise"] is None
    assert db.session.query(PaymentRequest).count() == 0


def test_retry_with_the_same_key_returns_the_same_booking(parent, parent_client):
    body = prepare_booking_body(parent)
    first_response = post_booking(parent_client, body, "key")

    retry_response = post_booking(parent_client, body, "key")

    assert retry_response.status_code == 200
    assert retry_response.json == first_response.json


def test_item_keeps_its_price_after_the_catalog_changes(parent, parent_client):
    piece = insert_piece(price_paise=89_900)
    booking = post_booking(parent_client, prepare_booking_body(parent, pieces=[piece])).json

    piece.price_paise = 99_900

    assert parent_client.get(f"/bookings/{booking['id']}").json["items"][0]["price_paise"] == 89_900


def test_booking_keeps_its_address_after_the_address_is_deleted(parent, parent_client):
    body = prepare_booking_body(parent)
    booking = post_booking(parent_client, body).json

    parent_client.delete(f"/addresses/{body['address_id']}")

    assert parent_client.get(f"/bookings/{booking['id']}").json["address"] == booking["address"]


def test_booking_stores_the_terms_of_its_offer(parent, parent_client):
    insert_offer(code="PARTY15", percent=15, max_off_paise=50_000)

    post_booking(parent_client, prepare_booking_body(parent, offer_code=" party15 "))

    booking = db.session.query(Booking).one()
    assert (booking.offer_percent, booking.offer_max_off_paise) == (15, 50_000)


def test_twins_reserve_two_units_of_one_piece(parent, parent_client):
    piece = insert_piece(stock=2)
    insert_bag_item(child=insert_child(parent=parent), piece=piece)

    post_booking(parent_client, prepare_booking_body(parent, pieces=[piece]))

    assert piece.stock == 0


def test_twins_cannot_share_the_last_unit(parent, parent_client):
    piece = insert_piece(stock=1)
    insert_bag_item(child=insert_child(parent=parent), piece=piece)

    response = post_booking(parent_client, prepare_booking_body(parent, pieces=[piece]))

    assert get_error(response) == (409, "pieces_sold_out")


def test_refusal_names_the_sold_out_pieces(parent, parent_client):
    pieces = [insert_piece(name="Top"), insert_piece(name="Skirt", stock=0)]

    response = post_booking(parent_client, prepare_booking_body(parent, pieces=pieces))

    assert response.json["message"] == "Insufficient stock for: Skirt (3-4Y)."


def test_refuses_a_piece_of_an_inactive_look(parent, parent_client):
    piece = insert_piece(look=insert_look(active=False))

    response = post_booking(parent_client, prepare_booking_body(parent, pieces=[piece]))

    assert get_error(response) == (409, "pieces_sold_out")


def test_refuses_a_full_slot(parent, parent_client):
    slot = insert_slot(capacity=1, booked=1)

    response = post_booking(parent_client, prepare_booking_body(parent, slot=slot))

    assert response.status_code == 409
    assert response.json == {"code": "slot_full", "message": "Slot just filled, pick another"}


def test_refused_booking_leaves_the_bag_unchanged(parent, parent_client):
    body = prepare_booking_body(parent, slot=insert_slot(capacity=1, booked=1))
    expected_bag = parent_client.get("/bag").json

    post_booking(parent_client, body)

    assert parent_client.get("/bag").json == expected_bag


def test_refuses_a_past_slot(parent, parent_client):
    slot = insert_slot(date=get_today() - timedelta(days=1))

    response = post_booking(parent_client, prepare_booking_body(parent, slot=slot))

    assert get_error(response) == (409, "slot_unavailable")


def test_refuses_an_address_outside_the_service_area(parent, parent_client):
    address = insert_address(parent=parent, pincode="570002")

    response = post_booking(parent_client, prepare_booking_body(parent, address_id=address.id))

    assert get_error(response) == (422, "address_not_served")


def test_refuses_the_address_of_another_parent(parent, parent_client):
    address = insert_address(parent=insert_parent())

    response = post_booking(parent_client, prepare_booking_body(parent, address_id=address.id))

    assert get_error(response) == (404, "not_found")


def test_refuses_a_stale_bag_version(parent, parent_client):
    response = post_booking(parent_client, prepare_booking_body(parent, bag_version=7))

    assert get_error(response) == (409, "bag_version_stale")


def test_refuses_an_empty_bag(parent, parent_client):
    response = post_booking(parent_client, prepare_booking_body(parent, pieces=[]))

    assert get_error(response) == (422, "bag_empty")


def test_refuses_a_party_offer_without_a_party_look(parent, parent_client):
    offer = insert_offer(kind="party_booking")
    piece = insert_piece(look=insert_look(occasion_id="travel"))

    response = post_booking(
        parent_client, prepare_booking_body(parent, pieces=[piece], offer_code=offer.code)
    )

    assert get_error(response) == (422, "offer_requires_party_look")


def test_refuses_a_second_open_booking(parent, parent_client):
    open_booking = insert_booking(parent=parent, status="awaiting_payment")

    response = post_booking(parent_client, prepare_booking_body(parent, slot=open_booking.slot))

    assert get_error(response) == (409, "open_booking_exists")


def test_paid_booking_does_not_block_the_next(parent, parent_client):
    paid_booking = insert_booking(parent=parent, status="paid")

    response = post_booking(parent_client, prepare_booking_body(parent, slot=paid_booking.slot))

    assert response.status_code == 200
