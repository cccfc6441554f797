"""The reasons for which an import is refused."""

from collections.abc import Iterable
from typing import NamedTuple

from potli.catalog.transfer.columns import CatalogRow
from potli.core.errors import ErrorCode, UnprocessableError

MAX_PRINTED_VALUE_LENGTH = 80


class CellError(NamedTuple):
    row_number: int
    column: str
    value: object
    reason: str

    def __str__(self) -> str:
        text = str(self.value)
        if len(text) > MAX_PRINTED_VALUE_LENGTH:
            text = f"{text[:MAX_PRINTED_VALUE_LENGTH]}..."
        return f"Row {self.row_number}, column {self.column}, value {text!r}: {self.reason}."


class CatalogImportError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Nothing was imported. {message}")


class InvalidRowsError(CatalogImportError):
    def __init__(self, cell_errors: Iterable[CellError]) -> None:
        self.cell_errors = sorted(cell_errors, key=lambda error: error.row_number)
        row_count = len({error.row_number for error in self.cell_errors})
        super().__init__("\n".join([f"Invalid rows: {row_count:,}", *map(str, self.cell_errors)]))


def build_error(row: CatalogRow, column: str, reason: str) -> CellError:
    return CellError(row.row_number, column, getattr(row, column), reason)
