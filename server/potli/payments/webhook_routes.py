from flask import Blueprint, Response, request

from potli.core.protocols import get_adapters
from potli.payments.attempts import find_attempt_by_order_id
from potli.payments.reconciliation import sync_attempt

blueprint = Blueprint("webhooks", __name__)


@blueprint.post("/webhooks/payments")
def receive_payment_event() -> Response:
    """Sync the attempt that a signed event names.

    The state comes from the gateway's API, so repeated or reordered events are harmless.
    """
    order_id = get_adapters().payment_gateway.parse_webhook(request.get_data(), request.headers)
    attempt = find_attempt_by_order_id(order_id) if order_id else None
    if attempt:
        sync_attempt(attempt)
    return Response()
