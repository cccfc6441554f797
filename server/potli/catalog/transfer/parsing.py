"""Turns the cells of a catalogue file into rows."""

import re
from collections.abc import Callable
from datetime import date, time, timedelta
from functools import lru_cache
from pathlib import Path
from typing import Any

from potli.catalog.transfer.columns import COLUMN_PARSERS, COLUMNS, DATE_REASON, CatalogRow
from potli.catalog.transfer.errors import CatalogImportError, CellError
from potli.catalog.transfer.sheets import Cells, find_column, read_sheet
from potli.core.spreadsheets import unescape_text

PROGRESS_INTERVAL_ROWS = 10_000
DATE_TYPES = (date, time, timedelta)
# Such as #N/A, #REF!, #DIV/0! and #NAME?.
FORMULA_ERROR_PATTERN = re.compile(r"#N/A|#[A-Z/0]+[!?]")


def parse_file(
    path: Path, report_progress: Callable[[str], None]
) -> tuple[list[CatalogRow], list[CellError]]:
    """Return the valid rows, and the errors of all other rows."""
    sheet = read_sheet(path)
    _, header_cells = next(sheet)
    header = parse_header(header_cells)

    rows: list[CatalogRow] = []
    errors: list[CellError] = []
    for row_number, cells in sheet:
        if row_number % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(f"Reading row {row_number:,}")
        if not any(map(format_cell, cells)):
            continue
        values, row_errors = parse_cells(row_number, cells, header)
        errors += row_errors
        if not row_errors:
            rows.append(CatalogRow(**values, row_number=row_number))
    if not rows and not errors:
        raise CatalogImportError("The file has no rows below its header.")
    return rows, errors


def parse_header(cells: Cells) -> list[str | None]:
    """Return the column at each index, or None where the column is not one of `COLUMNS`."""
    header = [find_column(cell) for cell in cells]
    if missing_columns := [column for column in COLUMNS if column not in header]:
        raise CatalogImportError(f"The header lacks these columns: {', '.join(missing_columns)}.")
    if repeated_columns := [column for column in COLUMNS if header.count(column) > 1]:
        raise CatalogImportError(
            f"The header repeats these columns: {', '.join(repeated_columns)}."
        )
    return header


def parse_cells(
    row_number: int, cells: Cells, header: list[str | None]
) -> tuple[dict[str, Any], list[CellError]]:
    values = {}
    errors = []
    for index, column in enumerate(header):
        if column is None:
            continue
        cell = cells[index] if index < len(cells) else None
        try:
            values[column] = parse_cell(column, cell)
        except ValueError as error:
            errors.append(CellError(row_number, column, format_cell(cell), str(error)))

    for index in range(len(header), len(cells)):
        if text := format_cell(cells[index]):
            reason = "the column has no header; in CSV, quote a value that contains the delimiter"
            errors.append(CellError(row_number, str(index + 1), text, reason))
    return values, errors


def parse_cell(column: str, cell: object) -> object:
    if isinstance(cell, DATE_TYPES):
        raise ValueError(DATE_REASON)
    return parse_cell_text(column, format_cell(cell))


# Most cells repeat a nearby row, so the cache saves time and lets rows share their values.
@lru_cache(maxsize=4096)
def parse_cell_text(column: str, cell_text: str) -> object:
    text = unescape_text(cell_text)
    if not text:
        raise ValueError("expected a value")
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise ValueError("the cell's formula failed")
    return COLUMN_PARSERS[column](text)


def format_cell(cell: object) -> str:
    if isinstance(cell, float):
        # Spreadsheets show 15 significant digits, which hides binary rounding errors.
        return f"{cell:.15g}"
    return "" if cell is None else str(cell).strip()
