"""The test logins, with a history that runs through the real services."""

from datetime import timedelta
from uuid import uuid4

import time_machine
from dateutil.relativedelta import relativedelta

from potli.accounts.models import Profile
from potli.accounts.service import complete_onboarding, get_or_create_profile
from potli.addresses.service import create_address, list_addresses
from potli.bag.service import ItemKey, clear_bag, replace_items
from potli.bookings.closing import close_booking
from potli.bookings.models import Booking, BookingStatus, ItemOutcome
from potli.bookings.pricing import subtract_coins
from potli.bookings.service import cancel_booking, create_booking
from potli.bookings.transitions import set_status
from potli.catalog.models import OccasionId
from potli.catalog.service import list_look_pieces, list_matching_looks
from potli.children.models import Gender
from potli.children.service import create_child, get_child_fit, list_children
from potli.children.sizes import get_size_for_age
from potli.core.clock import get_now, get_today
from potli.core.database import insert_row
from potli.payments.models import PaymentAttempt
from potli.payments.payment_requests import issue_request
from potli.payments.settlement import settle_payment
from potli.referrals.service import apply_referral_code
from potli.riders.roster import add_rider
from potli.slots.service import list_slots

PARENT_PHONE = "+919000000001"
RIDER_PHONE = "+919000000002"


def seed_accounts() -> None:
    """Leave the parent with 150 coins and 20 gems: two referral rewards, less 50 coins used."""
    add_rider(RIDER_PHONE, "Ravi Kumar")
    parent = create_parent("Priya Nair", PARENT_PHONE, child_name="Anaya")
    add_child(parent, "Kabir", Gender.BOY, age_months=88, shoe_size=None)
    first_friend = create_parent("Sneha Iyer", "+919000000003", child_name="Tara", referrer=parent)
    second_friend = create_parent("Meera Shah", "+919000000004", child_name="Ira", referrer=parent)
    create_parent("Aditi Rao", "+919000000005", child_name="Diya", referrer=parent)

    cancelled_booking = book_trial(parent, OccasionId.TRAVEL, days_ago=66)
    with time_machine.travel(cancelled_booking.created_at + timedelta(hours=1)):
        cancel_booking(cancelled_booking.id, parent_id=parent.id)
    clear_bag(parent)

    run_trial(book_trial(parent, OccasionId.EVERYDAY, days_ago=49), kept_count=0)
    run_trial(book_trial(first_friend, OccasionId.GOING_OUT, days_ago=43), kept_count=2)
    run_trial(book_trial(parent, OccasionId.FESTIVE, days_ago=29), kept_count=1, coins_used=50)
    run_trial(book_trial(second_friend, OccasionId.EVERYDAY, days_ago=4), kept_count=1)


def create_parent(
    name: str, phone: str, *, child_name: str, referrer: Profile | None = None
) -> Profile:
    parent = get_or_create_profile(phone)
    if referrer:
        apply_referral_code(parent, referrer.referral_code)
    complete_onboarding(parent, name)
    add_child(parent, child_name, Gender.GIRL, age_months=42, shoe_size="EU26")
    create_address(
        parent_id=parent.id,
        label="Home",
        line1="204, Palm Court",
        area="Indiranagar",
        landmark="Opposite the BDA park",
        pincode="560038",
    )
    return parent


def add_child(
    parent: Profile, name: str, gender: Gender, *, age_months: int, shoe_size: str | None
) -> None:
    create_child(
        parent_id=parent.id,
        name=name,
        dob=get_today() - relativedelta(months=age_months),
        gender=gender,
        size_code=get_size_for_age(age_months),
        shoe_size=shoe_size,
    )


def book_trial(parent: Profile, occasion_id: OccasionId, *, days_ago: int) -> Booking:
    """Book two looks for the parent's first child, on the day before the trial."""
    child = list_children(parent.id)[0]
    child_fit = get_child_fit(child.id, parent_id=parent.id)
    looks = list_matching_looks(occasion_id, child_fit, cursor=None).items[:2]
    pieces = [piece for look in looks for piece in list_look_pieces(look["id"])]
    replace_items(
        parent,
        [ItemKey(child.id, piece.id) for piece in pieces if piece.size_code == child.size_code],
    )
    with time_machine.travel(get_now() - timedelta(days=days_ago + 1)):
        return create_booking(
            parent_id=parent.id,
            address_id=list_addresses(parent.id)[0].id,
            slot_id=list_slots(get_today() + timedelta(days=1))[-1].id,
            bag_version=parent.bag_version,
            offer_code=None,
            idempotency_key=uuid4().hex,
        )


def run_trial(booking: Booking, *, kept_count: int, coins_used: int = 0) -> None:
    with time_machine.travel(booking.slot.starts_at.timestamp()) as clock:
        set_status(booking, BookingStatus.DISPATCHED)
        clock.shift(timedelta(minutes=26))
        set_status(booking, BookingStatus.ARRIVED)
        clock.shift(timedelta(minutes=24))
        for item in booking.items:
            item.outcome = ItemOutcome.KEPT if item.position < kept_count else ItemOutcome.RETURNED
        if kept_count:
            pay_for_booking(booking, coins_used)
        close_booking(booking)


def pay_for_booking(booking: Booking, coins_used: int) -> None:
    payment_request = issue_request(booking)
    attempt = insert_row(
        PaymentAttempt(
            booking=booking,
            payment_request=payment_request,
            gateway_order_id=str(uuid4()),
            use_coins=coins_used > 0,
            coins_used=coins_used,
            amount_paise=subtract_coins(payment_request.amount_paise, coins_used),
        )
    )
    settle_payment(attempt, attempt.amount_paise)
