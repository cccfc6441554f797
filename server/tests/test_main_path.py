from tests.bookings.helpers import post_booking
from tests.factories import insert_address, insert_child, insert_piece, insert_slot


def test_trial_runs_from_bag_to_receipt(parent, parent_client, rider_client, gateway):
    child = insert_child(parent=parent)
    pieces = [insert_piece(price_paise=price) for price in (89_900, 120_000, 50_000)]
    items = [{"child_id": child.id, "piece_id": piece.id} for piece in pieces]
    bag = parent_client.put("/bag", json={"version": 0, "items": items}).json
    body = {
        "address_id": insert_address(parent=parent).id,
        "slot_id": insert_slot().id,
        "bag_version": bag["version"],
    }
    booking = post_booking(parent_client, body).json
    path = f"/bookings/{booking['id']}"

    rider_client.post(f"{path}/dispatch")
    rider_client.post(f"{path}/arrive")
    for item, outcome in zip(booking["items"], ["kept", "kept", "returned"], strict=True):
        rider_client.put(f"{path}/items/{item['id']}/outcome", json={"outcome": outcome})
    request_id = rider_client.post(f"{path}/payment-requests").json["id"]
    attempt = parent_client.post(
        f"/payment-requests/{request_id}/pay", json={"use_coins": False}
    ).json
    gateway.update_order(attempt["gateway_order_id"], status="succeeded")
    parent_client.post(f"/payment-attempts/{attempt['id']}/verify")

    assert parent_client.get(f"{path}/receipt").json["amount_paise"] == 209_900
