"""The booking's state machine."""

from potli.bookings.events import record_booking_change
from potli.bookings.models import Booking, BookingStatus, BookingTransition
from potli.core.clock import get_now
from potli.core.errors import ConflictError, ErrorCode

PREVIOUS_STATUSES = {
    BookingStatus.DISPATCHED: [BookingStatus.BOOKED],
    BookingStatus.CANCELLED: [BookingStatus.BOOKED],
    BookingStatus.ARRIVED: [BookingStatus.DISPATCHED, BookingStatus.AWAITING_PAYMENT],
    BookingStatus.AWAITING_PAYMENT: [BookingStatus.ARRIVED],
    BookingStatus.PAID: [BookingStatus.AWAITING_PAYMENT],
    BookingStatus.CLOSED: [
        BookingStatus.DISPATCHED,
        BookingStatus.ARRIVED,
        BookingStatus.AWAITING_PAYMENT,
        BookingStatus.PAID,
    ],
}


def require_status(booking: Booking, *expected_statuses: BookingStatus) -> None:
    if booking.status not in expected_statuses:
        raise ConflictError(
            ErrorCode.BOOKING_STATUS_CONFLICT,
            f"Booking {booking.booking_number} has status '{booking.status}'; "
            f"expected one of: {', '.join(expected_statuses)}.",
        )


def set_status(booking: Booking, status: BookingStatus) -> None:
    """Move the locked `booking` to `status`. Repeating a transition changes nothing."""
    if booking.status is status:
        return
    require_status(booking, *PREVIOUS_STATUSES.get(status, []))
    record_status(booking, status)
    record_booking_change(booking)


def record_status(booking: Booking, status: BookingStatus) -> None:
    now = get_now()
    booking.timeline.append(BookingTransition(status=status, occurred_at=now))
    booking.status = status
    booking.status_changed_at = now
