"""Reads and locks of payment attempts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from potli.bookings.models import Booking
from potli.core.database import db, lock_row
from potli.core.errors import NotFoundError
from potli.payments.models import AttemptStatus, PaymentAttempt, PaymentRequest

SELECT_ATTEMPT_WITH_PARENT = (
    select(PaymentAttempt)
    .where(PaymentAttempt.gateway_order_id == bindparam("order_id"))
    .options(joinedload(PaymentAttempt.booking).joinedload(Booking.parent))
)


def get_attempt(attempt_id: UUID, *, parent_id: UUID) -> PaymentAttempt:
    attempt = db.session.get(PaymentAttempt, attempt_id)
    if attempt is None or attempt.booking.parent_id != parent_id:
        raise NotFoundError("PaymentAttempt", attempt_id)
    return attempt


def find_attempt_by_order_id(gateway_order_id: str) -> PaymentAttempt | None:
    return db.session.scalar(select(PaymentAttempt).filter_by(gateway_order_id=gateway_order_id))


def get_attempt_with_parent(gateway_order_id: str) -> PaymentAttempt:
    """Load the attempt, its booking and the parent in one statement."""
    return db.session.scalars(SELECT_ATTEMPT_WITH_PARENT, {"order_id": gateway_order_id}).one()


def find_pending_attempt(booking_id: UUID) -> PaymentAttempt | None:
    return db.session.scalar(
        select(PaymentAttempt).filter_by(booking_id=booking_id, status=AttemptStatus.PENDING)
    )


def find_newest_failed_attempt(booking_id: UUID) -> PaymentAttempt | None:
    attempts = list_attempts(booking_id)
    return next((attempt for attempt in attempts if attempt.status is AttemptStatus.FAILED), None)


def list_attempts(booking_id: UUID) -> Sequence[PaymentAttempt]:
    """Return the booking's attempts, newest first."""
    return db.session.scalars(
        select(PaymentAttempt)
        .where(PaymentAttempt.booking_id == booking_id)
        .order_by(PaymentAttempt.created_at.desc())
    ).all()


def lock_payment_rows(attempt: PaymentAttempt) -> tuple[Booking, PaymentRequest]:
    """Lock and reload `attempt` with its booking and request, in lock order."""
    booking = lock_row(Booking, attempt.booking_id)
    payment_request = lock_row(PaymentRequest, attempt.payment_request_id)
    lock_row(PaymentAttempt, attempt.id)
    return booking, payment_request
