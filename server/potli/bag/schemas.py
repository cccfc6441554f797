from uuid import UUID

from pydantic import BaseModel, Field

from potli.bag.service import RejectedItem
from potli.core.schemas import GridImage, ResponseModel

# Above the bag's limit, so that the additions that do not fit come back as `rejected_items`.
MAX_REQUEST_ITEMS = 100


class BagItemRequest(BaseModel):
    child_id: UUID
    piece_id: UUID


class BagRequest(BaseModel):
    version: int
    items: list[BagItemRequest] = Field(max_length=MAX_REQUEST_ITEMS)


class BagItemResponse(ResponseModel):
    child_id: UUID
    piece_id: UUID
    name: str
    size_code: str
    price_paise: int
    image: GridImage
    look_id: UUID
    look_title: str
    look_image: GridImage
    is_sold_out: bool


class BagResponse(ResponseModel):
    version: int
    max_items: int
    items: list[BagItemResponse]
    rejected_items: list[RejectedItem]
