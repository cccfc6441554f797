"""Reads of bookings. A booking that belongs to someone else is reported as not found."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from potli.bookings.models import (
    OPEN_STATUSES,
    UNFINISHED_STATUSES,
    Booking,
    BookingItem,
    BookingStatus,
)
from potli.core.clock import build_business_datetime, get_today
from potli.core.database import db, lock_matching_row
from potli.core.errors import NotFoundError
from potli.core.pagination import Page, fetch_page
from potli.slots.models import Slot

IS_OPEN = Booking.status.in_(OPEN_STATUSES)


def get_booking(booking_id: UUID, *, profile_id: UUID) -> Booking:
    """Return the booking if `profile_id` is its parent or its rider."""
    booking = db.session.get(Booking, booking_id)
    if booking is None or not is_participant(booking, profile_id):
        raise NotFoundError("Booking", booking_id)
    return booking


def lock_booking(booking_id: UUID, *, profile_id: UUID) -> Booking:
    """Lock and return the booking if `profile_id` is its parent or its rider."""
    booking = lock_matching_row(Booking, Booking.id == booking_id)
    if booking is None or not is_participant(booking, profile_id):
        raise NotFoundError("Booking", booking_id)
    return booking


def is_participant(booking: Booking, profile_id: UUID) -> bool:
    return profile_id in (booking.parent_id, booking.rider_id)


def get_booking_item(booking: Booking, item_id: UUID) -> BookingItem:
    for item in booking.items:
        if item.id == item_id:
            return item
    raise NotFoundError("BookingItem", item_id)


def find_open_booking(parent_id: UUID) -> Booking | None:
    return db.session.scalar(select(Booking).where(Booking.parent_id == parent_id, IS_OPEN))


def list_parent_bookings(parent_id: UUID, cursor: UUID | None) -> Page[Booking]:
    statement = (
        select(Booking)
        .where(Booking.parent_id == parent_id)
        .options(joinedload(Booking.slot), joinedload(Booking.rider), selectinload(Booking.items))
    )
    return fetch_page(Booking, statement, cursor)


def list_rider_bookings(rider_id: UUID) -> Sequence[Booking]:
    """Return the rider's unfinished trials and those closed today."""
    is_closed_today = (Booking.status == BookingStatus.CLOSED) & (
        Booking.status_changed_at >= build_business_datetime(get_today())
    )
    return list_bookings(
        Booking.rider_id == rider_id, Booking.status.in_(UNFINISHED_STATUSES) | is_closed_today
    )


def list_bookings(*conditions: ColumnElement[bool]) -> Sequence[Booking]:
    """Return the bookings in slot order. `conditions` may refer to `Slot`."""
    return db.session.scalars(
        select(Booking)
        .join(Slot)
        .where(*conditions)
        .options(
            contains_eager(Booking.slot),
            joinedload(Booking.parent),
            joinedload(Booking.rider),
            selectinload(Booking.items),
        )
        .order_by(Slot.date, Slot.start, Booking.booking_number)
    ).all()


def get_booking_numbers(booking_ids: Iterable[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(Booking.id, Booking.booking_number).where(Booking.id.in_(booking_ids))
    )
    return {row.id: str(row.booking_number) for row in rows}
