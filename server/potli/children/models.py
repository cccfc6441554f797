from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from potli.children.sizes import calculate_age_months
from potli.core.database import TimestampedEntity


class Gender(StrEnum):
    BOY = auto()
    GIRL = auto()


class Child(TimestampedEntity):
    """A child's profile. Deletion clears `name` and `dob`; past bookings still refer to the row."""

    __tablename__ = "children"
    __table_args__ = (UniqueConstraint("parent_id", "idempotency_key"),)

    parent_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    idempotency_key: Mapped[str | None]
    name: Mapped[str | None]
    dob: Mapped[date | None]
    gender: Mapped[Gender]
    size_code: Mapped[str]
    shoe_size: Mapped[str | None]
    deleted_at: Mapped[datetime | None]

    @property
    def age_months(self) -> int:
        assert self.dob, f"Child {self.id} is deleted and has no dob."
        return calculate_age_months(self.dob)
