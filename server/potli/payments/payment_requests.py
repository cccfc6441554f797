"""The payment requests behind the rider's QR code. The booking's lock guards every change."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from potli.bookings.events import record_booking_change
from potli.bookings.models import Booking, BookingStatus, ItemOutcome
from potli.bookings.transitions import require_status, set_status
from potli.core.clock import get_now
from potli.core.database import db, insert_row, lock_row
from potli.core.errors import ConflictError, ErrorCode, ForbiddenError, GoneError, NotFoundError
from potli.core.rate_limits import RateLimit, check_rate_limit, record_rate_limit_event
from potli.core.short_codes import normalize_short_code
from potli.payments.models import PAYABLE_STATUSES, PaymentRequest, PaymentRequestStatus

REQUEST_LIFETIME = timedelta(minutes=30)
MAX_SHORT_CODE_MISSES = 10
SHORT_CODE_MISS_WINDOW = timedelta(minutes=10)


def issue_request(booking: Booking) -> PaymentRequest:
    """Return the locked booking's payable request, creating it if there is none."""
    require_status(booking, BookingStatus.ARRIVED, BookingStatus.AWAITING_PAYMENT)
    if any(item.outcome is ItemOutcome.PENDING for item in booking.items):
        raise ConflictError(
            ErrorCode.ITEMS_UNMARKED, f"Booking {booking.booking_number} has unmarked items."
        )
    if not booking.kept_items:
        raise ConflictError(
            ErrorCode.NOTHING_KEPT, f"Booking {booking.booking_number} has no kept items."
        )
    current_request = find_current_request(booking)
    if current_request and current_request.is_payable:
        return current_request

    if current_request:
        expire_requests(booking)
        record_booking_change(booking)
    else:
        set_status(booking, BookingStatus.AWAITING_PAYMENT)
    return insert_row(
        PaymentRequest(
            booking=booking,
            kept_item_ids=[item.id for item in booking.kept_items],
            subtotal_paise=booking.kept_subtotal_paise,
            discount_paise=booking.discount_paise,
            amount_paise=booking.kept_subtotal_paise - booking.discount_paise,
            expires_at=get_now() + REQUEST_LIFETIME,
        )
    )


def find_current_request(booking: Booking) -> PaymentRequest | None:
    """Return the paid request or, while the booking awaits payment, the newest one."""
    statement = select(PaymentRequest).where(PaymentRequest.booking_id == booking.id)
    if booking.status is not BookingStatus.AWAITING_PAYMENT:
        statement = statement.where(PaymentRequest.status == PaymentRequestStatus.PAID)
    return db.session.scalar(statement.order_by(PaymentRequest.created_at.desc()).limit(1))


def expire_requests(booking: Booking) -> None:
    db.session.execute(
        update(PaymentRequest)
        .where(PaymentRequest.booking_id == booking.id, PaymentRequest.status.in_(PAYABLE_STATUSES))
        .values(status=PaymentRequestStatus.EXPIRED)
    )


def get_request(request_id: UUID, *, parent_id: UUID) -> PaymentRequest:
    """Return the parent's request if it is paid or payable."""
    payment_request = db.session.get(PaymentRequest, request_id)
    if payment_request is None:
        raise NotFoundError("PaymentRequest", request_id)
    if payment_request.booking.parent_id != parent_id:
        raise ForbiddenError(ErrorCode.WRONG_BOOKING, "This code is not for your booking")
    if payment_request.status is not PaymentRequestStatus.PAID:
        require_payable(payment_request)
    return payment_request


def get_request_by_code(short_code: str, *, parent_id: UUID) -> PaymentRequest:
    miss_limit = RateLimit(
        "short_code_misses", str(parent_id), MAX_SHORT_CODE_MISSES, SHORT_CODE_MISS_WINDOW
    )
    check_rate_limit(miss_limit)
    short_code = normalize_short_code(short_code)
    payment_request = db.session.scalar(select(PaymentRequest).filter_by(short_code=short_code))
    if payment_request is None or payment_request.booking.parent_id != parent_id:
        record_rate_limit_event(miss_limit)
        # Without this commit, the exception would roll the count back.
        db.session.commit()
    if payment_request is None:
        raise NotFoundError("PaymentRequest", short_code)
    return get_request(payment_request.id, parent_id=parent_id)


def require_payable(payment_request: PaymentRequest) -> None:
    booking = payment_request.booking
    if booking.paid_amount_paise is not None:
        raise ConflictError(
            ErrorCode.ALREADY_PAID, f"Booking {booking.booking_number} is already paid."
        )
    if not payment_request.is_payable:
        raise GoneError(
            ErrorCode.PAYMENT_REQUEST_EXPIRED, f"PaymentRequest {payment_request.id} has expired."
        )


def list_expired_request_ids() -> Sequence[UUID]:
    """Return the requests that are past `expires_at` and not yet recorded as expired."""
    return db.session.scalars(
        select(PaymentRequest.id).where(
            PaymentRequest.status.in_(PAYABLE_STATUSES), PaymentRequest.expires_at <= get_now()
        )
    ).all()


def record_expiry(request_id: UUID) -> None:
    booking = lock_row(Booking, db.session.get_one(PaymentRequest, request_id).booking_id)
    payment_request = lock_row(PaymentRequest, request_id)
    if payment_request.status in PAYABLE_STATUSES:
        payment_request.status = PaymentRequestStatus.EXPIRED
        record_booking_change(booking)
