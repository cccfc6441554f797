from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from potli.accounts.service import lock_profile
from potli.bookings.queries import get_booking
from potli.core.database import db, insert_row
from potli.core.pagination import Page, fetch_page
from potli.core.rate_limits import RateLimit, check_rate_limit, record_rate_limit_event
from potli.support.models import HelpMessage, HelpMessageStatus

MAX_MESSAGES_PER_HOUR = 10


def list_messages(profile_id: UUID, cursor: UUID | None) -> Page[HelpMessage]:
    statement = (
        select(HelpMessage)
        .where(HelpMessage.profile_id == profile_id)
        .options(joinedload(HelpMessage.booking))
    )
    return fetch_page(HelpMessage, statement, cursor)


def create_message(*, profile_id: UUID, body: str, booking_id: UUID | None) -> HelpMessage:
    """Store the message. A repeat of an unanswered one, as after a lost response, returns it."""
    lock_profile(profile_id)
    existing_message = db.session.scalar(
        select(HelpMessage).filter_by(
            profile_id=profile_id, body=body, booking_id=booking_id, status=HelpMessageStatus.OPEN
        )
    )
    if existing_message:
        return existing_message

    limit = RateLimit("help_messages", str(profile_id), MAX_MESSAGES_PER_HOUR, timedelta(hours=1))
    check_rate_limit(limit)
    record_rate_limit_event(limit)
    booking = get_booking(booking_id, profile_id=profile_id) if booking_id else None
    return insert_row(HelpMessage(profile_id=profile_id, body=body, booking=booking))


def erase_messages(profile_id: UUID) -> None:
    db.session.execute(delete(HelpMessage).where(HelpMessage.profile_id == profile_id))
