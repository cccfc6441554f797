"""The bag's items with the current details of their pieces."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from potli.bag.models import BagItem
from potli.catalog.models import Look, OccasionId, Piece
from potli.core.database import db
from potli.offers.models import Offer
from potli.offers.service import get_applicable_offer

PARTY_OCCASIONS = (OccasionId.PARTYWEAR, OccasionId.BIRTHDAY)

# Twins can hold the same piece. With one unit in stock, only the later item is sold out.
UNIT_NUMBER = func.row_number().over(
    partition_by=BagItem.piece_id, order_by=BagItem.sequence_number
)
SELECT_BAG_LINES = (
    select(
        BagItem.child_id,
        BagItem.piece_id,
        Piece.name,
        Piece.size_code,
        Piece.price_paise,
        Piece.image,
        Piece.look_id,
        Look.title.label("look_title"),
        Look.images[0].label("look_image"),
        Look.occasion_id,
        (~Look.active | (Piece.stock < UNIT_NUMBER)).label("is_sold_out"),
    )
    .join_from(BagItem, Piece)
    .join(Look)
    .where(BagItem.parent_id == bindparam("parent_id"))
    .order_by(BagItem.sequence_number)
)


@dataclass(frozen=True)
class BagLine:
    child_id: UUID
    piece_id: UUID
    name: str
    size_code: str
    price_paise: int
    image: str
    look_id: UUID
    look_title: str
    look_image: str
    occasion_id: OccasionId
    is_sold_out: bool


def list_bag_lines(parent_id: UUID) -> list[BagLine]:
    rows = db.session.execute(SELECT_BAG_LINES, {"parent_id": parent_id})
    return [BagLine(**row._asdict()) for row in rows]


def get_offer_for_bag(code: str, lines: Iterable[BagLine]) -> Offer:
    has_party_look = any(line.occasion_id in PARTY_OCCASIONS for line in lines)
    return get_applicable_offer(code, has_party_look=has_party_look)
