from datetime import datetime
from pathlib import Path

from flask import url_for
from pydantic import BaseModel
from werkzeug.datastructures import Headers

from potli.core.errors import ErrorCode, UnauthorizedError
from potli.core.files import write_file_atomically
from potli.core.protocols import GatewayPayment, GatewayPaymentStatus, GatewayRefundStatus


class FakeOrder(BaseModel):
    amount_paise: int
    status: GatewayPaymentStatus = GatewayPaymentStatus.NOT_STARTED
    is_refunded: bool = False


class FakeGateway:
    """Succeeds or fails on demand. Orders are files, so the API and the worker share them."""

    def __init__(self, storage_directory: Path) -> None:
        self.directory = storage_directory / "fake-gateway"

    def create_payment(self, order_id: str, amount_paise: int, expires_at: datetime) -> str:
        if self.find_order(order_id) is None:
            self.save_order(order_id, FakeOrder(amount_paise=amount_paise))
        return url_for("dev.show_checkout", order_id=order_id, _external=True)

    def fetch_payment(self, order_id: str) -> GatewayPayment:
        order = self.find_order(order_id) or FakeOrder(amount_paise=0)
        has_succeeded = order.status is GatewayPaymentStatus.SUCCEEDED
        return GatewayPayment(
            order.status, captured_paise=order.amount_paise if has_succeeded else 0
        )

    def cancel_payment(self, order_id: str) -> bool:
        order = self.find_order(order_id)
        if order is None:
            return True
        if order.status is not GatewayPaymentStatus.NOT_STARTED:
            return False
        self.update_order(order_id, status=GatewayPaymentStatus.FAILED)
        return True

    def refund_payment(self, order_id: str) -> GatewayRefundStatus:
        self.update_order(order_id, is_refunded=True)
        return GatewayRefundStatus.SUCCEEDED

    def parse_webhook(self, body: bytes, headers: Headers) -> str | None:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "The fake gateway signs no webhook.")

    def find_order(self, order_id: str) -> FakeOrder | None:
        path = self.directory / order_id
        return FakeOrder.model_validate_json(path.read_bytes()) if path.exists() else None

    def update_order(self, order_id: str, **changes: object) -> None:
        order = self.find_order(order_id)
        assert order, f"Order '{order_id}' does not exist."
        self.save_order(order_id, FakeOrder.model_validate(order.model_dump() | changes))

    def save_order(self, order_id: str, order: FakeOrder) -> None:
        write_file_atomically(self.directory / order_id, order.model_dump_json().encode())
