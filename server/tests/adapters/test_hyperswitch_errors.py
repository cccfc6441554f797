import traceback
from operator import methodcaller

import httpx
import pytest
from werkzeug import Response

from dev.mock_hyperswitch import API_KEY, build_error, build_response
from dev.processes import find_free_port
from potli.core.clock import get_now
from potli.core.protocols import GatewayError
from tests.adapters.sockets import listen_without_responding

UPI_ADDRESS = "9845012345@upi"


@pytest.mark.parametrize(
    "call_gateway",
    [
        methodcaller("create_payment", "order", 100, get_now()),
        methodcaller("fetch_payment", "order"),
        methodcaller("cancel_payment", "order"),
        methodcaller("refund_payment", "order"),
    ],
    ids=["create", "fetch", "cancel", "refund"],
)
def test_invalid_api_key_raises_with_the_error_code(create_gateway, call_gateway):
    with pytest.raises(GatewayError, match="IR_01"):
        call_gateway(create_gateway(api_key="invalid"))


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(build_error(200, "CE_00"), id="error with HTTP 200"),
        pytest.param(build_error(404, "IR_02"), id="unknown URL"),
        pytest.param(Response("<h1>Not Found</h1>", 404), id="404 of a proxy"),
        pytest.param(build_response({"message": "Bad Gateway"}, 502), id="502 without a code"),
        pytest.param(build_response({}), id="missing fields"),
        pytest.param(Response(status=302, headers={"Location": "/payments/other"}), id="redirect"),
    ],
)
def test_unusable_response_raises(gateway, hyperswitch, response):
    hyperswitch.respond_once("/payments/order", response)

    with pytest.raises(GatewayError, match=f"HTTP {response.status_code}"):
        gateway.fetch_payment("order")


def test_refused_connection_raises(create_gateway):
    gateway = create_gateway(base_url=f"http://127.0.0.1:{find_free_port()}")

    with pytest.raises(GatewayError, match="ConnectError"):
        gateway.fetch_payment("order")


def test_unresponsive_server_times_out(create_gateway):
    with listen_without_responding() as port:
        gateway = create_gateway(
            base_url=f"http://127.0.0.1:{port}", timeout=httpx.Timeout(5, read=0.05)
        )

        with pytest.raises(GatewayError, match="ReadTimeout"):
            gateway.fetch_payment("order")


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(build_error(400, "CE_00", f"Invalid VPA {UPI_ADDRESS}"), id="error"),
        pytest.param(build_response({"vpa": UPI_ADDRESS}), id="invalid body"),
    ],
)
def test_traceback_omits_the_response_body(gateway, hyperswitch, response):
    hyperswitch.respond_once("/payments/order", response)

    with pytest.raises(GatewayError) as error_info:
        gateway.fetch_payment("order")

    assert UPI_ADDRESS not in "".join(traceback.format_exception(error_info.value))


def test_traceback_omits_an_api_key_that_is_not_a_valid_header(create_gateway):
    with pytest.raises(GatewayError) as error_info:
        create_gateway(api_key=f"{API_KEY}\n").fetch_payment("order")

    assert API_KEY not in "".join(traceback.format_exception(error_info.value))
