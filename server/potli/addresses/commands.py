from collections.abc import Sequence
from typing import Annotated

import click
from pydantic import BeforeValidator

from potli.addresses import service_areas
from potli.addresses.schemas import Pincode
from potli.bookings.cli_output import print_booking_section
from potli.bookings.operations import list_open_bookings_in_pincodes
from potli.core.cli import CommandGroup, format_active_status, print_line, print_table
from potli.core.cli_types import ValidatedType
from potli.core.database import db

PINCODE = ValidatedType(
    "pincode",
    # The shell splits a pasted list such as "560038, 560008" after each comma.
    Annotated[Pincode, BeforeValidator(lambda text: text.removesuffix(","))],
    "expected a 6-digit pincode such as 560038, with spaces between pincodes",
)

commands = CommandGroup("areas", help="Add, list and deactivate the pincodes that are served.")


@commands.command("add")
@click.argument("pincodes", type=PINCODE, nargs=-1, required=True)
def add_service_areas(pincodes: Sequence[str]) -> None:
    """Serve PINCODES, including any that were deactivated."""
    for pincode in pincodes:
        service_areas.add_service_area(pincode)
    db.session.commit()
    print_line(f"Now serving {', '.join(pincodes)}.")


@commands.command("list")
def list_service_areas() -> None:
    """List the service areas."""
    print_table(
        ["Pincode", "Status", "City"],
        (
            [area.pincode, format_active_status(area.active), area.city]
            for area in service_areas.list_service_areas()
        ),
    )


@commands.command("deactivate")
@click.argument("pincodes", type=PINCODE, nargs=-1, required=True)
def deactivate_service_areas(pincodes: Sequence[str]) -> None:
    """Stop serving PINCODES. Their bookings remain."""
    for pincode in pincodes:
        service_areas.deactivate_service_area(pincode)
    db.session.commit()
    print_line(f"No longer serving {', '.join(pincodes)}.")
    print_booking_section("These bookings remain:", list_open_bookings_in_pincodes(pincodes))
