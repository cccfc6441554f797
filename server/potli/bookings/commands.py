import click

from potli.accounts.cli_types import PHONE
from potli.core.cli import CommandGroup, print_line
from potli.core.cli_types import SERIAL_NUMBER
from potli.core.database import db
from potli.riders import roster

commands = CommandGroup("bookings", help="List, show, reassign, cancel and close bookings.")


@commands.command("reassign")
@click.argument("number", type=SERIAL_NUMBER)
@click.argument("rider_phone", type=PHONE)
def reassign_booking(number: int, rider_phone: str) -> None:
    """Assign a booking to another rider."""
    rider = roster.lock_rider(rider_phone)
    roster.reassign_booking(number, rider)
    db.session.commit()
    print_line(f"Booking {number} is assigned to {rider.name} ({rider_phone}).")
