from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from potli.core.database import Base


class FitReason(StrEnum):
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    DISLIKED = auto()


class FitFeedback(Base):
    __tablename__ = "fit_feedback"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("booking_items.id"), primary_key=True)
    reason: Mapped[FitReason]
