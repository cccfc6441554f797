"""The shop's side of help messages."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from potli.core.database import db, lock_matching_row
from potli.core.errors import ErrorCode, NotFoundError, UnprocessableError
from potli.support.models import HelpMessage, HelpMessageStatus


def list_received_messages(*, include_answered: bool) -> Sequence[HelpMessage]:
    """Return every parent's messages, oldest first."""
    statement = (
        select(HelpMessage)
        .options(joinedload(HelpMessage.profile), joinedload(HelpMessage.booking))
        .order_by(HelpMessage.message_number)
    )
    if not include_answered:
        statement = statement.where(HelpMessage.status == HelpMessageStatus.OPEN)
    return db.session.scalars(statement).all()


def reply_to_message(message_number: int, reply_text: str, *, replace: bool) -> HelpMessage:
    """Answer the message. An existing reply is overwritten only if `replace` is true."""
    message = lock_matching_row(HelpMessage, HelpMessage.message_number == message_number)
    if message is None:
        raise NotFoundError("Help message", message_number)
    if message.status is HelpMessageStatus.ANSWERED and not replace:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"Help message {message_number} already has a reply; --replace overwrites it.",
        )
    message.reply_text = reply_text
    message.status = HelpMessageStatus.ANSWERED
    return message
