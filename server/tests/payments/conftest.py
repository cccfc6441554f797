import pytest

from tests.factories import insert_parent, insert_payment_request, insert_piece
from tests.payments.helpers import start_attempt


@pytest.fixture
def parent():
    return insert_parent(coins=150)


@pytest.fixture
def payment_request(parent, rider):
    """A request for two kept pieces, of 899 and 1,200 rupees; a third piece is returned."""
    pieces = [
        insert_piece(name="Top", price_paise=89_900),
        insert_piece(name="Skirt", price_paise=120_000),
        insert_piece(name="Frock", price_paise=120_000),
    ]
    return insert_payment_request(
        parent=parent, rider=rider, pieces=pieces, outcomes=["kept", "kept", "returned"]
    )


@pytest.fixture
def booking(payment_request):
    return payment_request.booking


@pytest.fixture
def attempt(parent_client, payment_request):
    """A pending attempt that uses the 150 coins."""
    return start_attempt(parent_client, payment_request, use_coins=True)
