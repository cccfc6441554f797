from uuid import uuid4

from tests.factories import insert_address, insert_bag_item, insert_child, insert_piece, insert_slot


def prepare_booking_body(parent, *, pieces=None, slot=None, **overrides):
    """Fill the parent's bag, and return a valid body for POST /bookings."""
    child = insert_child(parent=parent)
    for piece in [insert_piece()] if pieces is None else pieces:
        insert_bag_item(child=child, piece=piece)
    body = {
        "address_id": str(insert_address(parent=parent).id),
        "slot_id": str((slot or insert_slot()).id),
        "bag_version": parent.bag_version,
    }
    return body | overrides


def post_booking(client, body, idempotency_key=None):
    return client.post(
        "/bookings", json=body, headers={"Idempotency-Key": idempotency_key or uuid4().hex}
    )
