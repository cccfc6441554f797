import click

from potli.accounts.cli_types import PHONE, PROFILE_NAME
from potli.accounts.formatting import format_contact
from potli.bookings.cli_output import print_booking_section
from potli.bookings.operations import count_open_bookings_by_rider
from potli.core.cli import CommandGroup, format_active_status, print_line, print_table
from potli.core.database import db
from potli.riders import roster

commands = CommandGroup("riders", help="Add, list and deactivate riders.")


@commands.command("add")
@click.argument("phone", type=PHONE)
@click.argument("name", type=PROFILE_NAME)
def add_rider(phone: str, name: str) -> None:
    """Add a rider, who signs in to the app with PHONE.

    Adding an existing rider renames and reactivates them.
    """
    rider = roster.add_rider(phone, name)
    db.session.commit()
    print_line(f"{format_contact(rider)} is an active rider.")


@commands.command("list")
def list_riders() -> None:
    """List the riders and their number of open bookings."""
    booking_counts = count_open_bookings_by_rider()
    print_table(
        ["Phone", "Status", "Open bookings", "Name"],
        (
            [rider.phone, format_active_status(rider.active), booking_counts[rider.id], rider.name]
            for rider in roster.list_riders()
        ),
    )


@commands.command("deactivate")
@click.argument("phone", type=PHONE)
def deactivate_rider(phone: str) -> None:
    """Sign a rider out and reassign their open bookings.

    If no rider is active, the bookings are assigned within a minute of adding one.
    """
    rider = roster.lock_rider(phone)
    bookings = roster.deactivate_rider(rider)
    db.session.commit()
    print_line(f"Deactivated {format_contact(rider)}.")
    print_booking_section("Their open bookings are now assigned as follows:", bookings)
