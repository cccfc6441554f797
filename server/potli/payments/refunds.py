"""Returns captured money that paid for no booking."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from potli.core.database import db, lock_row
from potli.core.protocols import GatewayRefundStatus, get_adapters
from potli.payments.models import AttemptStatus, PaymentAttempt

ATTEMPT_STATUS_BY_REFUND_STATUS = {
    GatewayRefundStatus.PENDING: AttemptStatus.REFUND_DUE,
    GatewayRefundStatus.SUCCEEDED: AttemptStatus.REFUNDED,
    GatewayRefundStatus.FAILED: AttemptStatus.REFUND_FAILED,
}


def list_refund_due_attempt_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(PaymentAttempt.id).where(PaymentAttempt.status == AttemptStatus.REFUND_DUE)
    ).all()


def refund_attempt(attempt_id: UUID) -> None:
    """Request or poll the refund. Commits before the gateway call."""
    attempt = lock_row(PaymentAttempt, attempt_id)
    if attempt.status is not AttemptStatus.REFUND_DUE:
        return
    order_id = attempt.gateway_order_id
    db.session.commit()
    refund_status = get_adapters().payment_gateway.refund_payment(order_id)
    if lock_row(PaymentAttempt, attempt_id).status is AttemptStatus.REFUND_DUE:
        attempt.status = ATTEMPT_STATUS_BY_REFUND_STATUS[refund_status]
