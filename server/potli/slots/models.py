import datetime as dt

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from potli.core.clock import build_business_datetime
from potli.core.database import Base, Entity


class SlotTemplate(Base):
    """A time range that is offered every day."""

    __tablename__ = "slot_templates"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
    )

    start: Mapped[dt.time] = mapped_column(primary_key=True)
    end: Mapped[dt.time] = mapped_column(primary_key=True)
    capacity: Mapped[int]


class ClosedDate(Base):
    __tablename__ = "closed_dates"

    date: Mapped[dt.date] = mapped_column(primary_key=True)


class Slot(Entity):
    """One day's copy of a template. It is offered while the template exists and the day is open."""

    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("date", "start", "end"),
        CheckConstraint("booked BETWEEN 0 AND capacity", name="booked_within_capacity"),
    )

    date: Mapped[dt.date]
    start: Mapped[dt.time]
    end: Mapped[dt.time]
    capacity: Mapped[int]
    booked: Mapped[int] = mapped_column(default=0)

    @property
    def starts_at(self) -> dt.datetime:
        return build_business_datetime(self.date, self.start)

    @property
    def ends_at(self) -> dt.datetime:
        return build_business_datetime(self.date, self.end)

    @property
    def is_full(self) -> bool:
        return self.booked >= self.capacity
