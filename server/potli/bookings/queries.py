"""Reads of bookings. A booking that belongs to someone else is reported as not found."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from potli.bookings.models import (
    OPEN_STATUSES,
    UNFINISHED_STATUSES,
    Booking,
    BookingItem,
    BookingStatus,
)
from potli.core.clock import build_business_datetime, get_today
from potli.core.database import db, lock_rows
from potli.core.errors import NotFoundError
from potli.core.pagination import Page, fetch_page
from potli.slots.models import Slot


def get_booking(booking_id: UUID, *, profile_id: UUID) -> Booking:
    """Return the booking if `profile_id` is its parent or its rider."""
    booking = db.session.get(Booking, booking_id)
    if booking is None or not is_participant(booking, profile_id):
        raise NotFoundError("Booking", booking_id)
    return booking


def lock_booking(booking_id: UUID, *, profile_id: UUID) -> Booking:
    """Lock and return the booking if `profile_id` is its parent or its rider."""
    bookings = lock_rows(Booking, [booking_id])
    if not bookings or not is_participant(bookings[0], profile_id):
        raise NotFoundError("Booking", booking_id)
    return bookings[0]


def is_participant(booking: Booking, profile_id: UUID) -> bool:
    return profile_id in (booking.parent_id, booking.rider_id)


def get_booking_item(booking: Booking, item_id: UUID) -> BookingItem:
    for item in booking.items:
        if item.id == item_id:
            return item
    raise NotFoundError("BookingItem", item_id)


def find_open_booking(parent_id: UUID) -> Booking | None:
    return db.session.scalar(
        select(Booking).where(Booking.parent_id == parent_id, Booking.status.in_(OPEN_STATUSES))
    )


def list_parent_bookings(parent_id: UUID, cursor: UUID | None) -> Page[Booking]:
    statement = (
        select(Booking)
        .where(Booking.parent_id == parent_id)
        .options(joinedload(Booking.slot), joinedload(Booking.rider), selectinload(Booking.items))
    )
    return fetch_page(Booking, statement, cursor)


def list_rider_bookings(rider_id: UUID) -> Sequence[Booking]:
    """Return the rider's unfinished trials and those closed today, in slot order."""
    is_closed_today = (Booking.status == BookingStatus.CLOSED) & (
        Booking.status_changed_at >= build_business_datetime(get_today())
    )
    return db.session.scalars(
        select(Booking)
        .join(Slot)
        .where(
            Booking.rider_id == rider_id, Booking.status.in_(UNFINISHED_STATUSES) | is_closed_today
        )
        .options(
            contains_eager(Booking.slot), joinedload(Booking.parent), selectinload(Booking.items)
        )
        .order_by(Slot.date, Slot.start, Booking.booking_number)
    ).all()


def get_booking_numbers(booking_ids: Iterable[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(Booking.id, Booking.booking_number).where(Booking.id.in_(booking_ids))
    )
    return {row.id: str(row.booking_number) for row in rows}
