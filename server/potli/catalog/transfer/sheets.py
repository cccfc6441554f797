"""Reads the cells of a CSV or .xlsx file, from its header row on."""

import csv
import re
import zlib
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineWorkbook

from potli.catalog.transfer.columns import COLUMNS, normalize_name
from potli.catalog.transfer.errors import CatalogImportError

MAX_ROWS = 300_000
MAX_FILE_MEBIBYTES = 100
MAX_UNPACKED_MEBIBYTES = 400
MAX_HEADER_ROW_NUMBER = 20
# A header with missing columns must still be recognized, so that they can be named.
MIN_HEADER_COLUMNS = 3
# The start tag of a cell that has content and is right of column AZ or below row 399,999.
OUT_OF_RANGE_CELL_PATTERN = re.compile(
    rb'<c r="((?:[B-Z]|[A-Z]{2})[A-Z][0-9]+|[A-Z]+(?:[4-9]|[0-9]{2})[0-9]{5})"[^>/]*>'
)

COLUMNS_BY_NAME = {normalize_name(column): column for column in COLUMNS}
NO_HEADER_MESSAGE = (
    f"The first {MAX_HEADER_ROW_NUMBER} rows have no header; expected {', '.join(COLUMNS)}."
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
        with ZipFile(path) as archive:
            check_unpacked_size(archive)
            check_cell_range(archive)
        with CalamineWorkbook.from_path(path) as workbook:
            rows_by_sheet_name = dict(find_catalog_sheets(workbook))
    except (BadZipFile, CalamineError, zlib.error) as error:
        message = f"The file is corrupt, has a password or is not an .xlsx workbook ({error})."
        raise CatalogImportError(message) from error
    if not rows_by_sheet_name:
        raise CatalogImportError(NO_HEADER_MESSAGE)
    if len(rows_by_sheet_name) > 1:
        names = ", ".join(map(repr, rows_by_sheet_name))
        raise CatalogImportError(f"The sheets {names} each have a catalogue header; expected one.")
    (rows,) = rows_by_sheet_name.values()
    return rows


def find_catalog_sheets(workbook: CalamineWorkbook) -> Iterator[tuple[str, NumberedRows]]:
    for name in workbook.sheet_names:
        sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
        if sheet.end and (header_row_number := find_header_row_number(sheet.iter_rows())):
            last_row_index, _ = sheet.end
            check_row_count(last_row_index + 1 - header_row_number)
            yield name, number_rows(sheet.iter_rows(preserve_errors=True), header_row_number)


def find_column(header_cell: object) -> str | None:
    return COLUMNS_BY_NAME.get(normalize_name(str(header_cell)))


def find_header_row_number(rows: Iterable[Cells]) -> int | None:
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        if sum(1 for cell in cells if find_column(cell)) >= MIN_HEADER_COLUMNS:
            return row_number
    return None


def number_rows(rows: Iterable[Cells], header_row_number: int) -> NumberedRows:
    return islice(enumerate(rows, start=1), header_row_number - 1, None)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROWS:
        raise CatalogImportError(
            f"The file has more than {MAX_ROWS:,} rows below the header, counting empty ones."
        )


def check_unpacked_size(archive: ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_MEBIBYTES * 2**20:
        raise CatalogImportError(f"The file unpacks to more than {MAX_UNPACKED_MEBIBYTES} MiB.")


def check_cell_range(archive: ZipFile) -> None:
    """calamine allocates every cell up to the last value, so one stray value can cost gigabytes."""
    for name in archive.namelist():
        if "worksheets/" in name and (
            match := OUT_OF_RANGE_CELL_PATTERN.search(archive.read(name))
        ):
            raise CatalogImportError(
                f"Cell {match[1].decode()} is outside the range A1:AZ399999; delete its content."
            )
