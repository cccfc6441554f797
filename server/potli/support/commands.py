import click

from potli.accounts.formatting import format_contact
from potli.core.cli import CommandGroup, format_instant, print_fields, print_line
from potli.core.cli_types import SERIAL_NUMBER, ValidatedType
from potli.core.database import db
from potli.support import replies
from potli.support.models import HelpMessage
from potli.support.schemas import MessageText

REPLY_TEXT = ValidatedType("text", MessageText)

commands = CommandGroup("support", help="List and answer the parents' help messages.")


@commands.command("list")
@click.option("--all", "include_answered", is_flag=True, help="Include the answered messages.")
def list_messages(include_answered: bool) -> None:
    """List the unanswered messages, oldest first."""
    messages = replies.list_received_messages(include_answered=include_answered)
    for message in messages:
        print_message(message)
        print_line()
    if not messages:
        print_line("No messages." if include_answered else "No unanswered messages.")


@commands.command("reply")
@click.argument("number", type=SERIAL_NUMBER)
@click.argument("text", type=REPLY_TEXT)
@click.option("--replace", is_flag=True, help="Overwrite the message's existing reply.")
def reply_to_message(number: int, text: str, replace: bool) -> None:
    """Answer a message. The parent reads TEXT in the app."""
    message = replies.reply_to_message(number, text, replace=replace)
    db.session.commit()
    print_line(f"Answered message {number} of {format_contact(message.profile)}.")


def print_message(message: HelpMessage) -> None:
    print_fields(
        {
            "Message": message.message_number,
            "Received": format_instant(message.created_at),
            "Parent": format_contact(message.profile),
            "Booking": message.booking_number,
        }
    )
    print_quoted_text(message.body)
    if message.reply_text:
        print_line("Reply")
        print_quoted_text(message.reply_text)


def print_quoted_text(text: str) -> None:
    # The prefix stops a line of a parent's text from imitating the header of another message.
    for line in text.expandtabs().splitlines():
        print_line(f"> {line}")
