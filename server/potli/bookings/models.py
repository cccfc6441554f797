from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.accounts.models import Profile
from potli.addresses.models import AddressSnapshot
from potli.bookings.pricing import calculate_discount
from potli.children.models import Child
from potli.core.clock import get_now, get_today
from potli.core.database import Base, Entity, TimestampedEntity
from potli.slots.models import Slot


class BookingStatus(StrEnum):
    BOOKED = auto()
    DISPATCHED = auto()
    ARRIVED = auto()
    AWAITING_PAYMENT = auto()
    PAID = auto()
    CLOSED = auto()
    CANCELLED = auto()


class CloseReason(StrEnum):
    COMPLETED = auto()
    NOTHING_KEPT = auto()
    NO_SHOW = auto()
    UNPAID = auto()


class ItemOutcome(StrEnum):
    PENDING = auto()
    KEPT = auto()
    RETURNED = auto()


OPEN_STATUSES = (
    BookingStatus.BOOKED,
    BookingStatus.DISPATCHED,
    BookingStatus.ARRIVED,
    BookingStatus.AWAITING_PAYMENT,
)
# A paid booking is no longer open for the parent, but its rider still holds the returned pieces.
UNFINISHED_STATUSES = (*OPEN_STATUSES, BookingStatus.PAID)


class BookingItem(Entity):
    """A reserved unit, with the piece's details as they were at booking."""

    __tablename__ = "booking_items"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    child_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("children.id", ondelete="SET NULL"), index=True
    )
    piece_id: Mapped[UUID] = mapped_column(ForeignKey("pieces.id"))
    position: Mapped[int]
    name: Mapped[str]
    size_code: Mapped[str]
    image: Mapped[str]
    hsn_code: Mapped[str]
    price_paise: Mapped[int]
    outcome: Mapped[ItemOutcome] = mapped_column(default=ItemOutcome.PENDING)

    child: Mapped[Child | None] = relationship(lazy="joined")

    @property
    def child_name(self) -> str | None:
        return self.child.name if self.child else None


class BookingTransition(Base):
    __tablename__ = "booking_transitions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    status: Mapped[BookingStatus]
    occurred_at: Mapped[datetime]


class Booking(TimestampedEntity):
    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("parent_id", "idempotency_key"),
        Index(
            "uq_bookings_open_per_parent",
            "parent_id",
            unique=True,
            postgresql_where=column("status").in_([status.value for status in OPEN_STATUSES]),
        ),
        Index(None, "status", "status_changed_at"),
    )

    booking_number: Mapped[int] = mapped_column(Identity(start=10001), unique=True)
    parent_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    rider_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), index=True)
    address_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("addresses.id", ondelete="SET NULL"), index=True
    )
    # NULL after the parent's account is deleted.
    address: Mapped[AddressSnapshot | None] = mapped_column(JSONB(none_as_null=True))
    status: Mapped[BookingStatus]
    status_changed_at: Mapped[datetime]
    # Incremented by `record_booking_change`, with each event.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    close_reason: Mapped[CloseReason | None]
    offer_code: Mapped[str | None]
    offer_percent: Mapped[int] = mapped_column(default=0)
    offer_max_off_paise: Mapped[int] = mapped_column(default=0)
    paid_amount_paise: Mapped[int | None]
    reminder_sent_at: Mapped[datetime | None]
    idempotency_key: Mapped[str]

    parent: Mapped[Profile] = relationship(foreign_keys=parent_id)
    rider: Mapped[Profile | None] = relationship(foreign_keys=rider_id)
    slot: Mapped[Slot] = relationship()
    items: Mapped[list[BookingItem]] = relationship(order_by=BookingItem.position)
    timeline: Mapped[list[BookingTransition]] = relationship(order_by=BookingTransition.id)

    @property
    def kept_items(self) -> list[BookingItem]:
        return [item for item in self.items if item.outcome is ItemOutcome.KEPT]

    @property
    def item_count(self) -> int:
        return len(self.items)

    @property
    def kept_count(self) -> int:
        return len(self.kept_items)

    @property
    def kept_subtotal_paise(self) -> int:
        return sum(item.price_paise for item in self.kept_items)

    @property
    def discount_paise(self) -> int:
        return calculate_discount(
            self.kept_subtotal_paise, self.offer_percent, self.offer_max_off_paise
        )

    @property
    def images(self) -> list[str]:
        return [item.image for item in self.items]

    @property
    def rider_name(self) -> str | None:
        return self.rider.first_name if self.rider else None

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def is_overdue(self) -> bool:
        """The slot ended before the rider arrived, or its day ended with the trial still open."""
        if self.status in (BookingStatus.BOOKED, BookingStatus.DISPATCHED):
            return self.slot.ends_at < get_now()
        return self.is_open and self.slot.date < get_today()
