from datetime import timedelta

import pytest

from dev.mock_hyperswitch import build_error
from potli.core.clock import get_now
from potli.core.protocols import GatewayError, GatewayPayment, GatewayPaymentStatus

ORDER_ID = "0b0f6f0e-5d0c-4a53-9d38-0c1c3f6f2a11"
REVIEW_STATUSES = [
    "requires_merchant_action",
    "conflicted",
    "review",
    "partially_captured",
    "partially_captured_and_capturable",
    "partially_captured_and_processing",
    "partially_authorized_and_requires_capture",
    "status_of_a_later_release",
]


def create_payment(gateway, lifetime=timedelta(minutes=30)):
    return gateway.create_payment(ORDER_ID, 209_900, get_now() + lifetime)


@pytest.fixture
def payment(gateway, hyperswitch):
    """The server's record of an unpaid payment."""
    create_payment(gateway)
    return hyperswitch.payments[ORDER_ID]


@pytest.fixture
def refund(gateway, hyperswitch, payment):
    """The server's record of a pending refund."""
    hyperswitch.capture_payment(ORDER_ID)
    gateway.refund_payment(ORDER_ID)
    (refund,) = hyperswitch.refunds.values()
    return refund


def test_create_requests_a_link_that_expires_with_the_request(gateway, hyperswitch, time_machine):
    time_machine.move_to(get_now(), tick=False)

    create_payment(gateway)

    assert hyperswitch.requests[-1].json == {
        "payment_id": ORDER_ID,
        "amount": 209_900,
        "currency": "INR",
        "capture_method": "automatic",
        "payment_link": True,
        "return_url": "potli://payment-return",
        "session_expiry": 1800,
    }


def test_create_returns_the_payment_link(gateway, hyperswitch):
    assert create_payment(gateway) == hyperswitch.payments[ORDER_ID]["payment_link"]["link"]


def test_repeated_create_returns_the_original_link(gateway, payment):
    assert create_payment(gateway) == payment["payment_link"]["link"]


def test_create_clamps_a_short_lifetime_to_the_minimum(gateway, hyperswitch):
    create_payment(gateway, lifetime=timedelta(seconds=5))

    assert hyperswitch.requests[-1].json["session_expiry"] == 60


def test_create_names_the_configured_profile(create_gateway, hyperswitch):
    create_payment(create_gateway(profile_id="pro_1"))

    assert hyperswitch.requests[-1].json["profile_id"] == "pro_1"


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("requires_payment_method", "not_started"),
        ("requires_confirmation", "not_started"),
        ("requires_customer_action", "in_progress"),
        ("processing", "in_progress"),
        ("requires_capture", "in_progress"),
        ("succeeded", "succeeded"),
        ("failed", "failed"),
        ("cancelled", "failed"),
        ("cancelled_post_capture", "failed"),
        ("expired", "failed"),
    ],
)
def test_fetch_maps_the_status(gateway, payment, status, expected):
    payment["status"] = status

    assert gateway.fetch_payment(ORDER_ID).status == expected


@pytest.mark.parametrize("status", REVIEW_STATUSES)
def test_status_that_needs_a_review_is_in_progress(gateway, payment, status):
    payment["status"] = status

    assert gateway.fetch_payment(ORDER_ID).status == "in_progress"


@pytest.mark.parametrize("status", REVIEW_STATUSES)
def test_status_that_needs_a_review_is_logged(gateway, payment, status, caplog):
    payment["status"] = status

    gateway.fetch_payment(ORDER_ID)

    assert f"Payment {ORDER_ID} has status '{status}'" in caplog.text


def test_fetch_forces_a_sync_with_the_processor(gateway, hyperswitch):
    gateway.fetch_payment(ORDER_ID)

    assert hyperswitch.requests[-1].args["force_sync"] == "true"


def test_captured_amount_is_the_received_amount(gateway, payment):
    payment.update(status="succeeded", amount_received=100)

    assert gateway.fetch_payment(ORDER_ID).captured_paise == 100


def test_another_currency_counts_as_nothing_captured(gateway, payment):
    payment.update(status="succeeded", amount_received=209_900, currency="USD")

    assert gateway.fetch_payment(ORDER_ID).captured_paise == 0


def test_unknown_payment_is_not_started(gateway):
    assert gateway.fetch_payment(ORDER_ID) == GatewayPayment(GatewayPaymentStatus.NOT_STARTED, 0)


def test_payment_that_still_awaits_the_payer_after_expiry_has_failed(
    gateway, payment, time_machine
):
    payment["status"] = "requires_customer_action"
    time_machine.move_to(get_now() + timedelta(minutes=31))

    assert gateway.fetch_payment(ORDER_ID).status == "failed"


def test_payment_that_is_processing_after_expiry_stays_in_progress(gateway, payment, time_machine):
    payment["status"] = "processing"
    time_machine.move_to(get_now() + timedelta(minutes=31))

    assert gateway.fetch_payment(ORDER_ID).status == "in_progress"


def test_cancel_ends_an_unpaid_payment(gateway, payment):
    assert gateway.cancel_payment(ORDER_ID)
    assert payment["status"] == "cancelled"


def test_cancel_leaves_a_payment_that_awaits_the_payer(gateway, payment):
    payment["status"] = "requires_customer_action"

    assert not gateway.cancel_payment(ORDER_ID)
    assert payment["status"] == "requires_customer_action"


def test_cancel_returns_false_when_hyperswitch_refuses_it(gateway, hyperswitch, payment):
    hyperswitch.respond_once(f"/payments/{ORDER_ID}/cancel", build_error(400, "IR_16"))

    assert not gateway.cancel_payment(ORDER_ID)


def test_cancel_raises_when_its_result_is_unknown(gateway, hyperswitch, payment):
    hyperswitch.respond_once(f"/payments/{ORDER_ID}/cancel", build_error(500, "HE_00"))

    with pytest.raises(GatewayError, match="HE_00"):
        gateway.cancel_payment(ORDER_ID)


def test_cancel_of_an_unknown_payment_succeeds(gateway):
    assert gateway.cancel_payment(ORDER_ID)


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("pending", "pending"),
        ("review", "pending"),
        ("succeeded", "succeeded"),
        ("failed", "failed"),
    ],
)
def test_repeated_refund_returns_the_state_of_the_first(gateway, refund, status, expected):
    refund["status"] = status

    assert gateway.refund_payment(ORDER_ID) == expected


def test_refund_omits_the_amount_to_request_a_full_refund(refund):
    assert "amount" not in refund


def test_refund_of_a_payment_that_is_not_refundable_fails(gateway, payment):
    payment["status"] = "review"

    assert gateway.refund_payment(ORDER_ID) == "failed"
