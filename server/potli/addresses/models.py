from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column

from potli.core.database import Base, TimestampedEntity


class AddressSnapshot(TypedDict):
    """A copy of an address that later edits do not change."""

    label: str
    line1: str
    area: str
    landmark: str | None
    pincode: str


class ServiceArea(Base):
    __tablename__ = "service_areas"

    pincode: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Address(TimestampedEntity):
    __tablename__ = "addresses"
    __table_args__ = (UniqueConstraint("parent_id", "idempotency_key"),)

    parent_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    idempotency_key: Mapped[str | None]
    label: Mapped[str]
    line1: Mapped[str]
    area: Mapped[str]
    landmark: Mapped[str | None]
    pincode: Mapped[str] = mapped_column()
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    is_serviceable: Mapped[bool] = column_property(
        exists()
        .where(ServiceArea.pincode == pincode, ServiceArea.active)
        .correlate_except(ServiceArea)
    )

    def create_snapshot(self) -> AddressSnapshot:
        return AddressSnapshot(
            label=self.label,
            line1=self.line1,
            area=self.area,
            landmark=self.landmark,
            pincode=self.pincode,
        )
