from functools import partial
from pathlib import Path

import click

from potli.bookings.reservations import RESERVED_UNITS
from potli.catalog.activation import set_look_active
from potli.catalog.transfer.changes import CatalogChanges, RowUpdate, TableChanges
from potli.catalog.transfer.exporting import export_catalog
from potli.catalog.transfer.importing import import_catalog
from potli.core.cli import CommandGroup, print_line
from potli.core.database import db

commands = CommandGroup("catalog", help="Import, export and hide looks and their pieces.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--images",
    "images_directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="The directory of the photos that FILE names. An exported file needs none.",
)
@click.option(
    "--update-stock",
    is_flag=True,
    help="Apply the stock column to existing SKUs, as the count on hand with reserved units.",
)
@click.option("--dry-run", is_flag=True, help="Check FILE and print the changes; write nothing.")
def import_file(
    file: Path, images_directory: Path | None, update_stock: bool, dry_run: bool
) -> None:
    """Add and update looks and pieces from a CSV or .xlsx FILE.

    If any row is invalid, nothing is imported.
    """
    changes = import_catalog(
        file,
        reserved_units=RESERVED_UNITS,
        images_directory=images_directory,
        update_stock=update_stock,
        dry_run=dry_run,
        report_progress=partial(click.echo, err=True),
    )
    db.session.commit()
    print_changes(changes)
    if dry_run:
        print_line("Dry run: nothing was written.")


@commands.command("export")
def export_file() -> None:
    """Print the catalogue as CSV in the import format, with the count on hand."""
    with click.open_file("-", "w", encoding="utf-8") as output:
        export_catalog(output, reserved_units=RESERVED_UNITS)


@commands.command("deactivate")
@click.argument("look_code")
def deactivate_look(look_code: str) -> None:
    """Hide a look from the app. Existing bookings keep its pieces."""
    look = set_look_active(look_code, active=False)
    db.session.commit()
    print_line(f"Deactivated {look.look_code} ({look.title}).")


@commands.command("activate")
@click.argument("look_code")
def activate_look(look_code: str) -> None:
    """Show a deactivated look in the app again."""
    look = set_look_active(look_code, active=True)
    db.session.commit()
    print_line(f"Activated {look.look_code} ({look.title}).")


def print_changes(changes: CatalogChanges) -> None:
    for update in changes.looks.updated:
        print_line(f"Look {update.row.look_code}: {format_update(update)}")
    for update in changes.pieces.updated:
        print_line(f"Piece {update.row.sku}: {format_update(update)}")
    print_line(f"Looks: {format_counts(changes.looks)}.")
    print_line(f"Pieces: {format_counts(changes.pieces)}.")
    if changes.ignored_stock_count:
        print_line(
            f"Stock counts that differ: {changes.ignored_stock_count:,}. "
            "Pass --update-stock to apply them."
        )


def format_update(update: RowUpdate) -> str:
    return ", ".join(
        f"{column} '{getattr(update.stored_row, column)}' -> '{getattr(update.row, column)}'"
        for column in update.columns
    )


def format_counts(changes: TableChanges) -> str:
    return (
        f"{len(changes.added):,} added, {len(changes.updated):,} updated, "
        f"{changes.unchanged_count:,} unchanged"
    )
