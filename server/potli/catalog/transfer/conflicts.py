"""Finds rows that contradict themselves, each other or the stored catalogue."""

from collections.abc import Iterator

from potli.catalog.transfer.columns import LOOK_COLUMNS, CatalogRow
from potli.catalog.transfer.errors import CellError, build_error
from potli.children.sizes import is_shoe_size


def find_conflicts(rows: list[CatalogRow], stored_rows: dict[str, CatalogRow]) -> list[CellError]:
    skus = {row.sku for row in rows}
    retained_rows = [row for sku, row in stored_rows.items() if sku not in skus]
    return [
        *find_look_conflicts(rows),
        *find_sku_conflicts(rows, stored_rows),
        *find_garment_conflicts(rows, retained_rows),
    ]


def find_look_conflicts(rows: list[CatalogRow]) -> Iterator[CellError]:
    first_rows: dict[str, CatalogRow] = {}
    for row in rows:
        if row.age_min_months > row.age_max_months:
            reason = f"expected at most age_max_months ({row.age_max_months})"
            yield build_error(row, "age_min_months", reason)
        first_row = first_rows.setdefault(row.look_code, row)
        for column in LOOK_COLUMNS:
            expected = getattr(first_row, column)
            if getattr(row, column) != expected:
                reason = f"row {first_row.row_number} has '{expected}' for look {row.look_code}"
                yield build_error(row, column, reason)


def find_sku_conflicts(
    rows: list[CatalogRow], stored_rows: dict[str, CatalogRow]
) -> Iterator[CellError]:
    first_rows: dict[str, CatalogRow] = {}
    for row in rows:
        first_row = first_rows.setdefault(row.sku, row)
        stored_row = stored_rows.get(row.sku)
        if first_row is not row:
            yield build_error(row, "sku", f"row {first_row.row_number} has the same SKU")
        elif stored_row and stored_row.look_code != row.look_code:
            yield build_error(row, "sku", f"the SKU belongs to look {stored_row.look_code}")


def find_garment_conflicts(
    rows: list[CatalogRow], retained_rows: list[CatalogRow]
) -> Iterator[CellError]:
    """`retained_rows` are the stored pieces that the file does not mention."""
    garments = {(row.look_code, row.piece_name): row for row in retained_rows}
    sizes = {(row.look_code, row.piece_name, row.size): row for row in retained_rows}
    for row in rows:
        same_size = sizes.setdefault((row.look_code, row.piece_name, row.size), row)
        if same_size.sku != row.sku:
            reason = f"{describe_row(same_size)} already has this size of '{row.piece_name}'"
            yield build_error(row, "size", reason)
        same_garment = garments.setdefault((row.look_code, row.piece_name), row)
        if is_shoe_size(same_garment.size) != is_shoe_size(row.size):
            reason = (
                f"'{row.piece_name}' cannot mix shoe and clothing sizes, "
                f"and {describe_row(same_garment)} has {same_garment.size}"
            )
            yield build_error(row, "size", reason)


def find_stock_conflicts(
    rows: list[CatalogRow], reserved_counts: dict[str, int]
) -> list[CellError]:
    return [
        build_error(row, "stock", f"expected at least the {reserved_count} that bookings reserve")
        for row in rows
        if row.stock < (reserved_count := reserved_counts.get(row.sku, 0))
    ]


def describe_row(row: CatalogRow) -> str:
    return f"row {row.row_number}" if row.row_number else f"the stored SKU {row.sku}"
