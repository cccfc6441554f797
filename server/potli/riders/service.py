"""The rider's steps in a trial. A step that calls the gateway commits around the call."""

from uuid import UUID

from potli.bookings.closing import close_booking
from potli.bookings.events import record_booking_change
from potli.bookings.models import Booking, BookingStatus, ItemOutcome
from potli.bookings.queries import get_booking_item, lock_booking
from potli.bookings.transitions import require_status, set_status
from potli.core.database import lock_row
from potli.payments.payment_requests import expire_requests
from potli.payments.reconciliation import cancel_obsolete_checkout, sync_booking_attempts


def start_trip(booking_id: UUID, *, rider_id: UUID) -> Booking:
    booking = lock_booking(booking_id, profile_id=rider_id)
    set_status(booking, BookingStatus.DISPATCHED)
    return booking


def record_arrival(booking_id: UUID, *, rider_id: UUID) -> Booking:
    booking = lock_booking(booking_id, profile_id=rider_id)
    require_status(booking, BookingStatus.DISPATCHED, BookingStatus.ARRIVED)
    set_status(booking, BookingStatus.ARRIVED)
    return booking


def set_item_outcome(
    booking_id: UUID, item_id: UUID, outcome: ItemOutcome, *, rider_id: UUID
) -> Booking:
    """Mark a piece. A change after the QR was generated expires its payment request."""
    booking = lock_booking(booking_id, profile_id=rider_id)
    item = get_booking_item(booking, item_id)
    if item.outcome is outcome:
        return booking

    require_status(booking, BookingStatus.ARRIVED, BookingStatus.AWAITING_PAYMENT)
    item.outcome = outcome
    if booking.status is BookingStatus.AWAITING_PAYMENT:
        expire_requests(booking)
        set_status(booking, BookingStatus.ARRIVED)
        cancel_obsolete_checkout(booking.id)
    else:
        record_booking_change(booking)
    return booking


def close_trial(booking: Booking) -> None:
    """Close the trial. If it awaited a payment that the gateway confirms, it stays `paid`."""
    was_awaiting_payment = booking.status is BookingStatus.AWAITING_PAYMENT
    if was_awaiting_payment:
        sync_booking_attempts(booking.id)
    lock_row(Booking, booking.id)
    # The rider meant to take every piece back, and must first see that some are paid for.
    if was_awaiting_payment and booking.status is BookingStatus.PAID:
        return
    expire_requests(booking)
    close_booking(booking)
    cancel_obsolete_checkout(booking.id)
