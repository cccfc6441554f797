from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from potli.addresses.schemas import AddressSnapshotResponse
from potli.bookings.models import UNFINISHED_STATUSES, Booking, ItemOutcome
from potli.bookings.schemas import BookingBaseResponse, BookingItemResponse, TransitionResponse
from potli.core.clock import get_now
from potli.core.schemas import ResponseModel
from potli.payments.models import PaymentRequest, PaymentRequestStatus


class OutcomeRequest(BaseModel):
    outcome: Literal[ItemOutcome.KEPT, ItemOutcome.RETURNED]


class ContactResponse(ResponseModel):
    name: str
    phone: str
    address: AddressSnapshotResponse


class RiderPaymentRequestResponse(ResponseModel):
    id: UUID = Field(description="The whole content of the QR code.")
    short_code: str
    status: PaymentRequestStatus
    is_payable: bool
    discount_paise: int
    coins_used: int
    amount_paise: int
    expires_at: datetime


class RiderBookingSummaryResponse(BookingBaseResponse):
    contact: ContactResponse | None = Field(description="Null once the trial is finished.")


class RiderBookingResponse(RiderBookingSummaryResponse):
    items: list[BookingItemResponse] = Field(description="`child_name` is null with `contact`.")
    timeline: list[TransitionResponse]
    payment_request: RiderPaymentRequestResponse | None
    server_time: datetime = Field(description="The reference time for the QR code's countdown.")


class RiderBookingListResponse(ResponseModel):
    today: date
    items: list[RiderBookingSummaryResponse]


def build_summary_response(booking: Booking) -> RiderBookingSummaryResponse:
    parent = booking.parent
    contact = None
    if booking.status in UNFINISHED_STATUSES and parent.active:
        contact = ContactResponse(name=parent.name, phone=parent.phone, address=booking.address)
    return RiderBookingSummaryResponse(
        **dict(BookingBaseResponse.model_validate(booking)), contact=contact
    )


def build_detail_response(
    booking: Booking, payment_request: PaymentRequest | None
) -> RiderBookingResponse:
    summary = build_summary_response(booking)
    items = [BookingItemResponse.model_validate(item) for item in booking.items]
    if summary.contact is None:
        for item in items:
            item.child_name = None
    return RiderBookingResponse(
        **dict(summary),
        items=items,
        timeline=booking.timeline,
        payment_request=payment_request,
        server_time=get_now(),
    )
