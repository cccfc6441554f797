from datetime import date, datetime

import pytest

from tests.clients import create_client
from tests.factories import insert_child, insert_look, insert_parent, insert_piece
from tests.responses import get_error, get_field_errors, get_item_ids, get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")


def insert_stocked_look(size_codes=("3-4Y",), **overrides):
    look = insert_look(**overrides)
    for size_code in size_codes:
        insert_piece(look=look, size_code=size_code)
    return look


def list_looks(client, child, occasion="partywear", cursor=None):
    query = {"occasion": occasion, "child": child.id, "cursor": cursor}
    return client.get("/looks", query_string=query)


def test_occasions_are_listed_in_display_order(parent_client):
    assert get_item_values(parent_client.get("/occasions"), "id") == [
        "everyday",
        "birthday",
        "partywear",
        "festive",
        "wedding",
        "travel",
        "going_out",
        "footwear",
    ]


def test_card_describes_look(parent_client, child):
    look = insert_look(title="Stardust Twirl", images=["front", "back"])
    insert_piece(look=look, price_paise=89_900)

    assert list_looks(parent_client, child).json["items"] == [
        {
            "id": str(look.id),
            "title": "Stardust Twirl",
            "image": "/media/front-grid.webp",
            "price_paise": 89_900,
            "piece_count": 1,
        }
    ]


@pytest.mark.parametrize(("age_months", "expected_count"), [(35, 0), (36, 1), (47, 1), (48, 0)])
def test_both_age_bounds_are_inclusive(parent, parent_client, age_months, expected_count):
    insert_stocked_look(age_min_months=36, age_max_months=47)
    child = insert_child(parent=parent, age_months=age_months)

    assert len(list_looks(parent_client, child).json["items"]) == expected_count


@pytest.mark.parametrize(
    ("dob", "time_in_india", "expected_title"),
    [
        ("2022-06-15", "2025-06-14T23:59", "Under three"),
        ("2022-06-15", "2025-06-15T00:00", "From three"),
        ("2022-06-15", "2025-06-15T05:29", "From three"),
        ("2022-08-31", "2025-08-30T12:00", "Under three"),
        ("2022-08-31", "2025-08-31T12:00", "From three"),
        ("2020-02-29", "2023-02-27T12:00", "Under three"),
        ("2020-02-29", "2023-02-28T12:00", "From three"),
    ],
)
def test_looks_change_on_birthday_in_india(
    parent, time_machine, dob, time_in_india, expected_title
):
    time_machine.move_to(datetime.fromisoformat(f"{time_in_india}+05:30"), tick=False)
    insert_stocked_look(title="Under three", age_min_months=0, age_max_months=35)
    insert_stocked_look(title="From three", age_min_months=36, age_max_months=59)
    child = insert_child(parent=parent, dob=date.fromisoformat(dob))

    assert get_item_values(list_looks(create_client(parent), child), "title") == [expected_title]


@pytest.mark.parametrize("gender", ["boy", "girl"])
def test_look_matches_same_gender_or_any(parent, parent_client, gender):
    for look_gender in ("boy", "girl", "any"):
        insert_stocked_look(title=look_gender, gender=look_gender)
    child = insert_child(parent=parent, gender=gender)

    assert get_item_values(list_looks(parent_client, child), "title") == [gender, "any"]


def test_look_of_another_occasion_is_omitted(parent_client, child):
    insert_stocked_look(occasion_id="wedding")

    assert list_looks(parent_client, child, "partywear").json["items"] == []


def test_inactive_look_is_omitted(parent_client, child):
    insert_stocked_look(active=False)

    assert list_looks(parent_client, child).json["items"] == []


def test_look_with_stock_only_in_other_sizes_is_omitted(parent_client, child):
    insert_piece(look=insert_stocked_look(["2-3Y", "4-5Y"]), size_code="3-4Y", stock=0)

    assert list_looks(parent_client, child).json["items"] == []


def test_outfit_with_only_matching_shoes_is_omitted(parent_client, child):
    insert_piece(look=insert_stocked_look(["EU26"]), size_code="3-4Y", stock=0)

    assert list_looks(parent_client, child).json["items"] == []


def test_footwear_matches_shoe_size(parent_client, child):
    matching_look = insert_stocked_look(["EU26"], occasion_id="footwear")
    insert_stocked_look(["EU25", "EU27"], occasion_id="footwear")
    insert_stocked_look(["3-4Y"], occasion_id="partywear")

    assert get_item_ids(list_looks(parent_client, child, "footwear")) == [matching_look.id]


def test_footwear_is_empty_without_shoe_size(parent_client, child):
    insert_stocked_look(["EU26"], occasion_id="footwear")
    child.shoe_size = None

    assert list_looks(parent_client, child, "footwear").json["items"] == []


def test_card_omits_shoes_without_shoe_size(parent_client, child):
    insert_stocked_look(["3-4Y", "EU26"])
    child.shoe_size = None

    assert get_item_values(list_looks(parent_client, child), "piece_count") == [1]


def test_card_price_sums_pieces_available_to_child(parent_client, child):
    look = insert_look()
    insert_piece(look=look, size_code="3-4Y", price_paise=100)
    insert_piece(look=look, size_code="3-4Y", price_paise=200)
    insert_piece(look=look, size_code="EU26", price_paise=400)
    insert_piece(look=look, size_code="3-4Y", price_paise=800, stock=0)
    insert_piece(look=look, size_code="4-5Y", price_paise=1600)
    insert_piece(look=look, size_code="EU27", price_paise=3200)

    assert get_item_values(list_looks(parent_client, child), "price_paise") == [700]


def test_pages_hold_24_looks(parent_client, child):
    look_ids = [insert_stocked_look().id for _ in range(25)]

    first_page = list_looks(parent_client, child)
    second_page = list_looks(parent_client, child, cursor=first_page.json["next_cursor"])

    assert [get_item_ids(first_page), get_item_ids(second_page)] == [look_ids[:24], look_ids[24:]]


def test_full_last_page_has_no_cursor(parent_client, child):
    for _ in range(24):
        insert_stocked_look()

    assert list_looks(parent_client, child).json["next_cursor"] is None


def test_next_page_skips_nothing_after_listed_look_is_deactivated(parent_client, child):
    looks = [insert_stocked_look() for _ in range(25)]
    cursor = list_looks(parent_client, child).json["next_cursor"]
    looks[23].active = False

    assert get_item_ids(list_looks(parent_client, child, cursor=cursor)) == [looks[24].id]


def test_child_of_another_parent_is_not_found(parent_client):
    other_child = insert_child(parent=insert_parent())

    assert get_error(list_looks(parent_client, other_child)) == (404, "not_found")


def test_deleted_child_is_not_found(parent_client, child):
    parent_client.delete(f"/children/{child.id}")

    assert get_error(list_looks(parent_client, child)) == (404, "not_found")


def test_unknown_occasion_is_refused(parent_client, child):
    assert get_field_errors(list_looks(parent_client, child, "school")) == {"occasion": "enum"}
