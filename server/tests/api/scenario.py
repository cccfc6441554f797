"""The rows that the requests of the route table refer to."""

from dataclasses import dataclass
from datetime import time
from uuid import uuid4

from potli.accounts.models import Role
from potli.accounts.sign_in_codes import send_sign_in_code
from potli.core.database import db
from potli.core.files import write_file_atomically
from potli.core.media import get_media_directory
from potli.fit_feedback.models import FitFeedback
from potli.invoices.service import get_booking_invoice
from potli.payments.checkout import get_or_create_attempt
from potli.payments.payment_requests import issue_request
from potli.payments.settlement import record_failure, settle_payment
from potli.referrals.service import grant_referral_reward
from potli.rewards.gifts import redeem_gift
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, RewardReason
from potli.slots.models import Slot
from potli.support.models import HelpMessage
from tests import factories
from tests.accounts.sign_in import read_newest_code


@dataclass(frozen=True)
class Scenario:
    profiles_by_role: dict
    # The values of the route table's placeholders.
    values: dict


def insert_scenario(booking_status, row_count=1):
    """Insert a parent and their rider, with at least `row_count` rows in every list."""
    parent = factories.insert_parent(gems=10)
    rider = factories.insert_rider()
    look = factories.insert_look()
    values = {"look_id": look.id, "phone": parent.phone, "image_name": "look-grid.webp"}
    children = []
    for _ in range(row_count):
        children.append(factories.insert_child(parent=parent))
        values |= insert_shopping_rows(parent, children[-1], look)
        values |= insert_history_rows(parent, children[-1], rider, values["address_id"])
    if booking_status:
        values |= insert_current_booking(parent, children, rider, booking_status)

    write_file_atomically(get_media_directory() / values["image_name"], b"RIFF")
    send_sign_in_code(parent.phone, ip_address="127.0.0.1")
    values["sign_in_code"] = read_newest_code(parent.phone)
    return Scenario(
        profiles_by_role={Role.PARENT: parent, Role.RIDER: rider},
        values={name: str(value) for name, value in values.items()},
    )


def insert_next_slot():
    start_hour = 6 + db.session.query(Slot).count()
    return factories.insert_slot(start=time(start_hour), end=time(start_hour + 1))


def insert_shopping_rows(parent, child, look):
    factories.insert_bag_item(child=child)
    return {
        "child_id": child.id,
        "dob": child.dob,
        "piece_id": factories.insert_piece(look=look).id,
        "address_id": factories.insert_address(parent=parent).id,
        "offer_code": factories.insert_offer(code=uuid4().hex.upper()).code,
    }


def insert_history_rows(parent, child, rider, address_id):
    """Insert rows that share no related row, so that a lazy load would run once for each."""
    slot = insert_next_slot()
    past_booking = factories.insert_booking(
        parent=parent, child=child, slot=slot, rider_id=factories.insert_rider().id, status="closed"
    )
    friend = factories.insert_parent(referred_by=parent.id)
    factories.insert_booking(parent=friend, slot=slot, rider_id=rider.id)
    gift = factories.insert_gift()

    grant_referral_reward(friend)
    change_balance(parent, Currency.COIN, -1, RewardReason.REDEEM, past_booking.id)
    redeem_gift(gift.id, profile_id=parent.id, address_id=address_id, idempotency_key=uuid4().hex)
    db.session.add(HelpMessage(profile_id=parent.id, booking_id=past_booking.id, body="Hello"))
    return {"slot_id": slot.id, "date": slot.date, "gift_id": gift.id}


def insert_current_booking(parent, children, rider, status):
    """Insert a booking with two items per child. On arrival, one is returned and one is kept."""
    has_arrived = status not in ("booked", "dispatched")
    booking = factories.insert_booking(
        parent=parent,
        child=children[0],
        rider_id=rider.id,
        slot=insert_next_slot(),
        outcomes=(["returned", "kept"] if has_arrived else ["pending", "pending"]) * len(children),
        status="arrived" if has_arrived else status,
    )
    for item in booking.items:
        item.child = children[item.position // 2]

    values = {"booking_id": booking.id, "item_id": booking.items[0].id}
    if status in ("awaiting_payment", "paid"):
        attempt = insert_attempts(booking, failure_count=len(children))
        values["attempt_id"] = attempt.id
        values["request_id"] = attempt.payment_request.id
        values["short_code"] = attempt.payment_request.short_code
    if status == "paid":
        settle_payment(attempt, attempt.amount_paise)
        values["invoice_id"] = get_booking_invoice(booking.id).id
        for item in booking.items[::2]:
            db.session.add(FitFeedback(item_id=item.id, reason="too_small"))
    return values


def insert_attempts(booking, failure_count):
    """Insert failed attempts and then a pending one, which is returned."""
    payment_request = issue_request(booking)
    terms = {"parent_id": booking.parent_id, "use_coins": True}
    for _ in range(failure_count):
        record_failure(get_or_create_attempt(payment_request, **terms))
    return get_or_create_attempt(payment_request, **terms)
