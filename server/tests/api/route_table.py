"""Every route with a valid request. `scenario.py` supplies the values of the placeholders."""

import json
from collections import defaultdict
from dataclasses import dataclass
from string import Template
from urllib.parse import urlsplit
from uuid import uuid4

from flask import current_app

from potli.accounts.models import Role

PUBLIC = ()
PARENT = (Role.PARENT,)
RIDER = (Role.RIDER,)
BOTH_ROLES = (Role.PARENT, Role.RIDER)

# A request with one of these placeholders refers to a row of one parent and their rider.
OWNED_PLACEHOLDERS = {
    "address_id",
    "attempt_id",
    "booking_id",
    "child_id",
    "invoice_id",
    "request_id",
    "short_code",
}
WRONG_BOOKING = (403, "wrong_booking")


@dataclass(frozen=True)
class Route:
    request_line: str
    roles: tuple
    # The status that the scenario's booking needs, or None for no booking.
    booking_status: str | None = None
    body: dict | None = None
    # The response to another parent or an unassigned rider, if the route `has_owner`.
    non_owner_result: tuple = (404, "not_found")

    def __str__(self):
        return self.request_line

    @property
    def template(self):
        return Template(json.dumps([*self.request_line.split(), self.body]))

    @property
    def has_owner(self):
        return not OWNED_PLACEHOLDERS.isdisjoint(self.template.get_identifiers())

    def build_request(self, values):
        """Return the method, the URL and the body."""
        return json.loads(self.template.substitute(values))

    def send_request(self, client, values):
        method, url, body = self.build_request(values)
        return client.open(url, method=method, json=body, headers={"Idempotency-Key": "key"})


CHILD = {"name": "Kabir", "dob": "$dob", "gender": "boy", "size_code": "3-4Y"}
ADDRESS = {"label": "Work", "line1": "9, MG Road", "area": "Ulsoor", "pincode": "560008"}
BAG = {"version": 0, "items": [{"child_id": "$child_id", "piece_id": "$piece_id"}]}
BOOKING = {
    "address_id": "$address_id",
    "slot_id": "$slot_id",
    "bag_version": 0,
    "offer_code": "$offer_code",
}

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /media/$image_name", PUBLIC),
    Route("POST /webhooks/payments", PUBLIC, "awaiting_payment"),
    # Accounts
    Route("POST /auth/request-code", PUBLIC, body={"phone": "$phone"}),
    Route("POST /auth/verify", PUBLIC, body={"phone": "$phone", "code": "$sign_in_code"}),
    Route("POST /auth/signout", BOTH_ROLES),
    Route("GET /me", BOTH_ROLES),
    Route("PATCH /me", PARENT, body={"name": "Meera"}),
    Route("POST /me/onboarding", PARENT, body={"name": "Meera", "has_consented": True}),
    Route("POST /me/delete", PARENT, "paid"),
    # Children and addresses
    Route("GET /sizes", PARENT),
    Route("GET /sizes/for-age?dob=$dob", PARENT),
    Route("GET /children", PARENT),
    Route("POST /children", PARENT, body=CHILD),
    Route("PUT /children/$child_id", PARENT, body=CHILD),
    Route("DELETE /children/$child_id", PARENT),
    Route("GET /children/$child_id/size-suggestion", PARENT, "paid"),
    Route("GET /serviceability?pincode=560038", PARENT),
    Route("GET /addresses", PARENT),
    Route("POST /addresses", PARENT, body=ADDRESS),
    Route("PUT /addresses/$address_id", PARENT, body=ADDRESS),
    Route("DELETE /addresses/$address_id", PARENT),
    # Catalogue and bag
    Route("GET /occasions", PARENT),
    Route("GET /looks?occasion=partywear&child=$child_id", PARENT),
    Route("GET /looks/$look_id?child=$child_id", PARENT),
    Route("GET /bag", PARENT),
    # The item of another parent's child comes back in `rejected_items`.
    Route("PUT /bag", PARENT, body=BAG, non_owner_result=(200, None)),
    Route("GET /offers", PARENT),
    Route("GET /bag/offers/$offer_code", PARENT),
    # Bookings
    Route("GET /slots?date=$date", PARENT),
    Route("GET /bookings", PARENT),
    Route("POST /bookings", PARENT, body=BOOKING),
    Route("GET /bookings/$booking_id", PARENT, "paid"),
    Route("GET /bookings/$booking_id/events", BOTH_ROLES, "booked"),
    Route("POST /bookings/$booking_id/cancel", PARENT, "booked"),
    Route("POST /bookings/$booking_id/reschedule", PARENT, "booked", {"slot_id": "$slot_id"}),
    Route("GET /bookings/$booking_id/fit-feedback", PARENT, "paid"),
    Route(
        "PUT /bookings/$booking_id/items/$item_id/fit-feedback",
        PARENT,
        "paid",
        {"reason": "disliked"},
    ),
    # The rider's trial
    Route("GET /rider/bookings", RIDER),
    Route("GET /rider/bookings/$booking_id", RIDER, "awaiting_payment"),
    Route("POST /bookings/$booking_id/dispatch", RIDER, "booked"),
    Route("POST /bookings/$booking_id/arrive", RIDER, "dispatched"),
    Route(
        "PUT /bookings/$booking_id/items/$item_id/outcome", RIDER, "arrived", {"outcome": "kept"}
    ),
    Route("POST /bookings/$booking_id/payment-requests", RIDER, "arrived"),
    Route("POST /bookings/$booking_id/close", RIDER, "paid"),
    # Payments
    Route(
        "GET /payment-requests/$request_id",
        PARENT,
        "awaiting_payment",
        non_owner_result=WRONG_BOOKING,
    ),
    Route(
        "GET /payment-requests/by-code/$short_code",
        PARENT,
        "awaiting_payment",
        non_owner_result=WRONG_BOOKING,
    ),
    Route(
        "POST /payment-requests/$request_id/pay",
        PARENT,
        "awaiting_payment",
        {"use_coins": True},
        non_owner_result=WRONG_BOOKING,
    ),
    Route("POST /payment-attempts/$attempt_id/verify", PARENT, "awaiting_payment"),
    Route("GET /bookings/$booking_id/payment-attempts", PARENT, "awaiting_payment"),
    Route("GET /bookings/$booking_id/receipt", PARENT, "paid"),
    Route("GET /invoices/$invoice_id/pdf", PARENT, "paid"),
    # Rewards and help
    Route("GET /rewards", PARENT),
    Route("GET /gifts", PARENT),
    Route("POST /gifts/$gift_id/redeem", PARENT, body={"address_id": "$address_id"}),
    Route("GET /gift-redemptions", PARENT),
    Route("GET /referrals", PARENT),
    Route("GET /shop", PARENT),
    Route("GET /help/messages", PARENT),
    Route("POST /help/messages", PARENT, "booked", {"body": "Hello", "booking_id": "$booking_id"}),
]


def generate_unknown_ids():
    """Return placeholder values that match no row."""
    return defaultdict(uuid4)


def resolve_endpoint(route):
    """Return the name of the Flask endpoint that serves `route`."""
    method, url, _ = route.build_request(generate_unknown_ids())
    endpoint, _ = current_app.url_map.bind("localhost").match(urlsplit(url).path, method)
    return endpoint
