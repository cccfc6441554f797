import pytest

from tests.factories import insert_address, insert_gift, insert_parent
from tests.responses import get_item_values
from tests.rewards.redemptions import redeem_gift


@pytest.fixture
def parent():
    return insert_parent(gems=30)


def test_gifts_are_ordered_by_cost(parent_client):
    for gem_cost in (20, 10, 50):
        insert_gift(gem_cost=gem_cost)

    assert get_item_values(parent_client.get("/gifts"), "gem_cost") == [10, 20, 50]


@pytest.mark.parametrize(("stock", "is_sold_out"), [(0, True), (1, False)])
def test_gift_without_stock_is_flagged(parent_client, stock, is_sold_out):
    insert_gift(stock=stock)

    assert get_item_values(parent_client.get("/gifts"), "is_sold_out") == [is_sold_out]


def test_inactive_gift_is_omitted(parent_client):
    insert_gift(active=False)

    assert parent_client.get("/gifts").json["items"] == []


def test_redemptions_are_listed_newest_first(parent, parent_client):
    redemptions = [redeem_gift(parent).json for _ in range(2)]

    assert parent_client.get("/gift-redemptions").json["items"] == redemptions[::-1]


def test_redemption_of_another_parent_is_omitted(parent_client):
    redeem_gift(insert_parent(gems=30))

    assert parent_client.get("/gift-redemptions").json["items"] == []


def test_new_redemption_is_pending(parent, parent_client):
    redeem_gift(parent)

    assert get_item_values(parent_client.get("/gift-redemptions"), "status") == ["pending"]


def test_redemption_keeps_cost_after_price_change(parent, parent_client):
    gift = insert_gift(gem_cost=10)
    redeem_gift(parent, gift)
    gift.gem_cost = 20

    assert get_item_values(parent_client.get("/gift-redemptions"), "gem_cost") == [10]


def test_redemption_keeps_deleted_address(parent, parent_client):
    address = insert_address(parent=parent, line1="12, Lake View")
    redeem_gift(parent, address=address)
    parent_client.delete(f"/addresses/{address.id}")

    (redemption,) = parent_client.get("/gift-redemptions").json["items"]

    assert redemption["address"]["line1"] == "12, Lake View"
