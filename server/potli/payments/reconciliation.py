"""Asks the gateway about attempts and records its responses.

These functions commit before each gateway call, so that no lock or connection is held during it,
and after it, so that a later refusal cannot roll a result back.
"""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from potli.core.clock import get_now
from potli.core.database import db
from potli.core.protocols import GatewayError, GatewayPaymentStatus, get_adapters
from potli.payments.attempts import find_pending_attempt, get_attempt_with_parent, list_attempts
from potli.payments.models import UNSETTLED_STATUSES, AttemptStatus, PaymentAttempt
from potli.payments.settlement import record_cancellation, record_failure, settle_payment

logger = logging.getLogger(__name__)

RECONCILIATION_PERIOD = timedelta(hours=24)


def sync_attempt(attempt: PaymentAttempt) -> GatewayPaymentStatus:
    """Record the gateway's state of `attempt`, and return that state."""
    if attempt.status not in UNSETTLED_STATUSES:
        return GatewayPaymentStatus.SUCCEEDED
    order_id = attempt.gateway_order_id
    booking_id = attempt.booking_id
    db.session.commit()
    payment = get_adapters().payment_gateway.fetch_payment(order_id)
    if payment.status is GatewayPaymentStatus.SUCCEEDED:
        settle_payment(get_attempt_with_parent(order_id), payment.captured_paise)
        db.session.commit()
        cancel_obsolete_checkout(booking_id)
    elif payment.status is GatewayPaymentStatus.FAILED:
        record_failure(attempt)
        db.session.commit()
    return payment.status


def cancel_attempt(attempt: PaymentAttempt) -> None:
    """Cancel a checkout that the parent has not started. It stays pending if they just have."""
    order_id = attempt.gateway_order_id
    db.session.commit()
    if get_adapters().payment_gateway.cancel_payment(order_id):
        record_cancellation(attempt)
        db.session.commit()


def cancel_obsolete_checkout(booking_id: UUID) -> None:
    """Cancel the pending attempt if its request is no longer payable.

    If the gateway is unreachable, `reconcile_attempt` cancels it later.
    """
    attempt = find_pending_attempt(booking_id)
    if attempt is None or attempt.payment_request.is_payable:
        return
    try:
        cancel_attempt(attempt)
    except GatewayError as error:
        logger.warning("The checkout of booking %s was not cancelled: %s", booking_id, error)


def sync_booking_attempts(booking_id: UUID) -> None:
    """Sync the booking's attempts, as far as the gateway is reachable."""
    try:
        for attempt in list_attempts(booking_id):
            sync_attempt(attempt)
    except GatewayError as error:
        logger.warning("The attempts of booking %s were not synced: %s", booking_id, error)


def list_unsettled_attempt_ids() -> Sequence[UUID]:
    """Return every pending attempt, and the recent ones that failed or were cancelled."""
    is_recent = PaymentAttempt.created_at > get_now() - RECONCILIATION_PERIOD
    return db.session.scalars(
        select(PaymentAttempt.id)
        .where(
            (PaymentAttempt.status == AttemptStatus.PENDING)
            | (PaymentAttempt.status.in_(UNSETTLED_STATUSES) & is_recent)
        )
        .order_by(PaymentAttempt.created_at.desc())
    ).all()


def reconcile_attempt(attempt_id: UUID) -> None:
    attempt = db.session.get_one(PaymentAttempt, attempt_id)
    is_abandoned = (
        sync_attempt(attempt) is GatewayPaymentStatus.NOT_STARTED
        and attempt.status is AttemptStatus.PENDING
        and not attempt.payment_request.is_payable
    )
    if is_abandoned:
        cancel_attempt(attempt)
