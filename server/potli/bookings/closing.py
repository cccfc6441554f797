"""Closes a trial, and closes or cancels the bookings whose grace period has passed."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from potli.accounts.service import lock_profile
from potli.bookings.models import Booking, BookingStatus, CloseReason, ItemOutcome
from potli.bookings.service import cancel_booking
from potli.bookings.transitions import set_status
from potli.catalog.stock import release_stock
from potli.core.clock import get_now, get_today
from potli.core.database import db, lock_row
from potli.slots.models import Slot

GRACE_PERIOD = timedelta(hours=2)


def close_booking(booking: Booking) -> None:
    """Close the locked `booking` and release its returned pieces. Unless paid, all are returned."""
    if booking.status is BookingStatus.CLOSED:
        return
    close_reason = determine_close_reason(booking)
    set_status(booking, BookingStatus.CLOSED)
    booking.close_reason = close_reason
    if close_reason is not CloseReason.COMPLETED:
        for item in booking.items:
            item.outcome = ItemOutcome.RETURNED
    release_stock(item.piece_id for item in booking.items if item.outcome is ItemOutcome.RETURNED)


def determine_close_reason(booking: Booking) -> CloseReason:
    if booking.status is BookingStatus.PAID:
        return CloseReason.COMPLETED
    if booking.status is BookingStatus.AWAITING_PAYMENT:
        return CloseReason.UNPAID
    if all(item.outcome is ItemOutcome.RETURNED for item in booking.items):
        return CloseReason.NOTHING_KEPT
    return CloseReason.NO_SHOW


def list_overdue_paid_booking_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(Booking.id).where(
            Booking.status == BookingStatus.PAID,
            Booking.status_changed_at <= get_now() - GRACE_PERIOD,
        )
    ).all()


def close_paid_booking(booking_id: UUID) -> None:
    close_booking(lock_row(Booking, booking_id))


def list_missed_booking_ids() -> list[UUID]:
    bookings = db.session.scalars(
        select(Booking)
        .join(Slot)
        .where(Booking.status == BookingStatus.BOOKED, Slot.date <= get_today())
    ).all()
    return [booking.id for booking in bookings if is_missed(booking)]


def cancel_missed_booking(booking_id: UUID) -> None:
    parent = lock_profile(db.session.get_one(Booking, booking_id).parent_id)
    # The parent can have rescheduled since the booking was listed.
    if is_missed(lock_row(Booking, booking_id)):
        cancel_booking(booking_id, parent_id=parent.id)


def is_missed(booking: Booking) -> bool:
    """Return whether the grace period after the slot has passed without a trip."""
    return (
        booking.status is BookingStatus.BOOKED and booking.slot.ends_at + GRACE_PERIOD <= get_now()
    )
