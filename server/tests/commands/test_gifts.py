from uuid import uuid4

import pytest
from PIL import Image

from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import insert_address, insert_gift, insert_parent
from tests.rewards.redemptions import redeem_gift


@pytest.fixture
def parent():
    return insert_parent(gems=10)


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "crayons.jpg"
    Image.new("RGB", (600, 600), "orange").save(path)
    return path


@pytest.fixture
def redemption_id(parent):
    """A pending redemption of the gift "Crayons", of which 4 remain available."""
    gift = insert_gift(title="Crayons", gem_cost=10, stock=5)
    address = insert_address(parent=parent, landmark="Near the metro")
    return redeem_gift(parent, gift, address=address).json["id"]


def test_set_publishes_a_new_gift(parent_client, image_path):
    run_command(f"gifts set Crayons --gem-cost 20 --stock 5 --image {image_path}")

    (gift,) = parent_client.get("/gifts").json["items"]
    assert (gift["title"], gift["gem_cost"], gift["is_sold_out"]) == ("Crayons", 20, False)


def test_set_stores_the_image(parent_client, image_path):
    insert_gift(title="Crayons")

    run_command(f"gifts set Crayons --image {image_path}")

    (gift,) = parent_client.get("/gifts").json["items"]
    assert parent_client.get(gift["image"], buffered=True).mimetype == "image/webp"


def test_set_refuses_a_file_that_is_not_an_image(image_path):
    image_path.write_text("not an image")

    error = run_failing_command(f"gifts set Crayons --gem-cost 20 --stock 5 --image {image_path}")

    assert "expected an image in one of the formats" in error


def test_set_refuses_a_new_gift_without_every_option():
    assert "a new gift needs" in run_failing_command("gifts set Crayons --stock 5")


def test_set_changes_only_the_given_values():
    gift = insert_gift(title="Crayons", gem_cost=10, stock=5, image="crayons")

    run_command("gifts set crayons --gem-cost 30")

    assert (gift.title, gift.gem_cost, gift.stock, gift.image) == ("Crayons", 30, 5, "crayons")


def test_set_with_zero_stock_marks_the_gift_sold_out(parent_client):
    insert_gift(title="Crayons")

    run_command("gifts set Crayons --stock 0")

    assert parent_client.get("/gifts").json["items"][0]["is_sold_out"]


@pytest.mark.usefixtures("redemption_id")
def test_set_subtracts_pending_redemptions_from_the_count_on_hand():
    assert "9 available" in run_command("gifts set Crayons --stock 10")


@pytest.mark.usefixtures("redemption_id")
def test_set_refuses_a_count_below_the_pending_redemptions():
    assert "pending redemptions, 1" in run_failing_command("gifts set Crayons --stock 0")


def test_set_reactivates_a_gift(parent_client):
    insert_gift(title="Crayons", active=False)

    run_command("gifts set Crayons")

    assert len(parent_client.get("/gifts").json["items"]) == 1


def test_deactivate_hides_the_gift(parent_client):
    insert_gift(title="Crayons")

    run_command("gifts deactivate Crayons")

    assert parent_client.get("/gifts").json["items"] == []


def test_deactivate_refuses_an_unknown_title():
    assert "Gift 'Crayons' was not found" in run_failing_command("gifts deactivate Crayons")


@pytest.mark.usefixtures("redemption_id")
def test_list_shows_available_and_undelivered_units():
    assert find_row(run_command("gifts list"), "Crayons") == ["Crayons", "active", "10", "4", "1"]


def test_redemptions_shows_the_delivery_details(parent, redemption_id):
    row = find_row(run_command("gifts redemptions"), redemption_id)

    assert row[2:] == [
        "Crayons",
        f"Priya Nair ({parent.phone})",
        "204, Palm Court, Near the metro, Indiranagar, 560038",
    ]


def test_redemptions_omits_a_delivered_gift(redemption_id):
    run_command(f"gifts mark-delivered {redemption_id}")

    assert find_row(run_command("gifts redemptions"), redemption_id) is None


def test_mark_delivered_is_visible_to_the_parent(parent_client, redemption_id):
    run_command(f"gifts mark-delivered {redemption_id}")

    assert parent_client.get("/gift-redemptions").json["items"][0]["status"] == "delivered"


def test_mark_delivered_refuses_an_unknown_id():
    assert "was not found" in run_failing_command(f"gifts mark-delivered {uuid4()}")
