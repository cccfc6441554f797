from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from potli.core.schemas import SINGLE_LINE, WITHOUT_SPACES, ResponseModel

Pincode = Annotated[str, Field(pattern=r"^[1-9][0-9]{5}$", max_length=6), WITHOUT_SPACES]
Landmark = Annotated[
    str, Field(max_length=120), SINGLE_LINE, AfterValidator(lambda landmark: landmark or None)
]


class AddressRequest(BaseModel):
    label: Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
    line1: Annotated[str, Field(min_length=1, max_length=160), SINGLE_LINE]
    area: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
    landmark: Landmark | None = None
    pincode: Pincode


class AddressSnapshotResponse(ResponseModel):
    label: str
    line1: str
    area: str
    landmark: str | None
    pincode: str


class AddressResponse(AddressSnapshotResponse):
    id: UUID
    is_serviceable: bool


class AddressListResponse(ResponseModel):
    items: list[AddressResponse]


class ServiceabilityQuery(BaseModel):
    pincode: Pincode


class ServiceabilityResponse(ResponseModel):
    is_serviceable: bool
