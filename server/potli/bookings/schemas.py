from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from potli.addresses.schemas import AddressSnapshotResponse
from potli.bookings.models import BookingStatus, CloseReason, ItemOutcome
from potli.core.schemas import GridImage, ResponseModel, ShortText
from potli.slots.schemas import SlotTimeResponse


class BookingRequest(BaseModel):
    address_id: UUID
    slot_id: UUID
    bag_version: int
    offer_code: ShortText | None = None


class RescheduleRequest(BaseModel):
    slot_id: UUID


class BookingItemResponse(ResponseModel):
    id: UUID
    piece_id: UUID
    child_id: UUID | None
    child_name: str | None
    name: str
    size_code: str
    image: GridImage
    price_paise: int
    outcome: ItemOutcome


class TransitionResponse(ResponseModel):
    status: BookingStatus
    occurred_at: datetime


class BookingBaseResponse(ResponseModel):
    id: UUID
    booking_number: int
    revision: int = Field(description="An event with a greater one means this copy is outdated.")
    status: BookingStatus
    close_reason: CloseReason | None
    is_open: bool
    is_overdue: bool
    slot: SlotTimeResponse
    item_count: int
    kept_count: int
    paid_amount_paise: int | None


class BookingSummaryResponse(BookingBaseResponse):
    rider_name: str | None
    images: list[GridImage]


class BookingResponse(BookingSummaryResponse):
    address: AddressSnapshotResponse
    items: list[BookingItemResponse]
    timeline: list[TransitionResponse]
    offer_code: str | None
    kept_subtotal_paise: int
    discount_paise: int


class BookingListResponse(ResponseModel):
    items: list[BookingSummaryResponse]
    next_cursor: UUID | None
