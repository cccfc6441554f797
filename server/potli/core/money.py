"""Converts between rupees, as operators type and read them, and paise."""

import re
from decimal import Decimal

PAISE_PER_RUPEE = 100
# Digits with Indian (1,23,456), international (123,456) or no grouping.
GROUPED_DIGITS = r"(?:[0-9]{1,12}|[1-9][0-9]{0,2}(?:,[0-9]{2,3}){0,3},[0-9]{3})"
CURRENCY = r"(?:₹|rs\.?|inr)"
RUPEES_PATTERN = re.compile(
    rf"{CURRENCY}?\s*({GROUPED_DIGITS}(?:\.[0-9]{{1,2}})?)\s*(?:/-|{CURRENCY})?", re.IGNORECASE
)


def parse_rupees(text: str) -> int:
    """Return the paise of an amount such as `1299`, `₹1,299.50` or `Rs. 1299/-`."""
    match = RUPEES_PATTERN.fullmatch(text.strip())
    if not match:
        raise ValueError("expected rupees such as 1299 or ₹1,299.50, with at most two decimals")
    return convert_to_paise(Decimal(match[1].replace(",", "")))


def convert_to_paise(rupees: Decimal) -> int:
    return int(rupees * PAISE_PER_RUPEE)


def convert_to_rupees(paise: int) -> Decimal:
    """Return the amount with two decimals."""
    return Decimal(paise).scaleb(-2)
