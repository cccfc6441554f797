"""Codes that people read aloud and type: 8 characters of Crockford's base32."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SHORT_CODE_LENGTH = 8
AMBIGUOUS_LETTERS = str.maketrans("OIL", "011")


def generate_short_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(SHORT_CODE_LENGTH))


def normalize_short_code(text: str) -> str:
    """Ignore case and separators, and read O as 0 and I or L as 1."""
    return re.sub(r"[^0-9A-Z]", "", text.upper()).translate(AMBIGUOUS_LETTERS)
