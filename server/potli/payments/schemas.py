from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field, StrictBool

from potli.bookings.models import Booking
from potli.bookings.pricing import count_usable_coins, subtract_coins
from potli.bookings.schemas import BookingItemResponse
from potli.core.schemas import ResponseModel
from potli.invoices.models import Invoice
from potli.payments.models import AttemptStatus, PaymentRequest, PaymentRequestStatus


class PaymentRequestResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    booking_number: int
    rider_name: str | None
    status: PaymentRequestStatus
    expires_at: datetime
    items: list[BookingItemResponse] = Field(description="The kept pieces.")
    returned_count: int
    subtotal_paise: int
    discount_paise: int
    amount_paise: int
    usable_coins: int
    amount_with_coins_paise: int


class PayRequest(BaseModel):
    use_coins: StrictBool


class AttemptResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    payment_request_id: UUID
    gateway_order_id: str
    status: AttemptStatus
    use_coins: bool
    coins_used: int
    amount_paise: int
    captured_paise: int | None


class CheckoutResponse(AttemptResponse):
    checkout_url: str


class VerifiedAttemptResponse(AttemptResponse):
    is_in_progress: bool = Field(
        description="The parent has started paying and the gateway has no result yet."
    )


class AttemptListResponse(ResponseModel):
    items: list[AttemptResponse]


class ReceiptResponse(ResponseModel):
    booking_number: int
    invoice_id: UUID
    invoice_number: str
    paid_at: datetime
    items: list[BookingItemResponse] = Field(description="The kept pieces.")
    subtotal_paise: int
    discount_paise: int
    coins_used: int
    amount_paise: int


def build_payment_request_response(payment_request: PaymentRequest) -> PaymentRequestResponse:
    booking = payment_request.booking
    coin_balance = booking.parent.coins if payment_request.is_payable else 0
    usable_coins = count_usable_coins(payment_request.amount_paise, coin_balance)
    return PaymentRequestResponse(
        id=payment_request.id,
        booking_id=booking.id,
        booking_number=booking.booking_number,
        rider_name=booking.rider_name,
        status=payment_request.status,
        expires_at=payment_request.expires_at,
        items=[item for item in booking.items if item.id in payment_request.kept_item_ids],
        returned_count=booking.item_count - len(payment_request.kept_item_ids),
        subtotal_paise=payment_request.subtotal_paise,
        discount_paise=payment_request.discount_paise,
        amount_paise=payment_request.amount_paise,
        usable_coins=usable_coins,
        amount_with_coins_paise=subtract_coins(payment_request.amount_paise, usable_coins),
    )


def build_receipt_response(booking: Booking, invoice: Invoice) -> ReceiptResponse:
    return ReceiptResponse(
        booking_number=booking.booking_number,
        invoice_id=invoice.id,
        invoice_number=invoice.number,
        paid_at=invoice.issued_at,
        items=booking.kept_items,
        subtotal_paise=invoice.subtotal_paise,
        discount_paise=invoice.discount_paise,
        coins_used=invoice.coins_used,
        amount_paise=invoice.total_paise,
    )
