import pytest
from sqlalchemy import func, select

from potli.core.database import db
from potli.core.pagination import PAGE_SIZE
from potli.support import routes
from potli.support.models import HelpMessage
from potli.support.service import MAX_MESSAGES_PER_HOUR
from tests.factories import insert_booking, insert_parent
from tests.responses import get_error, get_field_errors, get_item_values


def test_shop_has_the_configured_city_and_contact(parent_client, settings):
    settings.city_name = "Mysuru"
    settings.support_email = "care@potli.example"

    assert parent_client.get("/shop").json == {
        "city_name": "Mysuru",
        "support_email": "care@potli.example",
        "referral_coins": 100,
        "referral_gems": 10,
    }


def test_new_message_is_listed_as_open(parent_client):
    parent_client.post("/help/messages", json={"body": "Hi"})

    assert get_item_values(parent_client.get("/help/messages"), "status") == ["open"]


def test_only_surrounding_whitespace_is_removed_from_the_body(parent_client):
    parent_client.post("/help/messages", json={"body": "  First\nSecond \n"})

    assert get_item_values(parent_client.get("/help/messages"), "body") == ["First\nSecond"]


def test_message_refers_to_its_booking(parent, parent_client):
    booking = insert_booking(parent=parent)

    response = parent_client.post("/help/messages", json={"body": "Hi", "booking_id": booking.id})

    assert response.json["booking_number"] == booking.booking_number


def test_another_parents_booking_is_not_found(parent_client):
    response = parent_client.post(
        "/help/messages", json={"body": "Hi", "booking_id": insert_booking().id}
    )

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("body", [" \n", "a" * 2001, "a\x00"], ids=["blank", "too long", "NUL"])
def test_invalid_body_is_refused(parent_client, body):
    response = parent_client.post("/help/messages", json={"body": body})

    assert get_field_errors(response).keys() == {"body"}


def test_resent_message_is_stored_once(parent_client):
    parent_client.post("/help/messages", json={"body": "Hi"})
    parent_client.post("/help/messages", json={"body": "Hi"})

    assert len(parent_client.get("/help/messages").json["items"]) == 1


def test_messages_are_rate_limited(parent_client):
    responses = [
        parent_client.post("/help/messages", json={"body": f"Message {index}"})
        for index in range(MAX_MESSAGES_PER_HOUR + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


def test_task_is_enqueued_after_the_message_is_committed(parent_client, monkeypatch):
    committed_counts = []

    def count_committed_messages(_task_name):
        with db.engine.connect() as connection:
            committed_counts.append(connection.scalar(select(func.count(HelpMessage.id))))

    monkeypatch.setattr(routes, "enqueue_task", count_committed_messages)

    parent_client.post("/help/messages", json={"body": "Hi"})

    assert committed_counts == [1]


def test_list_shows_the_reply(parent_client, insert_help_message):
    insert_help_message(status="answered", reply_text="On the way.")

    assert get_item_values(parent_client.get("/help/messages"), "reply_text") == ["On the way."]


def test_list_omits_other_parents_messages(parent_client, insert_help_message):
    insert_help_message(profile_id=insert_parent().id)

    assert parent_client.get("/help/messages").json["items"] == []


def test_oldest_message_is_on_the_last_page(parent_client, insert_help_message):
    for index in range(PAGE_SIZE + 1):
        insert_help_message(body=f"Message {index}")
    cursor = parent_client.get("/help/messages").json["next_cursor"]

    response = parent_client.get("/help/messages", query_string={"cursor": cursor})

    assert get_item_values(response, "body") == ["Message 0"]
