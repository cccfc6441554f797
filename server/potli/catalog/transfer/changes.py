"""Compares the rows of a file with the stored catalogue."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple

from potli.catalog.transfer.columns import LOOK_COLUMNS, PIECE_COLUMNS, CatalogRow


class RowUpdate(NamedTuple):
    stored_row: CatalogRow
    row: CatalogRow
    columns: list[str]


@dataclass
class TableChanges:
    added: list[CatalogRow] = field(default_factory=list)
    updated: list[RowUpdate] = field(default_factory=list)
    unchanged_count: int = 0


@dataclass(frozen=True)
class CatalogChanges:
    looks: TableChanges
    pieces: TableChanges
    # The number of SKUs whose count differs in the file and is not applied.
    ignored_stock_count: int


def compare_catalog(
    rows: list[CatalogRow], stored_rows: dict[str, CatalogRow], *, update_stock: bool
) -> CatalogChanges:
    piece_columns = (*PIECE_COLUMNS, "stock") if update_stock else PIECE_COLUMNS
    differing_stock_count = sum(
        row.sku in stored_rows and row.stock != stored_rows[row.sku].stock for row in rows
    )
    return CatalogChanges(
        looks=compare_rows(rows, stored_rows.values(), "look_code", LOOK_COLUMNS),
        pieces=compare_rows(rows, stored_rows.values(), "sku", piece_columns),
        ignored_stock_count=0 if update_stock else differing_stock_count,
    )


def compare_rows(
    rows: Iterable[CatalogRow],
    stored_rows: Iterable[CatalogRow],
    key_column: str,
    columns: tuple[str, ...],
) -> TableChanges:
    rows_by_key = {getattr(row, key_column): row for row in rows}
    stored_rows_by_key = {getattr(row, key_column): row for row in stored_rows}
    changes = TableChanges()
    for key, row in rows_by_key.items():
        stored_row = stored_rows_by_key.get(key)
        if stored_row is None:
            changes.added.append(row)
            continue
        changed_columns = [
            column for column in columns if getattr(row, column) != getattr(stored_row, column)
        ]
        if changed_columns:
            changes.updated.append(RowUpdate(stored_row, row, changed_columns))
        else:
            changes.unchanged_count += 1
    return changes
