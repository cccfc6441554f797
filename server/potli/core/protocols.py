"""The interfaces of external services. An entry point passes implementations to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

from flask import current_app
from werkzeug.datastructures import Headers

from potli.core.errors import ErrorCode, UnavailableError


class SmsError(UnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SMS_UNAVAILABLE, message)


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise `SmsError`."""


class GatewayError(UnavailableError):
    """The gateway gave no usable response, so the result of the call is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.GATEWAY_UNAVAILABLE, message)


class GatewayPaymentStatus(StrEnum):
    NOT_STARTED = auto()
    IN_PROGRESS = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GatewayRefundStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


@dataclass(frozen=True)
class GatewayPayment:
    status: GatewayPaymentStatus
    # Zero unless the payment succeeded in INR.
    captured_paise: int


class PaymentGateway(Protocol):
    """Each call is safe to repeat, and raises `GatewayError` when its result is unknown."""

    def create_payment(self, order_id: str, amount_paise: int, expires_at: datetime) -> str:
        """Return the URL of a checkout page that works until `expires_at`."""

    def fetch_payment(self, order_id: str) -> GatewayPayment:
        """Return the payment's state. An unknown `order_id` is `NOT_STARTED`."""

    def cancel_payment(self, order_id: str) -> bool:
        """Return False if the payment's state forbids it. An unknown `order_id` gives True."""

    def refund_payment(self, order_id: str) -> GatewayRefundStatus:
        """Refund the whole captured amount, or return the state of the existing refund."""

    def parse_webhook(self, body: bytes, headers: Headers) -> str | None:
        """Return the order id that the event concerns, if any.

        Raise `UnauthorizedError` if the signature is wrong.
        """


@dataclass(frozen=True)
class Adapters:
    sms_sender: SmsSender
    payment_gateway: PaymentGateway


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["adapters"]
    return adapters
