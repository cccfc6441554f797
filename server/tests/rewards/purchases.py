from tests.clients import create_client
from tests.factories import insert_payment_request
from tests.payments.helpers import finish_attempt, start_attempt


def start_purchase(parent, *, use_coins=False):
    """Insert a booking that awaits payment, and return a new attempt to pay for it."""
    payment_request = insert_payment_request(parent=parent)
    return start_attempt(create_client(parent), payment_request, use_coins=use_coins)


def complete_purchase(parent, *, use_coins=False, gateway_status="succeeded"):
    attempt = start_purchase(parent, use_coins=use_coins)
    finish_attempt(create_client(parent), attempt, gateway_status)
