from unittest.mock import patch

from potli.core.database import db
from potli.core.protocols import GatewayError, get_adapters
from potli.payments.models import PaymentAttempt


def post_payment(client, payment_request, *, use_coins=False):
    return client.post(f"/payment-requests/{payment_request.id}/pay", json={"use_coins": use_coins})


def start_attempt(client, payment_request, *, use_coins=False):
    response = post_payment(client, payment_request, use_coins=use_coins)
    return db.session.get_one(PaymentAttempt, response.json["id"])


def finish_attempt(client, attempt, status="succeeded", **order_changes):
    """Set the attempt's state at the gateway, then verify it as the app does."""
    get_adapters().payment_gateway.update_order(
        attempt.gateway_order_id, status=status, **order_changes
    )
    return client.post(f"/payment-attempts/{attempt.id}/verify")


def fail_gateway_call(method_name):
    error = GatewayError("The gateway timed out.")
    return patch.object(get_adapters().payment_gateway, method_name, side_effect=error)
