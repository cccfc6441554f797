from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.bookings.queries import get_booking
from potli.core.protocols import GatewayPaymentStatus
from potli.core.routing import api_route
from potli.invoices.service import get_booking_invoice
from potli.payments import attempts, checkout, payment_requests
from potli.payments.reconciliation import sync_attempt
from potli.payments.schemas import (
    AttemptListResponse,
    AttemptResponse,
    CheckoutResponse,
    PaymentRequestResponse,
    PayRequest,
    ReceiptResponse,
    VerifiedAttemptResponse,
    build_payment_request_response,
    build_receipt_response,
)

blueprint = Blueprint("payments", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/payment-requests/<uuid:request_id>")
@api_route
def get_payment_request(request_id: UUID) -> PaymentRequestResponse:
    payment_request = payment_requests.get_request(request_id, parent_id=get_current_profile_id())
    return build_payment_request_response(payment_request)


@blueprint.get("/payment-requests/by-code/<code>")
@api_route
def get_payment_request_by_code(code: str) -> PaymentRequestResponse:
    payment_request = payment_requests.get_request_by_code(code, parent_id=get_current_profile_id())
    return build_payment_request_response(payment_request)


@blueprint.post("/payment-requests/<uuid:request_id>/pay")
@api_route
def start_payment(request_id: UUID, json: PayRequest) -> CheckoutResponse:
    attempt = checkout.start_payment(
        request_id, parent_id=get_current_profile_id(), use_coins=json.use_coins
    )
    return CheckoutResponse.model_validate(attempt)


@blueprint.post("/payment-attempts/<uuid:attempt_id>/verify")
@api_route
def verify_payment(attempt_id: UUID) -> VerifiedAttemptResponse:
    """Ask the gateway for the attempt's result, and record it."""
    attempt = attempts.get_attempt(attempt_id, parent_id=get_current_profile_id())
    gateway_status = sync_attempt(attempt)
    return VerifiedAttemptResponse(
        **AttemptResponse.model_validate(attempt).model_dump(),
        is_in_progress=gateway_status is GatewayPaymentStatus.IN_PROGRESS,
    )


@blueprint.get("/bookings/<uuid:booking_id>/payment-attempts")
@api_route
def list_payment_attempts(booking_id: UUID) -> AttemptListResponse:
    """List the booking's attempts, newest first."""
    booking = get_booking(booking_id, profile_id=get_current_profile_id())
    return AttemptListResponse(items=attempts.list_attempts(booking.id))


@blueprint.get("/bookings/<uuid:booking_id>/receipt")
@api_route
def get_receipt(booking_id: UUID) -> ReceiptResponse:
    booking = get_booking(booking_id, profile_id=get_current_profile_id())
    return build_receipt_response(booking, get_booking_invoice(booking.id))
