from uuid import uuid4

import pytest

from potli.core.clock import get_now
from potli.rewards.models import RewardEntry
from tests.clients import create_client
from tests.factories import commit_row, insert_gift, insert_paid_booking, insert_parent
from tests.responses import get_field_errors, get_item_ids, get_item_values
from tests.rewards.purchases import complete_purchase
from tests.rewards.redemptions import redeem_gift


def insert_entry(parent, **overrides):
    defaults = {"profile_id": parent.id, "currency": "coin", "delta": 100, "reason": "referral"}
    return commit_row(RewardEntry, defaults, overrides)


def get_newest_entry(parent):
    entry = create_client(parent).get("/rewards").json["items"][0]
    return entry["currency"], entry["delta"], entry["reason"], entry["subject"]


def sum_deltas(rewards, currency):
    return sum(entry["delta"] for entry in rewards["items"] if entry["currency"] == currency)


def list_two_pages(client):
    first_page = client.get("/rewards")
    second_page = client.get(f"/rewards?cursor={first_page.json['next_cursor']}")
    return get_item_ids(first_page), get_item_ids(second_page)


def test_each_balance_equals_sum_of_its_ledger():
    parent = insert_parent(referred_by=insert_parent().id)
    complete_purchase(insert_parent(referred_by=parent.id))
    complete_purchase(parent, use_coins=True)
    complete_purchase(insert_parent(referred_by=parent.id))
    redeem_gift(parent, insert_gift(gem_cost=25))
    redeem_gift(parent, insert_gift(gem_cost=25))
    complete_purchase(parent, use_coins=True, gateway_status="failed")

    rewards = create_client(parent).get("/rewards").json

    assert rewards["coins"] == sum_deltas(rewards, "coin") == 200
    assert rewards["gems"] == sum_deltas(rewards, "gem") == 5


def test_coin_spending_names_booking():
    parent = insert_parent(coins=150)
    booking = insert_paid_booking(parent=parent, use_coins=True)

    assert get_newest_entry(parent) == ("coin", -150, "redeem", str(booking.booking_number))


def test_gem_spending_names_gift():
    parent = insert_parent(gems=30)
    redeem_gift(parent, insert_gift(title="Story book", gem_cost=20))

    assert get_newest_entry(parent) == ("gem", -20, "gift", "Story book")


def test_referral_entries_name_friend_by_first_name(parent, parent_client):
    insert_paid_booking(parent=insert_parent(name="Meera Rao", referred_by=parent.id))

    assert get_item_values(parent_client.get("/rewards"), "subject") == ["Meera", "Meera"]


def test_referral_entries_omit_name_of_deleted_friend(parent, parent_client):
    friend = insert_parent(referred_by=parent.id)
    insert_paid_booking(parent=friend)
    create_client(friend).post("/me/delete")

    assert get_item_values(parent_client.get("/rewards"), "subject") == [None, None]


@pytest.mark.parametrize("is_friend", [True, False])
def test_is_own_first_order_is_true_only_for_referred_friend(parent, is_friend):
    friend = insert_parent(referred_by=parent.id)
    insert_paid_booking(parent=friend)

    response = create_client(friend if is_friend else parent).get("/rewards")

    assert get_item_values(response, "is_own_first_order") == [is_friend, is_friend]


def test_entries_of_another_parent_are_omitted(parent_client):
    insert_parent(coins=100, gems=10)

    rewards = parent_client.get("/rewards").json

    assert rewards == {"coins": 0, "gems": 0, "items": [], "next_cursor": None}


def test_pages_hold_20_entries_newest_first(parent, parent_client):
    entry_ids = [insert_entry(parent).id for _ in range(21)][::-1]

    assert list_two_pages(parent_client) == (entry_ids[:20], entry_ids[20:])


def test_pages_hold_entries_with_equal_times_once(parent, parent_client):
    created_at = get_now()
    entry_ids = [insert_entry(parent, created_at=created_at).id for _ in range(25)]

    first_page_ids, second_page_ids = list_two_pages(parent_client)

    assert sorted(first_page_ids + second_page_ids) == sorted(entry_ids)


def test_new_entry_does_not_shift_next_page(parent, parent_client):
    entry_ids = [insert_entry(parent).id for _ in range(21)]
    cursor = parent_client.get("/rewards").json["next_cursor"]
    insert_entry(parent)

    assert get_item_ids(parent_client.get(f"/rewards?cursor={cursor}")) == entry_ids[:1]


def test_full_last_page_has_no_cursor(parent, parent_client):
    for _ in range(20):
        insert_entry(parent)

    assert parent_client.get("/rewards").json["next_cursor"] is None


def test_unknown_cursor_gives_empty_page(parent, parent_client):
    insert_entry(parent)

    assert parent_client.get(f"/rewards?cursor={uuid4()}").json["items"] == []


def test_malformed_cursor_is_refused(parent_client):
    assert get_field_errors(parent_client.get("/rewards?cursor=2")).keys() == {"cursor"}
