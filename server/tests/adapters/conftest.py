import pytest

from dev.mock_hyperswitch import API_KEY, WEBHOOK_KEY
from potli.adapters.hyperswitch import HyperswitchGateway
from tests.adapters.hyperswitch_server import HyperswitchServer


@pytest.fixture
def hyperswitch(httpserver):
    return HyperswitchServer(httpserver)


@pytest.fixture
def create_gateway(hyperswitch):
    defaults = {"base_url": hyperswitch.url, "api_key": API_KEY, "webhook_key": WEBHOOK_KEY}
    return lambda **overrides: HyperswitchGateway(**(defaults | overrides))


@pytest.fixture
def gateway(create_gateway):
    return create_gateway()
