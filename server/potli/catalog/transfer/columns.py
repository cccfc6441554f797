"""The columns of a catalogue file. Each parser raises `ValueError` with the reason."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from functools import partial

from potli.catalog.models import LookGender, OccasionId
from potli.children.sizes import CLOTHING_SIZE_CODES, SHOE_SIZE_CODES
from potli.core.money import GROUPED_DIGITS, convert_to_rupees, parse_rupees
from potli.core.schemas import CONTROL_CHARACTER_PATTERN, normalize_line, remove_spaces
from potli.core.spreadsheets import MONTH_NAME

MAX_CODE_LENGTH = 64
MAX_TEXT_LENGTH = 120
MAX_AGE_MONTHS = 216
MAX_STOCK = 100_000
# The total of a full bag, in paise, must fit a 32-bit column.
MAX_PRICE_RUPEES = 1_000_000

DATE_REASON = "the spreadsheet turned it into a date; format the column as text and retype it"

INTEGER_PATTERN = re.compile(rf"({GROUPED_DIGITS})(?:\.00?)?")
DATE_PATTERN = re.compile(
    rf"[0-9]+([-/.][0-9]+){{2}}|[0-9]+[- ]{MONTH_NAME}|{MONTH_NAME}\w*[- ][0-9]", re.I
)
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+")
HSN_CODE_PATTERN = re.compile(r"([0-9]{2}){2,4}")


@dataclass(slots=True)
class CatalogRow:
    """One piece and its look. The image fields hold file names until they are resolved to keys."""

    look_code: str
    look_title: str
    occasion: OccasionId
    gender: LookGender
    age_min_months: int
    age_max_months: int
    look_image: str
    piece_name: str
    fabric: str
    piece_image: str
    sku: str
    size: str
    price_rupees: Decimal
    # The count on hand: available plus reserved units.
    stock: int
    hsn_code: str
    # 0 for a row that was read from the database.
    row_number: int = 0


def parse_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    line = normalize_line(text)
    if len(line) > max_length:
        raise ValueError(f"expected at most {max_length} characters")
    return line


def parse_code(text: str) -> str:
    code = parse_text(text.upper(), MAX_CODE_LENGTH)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(code):
        raise ValueError("the spreadsheet rounded it; format the column as text and retype it")
    return code


def normalize_name(text: str) -> str:
    """Return the form in which `Going out`, `going-out` and `going_out` are equal."""
    return re.sub(r"[\W_]", "", text.lower())


def parse_choice(text: str, choices: type[StrEnum]) -> StrEnum:
    for choice in choices:
        if normalize_name(choice) == normalize_name(text):
            return choice
    raise ValueError(f"expected one of {', '.join(choices)}")


def parse_integer(text: str, maximum: int) -> int:
    match = INTEGER_PATTERN.fullmatch(text)
    if not match or (number := int(match[1].replace(",", ""))) > maximum:
        raise ValueError(f"expected a whole number from 0 to {maximum:,}")
    return number


def parse_price(text: str) -> Decimal:
    price = convert_to_rupees(parse_rupees(text))
    if not 1 <= price <= MAX_PRICE_RUPEES:
        raise ValueError(f"expected a price from 1 to {MAX_PRICE_RUPEES:,} rupees")
    return price


def parse_size(text: str) -> str:
    size = remove_spaces(text).upper()
    size = re.sub(r"[\u2010-\u2015]|TO", "-", size)
    size = re.sub(r"(?<=Y)(EA)?RS?$|(?<=M)ONTHS?$", "", size)
    if size in CLOTHING_SIZE_CODES or size in SHOE_SIZE_CODES:
        return size
    if DATE_PATTERN.match(text):
        raise ValueError(DATE_REASON)
    raise ValueError(
        f"expected one of {', '.join(CLOTHING_SIZE_CODES)}, "
        f"or {SHOE_SIZE_CODES[0]} to {SHOE_SIZE_CODES[-1]}"
    )


def parse_hsn_code(text: str) -> str:
    hsn_code = remove_spaces(text).removesuffix(".0")
    if not HSN_CODE_PATTERN.fullmatch(hsn_code):
        raise ValueError("expected 4, 6 or 8 digits")
    return hsn_code


def parse_file_name(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("expected a file name without control characters")
    return text.replace("\\", "/")


COLUMN_PARSERS: dict[str, Callable[[str], object]] = {
    "look_code": parse_code,
    "look_title": parse_text,
    "occasion": partial(parse_choice, choices=OccasionId),
    "gender": partial(parse_choice, choices=LookGender),
    "age_min_months": partial(parse_integer, maximum=MAX_AGE_MONTHS),
    "age_max_months": partial(parse_integer, maximum=MAX_AGE_MONTHS),
    "look_image": parse_file_name,
    "piece_name": parse_text,
    "fabric": parse_text,
    "piece_image": parse_file_name,
    "sku": parse_code,
    "size": parse_size,
    "price_rupees": parse_price,
    "stock": partial(parse_integer, maximum=MAX_STOCK),
    "hsn_code": parse_hsn_code,
}
COLUMNS = tuple(COLUMN_PARSERS)
LOOK_COLUMNS = (
    "look_title",
    "occasion",
    "gender",
    "age_min_months",
    "age_max_months",
    "look_image",
)
PIECE_COLUMNS = ("piece_name", "fabric", "piece_image", "size", "price_rupees", "hsn_code")
IMAGE_COLUMNS = ("look_image", "piece_image")
