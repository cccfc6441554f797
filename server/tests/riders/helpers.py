def mark_item(rider_client, item, outcome):
    path = f"/bookings/{item.booking_id}/items/{item.id}/outcome"
    return rider_client.put(path, json={"outcome": outcome})


def generate_request(rider_client, booking):
    return rider_client.post(f"/bookings/{booking.id}/payment-requests")


def close_trial(rider_client, booking):
    return rider_client.post(f"/bookings/{booking.id}/close")
