from potli.core.protocols import get_adapters
from tests.clients import create_client
from tests.factories import insert_payment_request


def start_purchase(parent, *, payment_request=None, use_coins=False, gateway_status="succeeded"):
    """Pay at the gateway, and return the path that verifies the payment."""
    payment_request = payment_request or insert_payment_request(parent=parent)
    pay_path = f"/payment-requests/{payment_request.id}/pay"
    attempt = create_client(parent).post(pay_path, json={"use_coins": use_coins}).json
    get_adapters().payment_gateway.update_order(attempt["gateway_order_id"], status=gateway_status)
    return f"/payment-attempts/{attempt['id']}/verify"


def complete_purchase(parent, **options):
    response = create_client(parent).post(start_purchase(parent, **options))
    assert response.status_code == 200
