from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from potli.addresses.schemas import AddressSnapshotResponse
from potli.core.schemas import GridImage, ResponseModel
from potli.rewards.models import Currency, RedemptionStatus, RewardReason


class RewardEntryResponse(ResponseModel):
    id: UUID
    currency: Currency
    delta: int
    reason: RewardReason
    created_at: datetime
    is_own_first_order: bool
    subject: str | None = Field(
        description="By `reason`: the friend's first name, the booking number or the gift's title. "
        "Null for the parent's own first order and for a friend whose account is deleted."
    )


class RewardsResponse(ResponseModel):
    coins: int
    gems: int
    items: list[RewardEntryResponse]
    next_cursor: UUID | None


class GiftResponse(ResponseModel):
    id: UUID
    title: str
    image: GridImage
    gem_cost: int
    is_sold_out: bool


class GiftListResponse(ResponseModel):
    items: list[GiftResponse]


class RedemptionRequest(BaseModel):
    address_id: UUID


class RedemptionResponse(ResponseModel):
    id: UUID
    gift: GiftResponse
    gem_cost: int
    address: AddressSnapshotResponse
    status: RedemptionStatus
    created_at: datetime


class RedemptionListResponse(ResponseModel):
    items: list[RedemptionResponse]
    next_cursor: UUID | None
