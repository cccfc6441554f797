"""Writes CSV in which text stays text when a spreadsheet opens it."""

import csv
import re
from collections.abc import Iterable
from typing import IO

BYTE_ORDER_MARK = "\ufeff"
TEXT_PREFIX = "'"

FORMULA_PATTERN = re.compile(r"\s*[=+@-]|[\t\r\n]")
MONTH_NAME = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
NUMBER_OR_DATE_PATTERN = re.compile(rf"(?=.*[0-9])([0-9.,:/%+ -]|(?<=[0-9])e|{MONTH_NAME})+", re.I)
# Excel saves a longer integer in scientific notation.
LOSSLESS_INTEGER_PATTERN = re.compile(r"0|[1-9][0-9]{0,10}")


def write_csv(output: IO[str], header: Iterable[str], rows: Iterable[Iterable[object]]) -> None:
    """Write `rows`, escaping each `str`. Pass a number or a date as its own type."""
    # Without the mark, Excel does not read the file as UTF-8.
    output.write(BYTE_ORDER_MARK)
    writer = csv.writer(output)
    writer.writerow(header)
    for row in rows:
        writer.writerow(escape_text(cell) if isinstance(cell, str) else cell for cell in row)


def escape_text(text: str) -> str:
    return TEXT_PREFIX + text if needs_escaping(text) else text


def unescape_text(text: str) -> str:
    """Reverse `escape_text`."""
    return text[1:] if text.startswith(TEXT_PREFIX) and needs_escaping(text) else text


def needs_escaping(text: str) -> bool:
    """Return whether a spreadsheet would evaluate `text`, or alter it as a number or a date."""
    # Text that only looks escaped is escaped again, so that `unescape_text` restores it.
    text = text.lstrip(TEXT_PREFIX)
    if LOSSLESS_INTEGER_PATTERN.fullmatch(text):
        return False
    return bool(FORMULA_PATTERN.match(text) or NUMBER_OR_DATE_PATTERN.fullmatch(text))
