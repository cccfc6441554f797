from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.addresses.models import AddressSnapshot
from potli.core.database import Entity, TimestampedEntity


class Currency(StrEnum):
    COIN = auto()
    GEM = auto()


class RewardReason(StrEnum):
    REFERRAL = auto()  # `ref_id` is the referred profile.
    REDEEM = auto()  # `ref_id` is the booking that used the coins.
    GIFT = auto()  # `ref_id` is the gift redemption.


class RedemptionStatus(StrEnum):
    PENDING = auto()
    DELIVERED = auto()


class RewardEntry(TimestampedEntity):
    __tablename__ = "reward_entries"
    __table_args__ = (UniqueConstraint("profile_id", "currency", "reason", "ref_id"),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    currency: Mapped[Currency]
    delta: Mapped[int]
    reason: Mapped[RewardReason]
    ref_id: Mapped[UUID | None]


class Gift(Entity):
    __tablename__ = "gifts"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("gem_cost > 0", name="gem_cost_positive"),
    )

    title: Mapped[str] = mapped_column(unique=True)
    image: Mapped[str]
    gem_cost: Mapped[int]
    stock: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def is_sold_out(self) -> bool:
        return self.stock == 0


class GiftRedemption(TimestampedEntity):
    __tablename__ = "gift_redemptions"
    __table_args__ = (UniqueConstraint("profile_id", "idempotency_key"),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    gift_id: Mapped[UUID] = mapped_column(ForeignKey("gifts.id"))
    gem_cost: Mapped[int]
    address: Mapped[AddressSnapshot] = mapped_column(JSONB)
    status: Mapped[RedemptionStatus] = mapped_column(default=RedemptionStatus.PENDING)
    idempotency_key: Mapped[str]

    gift: Mapped[Gift] = relationship()
