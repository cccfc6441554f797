"""Base classes and field types that the request and response models share."""

import re
import unicodedata
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, PlainSerializer

from potli.core.media import ImageSize, get_image_url

ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# Zero-width spaces and direction marks, which come with pasted text. The joiners U+200C and U+200D
# are not listed, because they are part of the spelling in Indian scripts.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


def remove_invisible_characters(text: str) -> str:
    return INVISIBLE_CHARACTER_PATTERN.sub("", text)


def normalize_text(value: object) -> str:
    if not isinstance(value, str) or CONTROL_CHARACTER_PATTERN.search(value):
        raise ValueError("expected a string without control characters")
    return unicodedata.normalize("NFC", remove_invisible_characters(value)).strip()


def normalize_line(value: object) -> str:
    return " ".join(normalize_text(value).split())


def remove_spaces(value: object) -> str:
    return "".join(normalize_text(value).split())


def check_iso_date(value: object) -> object:
    # pydantic also reads a number as a Unix timestamp.
    if not ISO_DATE_PATTERN.fullmatch(str(value)):
        raise ValueError("expected a date in the format YYYY-MM-DD")
    return value


MULTILINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)
WITHOUT_SPACES = BeforeValidator(remove_spaces)

IsoDate = Annotated[date, BeforeValidator(check_iso_date)]
IdempotencyKey = Annotated[str, Field(pattern=r"^[!-~]{1,100}$")]
ShortText = Annotated[str, Field(max_length=64), SINGLE_LINE]

# These fields hold an image key and are serialized as the URL path of one size.
GridImage = Annotated[str, PlainSerializer(lambda key: get_image_url(key, ImageSize.GRID), str)]
DetailImage = Annotated[str, PlainSerializer(lambda key: get_image_url(key, ImageSize.DETAIL), str)]


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class PageQuery(BaseModel):
    cursor: UUID | None = None


class IdempotencyHeaders(BaseModel):
    idempotency_key: IdempotencyKey = Field(alias="Idempotency-Key")


class OptionalIdempotencyHeaders(BaseModel):
    idempotency_key: IdempotencyKey | None = Field(None, alias="Idempotency-Key")
