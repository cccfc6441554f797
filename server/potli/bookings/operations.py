"""Reads of bookings for operators, who see every parent's."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from potli.bookings.models import Booking
from potli.bookings.queries import IS_OPEN, list_bookings
from potli.catalog.models import Piece
from potli.core.database import db
from potli.core.errors import NotFoundError
from potli.slots.models import Slot


def get_booking_by_number(booking_number: int) -> Booking:
    booking = db.session.scalar(select(Booking).filter_by(booking_number=booking_number))
    if booking is None:
        raise NotFoundError("Booking", booking_number)
    return booking


def get_skus_by_piece_id(booking: Booking) -> dict[UUID, str]:
    piece_ids = [item.piece_id for item in booking.items]
    rows = db.session.execute(select(Piece.id, Piece.sku).where(Piece.id.in_(piece_ids)))
    return {row.id: row.sku for row in rows}


def count_open_bookings_by_rider() -> Counter[UUID | None]:
    return Counter(db.session.scalars(select(Booking.rider_id).where(IS_OPEN)))


def list_bookings_on_date(slot_date: date) -> Sequence[Booking]:
    return list_bookings(Slot.date == slot_date)


def list_open_bookings_before_date(slot_date: date) -> Sequence[Booking]:
    return list_bookings(IS_OPEN, Slot.date < slot_date)


def list_open_bookings_of_rider(rider_id: UUID) -> Sequence[Booking]:
    return list_bookings(IS_OPEN, Booking.rider_id == rider_id)


def list_open_bookings_in_slots(slots: Iterable[Slot]) -> Sequence[Booking]:
    return list_bookings(IS_OPEN, Slot.id.in_([slot.id for slot in slots]))


def list_open_bookings_in_pincodes(pincodes: Iterable[str]) -> Sequence[Booking]:
    return list_bookings(IS_OPEN, Booking.address["pincode"].astext.in_(pincodes))
