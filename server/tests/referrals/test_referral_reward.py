from functools import partial

import pytest

from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import insert_booking, insert_parent
from tests.rewards.purchases import complete_purchase, start_purchase
from tests.riders.helpers import close_trial

NO_REWARD = {"coins": 0, "gems": 0}
ONE_REWARD = {"coins": 100, "gems": 10}


@pytest.fixture
def referrer():
    return insert_parent()


@pytest.fixture
def friend(referrer):
    return insert_parent(referred_by=referrer.id)


def get_balances(profile):
    rewards = create_client(profile).get("/rewards").json
    return {"coins": rewards["coins"], "gems": rewards["gems"]}


def close_trial_with_nothing_kept(parent, rider):
    booking = insert_booking(parent=parent, rider=rider, status="arrived", outcomes=["returned"])
    response = close_trial(create_client(rider), booking)
    assert response.json["close_reason"] == "nothing_kept"


def prepare_verification(parent, gateway):
    attempt = start_purchase(parent)
    gateway.update_order(attempt.gateway_order_id, status="succeeded")
    return partial(create_client(parent).post, f"/payment-attempts/{attempt.id}/verify")


def test_first_paid_booking_rewards_both_parents(referrer, friend):
    complete_purchase(friend)

    assert get_balances(referrer) == get_balances(friend) == ONE_REWARD


def test_second_paid_booking_adds_nothing(referrer, friend):
    complete_purchase(friend)

    complete_purchase(friend)

    assert get_balances(referrer) == get_balances(friend) == ONE_REWARD


def test_trial_with_nothing_kept_gives_no_reward(referrer, friend, rider):
    close_trial_with_nothing_kept(friend, rider)

    assert get_balances(referrer) == get_balances(friend) == NO_REWARD


def test_paid_booking_after_trial_with_nothing_kept_is_rewarded(referrer, friend, rider):
    close_trial_with_nothing_kept(friend, rider)

    complete_purchase(friend)

    assert get_balances(referrer) == get_balances(friend) == ONE_REWARD


def test_failed_payment_gives_no_reward(referrer, friend):
    complete_purchase(friend, gateway_status="failed")

    assert get_balances(referrer) == get_balances(friend) == NO_REWARD


def test_purchase_by_referrer_gives_no_reward(referrer, friend):
    complete_purchase(referrer)

    assert get_balances(referrer) == get_balances(friend) == NO_REWARD


def test_friend_of_deleted_referrer_is_rewarded(referrer, friend):
    create_client(referrer).post("/me/delete")

    complete_purchase(friend)

    assert get_balances(friend) == ONE_REWARD


def test_deleted_referrer_is_not_rewarded(referrer, friend):
    create_client(referrer).post("/me/delete")

    complete_purchase(friend)

    assert (referrer.coins, referrer.gems) == (0, 0)


def test_concurrent_payments_each_reward_referrer(referrer, gateway):
    friends = [insert_parent(referred_by=referrer.id) for _ in range(3)]

    run_concurrently([prepare_verification(friend, gateway) for friend in friends])

    assert get_balances(referrer) == {"coins": 300, "gems": 30}
