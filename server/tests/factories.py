"""Each function commits a valid row and the rows it needs. Keyword arguments override columns."""

from datetime import time, timedelta
from itertools import count
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from potli.accounts.models import Profile, Role
from potli.addresses.models import Address, ServiceArea
from potli.bag.models import BagItem
from potli.bookings.models import Booking, BookingStatus, ItemOutcome
from potli.bookings.service import build_item
from potli.bookings.transitions import record_status
from potli.catalog.models import Look, Piece
from potli.children.models import Child
from potli.core.clock import get_now, get_today
from potli.core.database import db
from potli.offers.models import Offer
from potli.payments.checkout import get_or_create_attempt
from potli.payments.payment_requests import issue_request
from potli.payments.settlement import settle_payment
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, Gift, RewardReason
from potli.slots.models import Slot, SlotTemplate

SERVED_PINCODE = "560038"

serial_numbers = count(1)


def commit_row(model, defaults, overrides):
    row = model(**(defaults | overrides))
    db.session.add(row)
    db.session.commit()
    return row


def generate_phone():
    return f"+9198450{next(serial_numbers):05d}"


def insert_parent(*, coins=0, gems=0, **overrides):
    defaults = {"name": "Priya Nair", "phone": generate_phone(), "consented_at": get_now()}
    parent = commit_row(Profile, defaults, overrides)
    for currency, balance in ((Currency.COIN, coins), (Currency.GEM, gems)):
        if balance:
            change_balance(parent, currency, balance, RewardReason.REFERRAL, uuid4())
    db.session.commit()
    return parent


def insert_rider(**overrides):
    defaults = {"name": "Ravi Kumar", "phone": generate_phone(), "role": Role.RIDER}
    return commit_row(Profile, defaults, overrides)


def insert_child(*, parent, age_months=42, **overrides):
    defaults = {
        "parent_id": parent.id,
        "name": "Anaya",
        "dob": get_today() - relativedelta(months=age_months),
        "gender": "girl",
        "size_code": "3-4Y",
    }
    return commit_row(Child, defaults, overrides)


def insert_address(*, parent, **overrides):
    """The default pincode is served, and no other is."""
    db.session.merge(ServiceArea(pincode=SERVED_PINCODE, city="Bengaluru"))
    defaults = {
        "parent_id": parent.id,
        "label": "Home",
        "line1": "204, Palm Court",
        "area": "Indiranagar",
        "pincode": SERVED_PINCODE,
    }
    return commit_row(Address, defaults, overrides)


def insert_slot(**overrides):
    """Also inserts the slot's template. By default it is tomorrow, from 4 pm to 6 pm."""
    defaults = {
        "date": get_today() + timedelta(days=1),
        "start": time(16),
        "end": time(18),
        "capacity": 50,
    }
    slot = commit_row(Slot, defaults, overrides)
    db.session.merge(SlotTemplate(start=slot.start, end=slot.end, capacity=slot.capacity))
    db.session.commit()
    return slot


def insert_offer(**overrides):
    defaults = {
        "code": "PARTY15",
        "kind": "party_booking",
        "percent": 15,
        "max_off_paise": 50_000,
        "valid_to": get_today() + timedelta(days=30),
    }
    return commit_row(Offer, defaults, overrides)


def insert_gift(**overrides):
    defaults = {
        "title": f"Gift {next(serial_numbers)}",
        "image": "gift",
        "gem_cost": 10,
        "stock": 5,
    }
    return commit_row(Gift, defaults, overrides)


def insert_look(**overrides):
    defaults = {
        "look_code": f"LOOK-{next(serial_numbers):05d}",
        "occasion_id": "partywear",
        "title": "Stardust Twirl",
        "images": ["look"],
        "age_min_months": 24,
        "age_max_months": 107,
        "gender": "girl",
    }
    return commit_row(Look, defaults, overrides)


def insert_piece(*, look=None, **overrides):
    serial_number = next(serial_numbers)
    defaults = {
        "look_id": (look or insert_look()).id,
        "sku": f"SKU-{serial_number:05d}",
        "name": f"Garment {serial_number}",
        "fabric": "Cotton",
        "image": f"piece{serial_number}",
        "hsn_code": "6211",
        "size_code": "3-4Y",
        "price_paise": 89_900,
        "stock": 5,
    }
    return commit_row(Piece, defaults, overrides)


def insert_bag_item(*, child, piece=None):
    piece = piece or insert_piece()
    columns = {"parent_id": child.parent_id, "child_id": child.id, "piece_id": piece.id}
    return commit_row(BagItem, columns, {})


def insert_booking(
    *, parent=None, child=None, pieces=None, outcomes=None, slot=None, status="booked", **overrides
):
    """The booking counts in `slot.booked`. Each piece's `stock` is what remains after it."""
    parent = parent or insert_parent()
    child = child or insert_child(parent=parent)
    pieces = pieces or [insert_piece() for _ in outcomes or range(1)]
    outcomes = outcomes or ["pending"] * len(pieces)
    address = insert_address(parent=parent)
    slot = slot or db.session.query(Slot).first() or insert_slot()
    items = [build_item(piece, child, position) for position, piece in enumerate(pieces)]
    for item, outcome in zip(items, outcomes, strict=True):
        item.outcome = ItemOutcome(outcome)
    booking = Booking(
        parent_id=parent.id,
        slot_id=slot.id,
        address_id=address.id,
        address=address.create_snapshot(),
        items=items,
        idempotency_key=uuid4().hex,
        **overrides,
    )
    record_status(booking, BookingStatus(status))
    slot.booked += 1
    db.session.add(booking)
    db.session.commit()
    return booking


def insert_payment_request(*, outcomes=None, **booking_arguments):
    """Insert a booking that awaits payment, by default with every piece kept."""
    outcomes = outcomes or ["kept"] * len(booking_arguments.get("pieces", range(1)))
    booking = insert_booking(status="arrived", outcomes=outcomes, **booking_arguments)
    payment_request = issue_request(booking)
    db.session.commit()
    return payment_request


def insert_paid_booking(*, use_coins=False, **booking_arguments):
    """Insert a booking and settle its payment, which issues the invoice."""
    payment_request = insert_payment_request(**booking_arguments)
    booking = payment_request.booking
    attempt = get_or_create_attempt(
        payment_request, parent_id=booking.parent_id, use_coins=use_coins
    )
    settle_payment(attempt, attempt.amount_paise)
    db.session.commit()
    return booking
