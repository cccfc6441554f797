from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from potli.core.database import Base, Entity, TimestampedEntity
from potli.core.short_codes import generate_short_code


class Role(StrEnum):
    PARENT = auto()
    RIDER = auto()


class Profile(TimestampedEntity):
    """An account. Deletion leaves the row inactive, without `name` and `phone`."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("coins >= 0", name="coins_not_negative"),
        CheckConstraint("gems >= 0", name="gems_not_negative"),
        Index("ix_profiles_riders", "created_at", postgresql_where=text("role = 'rider'")),
    )

    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.PARENT)
    active: Mapped[bool] = mapped_column(default=True)
    consented_at: Mapped[datetime | None]
    referral_code: Mapped[str] = mapped_column(unique=True, default=generate_short_code)
    referred_by: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"), index=True)
    referral_rewarded_at: Mapped[datetime | None]
    coins: Mapped[int] = mapped_column(default=0)
    gems: Mapped[int] = mapped_column(default=0)
    bag_version: Mapped[int] = mapped_column(default=0)

    @property
    def first_name(self) -> str:
        return self.name.partition(" ")[0]

    @property
    def is_onboarded(self) -> bool:
        return self.role is Role.RIDER or self.consented_at is not None


class AuthSession(Entity):
    """A signed-in device. `id` is the `jti` claim of its token."""

    __tablename__ = "auth_sessions"

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The newest code that was sent to a phone."""

    __tablename__ = "sign_in_codes"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeletedPhone(Base):
    """A deleted account's phone. A later account with it cannot use a referral code."""

    __tablename__ = "deleted_phones"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
