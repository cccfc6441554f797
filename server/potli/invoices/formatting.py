"""Amounts and phone numbers as an Indian invoice prints them."""

import re

import phonenumbers

from potli.core.money import PAISE_PER_RUPEE

# Matches before the last three digits, and before each pair of digits that precedes them.
GROUP_BOUNDARY_PATTERN = re.compile(r"\B(?=(?:[0-9]{2})*[0-9]{3}$)")

WORDS_BELOW_TWENTY = (
    "Zero", "One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten", "Eleven",
    "Twelve", "Thirteen", "Fourteen", "Fifteen", "Sixteen", "Seventeen", "Eighteen", "Nineteen",
)  # fmt: skip
TENS_WORDS = {
    2: "Twenty", 3: "Thirty", 4: "Forty", 5: "Fifty",
    6: "Sixty", 7: "Seventy", 8: "Eighty", 9: "Ninety",
}  # fmt: skip
SCALE_WORDS = {10_000_000: "Crore", 100_000: "Lakh", 1000: "Thousand", 100: "Hundred"}


def format_amount(amount_paise: int) -> str:
    """Return rupees with Indian digit grouping: 12345650 gives "1,23,456.50"."""
    rupees, paise = divmod(amount_paise, PAISE_PER_RUPEE)
    return f"{GROUP_BOUNDARY_PATTERN.sub(',', str(rupees))}.{paise:02d}"


def format_amount_in_words(amount_paise: int) -> str:
    rupees, paise = divmod(amount_paise, PAISE_PER_RUPEE)
    paise_words = f" and Paise {spell_number(paise)}" if paise else ""
    return f"Rupees {spell_number(rupees)}{paise_words} Only"


def spell_number(number: int) -> str:
    for scale, scale_word in SCALE_WORDS.items():
        if number >= scale:
            count, remainder = divmod(number, scale)
            return append_remainder(f"{spell_number(count)} {scale_word}", remainder)
    if number < len(WORDS_BELOW_TWENTY):
        return WORDS_BELOW_TWENTY[number]
    tens, remainder = divmod(number, 10)
    return append_remainder(TENS_WORDS[tens], remainder)


def append_remainder(words: str, remainder: int) -> str:
    return f"{words} {spell_number(remainder)}" if remainder else words


def format_phone(phone: str) -> str:
    return phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.INTERNATIONAL
    )
