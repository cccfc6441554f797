"""Reads the stored catalogue in the format of a catalogue file."""

from collections.abc import Iterator
from typing import IO

from sqlalchemy import Subquery, func, select

from potli.catalog.models import Look, Piece
from potli.catalog.transfer.columns import COLUMNS, IMAGE_COLUMNS, CatalogRow
from potli.catalog.transfer.image_files import get_exported_file_name
from potli.core.database import db
from potli.core.money import convert_to_rupees
from potli.core.spreadsheets import write_csv


def export_catalog(output: IO[str], *, reserved_units: Subquery) -> None:
    """Write every piece as CSV, including those of inactive looks."""
    write_csv(output, COLUMNS, map(list_cells, read_stored_rows(reserved_units)))


def list_cells(row: CatalogRow) -> list[object]:
    cells = {column: getattr(row, column) for column in COLUMNS}
    for column in IMAGE_COLUMNS:
        cells[column] = get_exported_file_name(cells[column])
    return list(cells.values())


def read_stored_rows(reserved_units: Subquery) -> Iterator[CatalogRow]:
    """`reserved_units` has the columns `piece_id` and `unit_count`."""
    statement = (
        select(
            Look.look_code,
            Look.title.label("look_title"),
            Look.occasion_id.label("occasion"),
            Look.gender,
            Look.age_min_months,
            Look.age_max_months,
            Look.images[0].label("look_image"),
            Piece.name.label("piece_name"),
            Piece.fabric,
            Piece.image.label("piece_image"),
            Piece.sku,
            Piece.size_code.label("size"),
            Piece.price_paise,
            (Piece.stock + func.coalesce(reserved_units.c.unit_count, 0)).label("stock"),
            Piece.hsn_code,
        )
        .join_from(Piece, Look)
        .outerjoin(reserved_units, reserved_units.c.piece_id == Piece.id)
        .order_by(Look.look_code, Piece.sku)
        .execution_options(yield_per=5000)
    )
    for stored_row in db.session.execute(statement):
        values = stored_row._asdict()
        price_rupees = convert_to_rupees(values.pop("price_paise"))
        yield CatalogRow(**values, price_rupees=price_rupees)
