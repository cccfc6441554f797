from datetime import date

import click

from potli.accounts.cli_types import PHONE
from potli.accounts.formatting import format_contact
from potli.bookings import cli_output, operations, service
from potli.bookings.models import BookingStatus
from potli.bookings.transitions import require_status
from potli.core.cli import CommandGroup, print_line
from potli.core.cli_types import DATE, SERIAL_NUMBER
from potli.core.clock import get_today
from potli.core.database import db
from potli.riders import roster
from potli.riders.service import close_trial

commands = CommandGroup("bookings", help="List, show, reassign, cancel and close bookings.")


@commands.command("list")
@click.argument("slot_date", type=DATE, default="today", metavar="[DATE]")
def list_bookings(slot_date: date) -> None:
    """List the bookings of DATE, by default today.

    Today's list also has the bookings of earlier days that are still open.
    """
    cli_output.print_bookings(operations.list_bookings_on_date(slot_date))
    if slot_date == get_today():
        cli_output.print_booking_section(
            "Still open from earlier days:", operations.list_open_bookings_before_date(slot_date)
        )


@commands.command("show")
@click.argument("number", type=SERIAL_NUMBER)
def show_booking(number: int) -> None:
    """Show a booking with the SKUs to pack."""
    booking = operations.get_booking_by_number(number)
    cli_output.print_booking_details(booking)
    print_line()
    cli_output.print_booking_items(booking)


@commands.command("reassign")
@click.argument("number", type=SERIAL_NUMBER)
@click.argument("rider_phone", type=PHONE)
def reassign_booking(number: int, rider_phone: str) -> None:
    """Assign a booking to another rider."""
    rider = roster.lock_rider(rider_phone)
    roster.reassign_booking(number, rider)
    db.session.commit()
    print_line(f"Booking {number} is assigned to {format_contact(rider)}.")


@commands.command("cancel")
@click.argument("number", type=SERIAL_NUMBER)
def cancel_booking(number: int) -> None:
    """Cancel a booking whose rider has not left.

    Its pieces go back into stock and into the parent's bag. After the rider has left, use `close`.
    """
    booking = operations.get_booking_by_number(number)
    # For a deleted account, the service would report the inactive profile instead of the status.
    require_status(booking, BookingStatus.BOOKED)
    service.cancel_booking(booking.id, parent_id=booking.parent_id)
    db.session.commit()
    print_line(f"Cancelled booking {number} of {format_contact(booking.parent)}.")


@commands.command("close")
@click.argument("number", type=SERIAL_NUMBER)
def close_booking(number: int) -> None:
    """Close a trial in place of its rider.

    Every piece that is not paid for goes back into stock. Before the rider has left, use `cancel`.
    """
    booking = operations.get_booking_by_number(number)
    close_trial(booking)
    db.session.commit()
    if booking.status is BookingStatus.PAID:
        raise click.ClickException(
            f"Booking {number} was not closed: the gateway has just confirmed its payment, so the "
            "kept pieces are sold. Run the command again to close it as completed."
        )
    print_line(f"Booking {number} is {cli_output.format_status(booking)}.")
    print_line()
    cli_output.print_booking_items(booking)
