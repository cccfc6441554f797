"""Refunds that an operator makes outside Potli."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from potli.bookings.models import Booking
from potli.core.database import db, lock_matching_row
from potli.core.errors import ErrorCode, NotFoundError, UnprocessableError
from potli.payments.models import AttemptStatus, PaymentAttempt

OUTSTANDING_REFUND_STATUSES = (AttemptStatus.REFUND_DUE, AttemptStatus.REFUND_FAILED)


def list_outstanding_refunds() -> Sequence[PaymentAttempt]:
    return db.session.scalars(
        select(PaymentAttempt)
        .where(PaymentAttempt.status.in_(OUTSTANDING_REFUND_STATUSES))
        .options(joinedload(PaymentAttempt.booking).joinedload(Booking.parent))
        .order_by(PaymentAttempt.created_at)
    ).all()


def mark_attempt_refunded(attempt_id: UUID) -> PaymentAttempt:
    """Record the refund without calling the gateway. The refund job then skips the attempt."""
    attempt = lock_matching_row(PaymentAttempt, PaymentAttempt.id == attempt_id)
    if attempt is None:
        raise NotFoundError("Payment", attempt_id)
    if attempt.status not in OUTSTANDING_REFUND_STATUSES:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"Payment {attempt_id} has status '{attempt.status}'; "
            f"expected one of: {', '.join(OUTSTANDING_REFUND_STATUSES)}.",
        )
    attempt.status = AttemptStatus.REFUNDED
    return attempt
