"""Assigns riders to bookings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from potli.accounts.models import Profile, Role
from potli.bookings.events import record_booking_change
from potli.bookings.models import Booking, BookingStatus
from potli.bookings.queries import IS_OPEN
from potli.core.database import db, lock_row

IS_TRIAL_IN_SLOT = (
    (Booking.rider_id == Profile.id)
    & (Booking.slot_id == bindparam("slot_id"))
    & (Booking.status != BookingStatus.CANCELLED)
)
SELECT_LEAST_LOADED_RIDER = (
    select(Profile)
    .outerjoin(Booking, IS_TRIAL_IN_SLOT)
    .where(Profile.role == Role.RIDER, Profile.active)
    .group_by(Profile.id)
    .order_by(func.count(Booking.id), Profile.created_at)
    .limit(1)
)


def find_least_loaded_rider(slot_id: UUID) -> Profile | None:
    """Compare the active riders by their booking count in the slot, then by `created_at`."""
    return db.session.scalar(SELECT_LEAST_LOADED_RIDER, {"slot_id": slot_id})


def list_unassigned_booking_ids() -> Sequence[UUID]:
    """Return the open bookings that have no active rider, oldest first."""
    return db.session.scalars(
        select(Booking.id)
        .where(IS_OPEN, ~Booking.rider.has(Profile.active))
        .order_by(Booking.booking_number)
    ).all()


def assign_rider_if_missing(booking_id: UUID) -> None:
    booking = lock_row(Booking, booking_id)
    if booking.is_open and not (booking.rider and booking.rider.active):
        set_rider(booking, find_least_loaded_rider(booking.slot_id))


def set_rider(booking: Booking, rider: Profile | None) -> None:
    if booking.rider is not rider:
        booking.rider = rider
        record_booking_change(booking)
