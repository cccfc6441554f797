from datetime import date
from typing import Annotated

import click
from pydantic import BeforeValidator, Field

from potli.core.cli import (
    CommandGroup,
    format_active_status,
    format_date,
    format_rupees,
    print_line,
    print_table,
)
from potli.core.cli_types import RUPEES, UPCOMING_DATE, ValidatedType
from potli.core.database import db
from potli.offers import management
from potli.offers.models import OfferKind
from potli.offers.service import list_active_offers, normalize_offer_code

OFFER_CODE = ValidatedType(
    "code",
    # The app sends the code as a segment of a URL path.
    Annotated[str, Field(pattern=r"^[A-Z0-9-]{1,20}$"), BeforeValidator(normalize_offer_code)],
    "expected at most 20 letters, digits and hyphens",
)
PERCENT = ValidatedType(
    "percent",
    Annotated[int, Field(ge=1, le=100), BeforeValidator(lambda text: text.removesuffix("%"))],
    "expected a whole number from 1 to 100",
)

commands = CommandGroup("offers", help="Set, list and end offers.")


@commands.command("set")
@click.argument("code", type=OFFER_CODE)
@click.option(
    "--kind",
    type=click.Choice(OfferKind, case_sensitive=False),
    required=True,
    help="party_booking needs a partywear or birthday piece in the bag; delivery has no condition.",
)
@click.option("--percent", type=PERCENT, required=True, help="The discount on the kept pieces.")
@click.option(
    "--max-off", "max_off_paise", type=RUPEES, required=True, help="The maximum discount."
)
@click.option("--valid-to", type=UPCOMING_DATE, required=True, help="The last day to book with it.")
def set_offer(code: str, kind: OfferKind, percent: int, max_off_paise: int, valid_to: date) -> None:
    """Create an offer, or replace its terms.

    Every parent sees the offer on the Home screen. Existing bookings keep their terms.
    """
    management.set_offer(
        code, kind=kind, percent=percent, max_off_paise=max_off_paise, valid_to=valid_to
    )
    db.session.commit()
    print_line(
        f"Offer {code} ({kind}) takes {percent}% off, up to {format_rupees(max_off_paise)}, "
        f"until the end of {format_date(valid_to)}."
    )


@commands.command("list")
def list_offers() -> None:
    """List the offers, including those that have ended."""
    active_offers = list_active_offers()
    print_table(
        ["Code", "Status", "Kind", "Percent", "Max off", "Valid to"],
        (
            [
                offer.code,
                format_active_status(offer in active_offers),
                offer.kind,
                offer.percent,
                format_rupees(offer.max_off_paise),
                format_date(offer.valid_to),
            ]
            for offer in management.list_offers()
        ),
    )


@commands.command("end")
@click.argument("code", type=OFFER_CODE)
def end_offer(code: str) -> None:
    """End an offer now. Existing bookings keep their discount."""
    management.end_offer(code)
    db.session.commit()
    print_line(f"Offer {code} has ended.")
