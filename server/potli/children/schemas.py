from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from pydantic_core import PydanticCustomError

from potli.children.models import Gender
from potli.children.sizes import (
    CLOTHING_SIZE_CODES,
    SHOE_SIZE_CODES,
    ClothingSize,
    ShoeSize,
    calculate_age_months,
)
from potli.core.clock import get_today
from potli.core.schemas import SINGLE_LINE, IsoDate, ResponseModel

ADULT_AGE_MONTHS = 18 * 12


def check_dob(dob: date) -> date:
    if dob > get_today():
        raise PydanticCustomError("dob_in_future", "expected a date that is not after today")
    if calculate_age_months(dob) >= ADULT_AGE_MONTHS:
        raise PydanticCustomError("dob_too_old", "expected a date within the last 18 years")
    return dob


DateOfBirth = Annotated[IsoDate, AfterValidator(check_dob)]


class ChildRequest(BaseModel):
    name: Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
    dob: DateOfBirth
    gender: Gender
    size_code: Annotated[str, Field(pattern=f"^({'|'.join(CLOTHING_SIZE_CODES)})$")]
    shoe_size: Annotated[str, Field(pattern=f"^({'|'.join(SHOE_SIZE_CODES)})$")] | None = None


class ChildResponse(ResponseModel):
    id: UUID
    name: str
    dob: date
    age_months: int
    gender: Gender
    size_code: str
    shoe_size: str | None


class ChildListResponse(ResponseModel):
    items: list[ChildResponse]


class SizesResponse(ResponseModel):
    clothing: list[ClothingSize]
    shoes: list[ShoeSize]


class SizeForAgeQuery(BaseModel):
    dob: DateOfBirth


class SizeForAgeResponse(ResponseModel):
    age_months: int
    size_code: str
