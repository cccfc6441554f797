"""The responses and events that Hyperswitch's API reference and source describe."""

import hmac
import json
from datetime import timedelta
from typing import Any

from werkzeug import Request, Response

from potli.core.clock import get_now

JsonObject = dict[str, Any]

API_KEY = "snd_0123456789abcdefghijklmnopqrstuvwxyz"
WEBHOOK_KEY = "webhook-key-0123456789abcdefghijklmnop"
CANCELLABLE_STATUSES = {
    "requires_payment_method",
    "requires_confirmation",
    "requires_customer_action",
    "requires_capture",
}


def build_response(body: object, status: int = 200) -> Response:
    return Response(json.dumps(body), status, mimetype="application/json")


def build_error(status: int, code: str, message: str = "The request was refused") -> Response:
    error = {"type": "invalid_request", "code": code, "message": message}
    return build_response({"error": error}, status)


def build_event(payment_id: str, content_type: str = "payment_details") -> bytes:
    event = {
        "merchant_id": "merchant_1",
        "event_id": "event_1",
        "event_type": "payment_succeeded",
        "content": {
            "type": content_type,
            "object": {"payment_id": payment_id, "status": "succeeded"},
        },
    }
    return json.dumps(event).encode()


def build_signature_header(body: bytes, key: str = WEBHOOK_KEY) -> dict[str, str]:
    return {"X-Webhook-Signature-512": hmac.new(key.encode(), body, "sha512").hexdigest()}


class MockHyperswitch:
    def __init__(self) -> None:
        self.payments: dict[str, JsonObject] = {}
        self.refunds: dict[str, JsonObject] = {}

    def capture_payment(self, payment_id: str) -> None:
        payment = self.payments[payment_id]
        payment.update(status="succeeded", amount_received=payment["amount"])

    def handle_request(self, request: Request) -> Response:
        if request.headers.get("api-key") != API_KEY:
            return build_error(401, "IR_01")
        match request.method, request.path.strip("/").split("/"):
            case "POST", ["payments"]:
                return self.create_payment(request.get_json(), request.host_url)
            case "GET", ["payments", payment_id] if payment_id in self.payments:
                return build_response(self.payments[payment_id])
            case "POST", ["payments", payment_id, "cancel"] if payment_id in self.payments:
                return self.cancel_payment(self.payments[payment_id])
            case "POST", ["refunds"]:
                return self.create_refund(request.get_json())
            case "GET", ["refunds", refund_id] if refund_id in self.refunds:
                return build_response(self.refunds[refund_id])
        return build_error(404, "HE_02")

    def create_payment(self, body: JsonObject, host_url: str) -> Response:
        payment_id = body["payment_id"]
        if body["session_expiry"] < 60:
            return build_error(422, "IR_06")
        if payment_id in self.payments:
            return build_error(400, "HE_01")
        expires_on = get_now() + timedelta(seconds=body["session_expiry"])
        self.payments[payment_id] = {
            "payment_id": payment_id,
            "status": "requires_payment_method",
            "amount": body["amount"],
            "amount_received": None,
            "currency": body["currency"],
            "expires_on": f"{expires_on:%Y-%m-%dT%H:%M:%S}.000Z",
            "payment_link": {"link": f"{host_url}payment_link/{payment_id}", "secure_link": None},
        }
        return build_response(self.payments[payment_id])

    def cancel_payment(self, payment: JsonObject) -> Response:
        if payment["status"] not in CANCELLABLE_STATUSES:
            return build_error(400, "IR_16")
        payment["status"] = "cancelled"
        return build_response(payment)

    def create_refund(self, body: JsonObject) -> Response:
        payment_id = body["payment_id"]
        if self.payments[payment_id]["status"] != "succeeded":
            return build_error(400, "IR_14")
        if any(
            refund["payment_id"] == payment_id and refund["status"] != "failed"
            for refund in self.refunds.values()
        ):
            return build_error(400, "IR_13")
        if body["refund_id"] in self.refunds:
            return build_error(400, "HE_01")
        self.refunds[body["refund_id"]] = body | {"status": "pending"}
        return build_response(self.refunds[body["refund_id"]])
