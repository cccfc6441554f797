import pytest

from dev.processes import find_free_port
from potli.support import smtp
from potli.support.mail import send_unsent_messages
from tests.adapters.sockets import listen_without_responding
from tests.concurrency import run_concurrently
from tests.factories import insert_booking
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
def inbox(settings):
    with run_smtp_server() as inbox:
        settings.mail_port = inbox.port
        yield inbox


def test_message_is_mailed_to_the_support_address(inbox, insert_help_message):
    insert_help_message()

    send_unsent_messages()

    (mail,) = inbox.messages
    assert (mail["From"], mail["To"]) == ("Potli <app@potli.example>", "help@potli.example")


def test_mail_holds_the_parent_and_the_text(inbox, insert_help_message, parent):
    insert_help_message(body="First line\nSecond line")

    send_unsent_messages()

    lines = inbox.messages[0].get_content().splitlines()
    assert lines[:4] == [f"Priya Nair ({parent.phone}) wrote:", "", "First line", "Second line"]


def test_subject_names_the_message_and_its_booking(inbox, insert_help_message, parent):
    booking = insert_booking(parent=parent)
    message = insert_help_message(booking_id=booking.id)

    send_unsent_messages()

    assert inbox.messages[0]["Subject"] == (
        f"Potli help message {message.message_number} about trial No. {booking.booking_number}"
    )


@pytest.mark.parametrize("body", ["नमस्ते दुनिया " * 140, "क" * 2000], ids=["words", "no spaces"])
def test_long_hindi_paragraph_arrives_complete(inbox, insert_help_message, body):
    insert_help_message(body=body)

    send_unsent_messages()

    assert "".join(body.split()) in "".join(inbox.messages[0].get_content().split())


def test_text_that_resembles_smtp_stays_in_the_body(inbox, insert_help_message):
    insert_help_message(body="Bcc: other@potli.example\n.\nQUIT")

    send_unsent_messages()

    assert "Bcc: other@potli.example\r\n.\r\nQUIT" in inbox.messages[0].get_content()


def test_second_run_sends_nothing(inbox, insert_help_message):
    insert_help_message()

    send_unsent_messages()
    send_unsent_messages()

    assert len(inbox.messages) == 1


def test_concurrent_runs_send_each_message_once(inbox, insert_help_message):
    numbers = [insert_help_message().message_number for _ in range(5)]

    run_concurrently([send_unsent_messages] * 4)

    assert sorted(int(mail["Subject"].split()[-1]) for mail in inbox.messages) == numbers


def test_message_is_sent_once_the_server_is_reachable(inbox, insert_help_message, settings):
    insert_help_message()
    settings.mail_port = find_free_port()
    send_unsent_messages()

    settings.mail_port = inbox.port
    send_unsent_messages()

    assert len(inbox.messages) == 1


def test_unresponsive_server_leaves_the_message_unsent(insert_help_message, settings, monkeypatch):
    message = insert_help_message()
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", 0.05)

    with listen_without_responding() as port:
        settings.mail_port = port
        send_unsent_messages()

    assert message.sent_at is None


def test_refused_message_does_not_block_the_next(inbox, insert_help_message):
    refused_message, next_message = insert_help_message(), insert_help_message()
    inbox.error_replies.append("451 Try again later")

    send_unsent_messages()

    assert refused_message.sent_at is None
    assert next_message.sent_at is not None
