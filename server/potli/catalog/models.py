from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.core.database import Base, Entity


class OccasionId(StrEnum):
    EVERYDAY = auto()
    BIRTHDAY = auto()
    PARTYWEAR = auto()
    FESTIVE = auto()
    WEDDING = auto()
    TRAVEL = auto()
    GOING_OUT = auto()
    FOOTWEAR = auto()


class LookGender(StrEnum):
    BOY = auto()
    GIRL = auto()
    ANY = auto()


class Occasion(Base):
    __tablename__ = "occasions"

    id: Mapped[OccasionId] = mapped_column(primary_key=True)
    title: Mapped[str]
    sort: Mapped[int]


class Look(Entity):
    __tablename__ = "looks"
    __table_args__ = (
        Index(None, "occasion_id", "look_code"),
        CheckConstraint("age_min_months BETWEEN 0 AND age_max_months", name="age_range_ordered"),
    )

    look_code: Mapped[str] = mapped_column(unique=True)
    occasion_id: Mapped[OccasionId] = mapped_column(ForeignKey("occasions.id"))
    title: Mapped[str]
    images: Mapped[list[str]] = mapped_column(ARRAY(Text, zero_indexes=True))
    age_min_months: Mapped[int]
    age_max_months: Mapped[int]
    gender: Mapped[LookGender]
    active: Mapped[bool] = mapped_column(default=True)


class Piece(Entity):
    """A SKU. Pieces with equal `look_id` and `name` are the same garment in different sizes."""

    __tablename__ = "pieces"
    __table_args__ = (
        UniqueConstraint("look_id", "size_code", "name"),
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("price_paise >= 100", name="price_at_least_one_rupee"),
    )

    look_id: Mapped[UUID] = mapped_column(ForeignKey("looks.id"))
    sku: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    fabric: Mapped[str]
    image: Mapped[str]
    hsn_code: Mapped[str]
    size_code: Mapped[str]
    price_paise: Mapped[int]
    # The units available; those that bookings have reserved are not counted.
    stock: Mapped[int]

    look: Mapped[Look] = relationship()
