"""Reads the cells of a CSV or .xlsx file, from its header row on."""

import csv
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from itertools import islice
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook

from potli.catalog.transfer.columns import COLUMNS, normalize_name
from potli.catalog.transfer.errors import CatalogImportError

MAX_ROWS = 300_000
MAX_FILE_MEBIBYTES = 100
MAX_UNPACKED_MEBIBYTES = 400
MAX_HEADER_ROW_NUMBER = 20
# A header with missing columns must still be recognized, so that they can be named.
MIN_HEADER_COLUMNS = 3

COLUMNS_BY_NAME = {normalize_name(column): column for column in COLUMNS}
NO_HEADER_MESSAGE = (
    f"The first {MAX_HEADER_ROW_NUMBER} rows have no header; expected {', '.join(COLUMNS)}."
)
# openpyxl has no exception of its own for a corrupt file.
CORRUPT_WORKBOOK_ERRORS = (
    BadZipFile,
    LookupError,
    OSError,
    ParseError,
    TypeError,
    ValueError,
    zlib.error,
)

Cells = Sequence[object]
NumberedRows = Iterator[tuple[int, Cells]]


def read_sheet(path: Path) -> NumberedRows:
    """Yield the header and each row below it, with the row number that a spreadsheet shows."""
    if path.stat().st_size > MAX_FILE_MEBIBYTES * 2**20:
        raise CatalogImportError(f"The file is larger than {MAX_FILE_MEBIBYTES} MiB.")
    return read_workbook(path) if path.suffix.lower() == ".xlsx" else read_csv(path)


def read_csv(path: Path) -> NumberedRows:
    for delimiter in ",;\t":
        # With the wrong delimiter, valid quoting looks invalid.
        first_rows = read_csv_rows(path, delimiter, strict=False)
        if header_row_number := find_header_row_number(first_rows):
            check_row_count(sum(1 for _ in read_csv_rows(path, delimiter)) - header_row_number)
            return number_rows(read_csv_rows(path, delimiter), header_row_number)
    raise CatalogImportError(NO_HEADER_MESSAGE)


def read_csv_rows(path: Path, delimiter: str, *, strict: bool = True) -> Iterator[Cells]:
    """Unless `strict`, an unclosed quote takes the following rows as the text of one cell."""
    with path.open(encoding="utf-8-sig", newline="") as file:
        row_number = 1
        try:
            for row in csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=strict):
                yield row
                row_number += 1
        except UnicodeDecodeError as error:
            message = "The file is not UTF-8 text; save it as 'CSV UTF-8' or as .xlsx."
            raise CatalogImportError(message) from error
        except csv.Error as error:
            message = f"Row {row_number} is not valid CSV; check its quotes ({error})."
            raise CatalogImportError(message) from error


def read_workbook(path: Path) -> NumberedRows:
    try:
        check_unpacked_size(path)
        with closing(load_workbook(path, read_only=True, data_only=True)) as workbook:
            yield from read_catalog_worksheet(workbook.worksheets)
    except CORRUPT_WORKBOOK_ERRORS as error:
        message = f"The file is corrupt, has a password or is not an .xlsx workbook ({error})."
        raise CatalogImportError(message) from error


def read_catalog_worksheet(worksheets: Iterable[Any]) -> NumberedRows:
    rows_by_title = {}
    for worksheet in worksheets:
        declared_row_count = worksheet.max_row or 0
        # Some programs declare too small a range, and openpyxl drops the cells outside it.
        worksheet.reset_dimensions()
        if header_row_number := find_header_row_number(worksheet.values):
            check_row_count(declared_row_count - header_row_number)
            rows_by_title[worksheet.title] = number_rows(worksheet.values, header_row_number)
    if not rows_by_title:
        raise CatalogImportError(NO_HEADER_MESSAGE)
    if len(rows_by_title) > 1:
        titles = ", ".join(map(repr, rows_by_title))
        raise CatalogImportError(f"The sheets {titles} each have a catalogue header; expected one.")
    (rows,) = rows_by_title.values()
    return rows


def find_column(header_cell: object) -> str | None:
    return COLUMNS_BY_NAME.get(normalize_name(str(header_cell)))


def find_header_row_number(rows: Iterable[Cells]) -> int | None:
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        if sum(1 for cell in cells if find_column(cell)) >= MIN_HEADER_COLUMNS:
            return row_number
    return None


def number_rows(rows: Iterable[Cells], header_row_number: int) -> NumberedRows:
    for row_number, cells in enumerate(rows, start=1):
        check_row_count(row_number - header_row_number)
        if row_number >= header_row_number:
            yield row_number, cells


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROWS:
        raise CatalogImportError(
            f"The file has more than {MAX_ROWS:,} rows below the header, counting empty ones."
        )


def check_unpacked_size(path: Path) -> None:
    with ZipFile(path) as archive:
        unpacked_size = sum(member.file_size for member in archive.infolist())
    if unpacked_size > MAX_UNPACKED_MEBIBYTES * 2**20:
        raise CatalogImportError(f"The file unpacks to more than {MAX_UNPACKED_MEBIBYTES} MiB.")
