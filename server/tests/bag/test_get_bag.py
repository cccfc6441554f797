import pytest

from tests.factories import insert_bag_item, insert_child, insert_look, insert_parent, insert_piece
from tests.responses import get_item_values


def test_new_bag_is_empty(parent_client):
    bag = parent_client.get("/bag").json

    assert bag == {"version": 0, "max_items": 15, "items": [], "rejected_items": []}


def test_item_of_another_parent_is_omitted(parent_client):
    insert_bag_item(child=insert_child(parent=insert_parent()))

    assert parent_client.get("/bag").json["items"] == []


def test_item_has_current_details_of_piece(parent, parent_client):
    child = insert_child(parent=parent)
    look = insert_look(title="Stardust Twirl", images=["front", "back"])
    piece = insert_piece(look=look, name="Tulle skirt", image="skirt", price_paise=89_900)
    insert_bag_item(child=child, piece=piece)
    piece.price_paise = 79_900

    assert parent_client.get("/bag").json["items"] == [
        {
            "child_id": str(child.id),
            "piece_id": str(piece.id),
            "name": "Tulle skirt",
            "size_code": "3-4Y",
            "price_paise": 79_900,
            "image": "/media/skirt-grid.webp",
            "look_id": str(look.id),
            "look_title": "Stardust Twirl",
            "look_image": "/media/front-grid.webp",
            "is_sold_out": False,
        }
    ]


def test_item_without_stock_is_flagged(parent, parent_client):
    insert_bag_item(child=insert_child(parent=parent), piece=insert_piece(stock=0))

    assert get_item_values(parent_client.get("/bag"), "is_sold_out") == [True]


def test_item_of_inactive_look_is_flagged(parent, parent_client):
    piece = insert_piece(look=insert_look(active=False))
    insert_bag_item(child=insert_child(parent=parent), piece=piece)

    assert get_item_values(parent_client.get("/bag"), "is_sold_out") == [True]


@pytest.mark.parametrize(("stock", "expected_flags"), [(1, [False, True]), (2, [False, False])])
def test_twins_need_one_unit_each(parent, parent_client, stock, expected_flags):
    piece = insert_piece(stock=stock)
    for _ in range(2):
        insert_bag_item(child=insert_child(parent=parent), piece=piece)

    assert get_item_values(parent_client.get("/bag"), "is_sold_out") == expected_flags


def test_last_unit_in_another_bag_is_not_flagged(parent, parent_client):
    piece = insert_piece(stock=1)
    insert_bag_item(child=insert_child(parent=insert_parent()), piece=piece)
    insert_bag_item(child=insert_child(parent=parent), piece=piece)

    assert get_item_values(parent_client.get("/bag"), "is_sold_out") == [False]
