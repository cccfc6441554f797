from datetime import date
from urllib.parse import quote

import pytest

from potli.catalog.models import OccasionId
from tests.factories import (
    insert_bag_item,
    insert_child,
    insert_look,
    insert_offer,
    insert_parent,
    insert_piece,
)
from tests.responses import get_error, get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")

# The dates under `fixed_date`.
TODAY = date(2026, 1, 15)
YESTERDAY = date(2026, 1, 14)
PARTY_OCCASIONS = ["birthday", "partywear"]
OTHER_OCCASIONS = [occasion for occasion in OccasionId if occasion not in PARTY_OCCASIONS]


def insert_item_of_occasion(parent, occasion_id):
    piece = insert_piece(look=insert_look(occasion_id=occasion_id))
    insert_bag_item(child=insert_child(parent=parent), piece=piece)


def get_bag_offer(client, code):
    return client.get(f"/bag/offers/{quote(code, safe='')}")


def test_list_holds_offers_through_their_last_day(parent_client):
    insert_offer(code="LASTDAY", valid_to=TODAY)
    insert_offer(code="ENDED", valid_to=YESTERDAY)

    assert get_item_values(parent_client.get("/offers"), "code") == ["LASTDAY"]


def test_list_starts_with_largest_percent(parent_client):
    for percent in (10, 20, 15):
        insert_offer(code=f"SAVE{percent}", percent=percent)

    assert get_item_values(parent_client.get("/offers"), "percent") == [20, 15, 10]


def test_offer_applies_on_its_last_day(parent_client):
    insert_offer(code="HOME10", kind="delivery", percent=10, max_off_paise=20_000, valid_to=TODAY)

    assert get_bag_offer(parent_client, "HOME10").json == {
        "code": "HOME10",
        "kind": "delivery",
        "percent": 10,
        "max_off_paise": 20_000,
        "valid_to": "2026-01-15",
    }


def test_expired_offer_is_refused(parent_client):
    insert_offer(code="HOME10", kind="delivery", valid_to=YESTERDAY)

    assert get_error(get_bag_offer(parent_client, "HOME10")) == (422, "offer_expired")


@pytest.mark.parametrize("code", ["home10", "  Home10 ", "HOME10\n", "\u200bHOME10\u00a0"])
def test_code_ignores_case_and_surrounding_spaces(parent_client, code):
    insert_offer(code="HOME10", kind="delivery")

    assert get_bag_offer(parent_client, code).json["code"] == "HOME10"


@pytest.mark.parametrize("code", ["HOME20", "HOME%", "HOME/10", "HOME\x0010", "छूट", " "])
def test_unknown_code_is_refused(parent_client, code):
    insert_offer(code="HOME10", kind="delivery")

    assert get_error(get_bag_offer(parent_client, code)) == (422, "offer_unknown")


@pytest.mark.parametrize("occasion_id", PARTY_OCCASIONS)
def test_party_offer_applies_with_one_party_piece(parent, parent_client, occasion_id):
    offer = insert_offer(kind="party_booking")
    insert_item_of_occasion(parent, "everyday")
    insert_item_of_occasion(parent, occasion_id)

    assert get_bag_offer(parent_client, offer.code).status_code == 200


def test_party_offer_is_refused_without_party_piece(parent, parent_client):
    offer = insert_offer(kind="party_booking")
    for occasion_id in OTHER_OCCASIONS:
        insert_item_of_occasion(parent, occasion_id)

    assert get_error(get_bag_offer(parent_client, offer.code)) == (422, "offer_requires_party_look")


def test_party_offer_ignores_bag_of_another_parent(parent_client):
    offer = insert_offer(kind="party_booking")
    insert_item_of_occasion(insert_parent(), "partywear")

    assert get_error(get_bag_offer(parent_client, offer.code)) == (422, "offer_requires_party_look")


def test_delivery_offer_has_no_occasion_condition(parent, parent_client):
    offer = insert_offer(kind="delivery")
    insert_item_of_occasion(parent, "everyday")

    assert get_bag_offer(parent_client, offer.code).status_code == 200
