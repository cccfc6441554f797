from tests.factories import insert_booking, insert_piece


def insert_returned_items(parent, *, child=None, size_code="3-4Y", item_count=1):
    """Insert a closed trial in which nothing was kept, and return its items."""
    booking = insert_booking(
        parent=parent,
        child=child,
        pieces=[insert_piece(size_code=size_code) for _ in range(item_count)],
        outcomes=["returned"] * item_count,
        status="closed",
        close_reason="nothing_kept",
    )
    return booking.items


def set_feedback(client, item, reason):
    path = f"/bookings/{item.booking_id}/items/{item.id}/fit-feedback"
    return client.put(path, json={"reason": reason})
