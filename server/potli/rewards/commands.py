from pathlib import Path
from typing import Annotated
from uuid import UUID

import click
from pydantic import Field

from potli.accounts.formatting import format_contact
from potli.addresses.formatting import format_address
from potli.core.cli import (
    CommandGroup,
    format_active_status,
    format_instant,
    print_line,
    print_table,
)
from potli.core.cli_types import ValidatedType
from potli.core.database import db
from potli.core.images import store_image
from potli.core.schemas import SINGLE_LINE
from potli.rewards import inventory

MAX_GEM_COST = 100_000
MAX_STOCK = 100_000

GIFT_TITLE = ValidatedType("title", Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE])

commands = CommandGroup("gifts", help="Set the gifts that gems buy, and record deliveries.")


@commands.command("set")
@click.argument("title", type=GIFT_TITLE)
@click.option(
    "--gem-cost", type=click.IntRange(1, MAX_GEM_COST), metavar="COUNT", help="The price in gems."
)
@click.option(
    "--stock",
    "on_hand_count",
    type=click.IntRange(0, MAX_STOCK),
    metavar="COUNT",
    help="The count on hand, including units that are redeemed but not delivered.",
)
@click.option(
    "--image",
    "image_path",
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    help="A photo of the gift.",
)
def set_gift(
    title: str, gem_cost: int | None, on_hand_count: int | None, image_path: Path | None
) -> None:
    """Create a gift, or change and reactivate one.

    A new gift needs all three options. An existing one keeps the values that are not given.
    """
    image_key = store_image(image_path) if image_path else None
    gift = inventory.set_gift(
        title, gem_cost=gem_cost, on_hand_count=on_hand_count, image_key=image_key
    )
    db.session.commit()
    print_line(f"Gift '{gift.title}' is active: gem cost {gift.gem_cost}, {gift.stock} available.")


@commands.command("list")
def list_gifts() -> None:
    """List the gifts and their stock."""
    pending_counts = inventory.count_pending_redemptions_by_gift()
    print_table(
        ["Title", "Status", "Gem cost", "Available", "To deliver"],
        (
            [
                gift.title,
                format_active_status(gift.active),
                gift.gem_cost,
                gift.stock,
                pending_counts[gift.id],
            ]
            for gift in inventory.list_gifts()
        ),
    )


@commands.command("deactivate")
@click.argument("title", type=GIFT_TITLE)
def deactivate_gift(title: str) -> None:
    """Stop offering a gift. Its redemptions remain."""
    gift = inventory.deactivate_gift(title)
    db.session.commit()
    print_line(f"Gift '{gift.title}' is no longer offered.")


@commands.command("redemptions")
def list_redemptions() -> None:
    """List the redemptions to deliver, oldest first."""
    print_table(
        ["Redemption id", "Redeemed", "Gift", "Parent", "Address"],
        (
            [
                redemption.id,
                format_instant(redemption.created_at),
                redemption.gift.title,
                format_contact(parent),
                format_address(redemption.address),
            ]
            for redemption, parent in inventory.list_pending_redemptions()
        ),
    )


@commands.command("mark-delivered")
@click.argument("redemption_id", type=click.UUID)
def mark_redemption_delivered(redemption_id: UUID) -> None:
    """Record that a redeemed gift was delivered."""
    redemption = inventory.mark_redemption_delivered(redemption_id)
    db.session.commit()
    print_line(f"Redemption {redemption_id} of '{redemption.gift.title}' is delivered.")
