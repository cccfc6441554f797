from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.accounts.models import Profile
from potli.bookings.models import Booking
from potli.core.database import TimestampedEntity


class HelpMessageStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()


class HelpMessage(TimestampedEntity):
    __tablename__ = "help_messages"

    message_number: Mapped[int] = mapped_column(Identity(), unique=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    body: Mapped[str]
    status: Mapped[HelpMessageStatus] = mapped_column(default=HelpMessageStatus.OPEN)
    reply_text: Mapped[str | None]
    # NULL until the SMTP server has accepted the message.
    sent_at: Mapped[datetime | None] = mapped_column(index=True)

    profile: Mapped[Profile] = relationship()
    booking: Mapped[Booking | None] = relationship()

    @property
    def booking_number(self) -> int | None:
        return self.booking.booking_number if self.booking else None
