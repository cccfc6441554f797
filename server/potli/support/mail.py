"""Mails stored help messages to the shop."""

import logging
import textwrap
from functools import partial
from uuid import UUID

from flask_mail import Connection, Message
from sqlalchemy import select

from potli.core.clock import get_now
from potli.core.config import get_settings
from potli.core.database import db
from potli.core.jobs import process_rows
from potli.support.models import HelpMessage
from potli.support.smtp import create_smtp_connection

logger = logging.getLogger(__name__)

# SMTP limits a line to 998 bytes, and a character of an Indian script takes three.
LINE_WIDTH = 78


def send_unsent_messages() -> None:
    """Send on one connection, so that an unreachable server costs one timeout. Commits."""
    message_ids = db.session.scalars(
        select(HelpMessage.id).filter_by(sent_at=None).order_by(HelpMessage.message_number)
    ).all()
    if not message_ids:
        return
    try:
        with create_smtp_connection() as connection:
            process_rows(message_ids, partial(send_message, connection=connection))
    except OSError as error:
        logger.warning("The SMTP connection failed; unsent messages wait for a retry: %r", error)


def send_message(message_id: UUID, connection: Connection) -> None:
    """Send the message, unless a concurrent run has sent it or holds its lock."""
    message = db.session.scalar(
        select(HelpMessage).filter_by(id=message_id, sent_at=None).with_for_update(skip_locked=True)
    )
    if message:
        connection.send(build_mail(message))
        message.sent_at = get_now()


def build_mail(message: HelpMessage) -> Message:
    """Return the mail for `message`. No header holds text that the parent typed."""
    settings = get_settings()
    subject = f"Potli help message {message.message_number}"
    if message.booking_number:
        subject += f" about trial No. {message.booking_number}"
    body = (
        f"{message.profile.name or 'A parent'} ({message.profile.phone}) wrote:\n\n"
        f"{message.body}\n\n"
        "To show your answer in the app, run:\n"
        f'flask support reply {message.message_number} "Your answer"'
    )
    return Message(
        subject,
        sender=("Potli", settings.mail_sender),
        recipients=[settings.support_email],
        body="\n".join(textwrap.fill(line, LINE_WIDTH) for line in body.splitlines()),
        mail_options=["BODY=8BITMIME"],
    )
