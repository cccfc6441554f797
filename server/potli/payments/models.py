from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.bookings.models import Booking
from potli.core.clock import get_now
from potli.core.database import TimestampedEntity
from potli.core.short_codes import generate_short_code


class PaymentRequestStatus(StrEnum):
    OPEN = auto()
    PAID = auto()
    FAILED = auto()
    EXPIRED = auto()


class AttemptStatus(StrEnum):
    PENDING = auto()
    FAILED = auto()
    CANCELLED = auto()
    SUCCEEDED = auto()
    REFUND_DUE = auto()
    REFUNDED = auto()
    REFUND_FAILED = auto()


PAYABLE_STATUSES = (PaymentRequestStatus.OPEN, PaymentRequestStatus.FAILED)
# No capture is recorded for these attempts, and the gateway can still report one.
UNSETTLED_STATUSES = (AttemptStatus.PENDING, AttemptStatus.FAILED, AttemptStatus.CANCELLED)


class PaymentRequest(TimestampedEntity):
    """What the rider's QR code stands for: the kept pieces and their price.

    `amount_paise` is the subtotal less the discount. Settlement copies `amount_paise`,
    `coins_used` and `gateway_order_id` from the attempt.
    """

    __tablename__ = "payment_requests"
    __table_args__ = (
        Index(
            "uq_payment_requests_payable_per_booking",
            "booking_id",
            unique=True,
            postgresql_where=text("status IN ('open', 'failed')"),
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    short_code: Mapped[str] = mapped_column(unique=True, default=generate_short_code)
    kept_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    subtotal_paise: Mapped[int]
    discount_paise: Mapped[int]
    amount_paise: Mapped[int]
    coins_used: Mapped[int] = mapped_column(default=0)
    gateway_order_id: Mapped[str | None]
    status: Mapped[PaymentRequestStatus] = mapped_column(default=PaymentRequestStatus.OPEN)
    expires_at: Mapped[datetime]

    booking: Mapped[Booking] = relationship()

    @property
    def is_payable(self) -> bool:
        return self.status in PAYABLE_STATUSES and get_now() < self.expires_at


class PaymentAttempt(TimestampedEntity):
    """One checkout at the gateway. `gateway_order_id` is `id` as a string."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        CheckConstraint("amount_paise >= 100", name="amount_at_least_one_rupee"),
        Index(
            "uq_payment_attempts_pending_per_booking",
            "booking_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "status", "created_at"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    payment_request_id: Mapped[UUID] = mapped_column(ForeignKey("payment_requests.id"))
    use_coins: Mapped[bool]
    coins_used: Mapped[int]
    amount_paise: Mapped[int]
    gateway_order_id: Mapped[str] = mapped_column(unique=True)
    # NULL until the gateway has created the payment.
    checkout_url: Mapped[str | None]
    captured_paise: Mapped[int | None]
    status: Mapped[AttemptStatus] = mapped_column(default=AttemptStatus.PENDING)

    booking: Mapped[Booking] = relationship()
    payment_request: Mapped[PaymentRequest] = relationship()
