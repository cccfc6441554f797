from datetime import timedelta

from potli.core.clock import get_today
from potli.core.pagination import PAGE_SIZE
from tests.factories import insert_booking, insert_piece, insert_slot


def test_pages_list_every_booking_newest_first(parent, parent_client):
    bookings = [insert_booking(parent=parent, status="closed") for _ in range(PAGE_SIZE + 1)]

    first_page = parent_client.get("/bookings").json
    second_page = parent_client.get(f"/bookings?cursor={first_page['next_cursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(booking.id) for booking in reversed(bookings)]


def test_last_page_has_no_cursor(parent, parent_client):
    insert_booking(parent=parent)

    assert parent_client.get("/bookings").json["next_cursor"] is None


def test_list_omits_the_bookings_of_other_parents(parent_client):
    insert_booking()

    assert parent_client.get("/bookings").json["items"] == []


def test_running_total_counts_only_kept_pieces(parent, parent_client):
    booking = insert_booking(
        parent=parent,
        status="arrived",
        pieces=[insert_piece(price_paise=price) for price in (89_900, 120_000, 50_000)],
        outcomes=["kept", "returned", "pending"],
    )

    assert parent_client.get(f"/bookings/{booking.id}").json["kept_subtotal_paise"] == 89_900


def test_timeline_lists_each_transition_in_order(parent, parent_client, rider, rider_client):
    booking = insert_booking(parent=parent, rider=rider)
    rider_client.post(f"/bookings/{booking.id}/dispatch")
    rider_client.post(f"/bookings/{booking.id}/arrive")

    timeline = parent_client.get(f"/bookings/{booking.id}").json["timeline"]

    assert [transition["status"] for transition in timeline] == ["booked", "dispatched", "arrived"]


def test_booking_is_overdue_after_its_slot_ends(parent, parent_client):
    booking = insert_booking(parent=parent, slot=insert_slot(date=get_today() - timedelta(days=1)))

    assert parent_client.get(f"/bookings/{booking.id}").json["is_overdue"] is True
