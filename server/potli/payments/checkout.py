"""Starts a payment, which reuses or replaces the booking's pending attempt."""

from uuid import UUID, uuid4

from potli.accounts.service import lock_profile
from potli.bookings.models import Booking
from potli.bookings.pricing import count_usable_coins, subtract_coins
from potli.core.database import db, insert_row, lock_row
from potli.core.errors import ConflictError, ErrorCode
from potli.core.protocols import GatewayPaymentStatus, get_adapters
from potli.payments.attempts import find_newest_failed_attempt, find_pending_attempt
from potli.payments.models import AttemptStatus, PaymentAttempt, PaymentRequest
from potli.payments.payment_requests import get_request, require_payable
from potli.payments.reconciliation import cancel_attempt, sync_attempt


def start_payment(request_id: UUID, *, parent_id: UUID, use_coins: bool) -> PaymentAttempt:
    """Return a pending attempt that has a `checkout_url`. Commits around gateway calls."""
    payment_request = get_request(request_id, parent_id=parent_id)
    if pending_attempt := find_pending_attempt(payment_request.booking_id):
        is_not_started = sync_attempt(pending_attempt) is GatewayPaymentStatus.NOT_STARTED
        if is_not_started and not has_same_terms(pending_attempt, request_id, use_coins):
            cancel_attempt(pending_attempt)
    elif failed_attempt := find_newest_failed_attempt(payment_request.booking_id):
        confirm_failure(failed_attempt)

    attempt = get_or_create_attempt(payment_request, parent_id=parent_id, use_coins=use_coins)
    if attempt.checkout_url is None:
        create_checkout(attempt)
    return attempt


def confirm_failure(attempt: PaymentAttempt) -> None:
    """A processor can reverse a reported failure, and a retry would then charge twice."""
    if sync_attempt(attempt) is GatewayPaymentStatus.IN_PROGRESS:
        raise ConflictError(
            ErrorCode.PAYMENT_PENDING, f"PaymentAttempt {attempt.id} is in progress again."
        )


def has_same_terms(attempt: PaymentAttempt, request_id: UUID, use_coins: bool) -> bool:
    return attempt.payment_request_id == request_id and attempt.use_coins == use_coins


def get_or_create_attempt(
    payment_request: PaymentRequest, *, parent_id: UUID, use_coins: bool
) -> PaymentAttempt:
    parent = lock_profile(parent_id)
    booking = lock_row(Booking, payment_request.booking_id)
    require_payable(lock_row(PaymentRequest, payment_request.id))

    pending_attempt = find_pending_attempt(booking.id)
    if pending_attempt:
        if has_same_terms(pending_attempt, payment_request.id, use_coins):
            return pending_attempt
        raise ConflictError(
            ErrorCode.PAYMENT_PENDING, f"PaymentAttempt {pending_attempt.id} is still pending."
        )

    coins_used = count_usable_coins(payment_request.amount_paise, parent.coins) if use_coins else 0
    attempt_id = uuid4()
    return insert_row(
        PaymentAttempt(
            id=attempt_id,
            gateway_order_id=str(attempt_id),
            booking=booking,
            payment_request=payment_request,
            use_coins=use_coins,
            coins_used=coins_used,
            amount_paise=subtract_coins(payment_request.amount_paise, coins_used),
        )
    )


def create_checkout(attempt: PaymentAttempt) -> None:
    order_id = attempt.gateway_order_id
    amount_paise = attempt.amount_paise
    expires_at = attempt.payment_request.expires_at
    # The attempt is committed first, so that reconciliation finds it if this process dies.
    db.session.commit()
    checkout_url = get_adapters().payment_gateway.create_payment(order_id, amount_paise, expires_at)

    # A concurrent request can have replaced the attempt. Its URL must then not be returned.
    if lock_row(PaymentAttempt, attempt.id).status is not AttemptStatus.PENDING:
        raise ConflictError(
            ErrorCode.PAYMENT_PENDING, f"PaymentAttempt {attempt.id} was replaced by another."
        )
    attempt.checkout_url = checkout_url
