from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true

from potli.catalog.models import Look, LookGender, Occasion, OccasionId, Piece
from potli.children.service import ChildFit
from potli.children.sizes import SHOE_SIZE_PREFIX, calculate_age_months
from potli.core.database import db, fetch_rows
from potli.core.errors import NotFoundError

LOOK_PAGE_SIZE = 24

# These statements are built once, because building them costs more than running them.
IS_CHILD_SIZE = Piece.size_code.in_([bindparam("size_code"), bindparam("shoe_size")])
AVAILABLE_PIECES = (
    select(
        func.sum(Piece.price_paise).label("price_paise"),
        func.count().label("piece_count"),
        func.bool_or(Piece.size_code == bindparam("size_code")).label("includes_clothing"),
    )
    .where(Piece.look_id == Look.id, Piece.stock > 0, IS_CHILD_SIZE)
    .lateral()
)
LOOK_HAS_CLOTHING = exists().where(
    Piece.look_id == Look.id, ~Piece.size_code.startswith(SHOE_SIZE_PREFIX)
)
SELECT_MATCHING_LOOKS = (
    select(
        Look.id,
        Look.look_code,
        Look.title,
        Look.images[0].label("image"),
        AVAILABLE_PIECES.c.price_paise,
        AVAILABLE_PIECES.c.piece_count,
    )
    .join_from(Look, AVAILABLE_PIECES, true())
    .where(
        Look.occasion_id == bindparam("occasion_id"),
        Look.look_code > bindparam("cursor"),
        Look.active,
        Look.age_min_months <= bindparam("age_months"),
        Look.age_max_months >= bindparam("age_months"),
        (Look.gender == bindparam("gender")) | (Look.gender == LookGender.ANY),
        AVAILABLE_PIECES.c.piece_count > 0,
        AVAILABLE_PIECES.c.includes_clothing | ~LOOK_HAS_CLOTHING,
    )
    .order_by(Look.look_code)
    .limit(LOOK_PAGE_SIZE + 1)
)
SELECT_ACTIVE_LOOK = select(Look).where(Look.id == bindparam("look_id"), Look.active)
SELECT_LOOK_PIECES = select(Piece).where(Piece.look_id == bindparam("look_id")).order_by(Piece.sku)


@dataclass(frozen=True)
class LookPage:
    items: list[dict[str, Any]]
    next_cursor: str | None


def list_occasions() -> Sequence[Occasion]:
    return db.session.scalars(select(Occasion).order_by(Occasion.sort)).all()


def list_matching_looks(occasion_id: OccasionId, child: ChildFit, cursor: str | None) -> LookPage:
    """Return the looks that suit `child` and whose `look_code` follows `cursor`."""
    rows = fetch_rows(
        SELECT_MATCHING_LOOKS,
        occasion_id=occasion_id,
        cursor=cursor or "",
        age_months=calculate_age_months(child.dob),
        gender=LookGender(child.gender),
        size_code=child.size_code,
        shoe_size=child.shoe_size,
    )
    items = rows[:LOOK_PAGE_SIZE]
    return LookPage(items, items[-1]["look_code"] if len(rows) > LOOK_PAGE_SIZE else None)


def get_active_look(look_id: UUID) -> Look:
    look = db.session.scalar(SELECT_ACTIVE_LOOK, {"look_id": look_id})
    if look is None:
        raise NotFoundError("Look", look_id)
    return look


def list_look_pieces(look_id: UUID) -> Sequence[Piece]:
    return db.session.scalars(SELECT_LOOK_PIECES, {"look_id": look_id}).all()
