import httpx
import pytest

from dev.processes import find_free_port, run_gunicorn
from potli.app import MAX_REQUEST_BYTES
from potli.core.config import Settings
from tests.accounts.sign_in import request_code
from tests.deployment.production import SMS_PASSWORD
from tests.factories import generate_phone

JSON_HEADERS = {"Content-Type": "application/json"}


def request_code_through_proxy(client, forwarded_for):
    return request_code(client, generate_phone(), headers={"X-Forwarded-For": forwarded_for})


@pytest.fixture
def client(deployment):
    with deployment.create_client() as client:
        yield client


@pytest.fixture(scope="module")
def limited_address(deployment):
    """A client address that has reached its limit of sign-in codes."""
    address = "192.0.2.1"
    with deployment.create_client() as client:
        for _ in range(Settings.model_fields["codes_per_ip_per_hour"].default):
            request_code_through_proxy(client, address).raise_for_status()
    return address


def test_health_needs_no_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_while_the_database_is_unreachable(deployment):
    overrides = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/potli"}

    with run_gunicorn("wsgi:app", deployment.environment | overrides, "--workers=1") as server:
        assert httpx.get(f"{server.url}/health").status_code == 503


@pytest.mark.parametrize(
    "path", ["/dev/sms", "/dev/gateway/orders/0b0f6f0e-5d0c-4a53-9d38-0c1c3f6f2a11"]
)
def test_development_route_does_not_exist(client, path):
    # Flask answers OPTIONS with 200 for every registered route.
    assert client.options(path).status_code == 404


@pytest.mark.parametrize("path", ["/auth/request-code", "/webhooks/payments"])
@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_above_the_size_limit_is_refused(client, path, is_chunked):
    body = b" " * (MAX_REQUEST_BYTES + 1)

    response = client.post(path, content=iter([body]) if is_chunked else body, headers=JSON_HEADERS)

    assert response.status_code == 413


def test_clients_behind_the_proxy_have_separate_limits(client, limited_address):
    assert request_code_through_proxy(client, "192.0.2.2").status_code == 200


def test_address_that_the_client_prepends_is_ignored(client, limited_address):
    assert request_code_through_proxy(client, f"192.0.2.3, {limited_address}").status_code == 429


def test_log_line_has_the_request_id_of_the_response(client, deployment):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} GET /health 200" in deployment.log_path.read_text()


def test_log_has_no_phone_code_token_or_password(client, deployment):
    phone = generate_phone()
    authorization = deployment.sign_in(phone).headers["Authorization"]

    client.get("/payment-requests/by-code/K7M2Q9XD", headers={"Authorization": authorization})

    log = deployment.log_path.read_text()
    secrets = [
        phone[3:],
        deployment.get_newest_code(),
        authorization[-20:],
        SMS_PASSWORD,
        "K7M2Q9XD",
    ]
    assert "GET /payment-requests/by-code/<code> 404" in log
    assert [secret for secret in secrets if secret in log] == []
