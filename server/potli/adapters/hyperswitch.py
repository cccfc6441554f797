"""A `PaymentGateway` on the payment links of Hyperswitch's API v1."""

import hmac
import logging
from collections.abc import Mapping
from datetime import datetime
from typing import TypeVar

import httpx
from pydantic import ValidationError
from werkzeug.datastructures import Headers

from potli.adapters.hyperswitch_schemas import (
    Checkout,
    Event,
    HyperswitchModel,
    Payment,
    Refund,
    ResponseBody,
)
from potli.adapters.transport import TIMEOUT, send_request
from potli.core.clock import get_now
from potli.core.errors import ErrorCode, UnauthorizedError, UnprocessableError
from potli.core.protocols import (
    GatewayError,
    GatewayPayment,
    GatewayPaymentStatus,
    GatewayRefundStatus,
)

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=HyperswitchModel)

RETURN_URL = "potli://payment-return"
SIGNATURE_HEADER = "X-Webhook-Signature-512"
MIN_SESSION_SECONDS = 60

DUPLICATE_ID = "HE_01"
UNKNOWN_ID = "HE_02"
REFUND_TOO_LARGE = "IR_13"
NOT_REFUNDABLE = "IR_14"
NOT_CANCELLABLE = "IR_16"

PAYMENT_STATUSES = {
    "requires_payment_method": GatewayPaymentStatus.NOT_STARTED,
    "requires_confirmation": GatewayPaymentStatus.NOT_STARTED,
    "requires_customer_action": GatewayPaymentStatus.IN_PROGRESS,
    "processing": GatewayPaymentStatus.IN_PROGRESS,
    "requires_capture": GatewayPaymentStatus.IN_PROGRESS,
    "succeeded": GatewayPaymentStatus.SUCCEEDED,
    "failed": GatewayPaymentStatus.FAILED,
    "cancelled": GatewayPaymentStatus.FAILED,
    "cancelled_post_capture": GatewayPaymentStatus.FAILED,
    "expired": GatewayPaymentStatus.FAILED,
}
FINAL_REFUND_STATUSES = {
    "succeeded": GatewayRefundStatus.SUCCEEDED,
    "failed": GatewayRefundStatus.FAILED,
}


class HyperswitchError(GatewayError):
    """An error response. Its message is omitted, because it can quote the payer's details."""

    def __init__(self, operation: str, gateway_code: str) -> None:
        super().__init__(f"Hyperswitch refused {operation} with code {gateway_code}.")
        self.gateway_code = gateway_code


