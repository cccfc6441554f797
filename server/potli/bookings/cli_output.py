"""The table of bookings that several command groups print."""

from collections.abc import Sequence

from potli.bookings.models import Booking
from potli.core.cli import format_date, format_time_range, print_line, print_table
from potli.slots.models import Slot


def print_bookings(bookings: Sequence[Booking]) -> None:
    print_table(
        ["Number", "Slot", "Status", "Pieces", "Rider", "Pincode", "Phone", "Parent"],
        (
            [
                booking.booking_number,
                format_slot(booking.slot),
                format_status(booking),
                booking.item_count,
                booking.rider.name if booking.rider else "unassigned",
                booking.address["pincode"] if booking.address else None,
                booking.parent.phone,
                booking.parent.name,
            ]
            for booking in bookings
        ),
    )


def print_affected_bookings(heading: str, bookings: Sequence[Booking]) -> None:
    """Print `heading` and the table, or nothing if `bookings` is empty."""
    if bookings:
        print_line()
        print_line(heading)
        print_bookings(bookings)


def format_slot(slot: Slot) -> str:
    return f"{format_date(slot.date)} {format_time_range(slot.start, slot.end)}"


def format_status(booking: Booking) -> str:
    if booking.close_reason:
        return f"{booking.status} ({booking.close_reason})"
    return f"{booking.status} (overdue)" if booking.is_overdue else booking.status
