from datetime import date
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from potli.core.database import Base


class OfferKind(StrEnum):
    PARTY_BOOKING = auto()
    DELIVERY = auto()


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("percent BETWEEN 1 AND 100", name="percent_in_range"),
        CheckConstraint("max_off_paise > 0", name="max_off_positive"),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[OfferKind]
    percent: Mapped[int]
    max_off_paise: Mapped[int]
    valid_to: Mapped[date]
