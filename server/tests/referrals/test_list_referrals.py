from tests.clients import create_client
from tests.factories import insert_paid_booking, insert_parent
from tests.responses import get_item_ids, get_item_values


def test_friend_is_listed_by_first_name_only(parent, parent_client):
    friend = insert_parent(name="Meera Devi Rao", referred_by=parent.id)

    items = parent_client.get("/referrals").json["items"]

    assert items == [{"id": str(friend.id), "first_name": "Meera", "status": "joined"}]


def test_status_is_rewarded_after_first_paid_booking(parent, parent_client):
    insert_paid_booking(parent=insert_parent(referred_by=parent.id))

    assert get_item_values(parent_client.get("/referrals"), "status") == ["rewarded"]


def test_friend_of_another_parent_is_omitted(parent_client):
    insert_parent(referred_by=insert_parent().id)

    assert parent_client.get("/referrals").json["items"] == []


def test_deleted_friend_is_omitted(parent, parent_client):
    create_client(insert_parent(referred_by=parent.id)).post("/me/delete")

    assert parent_client.get("/referrals").json["items"] == []


def test_cursor_stays_valid_after_its_friend_is_deleted(parent, parent_client):
    friends = [insert_parent(referred_by=parent.id) for _ in range(21)]
    cursor = parent_client.get("/referrals").json["next_cursor"]
    create_client(friends[1]).post("/me/delete")

    assert get_item_ids(parent_client.get(f"/referrals?cursor={cursor}")) == [friends[0].id]
