from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from potli.core.clock import get_now
from potli.core.database import Entity


class BagItem(Entity):
    __tablename__ = "bag_items"
    __table_args__ = (UniqueConstraint("child_id", "piece_id"),)

    parent_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id"))
    piece_id: Mapped[UUID] = mapped_column(ForeignKey("pieces.id"))
    added_at: Mapped[datetime] = mapped_column(default=get_now)
    # Orders the items of one request, whose `added_at` values can be equal.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
