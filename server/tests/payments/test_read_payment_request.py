from datetime import timedelta
from uuid import uuid4

import pytest

from potli.core.clock import get_now
from tests.clients import create_client
from tests.factories import insert_parent
from tests.payments.helpers import finish_attempt
from tests.responses import get_error, get_item_values


def test_request_lists_only_the_kept_pieces(parent_client, payment_request):
    response = parent_client.get(f"/payment-requests/{payment_request.id}")

    assert get_item_values(response, "name") == ["Top", "Skirt"]


def test_request_gives_the_total_without_and_with_coins(parent_client, payment_request):
    body = parent_client.get(f"/payment-requests/{payment_request.id}").json

    assert (body["amount_paise"], body["amount_with_coins_paise"]) == (209_900, 194_900)


def test_unknown_request_is_not_found(parent_client):
    assert get_error(parent_client.get(f"/payment-requests/{uuid4()}")) == (404, "not_found")


def test_another_parent_is_refused_without_details(payment_request):
    response = create_client(insert_parent()).get(f"/payment-requests/{payment_request.id}")

    assert response.status_code == 403
    assert response.json == {
        "code": "wrong_booking",
        "message": "This code is not for your booking",
    }


def test_ownership_is_checked_before_expiry(payment_request, time_machine):
    time_machine.move_to(payment_request.expires_at)

    response = create_client(insert_parent()).get(f"/payment-requests/{payment_request.id}")

    assert get_error(response) == (403, "wrong_booking")


def test_expired_request_is_gone(parent_client, payment_request, time_machine):
    time_machine.move_to(payment_request.expires_at)

    response = parent_client.get(f"/payment-requests/{payment_request.id}")

    assert get_error(response) == (410, "payment_request_expired")


def test_paid_request_stays_readable_after_its_expiry(
    parent_client, payment_request, attempt, time_machine
):
    finish_attempt(parent_client, attempt)
    time_machine.move_to(payment_request.expires_at)

    assert parent_client.get(f"/payment-requests/{payment_request.id}").json["status"] == "paid"


@pytest.mark.parametrize("typed_code", ["70Q4M1XD", "70q4 m1xd", "70Q4-M1XD", "7OQ4 MlXD"])
def test_short_code_is_normalized(parent_client, payment_request, typed_code):
    payment_request.short_code = "70Q4M1XD"

    response = parent_client.get(f"/payment-requests/by-code/{typed_code}")

    assert response.json["id"] == str(payment_request.id)


@pytest.mark.parametrize(
    ("miss_count", "minutes_later", "expected_status"), [(9, 0, 200), (10, 9, 429), (10, 10, 200)]
)
def test_ten_misses_block_short_codes_for_ten_minutes(
    parent_client, payment_request, time_machine, miss_count, minutes_later, expected_status
):
    for _ in range(miss_count):
        parent_client.get("/payment-requests/by-code/00000000")
    time_machine.move_to(get_now() + timedelta(minutes=minutes_later))

    response = parent_client.get(f"/payment-requests/by-code/{payment_request.short_code}")

    assert response.status_code == expected_status
