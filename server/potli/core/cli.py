"""Error handling and output of the operators' `flask` commands."""

import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime, time
from typing import Any

import click
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError

from potli.core.clock import BUSINESS_TIME_ZONE
from potli.core.errors import ApiError

# Control characters, line separators and bidirectional overrides let text rewrite a terminal.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]")


class CommandGroup(AppGroup):
    """Prints a service's refusal or a database outage without a traceback, with exit status 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
        except OperationalError as error:
            raise click.ClickException(f"Database error: {str(error.orig).strip()}") from error


def escape_unsafe_characters(text: str) -> str:
    return UNSAFE_CHARACTER_PATTERN.sub(
        lambda match: match[0].encode("unicode_escape").decode(), text
    )


def print_line(text: str = "") -> None:
    """Print `text` as one line. It may contain a user's text."""
    click.echo(escape_unsafe_characters(text))


def print_table(header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Print aligned columns, with a hyphen for a cell that is None or empty."""
    lines = [header, *([format_cell(cell) for cell in row] for row in rows)]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        cells = (cell.ljust(width) for cell, width in zip(line, widths, strict=True))
        click.echo("  ".join(cells).rstrip())
    if len(lines) == 1:
        click.echo("(none)")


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
