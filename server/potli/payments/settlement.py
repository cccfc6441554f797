"""Records the gateway's results. Each function is safe to repeat."""

from functools import partial

from potli.accounts.models import Profile
from potli.bookings.events import record_booking_change
from potli.bookings.models import BookingStatus
from potli.bookings.transitions import set_status
from potli.core.after_commit import run_after_commit
from potli.core.database import lock_rows
from potli.core.jobs import enqueue_task
from potli.invoices.service import issue_invoice
from potli.invoices.tasks import store_invoice_pdf
from potli.payments.attempts import lock_payment_rows
from potli.payments.models import (
    UNSETTLED_STATUSES,
    AttemptStatus,
    PaymentAttempt,
    PaymentRequestStatus,
)
from potli.payments.payment_requests import expire_requests
from potli.referrals.service import grant_referral_reward
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, RewardReason


def settle_payment(attempt: PaymentAttempt, captured_paise: int) -> None:
    """Record captured money: it either pays for the booking or is due for a refund."""
    parent = attempt.booking.parent
    lock_rows(Profile, [parent.id, parent.referred_by] if parent.referred_by else [parent.id])
    booking, payment_request = lock_payment_rows(attempt)
    if attempt.status not in UNSETTLED_STATUSES:
        return

    pays_for_booking = (
        booking.status is BookingStatus.AWAITING_PAYMENT
        and set(payment_request.kept_item_ids) == {item.id for item in booking.kept_items}
        and captured_paise == attempt.amount_paise
    )
    attempt.captured_paise = captured_paise
    if not pays_for_booking:
        attempt.status = AttemptStatus.REFUND_DUE
        record_booking_change(booking)
        return

    attempt.status = AttemptStatus.SUCCEEDED
    if payment_request.status is PaymentRequestStatus.EXPIRED:
        # The rider can have generated a newer request since this attempt started.
        expire_requests(booking)
    payment_request.status = PaymentRequestStatus.PAID
    payment_request.amount_paise = attempt.amount_paise
    payment_request.coins_used = attempt.coins_used
    payment_request.gateway_order_id = attempt.gateway_order_id
    set_status(booking, BookingStatus.PAID)
    booking.paid_amount_paise = attempt.amount_paise

    # The balance still covers the coins: only the parent's one open booking can spend any.
    if attempt.coins_used:
        change_balance(parent, Currency.COIN, -attempt.coins_used, RewardReason.REDEEM, booking.id)
    grant_referral_reward(parent)
    invoice = issue_invoice(
        booking,
        discount_paise=payment_request.discount_paise,
        coins_used=attempt.coins_used,
        total_paise=attempt.amount_paise,
    )
    run_after_commit(partial(enqueue_task, store_invoice_pdf.name, invoice.id))


def record_failure(attempt: PaymentAttempt) -> None:
    booking, payment_request = lock_payment_rows(attempt)
    if attempt.status is not AttemptStatus.PENDING:
        return
    attempt.status = AttemptStatus.FAILED
    if payment_request.status is PaymentRequestStatus.OPEN:
        payment_request.status = PaymentRequestStatus.FAILED
    record_booking_change(booking)


def record_cancellation(attempt: PaymentAttempt) -> None:
    lock_payment_rows(attempt)
    if attempt.status is AttemptStatus.PENDING:
        attempt.status = AttemptStatus.CANCELLED
