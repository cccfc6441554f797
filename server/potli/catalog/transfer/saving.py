"""Writes the changes of an import to the database."""

from uuid import uuid4

from sqlalchemy import ARRAY, Subquery, Text, any_, literal, select

from potli.catalog.models import Look, Piece
from potli.catalog.transfer.bulk_writes import insert_rows, update_rows
from potli.catalog.transfer.changes import CatalogChanges, RowUpdate
from potli.catalog.transfer.columns import CatalogRow
from potli.catalog.transfer.conflicts import find_stock_conflicts
from potli.catalog.transfer.errors import InvalidRowsError
from potli.core.database import db
from potli.core.money import convert_to_paise


def save_changes(changes: CatalogChanges, reserved_units: Subquery) -> None:
    insert_rows(Look, map(build_look_values, changes.looks.added))
    update_rows(Look, "look_code", (build_look_values(row) for _, row, _ in changes.looks.updated))
    insert_pieces(changes.pieces.added)
    # Existing pieces come last, because bookings wait for their locks until the commit.
    update_pieces(changes.pieces.updated, reserved_units)


def insert_pieces(rows: list[CatalogRow]) -> None:
    looks = db.session.execute(select(Look.look_code, Look.id))
    look_ids = {look.look_code: look.id for look in looks}
    insert_rows(
        Piece,
        (build_piece_values(row, row.stock) | {"look_id": look_ids[row.look_code]} for row in rows),
    )


def update_pieces(updates: list[RowUpdate], reserved_units: Subquery) -> None:
    rows = [row for _, row, _ in updates]
    available_counts = lock_available_counts([row.sku for row in rows])

    # A booking can commit while the import waits for a lock, so reservations are read after it.
    reserved_counts = read_reserved_counts(reserved_units)
    recounted_rows = [row for _, row, columns in updates if "stock" in columns]
    if errors := find_stock_conflicts(recounted_rows, reserved_counts):
        raise InvalidRowsError(errors)
    for row in recounted_rows:
        available_counts[row.sku] = row.stock - reserved_counts.get(row.sku, 0)

    # The unique constraint is checked row by row, so two pieces can only swap their names or
    # sizes through temporary names.
    renamed_rows = (row for _, row, columns in updates if {"piece_name", "size"} & set(columns))
    update_rows(Piece, "sku", ({"sku": row.sku, "name": uuid4().hex} for row in renamed_rows))
    update_rows(Piece, "sku", (build_piece_values(row, available_counts[row.sku]) for row in rows))


def lock_available_counts(skus: list[str]) -> dict[str, int]:
    """Lock the pieces as `lock_rows` does, without loading them, and return their stock by SKU."""
    pieces = db.session.execute(
        select(Piece.sku, Piece.stock)
        .where(Piece.sku == any_(literal(skus, ARRAY(Text))))
        .order_by(Piece.id)
        .with_for_update(key_share=True)
    )
    return {piece.sku: piece.stock for piece in pieces}


def read_reserved_counts(reserved_units: Subquery) -> dict[str, int]:
    pieces = db.session.execute(
        select(Piece.sku, reserved_units.c.unit_count).where(reserved_units.c.piece_id == Piece.id)
    )
    return {piece.sku: piece.unit_count for piece in pieces}


def build_look_values(row: CatalogRow) -> dict[str, object]:
    """`active` is absent, so that an import does not reactivate a look."""
    return {
        "look_code": row.look_code,
        "title": row.look_title,
        "occasion_id": row.occasion,
        "gender": row.gender,
        "age_min_months": row.age_min_months,
        "age_max_months": row.age_max_months,
        "images": [row.look_image],
    }


def build_piece_values(row: CatalogRow, available_count: int) -> dict[str, object]:
    return {
        "sku": row.sku,
        "name": row.piece_name,
        "size_code": row.size,
        "fabric": row.fabric,
        "image": row.piece_image,
        "hsn_code": row.hsn_code,
        "price_paise": convert_to_paise(row.price_rupees),
        "stock": available_count,
    }
