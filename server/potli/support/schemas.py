from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from potli.core.schemas import MULTILINE, ResponseModel
from potli.support.models import HelpMessageStatus

MessageText = Annotated[str, Field(min_length=1, max_length=2000), MULTILINE]


class ShopResponse(ResponseModel):
    city_name: str
    support_email: str
    referral_coins: int
    referral_gems: int


class HelpMessageRequest(BaseModel):
    body: MessageText
    booking_id: UUID | None = None


class HelpMessageResponse(ResponseModel):
    id: UUID
    body: str
    booking_number: int | None
    status: HelpMessageStatus
    reply_text: str | None
    created_at: datetime


class HelpMessageListResponse(ResponseModel):
    items: list[HelpMessageResponse]
    next_cursor: UUID | None
