from dataclasses import replace

import pytest

from dev.mock_hyperswitch import build_error, build_event, build_signature_header
from potli.payments.checkout import start_payment
from tests.factories import insert_payment_request


@pytest.fixture(autouse=True)
def install_gateway(app, gateway, monkeypatch):
    adapters = replace(app.extensions["adapters"], payment_gateway=gateway)
    monkeypatch.setitem(app.extensions, "adapters", adapters)


@pytest.fixture
def attempt(parent):
    payment_request = insert_payment_request(parent=parent)
    return start_payment(payment_request.id, parent_id=parent.id, use_coins=False)


@pytest.fixture
def success_event(hyperswitch, attempt):
    hyperswitch.capture_payment(attempt.gateway_order_id)
    return build_event(attempt.gateway_order_id)


def post_signed_event(client, body):
    return client.post("/webhooks/payments", data=body, headers=build_signature_header(body))


def test_signed_event_settles_the_payment(anonymous_client, attempt, success_event):
    response = post_signed_event(anonymous_client, success_event)

    assert response.status_code == 200
    assert attempt.booking.status == "paid"


def test_repeated_event_changes_nothing(anonymous_client, attempt, success_event):
    post_signed_event(anonymous_client, success_event)

    response = post_signed_event(anonymous_client, success_event)

    assert response.status_code == 200
    assert attempt.status == "succeeded"


def test_event_that_the_api_does_not_confirm_settles_nothing(anonymous_client, attempt):
    post_signed_event(anonymous_client, build_event(attempt.gateway_order_id))

    assert attempt.status == "pending"


@pytest.mark.parametrize(
    "build_headers",
    [
        pytest.param(lambda _body: {}, id="no signature"),
        pytest.param(lambda body: build_signature_header(body, key="other"), id="another key"),
        pytest.param(lambda body: build_signature_header(body + b" "), id="another body"),
        pytest.param(lambda _body: {"X-Webhook-Signature-512": "é"}, id="not ASCII"),
    ],
)
def test_wrong_signature_is_refused(anonymous_client, attempt, success_event, build_headers):
    response = anonymous_client.post(
        "/webhooks/payments", data=success_event, headers=build_headers(success_event)
    )

    assert response.status_code == 401
    assert attempt.status == "pending"


@pytest.mark.parametrize("content_type", ["payment_details", "refund_details", "dispute_details"])
def test_event_about_no_attempt_is_acknowledged(anonymous_client, content_type):
    response = post_signed_event(anonymous_client, build_event("pay_other", content_type))

    assert response.status_code == 200


def test_signed_body_that_is_not_an_event_is_refused(anonymous_client):
    assert post_signed_event(anonymous_client, b"[]").status_code == 422


def test_event_is_not_acknowledged_while_the_api_fails(
    anonymous_client, hyperswitch, attempt, success_event
):
    hyperswitch.respond_once(f"/payments/{attempt.gateway_order_id}", build_error(500, "HE_00"))

    assert post_signed_event(anonymous_client, success_event).status_code == 503
