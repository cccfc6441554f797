"""Bookings as the operators' commands print them."""

from collections.abc import Sequence

from potli.accounts.formatting import format_contact
from potli.addresses.formatting import format_address
from potli.bookings.models import Booking
from potli.bookings.operations import get_skus_by_piece_id
from potli.core.cli import (
    format_date,
    format_instant,
    format_rupees,
    format_time_range,
    print_fields,
    print_line,
    print_table,
)
from potli.slots.models import Slot


def print_bookings(bookings: Sequence[Booking]) -> None:
    print_table(
        ["Number", "Slot", "Status", "Pieces", "Rider", "Pincode", "Parent"],
        (
            [
                booking.booking_number,
                format_slot(booking.slot),
                format_status(booking),
                booking.item_count,
                booking.rider.name if booking.rider else "unassigned",
                booking.address["pincode"] if booking.address else None,
                format_contact(booking.parent),
            ]
            for booking in bookings
        ),
    )


def print_booking_section(heading: str, bookings: Sequence[Booking]) -> None:
    """Print `heading` and the table, or nothing if `bookings` is empty."""
    if bookings:
        print_line()
        print_line(heading)
        print_bookings(bookings)


def print_booking_details(booking: Booking) -> None:
    print_fields(
        {
            "Booking": booking.booking_number,
            "Status": format_status(booking),
            "Since": format_instant(booking.status_changed_at),
            "Slot": format_slot(booking.slot),
            "Rider": format_contact(booking.rider) if booking.rider else "unassigned",
            "Parent": format_contact(booking.parent),
            "Address": format_address(booking.address) if booking.address else None,
            "Offer": booking.offer_code,
            "Paid": format_rupees(booking.paid_amount_paise) if booking.paid_amount_paise else None,
        }
    )


def print_booking_items(booking: Booking) -> None:
    skus = get_skus_by_piece_id(booking)
    print_table(
        ["SKU", "Size", "Piece", "Price", "Outcome", "Child"],
        (
            [
                skus[item.piece_id],
                item.size_code,
                item.name,
                format_rupees(item.price_paise),
                item.outcome,
                item.child_name,
            ]
            for item in booking.items
        ),
    )


def format_slot(slot: Slot) -> str:
    return f"{format_date(slot.date)} {format_time_range(slot.start, slot.end)}"


def format_status(booking: Booking) -> str:
    if booking.close_reason:
        return f"{booking.status} ({booking.close_reason})"
    return f"{booking.status} (overdue)" if booking.is_overdue else booking.status
