"""Types of command-line parameters. They accept values as people type them."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from typing import Annotated, Any

import click
from pydantic import AfterValidator, BeforeValidator, Field, TypeAdapter, ValidationError

from potli.core.clock import BUSINESS_TIME_ZONE, get_today
from potli.core.money import convert_to_rupees, parse_rupees
from potli.core.schemas import remove_spaces

MAX_DATABASE_INTEGER = 2**31 - 1

SEPARATOR_PATTERN = re.compile(r"[-/.,\s]+")
NUMBER_PREFIX_PATTERN = re.compile(r"^\s*(#|no\.?)", re.IGNORECASE)
AMBIGUOUS_TIME_PATTERN = re.compile(r"[1-9]([:.][0-9]{2})?")
DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
DATE_FORMATS = ("%Y-%m-%d", "%d-%m-%Y", "%d-%b-%Y", "%d-%B-%Y", "%a-%d-%b-%Y")
MONTH_FORMATS = ("%Y-%m", "%m-%Y", "%b-%Y", "%B-%Y")
TIME_FORMATS = ("%H:%M", "%H.%M", "%I%p", "%I:%M%p", "%I.%M%p")


class ValidatedType(click.ParamType[Any]):
    """Validates with a pydantic type, so that a command and the API share one rule.

    `error_message` replaces pydantic's, which quotes the regular expression of a pattern.
    """

    def __init__(self, name: str, annotation: Any, error_message: str | None = None) -> None:
        self.name = name
        self.adapter: TypeAdapter[Any] = TypeAdapter(annotation)
        self.error_message = error_message

    def convert(self, value: Any, param: click.Parameter | None, ctx: click.Context | None) -> Any:
        try:
            return self.adapter.validate_python(value)
        except ValidationError as error:
            cause = self.error_message or error.errors()[0]["msg"].removeprefix("Value error, ")
            self.fail(f"{value!r}: {cause}", param, ctx)


def parse_datetime(text: str, formats: Iterable[str], error_message: str) -> datetime:
    for datetime_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, datetime_format).replace(tzinfo=BUSINESS_TIME_ZONE)
    raise ValueError(error_message)


def normalize_date_text(text: str) -> str:
    return SEPARATOR_PATTERN.sub("-", text.strip().lower())


def parse_date(text: str) -> date:
    text = normalize_date_text(text)
    if text in DAY_OFFSETS:
        return get_today() + timedelta(days=DAY_OFFSETS[text])
    error_message = "expected a valid date such as 2027-01-26, 26/01/2027, '26 Jan 2027' or today"
    return parse_datetime(text, DATE_FORMATS, error_message).date()


def parse_month(text: str) -> date:
    """Return the first day of the month."""
    error_message = "expected a month such as 2027-01, 01/2027 or 'Jan 2027'"
    return parse_datetime(normalize_date_text(text), MONTH_FORMATS, error_message).date()


def parse_time(text: str) -> time:
    text = remove_spaces(text)
    if AMBIGUOUS_TIME_PATTERN.fullmatch(text):
        raise ValueError(f"expected {text}am or {text}pm")
    error_message = "expected a time such as 16:00, 4pm or 4:30pm"
    return parse_datetime(text, TIME_FORMATS, error_message).time()


def parse_positive_rupees(text: str) -> int:
    """Return the amount in paise."""
    amount_paise = parse_rupees(text)
    if not 0 < amount_paise <= MAX_DATABASE_INTEGER:
        raise ValueError(f"expected ₹0.01 to ₹{convert_to_rupees(MAX_DATABASE_INTEGER)}")
    return amount_paise


def check_not_past(value: date) -> date:
    if value < get_today():
        raise ValueError(f"{value:%d %B %Y} is in the past")
    return value


def check_not_future(value: date) -> date:
    if value > get_today():
        raise ValueError(f"{value:%d %B %Y} is in the future")
    return value


def remove_number_prefix(text: str) -> str:
    return NUMBER_PREFIX_PATTERN.sub("", text)


Date = Annotated[date, BeforeValidator(parse_date)]
Month = Annotated[date, BeforeValidator(parse_month), AfterValidator(check_not_future)]
SerialNumber = Annotated[
    int, Field(gt=0, le=MAX_DATABASE_INTEGER), BeforeValidator(remove_number_prefix)
]

DATE = ValidatedType("date", Date)
UPCOMING_DATE = ValidatedType("date", Annotated[Date, AfterValidator(check_not_past)])
MONTH = ValidatedType("month", Month)
TIME = ValidatedType("time", Annotated[time, BeforeValidator(parse_time)])
RUPEES = ValidatedType("rupees", Annotated[int, BeforeValidator(parse_positive_rupees)])
SERIAL_NUMBER = ValidatedType("number", SerialNumber)
