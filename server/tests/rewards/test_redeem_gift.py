from functools import partial
from uuid import uuid4

import pytest

from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import insert_address, insert_gift, insert_parent
from tests.responses import get_error, get_field_errors
from tests.rewards.redemptions import post_redemption, redeem_gift


@pytest.fixture
def parent():
    return insert_parent(gems=30)


def prepare_redemption(parent, gift, idempotency_key=None):
    address_id = insert_address(parent=parent).id
    return partial(post_redemption, create_client(parent), gift.id, address_id, idempotency_key)


@pytest.mark.parametrize(("gem_cost", "expected_gems"), [(10, 20), (30, 0)])
def test_redemption_deducts_gems(parent, gem_cost, expected_gems):
    redeem_gift(parent, insert_gift(gem_cost=gem_cost))

    assert parent.gems == expected_gems


def test_redemption_decrements_stock(parent):
    gift = insert_gift(stock=5)

    redeem_gift(parent, gift)

    assert gift.stock == 4


def test_insufficient_gems_are_refused(parent):
    assert get_error(redeem_gift(parent, insert_gift(gem_cost=31))) == (409, "insufficient_gems")


def test_sold_out_gift_is_refused(parent):
    assert get_error(redeem_gift(parent, insert_gift(stock=0))) == (409, "gift_sold_out")


@pytest.mark.parametrize(("gem_cost", "stock"), [(31, 5), (10, 0)])
def test_refusal_changes_nothing(parent, gem_cost, stock):
    gift = insert_gift(gem_cost=gem_cost, stock=stock)

    redeem_gift(parent, gift)

    assert (parent.gems, gift.stock) == (30, stock)


def test_inactive_gift_is_not_found(parent):
    assert get_error(redeem_gift(parent, insert_gift(active=False))) == (404, "not_found")


def test_unknown_gift_is_not_found(parent, parent_client):
    response = post_redemption(parent_client, uuid4(), insert_address(parent=parent).id)

    assert get_error(response) == (404, "not_found")


def test_address_outside_service_area_is_refused(parent):
    address = insert_address(parent=parent, pincode="400053")

    assert get_error(redeem_gift(parent, address=address)) == (422, "address_not_served")


def test_idempotency_key_is_required(parent_client):
    response = parent_client.post(f"/gifts/{insert_gift().id}/redeem", json={"address_id": uuid4()})

    assert get_field_errors(response) == {"Idempotency-Key": "missing"}


def test_retry_returns_first_redemption(parent):
    gift = insert_gift(gem_cost=30, stock=1)
    first_response = redeem_gift(parent, gift, idempotency_key="key")

    response = redeem_gift(parent, gift, idempotency_key="key")

    assert (response.status_code, response.json) == (200, first_response.json)


def test_key_of_another_gift_is_refused(parent):
    redeem_gift(parent, insert_gift(), idempotency_key="key")

    response = redeem_gift(parent, insert_gift(), idempotency_key="key")

    assert get_error(response) == (422, "bad_request")


def test_keys_are_separate_per_parent(parent):
    gift = insert_gift(stock=2)
    redeem_gift(insert_parent(gems=30), gift, idempotency_key="key")

    redeem_gift(parent, gift, idempotency_key="key")

    assert gift.stock == 0


def test_concurrent_requests_with_same_key_redeem_once(parent):
    gift = insert_gift(gem_cost=10, stock=5)

    run_concurrently([prepare_redemption(parent, gift, "key") for _ in range(3)])

    assert (parent.gems, gift.stock) == (20, 4)


def test_one_of_two_concurrent_parents_gets_last_gift():
    gift = insert_gift(stock=1)

    responses = run_concurrently(
        [prepare_redemption(insert_parent(gems=30), gift) for _ in range(2)]
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "gift_sold_out")}


def test_concurrent_redemptions_cannot_exceed_balance(parent):
    responses = run_concurrently(
        [prepare_redemption(parent, insert_gift(gem_cost=20)) for _ in range(2)]
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "insufficient_gems")}