class HyperswitchGateway:
    def __init__(
        self,
        *,
        base_url: str,
        api_key: str,
        webhook_key: str,
        profile_id: str | None = None,
        timeout: httpx.Timeout = TIMEOUT,
    ) -> None:
        self.client = httpx.Client(base_url=base_url, headers={"api-key": api_key}, timeout=timeout)
        self.webhook_key = webhook_key
        self.profile_id = profile_id

    def create_payment(self, order_id: str, amount_paise: int, expires_at: datetime) -> str:
        remaining_seconds = int((expires_at - get_now()).total_seconds())
        body = {
            "payment_id": order_id,
            "amount": amount_paise,
            "currency": "INR",
            "capture_method": "automatic",
            "payment_link": True,
            "return_url": RETURN_URL,
            "session_expiry": max(remaining_seconds, MIN_SESSION_SECONDS),
        }
        if self.profile_id:
            body["profile_id"] = self.profile_id
        try:
            checkout = self.call_api(Checkout, "POST", "/payments", body)
        except HyperswitchError as error:
            if error.gateway_code != DUPLICATE_ID:
                raise
            checkout = self.call_api(Checkout, "GET", f"/payments/{order_id}")
        return checkout.payment_link.link

    def fetch_payment(self, order_id: str) -> GatewayPayment:
        payment = self.find_resource(Payment, f"/payments/{order_id}")
        if payment is None:
            return GatewayPayment(GatewayPaymentStatus.NOT_STARTED, captured_paise=0)
        status = convert_payment_status(order_id, payment)
        if status is GatewayPaymentStatus.SUCCEEDED and payment.currency == "INR":
            return GatewayPayment(status, captured_paise=payment.amount_received or 0)
        return GatewayPayment(status, captured_paise=0)

    def cancel_payment(self, order_id: str) -> bool:
        # Hyperswitch also cancels a payment that awaits the payer, but only in its own records:
        # the UPI request could still debit the payer, and no later sync would report it.
        if self.fetch_payment(order_id).status is not GatewayPaymentStatus.NOT_STARTED:
            return False
        try:
            self.call_api(Payment, "POST", f"/payments/{order_id}/cancel", {})
        except HyperswitchError as error:
            if error.gateway_code == NOT_CANCELLABLE:
                return False
            if error.gateway_code != UNKNOWN_ID:
                raise
        return True

    def refund_payment(self, order_id: str) -> GatewayRefundStatus:
        refund_id = f"refund-{order_id}"
        body = {"payment_id": order_id, "refund_id": refund_id}
        try:
            refund: Refund | None = self.call_api(Refund, "POST", "/refunds", body)
        except HyperswitchError as error:
            # The duplicate check comes last, so an existing refund can give any of these codes.
            if error.gateway_code not in (DUPLICATE_ID, REFUND_TOO_LARGE, NOT_REFUNDABLE):
                raise
            refund = self.find_resource(Refund, f"/refunds/{refund_id}")
        if refund is None:
            return GatewayRefundStatus.FAILED
        return FINAL_REFUND_STATUSES.get(refund.status, GatewayRefundStatus.PENDING)

    def parse_webhook(self, body: bytes, headers: Headers) -> str | None:
        expected_signature = hmac.new(self.webhook_key.encode(), body, "sha512").hexdigest()
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise UnauthorizedError(
                ErrorCode.UNAUTHENTICATED, f"Header '{SIGNATURE_HEADER}' does not match the body."
            )
        try:
            content = Event.model_validate_json(body).content
        except ValidationError as error:
            raise UnprocessableError(
                ErrorCode.VALIDATION_FAILED, "The body is not a Hyperswitch event."
            ) from error
        return content.object.payment_id if content.type == "payment_details" else None

    def find_resource(self, model: type[ModelT], path: str) -> ModelT | None:
        """Return the payment or refund at `path`, after Hyperswitch has asked its processor."""
        try:
            return self.call_api(model, "GET", f"{path}?force_sync=true")
        except HyperswitchError as error:
            if error.gateway_code != UNKNOWN_ID:
                raise
            return None

    def call_api(
        self, model: type[ModelT], method: str, path: str, body: Mapping[str, object] | None = None
    ) -> ModelT:
        request = self.client.build_request(method, path, json=body)
        response = send_request(
            self.client, request, service_name="Hyperswitch", error_class=GatewayError
        )
        operation = f"{method} {path} (HTTP {response.status_code})"
        try:
            # Some errors come with HTTP 200.
            if error_detail := ResponseBody.model_validate_json(response.content).error:
                raise HyperswitchError(operation, error_detail.code)
            if not response.is_success:
                raise GatewayError(f"Hyperswitch refused {operation} without an error code.")
            return model.model_validate_json(response.content)
        except ValidationError as error:
            raise GatewayError(f"Hyperswitch sent an invalid body for {operation}.") from error


def convert_payment_status(order_id: str, payment: Payment) -> GatewayPaymentStatus:
    has_expired = payment.expires_on is not None and payment.expires_on <= get_now()
    if payment.status == "requires_customer_action" and has_expired:
        # An abandoned bank page must not block every later attempt. A failed attempt is still
        # reconciled, so a late success is settled or refunded.
        return GatewayPaymentStatus.FAILED
    if payment.status not in PAYMENT_STATUSES:
        logger.warning("Payment %s has status '%s' and needs a review.", order_id, payment.status)
        return GatewayPaymentStatus.IN_PROGRESS
    return PAYMENT_STATUSES[payment.status]
