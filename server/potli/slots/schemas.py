import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, PlainSerializer

from potli.core.schemas import IsoDate, ResponseModel

# HH:MM:SS in the shop's time zone. OpenAPI's `time` format would require a UTC offset.
LocalTime = Annotated[dt.time, PlainSerializer(lambda value: value.isoformat(), str)]


class SlotQuery(BaseModel):
    date: IsoDate | None = None


class SlotTimeResponse(ResponseModel):
    id: UUID
    date: dt.date
    start: LocalTime
    end: LocalTime


class SlotResponse(SlotTimeResponse):
    is_full: bool


class SlotListResponse(ResponseModel):
    date: dt.date
    bookable_dates: list[dt.date]
    items: list[SlotResponse]
