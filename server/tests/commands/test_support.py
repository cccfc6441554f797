import pytest

from potli.core.database import db
from potli.support.models import HelpMessage
from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import insert_booking


def send_message(client, body="Where is my rider?", **fields):
    """Return the message's number."""
    response = client.post("/help/messages", json={"body": body, **fields})
    return db.session.get_one(HelpMessage, response.json["id"]).message_number


def fetch_message(client):
    (message,) = client.get("/help/messages").json["items"]
    return message


def test_list_shows_the_parent_and_the_booking(parent, parent_client):
    booking = insert_booking(parent=parent)
    number = send_message(parent_client, booking_id=booking.id)

    output = run_command("support list")

    assert find_row(output, "Message")[1] == str(number)
    assert find_row(output, "Parent")[1] == f"Priya Nair ({parent.phone})"
    assert find_row(output, "Booking")[1] == str(booking.booking_number)


def test_list_quotes_every_line_of_the_body(parent_client):
    send_message(parent_client, "Hello\nMessage   99\rParent    Admin")

    assert "> Hello\n> Message   99\n> Parent    Admin\n" in run_command("support list")


def test_list_escapes_terminal_control_characters(insert_help_message):
    insert_help_message(body="Hello \x9b2J\u202e there")

    assert r"> Hello \x9b2J\u202e there" in run_command("support list")


def test_list_preserves_indian_scripts_and_joiners(parent_client):
    body = "राइडर कहाँ है? ಆರ್ಡರ್\u200cಗಳು"
    send_message(parent_client, body)

    assert f"> {body}\n" in run_command("support list")


def test_list_omits_answered_messages(parent_client):
    run_command(f"support reply {send_message(parent_client)} 'On the way.'")

    assert run_command("support list") == "No unanswered messages.\n"


def test_list_all_shows_the_reply(parent_client):
    run_command(f"support reply {send_message(parent_client)} 'On the way.'")

    assert "Reply\n> On the way.\n" in run_command("support list --all")


def test_reply_is_visible_to_the_parent(parent_client):
    run_command(f"support reply {send_message(parent_client)} 'On the way.'")

    message = fetch_message(parent_client)
    assert (message["status"], message["reply_text"]) == ("answered", "On the way.")


def test_reply_does_not_overwrite_an_existing_reply(parent_client):
    number = send_message(parent_client)
    run_command(f"support reply {number} First")

    error = run_failing_command(f"support reply {number} Second")

    assert "already has a reply" in error
    assert fetch_message(parent_client)["reply_text"] == "First"


def test_reply_with_replace_overwrites_an_existing_reply(parent_client):
    number = send_message(parent_client)
    run_command(f"support reply {number} First")

    run_command(f"support reply {number} Second --replace")

    assert fetch_message(parent_client)["reply_text"] == "Second"


@pytest.mark.parametrize("text", [" ", "a" * 2001], ids=["blank", "too_long"])
def test_reply_refuses_invalid_text(parent_client, text):
    error = run_failing_command(f"support reply {send_message(parent_client)} '{text}'")

    assert "Invalid value for 'TEXT'" in error


def test_reply_refuses_an_unknown_number():
    assert "Help message '7' was not found" in run_failing_command("support reply 7 Hello")
