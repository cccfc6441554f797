from uuid import uuid4

import pytest

from tests.factories import insert_look, insert_piece
from tests.responses import get_error


@pytest.fixture
def look():
    return insert_look(images=["front"])


@pytest.fixture
def get_look(parent_client, look, child):
    return lambda: parent_client.get(f"/looks/{look.id}?child={child.id}")


def insert_garment(look, stock_by_size, name="Tulle skirt", **overrides):
    return {
        size_code: insert_piece(look=look, name=name, size_code=size_code, stock=stock, **overrides)
        for size_code, stock in stock_by_size.items()
    }


def get_only_piece(response):
    (piece,) = response.json["pieces"]
    return piece


def get_adjacent_size_codes(response):
    return [size["size_code"] for size in get_only_piece(response)["adjacent_sizes"]]


def test_garment_appears_once_in_child_size(look, get_look):
    pieces = insert_garment(look, {"2-3Y": 1, "3-4Y": 1}, image="skirt", price_paise=89_900)
    pieces["2-3Y"].price_paise = 79_900

    assert get_only_piece(get_look()) == {
        "id": str(pieces["3-4Y"].id),
        "name": "Tulle skirt",
        "fabric": "Cotton",
        "image": "/media/skirt-grid.webp",
        "price_paise": 89_900,
        "size_code": "3-4Y",
        "availability": "in_stock",
        "adjacent_sizes": [
            {"id": str(pieces["2-3Y"].id), "size_code": "2-3Y", "price_paise": 79_900}
        ],
    }


@pytest.mark.parametrize("stock_by_size", [{"3-4Y": 0, "4-5Y": 1}, {"4-5Y": 1}])
def test_garment_without_stock_in_child_size_is_sold_out(look, get_look, stock_by_size):
    insert_garment(look, stock_by_size)

    piece = get_only_piece(get_look())

    assert (piece["availability"], piece["size_code"]) == ("sold_out", "3-4Y")


def test_shoes_match_shoe_size(look, get_look):
    pieces = insert_garment(look, {"EU25": 1, "EU26": 1})

    assert get_only_piece(get_look())["id"] == str(pieces["EU26"].id)


def test_shoes_require_missing_shoe_size(look, child, get_look):
    insert_garment(look, {"EU26": 1})
    child.shoe_size = None

    piece = get_only_piece(get_look())

    assert (piece["availability"], piece["size_code"]) == ("shoe_size_required", None)


@pytest.mark.parametrize(
    ("stock_by_size", "expected_sizes"),
    [
        ({"5-6Y": 1, "4-5Y": 1, "3-4Y": 1, "2-3Y": 1, "18-24M": 1}, ["2-3Y", "4-5Y"]),
        ({"2-3Y": 1, "3-4Y": 1, "4-5Y": 0, "5-6Y": 1}, ["2-3Y"]),
        ({"EU25": 1, "EU26": 1, "EU27": 1, "EU28": 1}, ["EU25", "EU27"]),
    ],
)
def test_adjacent_sizes_are_one_step_away_and_in_stock(
    look, get_look, stock_by_size, expected_sizes
):
    insert_garment(look, stock_by_size)

    assert get_adjacent_size_codes(get_look()) == expected_sizes


@pytest.mark.parametrize(("size_code", "expected_size"), [("0-3M", "3-6M"), ("12-13Y", "11-12Y")])
def test_first_and_last_sizes_have_one_adjacent_size(
    look, child, get_look, size_code, expected_size
):
    insert_garment(look, {"0-3M": 1, "3-6M": 1, "11-12Y": 1, "12-13Y": 1})
    child.size_code = size_code

    assert get_adjacent_size_codes(get_look()) == [expected_size]


def test_pieces_are_ordered_by_availability(look, child, get_look):
    insert_garment(look, {"3-4Y": 0}, name="Skirt")
    insert_garment(look, {"EU26": 1}, name="Shoes")
    insert_garment(look, {"3-4Y": 1}, name="Top")
    child.shoe_size = None

    assert [piece["name"] for piece in get_look().json["pieces"]] == ["Top", "Shoes", "Skirt"]


def test_detail_agrees_with_card(parent_client, look, child, get_look):
    insert_garment(look, {"3-4Y": 1, "4-5Y": 1}, name="Top", price_paise=100)
    insert_garment(look, {"3-4Y": 0, "4-5Y": 1}, name="Skirt", price_paise=200)
    insert_garment(look, {"EU26": 1}, name="Shoes", price_paise=400)

    (card,) = parent_client.get(f"/looks?occasion=partywear&child={child.id}").json["items"]
    detail = get_look().json

    assert {field: detail[field] for field in card} == card


def test_images_hold_look_then_pieces_without_duplicates(look, get_look):
    insert_garment(look, {"3-4Y": 1}, name="Top", image="top")
    insert_garment(look, {"3-4Y": 1}, name="Skirt", image="front")

    assert get_look().json["images"] == ["/media/front-detail.webp", "/media/top-detail.webp"]


def test_inactive_look_is_not_found(look, get_look):
    look.active = False

    assert get_error(get_look()) == (404, "not_found")


def test_unknown_look_is_not_found(parent_client, child):
    assert get_error(parent_client.get(f"/looks/{uuid4()}?child={child.id}")) == (404, "not_found")
