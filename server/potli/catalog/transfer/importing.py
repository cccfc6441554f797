"""Imports a catalogue file: parse, check, convert the images, compare, save."""

from collections.abc import Callable
from pathlib import Path

from sqlalchemy import Subquery, func, select

from potli.catalog.transfer.changes import CatalogChanges, compare_catalog
from potli.catalog.transfer.conflicts import find_conflicts, find_stock_conflicts
from potli.catalog.transfer.errors import CatalogImportError, InvalidRowsError
from potli.catalog.transfer.exporting import read_stored_rows
from potli.catalog.transfer.image_files import resolve_images
from potli.catalog.transfer.parsing import parse_file
from potli.catalog.transfer.saving import read_reserved_counts, save_changes
from potli.core.database import db
from potli.core.images import check_image, store_image


def import_catalog(
    path: Path,
    *,
    reserved_units: Subquery,
    images_directory: Path | None = None,
    update_stock: bool = False,
    dry_run: bool = False,
    report_progress: Callable[[str], None] = lambda message: None,
) -> CatalogChanges:
    """Upsert the looks and pieces in `path`, or raise `CatalogImportError`. The caller commits.

    `reserved_units` is `potli.bookings.reservations.RESERVED_UNITS`, which this package cannot
    import.
    """
    acquire_import_lock()
    report_progress(f"Reading {path.name}")
    rows, errors = parse_file(path, report_progress)
    stored_rows = {row.sku: row for row in read_stored_rows(reserved_units)}
    errors += find_conflicts(rows, stored_rows)
    if update_stock:
        errors += find_stock_conflicts(rows, read_reserved_counts(reserved_units))
    process_image = check_image if dry_run or errors else store_image
    errors += resolve_images(rows, images_directory, process_image, report_progress)
    if errors:
        raise InvalidRowsError(errors)

    changes = compare_catalog(rows, stored_rows, update_stock=update_stock)
    if not dry_run:
        report_progress("Saving")
        save_changes(changes, reserved_units)
    return changes


def acquire_import_lock() -> None:
    """Exclude other imports until the transaction ends, so that the checks stay valid."""
    lock_key = func.hashtext("catalog_import")
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise CatalogImportError("Another import is running; retry when it has finished.")
