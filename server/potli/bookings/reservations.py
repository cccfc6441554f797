"""The units that bookings hold: the shop still owns them, but `Piece.stock` excludes them."""

from sqlalchemy import func, select

from potli.bookings.models import (
    UNFINISHED_STATUSES,
    Booking,
    BookingItem,
    BookingStatus,
    ItemOutcome,
)

IS_SOLD = (Booking.status == BookingStatus.PAID) & (BookingItem.outcome == ItemOutcome.KEPT)

# A subquery, so that a caller reads stock and reservations from one snapshot.
RESERVED_UNITS = (
    select(BookingItem.piece_id, func.count().label("unit_count"))
    .join(Booking)
    .where(Booking.status.in_(UNFINISHED_STATUSES), ~IS_SOLD)
    .group_by(BookingItem.piece_id)
    .subquery("reserved_units")
)
