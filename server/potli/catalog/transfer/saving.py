"""Writes the changes of an import to the database."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Subquery,
    Text,
    any_,
    cast,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from potli.catalog.models import Look, Piece
from potli.catalog.transfer.changes import CatalogChanges, RowUpdate, TableChanges
from potli.catalog.transfer.columns import CatalogRow
from potli.catalog.transfer.conflicts import find_stock_conflicts
from potli.catalog.transfer.errors import InvalidRowsError
from potli.core.database import Entity, db

BATCH_SIZE = 1000

# `active` is absent, so that an import does not reactivate a look.
UPDATED_LOOK_FIELDS = (
    "title",
    "occasion_id",
    "gender",
    "age_min_months",
    "age_max_months",
    "images",
)
# `rename_pieces` writes the name and the size. An upsert that lists a column of a unique
# constraint locks FOR UPDATE, which conflicts with the locks that foreign keys take.
UPDATED_PIECE_FIELDS = ("fabric", "image", "hsn_code", "price_paise", "stock")


def save_changes(changes: CatalogChanges, reserved_units: Subquery) -> None:
    look_ids = save_looks(changes.looks)
    added_pieces = (build_piece_values(row, look_ids, row.stock) for row in changes.pieces.added)
    upsert_rows(Piece, added_pieces, "sku", UPDATED_PIECE_FIELDS)
    # Existing pieces come last, because bookings wait for their locks until the commit.
    update_pieces(changes.pieces.updated, look_ids, reserved_units)


def save_looks(changes: TableChanges) -> dict[str, UUID]:
    """Return the id of every look by `look_code`."""
    rows = [*changes.added, *(row_update.row for row_update in changes.updated)]
    upsert_rows(Look, map(build_look_values, rows), "look_code", UPDATED_LOOK_FIELDS)
    return {look.look_code: look.id for look in db.session.execute(select(Look.look_code, Look.id))}


def update_pieces(
    updates: list[RowUpdate], look_ids: dict[str, UUID], reserved_units: Subquery
) -> None:
    rows = [row for _, row, _ in updates]
    available_counts = lock_available_counts(rows)

    # A booking can commit while the import waits for a lock, so reservations are read after it.
    reserved_counts = read_reserved_counts(reserved_units)
    recounted_rows = [row for _, row, columns in updates if "stock" in columns]
    if errors := find_stock_conflicts(recounted_rows, reserved_counts):
        raise InvalidRowsError(errors)
    for row in recounted_rows:
        available_counts[row.sku] = row.stock - reserved_counts.get(row.sku, 0)

    rename_pieces([row for _, row, columns in updates if {"piece_name", "size"} & set(columns)])
    pieces = (build_piece_values(row, look_ids, available_counts[row.sku]) for row in rows)
    upsert_rows(Piece, pieces, "sku", UPDATED_PIECE_FIELDS)


def lock_available_counts(rows: list[CatalogRow]) -> dict[str, int]:
    """Lock the pieces as `lock_rows` does, without loading them, and return their stock by SKU."""
    pieces = db.session.execute(
        select(Piece.sku, Piece.stock)
        .where(build_sku_filter(rows))
        .order_by(Piece.id)
        .with_for_update(key_share=True)
    )
    return {piece.sku: piece.stock for piece in pieces}


def read_reserved_counts(reserved_units: Subquery) -> dict[str, int]:
    pieces = db.session.execute(
        select(Piece.sku, reserved_units.c.unit_count).where(reserved_units.c.piece_id == Piece.id)
    )
    return {piece.sku: piece.unit_count for piece in pieces}


def rename_pieces(rows: list[CatalogRow]) -> None:
    # The unique constraint is checked row by row, so two pieces can only swap their names or
    # sizes through temporary names.
    connection = db.session.connection()
    connection.execute(
        update(Piece).where(build_sku_filter(rows)).values(name=cast(Piece.id, Text))
    )
    new_values = (
        func.unnest(
            build_text_array(row.sku for row in rows),
            build_text_array(row.piece_name for row in rows),
            build_text_array(row.size for row in rows),
        )
        .table_valued("sku", "name", "size_code")
        .render_derived()
    )
    connection.execute(
        update(Piece)
        .where(Piece.sku == new_values.c.sku)
        .values(name=new_values.c.name, size_code=new_values.c.size_code)
    )


def build_sku_filter(rows: list[CatalogRow]) -> ColumnElement[bool]:
    return Piece.sku == any_(build_text_array(row.sku for row in rows))


def build_text_array(texts: Iterable[str]) -> ColumnElement[Sequence[str]]:
    return literal(list(texts), ARRAY(Text))


def upsert_rows(
    model: type[Entity],
    rows: Iterator[dict[str, object]],
    key_field: str,
    updated_fields: Iterable[str],
) -> None:
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=[key_field], set_={name: statement.excluded[name] for name in updated_fields}
    )
    while batch := list(islice(rows, BATCH_SIZE)):
        db.session.connection().execute(statement, batch)


def build_look_values(row: CatalogRow) -> dict[str, object]:
    return {
        "look_code": row.look_code,
        "title": row.look_title,
        "occasion_id": row.occasion,
        "gender": row.gender,
        "age_min_months": row.age_min_months,
        "age_max_months": row.age_max_months,
        "images": [row.look_image],
    }


def build_piece_values(row: CatalogRow, look_ids: dict[str, UUID], stock: int) -> dict[str, object]:
    return {
        "look_id": look_ids[row.look_code],
        "sku": row.sku,
        "name": row.piece_name,
        "size_code": row.size,
        "fabric": row.fabric,
        "image": row.piece_image,
        "hsn_code": row.hsn_code,
        "price_paise": int(row.price_rupees * 100),
        "stock": stock,
    }
