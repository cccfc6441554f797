"""Error handling and output of the operators' `flask` commands."""

import re
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, datetime, time
from typing import Any

import click
from flask.cli import AppGroup
from psycopg2.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from potli.core.clock import BUSINESS_TIME_ZONE
from potli.core.errors import ApiError
from potli.core.money import convert_to_rupees

# Control characters, line separators and bidirectional overrides let text rewrite a terminal.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]")


class CommandGroup(AppGroup):
    """Prints a service's refusal or an unusable database without a traceback; exits with 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
        except OperationalError as error:
            raise click.ClickException(f"Database error: {str(error.orig).strip()}") from error
        except ProgrammingError as error:
            if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
                raise
            raise click.ClickException(
                "The database schema is missing or out of date; run `flask db upgrade`."
            ) from error


def escape_unsafe_characters(text: str) -> str:
    return UNSAFE_CHARACTER_PATTERN.sub(
        lambda match: match[0].encode("unicode_escape").decode(), text
    )


def print_line(text: str = "") -> None:
    """Print `text` as one line. It may contain a user's text."""
    click.echo(escape_unsafe_characters(text))


def print_table(header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    body_rows = list(rows)
    print_columns([header, *body_rows])
    if not body_rows:
        click.echo("(none)")


def print_fields(values_by_label: Mapping[str, object]) -> None:
    print_columns(values_by_label.items())


def print_columns(rows: Iterable[Sequence[object]]) -> None:
    """Print aligned columns, with a hyphen for a cell that is None or empty."""
    lines = [[format_cell(cell) for cell in row] for row in rows]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        cells = (cell.ljust(width) for cell, width in zip(line, widths, strict=True))
        click.echo("  ".join(cells).rstrip())


def format_cell(cell: object) -> str:
    return "-" if cell in (None, "") else escape_unsafe_characters(str(cell))


def format_active_status(is_active: bool) -> str:
    return "active" if is_active else "inactive"


def format_date(business_date: date) -> str:
    return f"{business_date:%a %d %b %Y}"


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(BUSINESS_TIME_ZONE):%d %b %Y %H:%M}"


def format_time_range(start: time, end: time) -> str:
    return f"{start:%H:%M}-{end:%H:%M}"


def format_rupees(amount_paise: int) -> str:
    return f"₹{convert_to_rupees(amount_paise)}"
