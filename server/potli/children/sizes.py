"""Clothing and shoe sizes, and the age that selects a clothing size."""

from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from potli.core.clock import get_today

SHOE_SIZE_PREFIX = "EU"


@dataclass(frozen=True)
class ClothingSize:
    code: str
    min_age_months: int
    max_height_cm: int


@dataclass(frozen=True)
class ShoeSize:
    code: str
    foot_length_cm: float


CLOTHING_SIZES = [
    ClothingSize("0-3M", 0, 62),
    ClothingSize("3-6M", 3, 68),
    ClothingSize("6-12M", 6, 80),
    ClothingSize("12-18M", 12, 86),
    ClothingSize("18-24M", 18, 92),
    *(ClothingSize(f"{age}-{age + 1}Y", age * 12, 98 + (age - 2) * 6) for age in range(2, 13)),
]
SHOE_SIZES = [
    ShoeSize(f"{SHOE_SIZE_PREFIX}{size}", round((size - 1.5) / 1.5, 1)) for size in range(16, 39)
]
CLOTHING_SIZE_CODES = [size.code for size in CLOTHING_SIZES]
SHOE_SIZE_CODES = [size.code for size in SHOE_SIZES]


def calculate_age_months(dob: date) -> int:
    """Return the completed months between `dob` and today."""
    age = relativedelta(get_today(), dob)
    return age.years * 12 + age.months


def get_size_for_age(age_months: int) -> str:
    return next(size.code for size in reversed(CLOTHING_SIZES) if size.min_age_months <= age_months)


def is_shoe_size(size_code: str) -> bool:
    return size_code.startswith(SHOE_SIZE_PREFIX)


def find_adjacent_size(size_code: str, offset: int) -> str | None:
    """Return the next larger (`offset` 1) or smaller (`offset` -1) size, if there is one."""
    size_codes = SHOE_SIZE_CODES if is_shoe_size(size_code) else CLOTHING_SIZE_CODES
    index = size_codes.index(size_code) + offset
    return size_codes[index] if 0 <= index < len(size_codes) else None
