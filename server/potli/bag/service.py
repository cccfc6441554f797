"""The Trial Bag. Every change holds the profile's lock and increments `Profile.bag_version`."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from potli.accounts.models import Profile
from potli.bag.models import BagItem
from potli.catalog.models import Look, Piece
from potli.children.service import list_children
from potli.core.database import db
from potli.core.errors import ConflictError, ErrorCode

MAX_BAG_ITEMS = 15

SELECT_ITEM_KEYS = select(BagItem.id, BagItem.child_id, BagItem.piece_id).where(
    BagItem.parent_id == bindparam("parent_id")
)
SELECT_ACTIVE_STOCK = (
    select(Piece.id, Piece.stock)
    .join(Look)
    .where(Piece.id.in_(bindparam("piece_ids")), Look.active)
)
DELETE_ITEMS = (
    delete(BagItem)
    .where(BagItem.id.in_(bindparam("item_ids")))
    .execution_options(synchronize_session=False)
)


class ItemKey(NamedTuple):
    child_id: UUID
    piece_id: UUID


class RejectionReason(StrEnum):
    CHILD_NOT_FOUND = auto()
    PIECE_NOT_FOUND = auto()
    SOLD_OUT = auto()
    BAG_FULL = auto()


@dataclass(frozen=True)
class RejectedItem:
    child_id: UUID
    piece_id: UUID
    reason: RejectionReason


def check_bag_version(parent: Profile, version: int) -> None:
    if version != parent.bag_version:
        raise ConflictError(
            ErrorCode.BAG_VERSION_STALE,
            f"The bag has version {parent.bag_version}; the request has {version}.",
        )


def replace_items(parent: Profile, keys: Sequence[ItemKey]) -> list[RejectedItem]:
    """Make the bag hold `keys`, and return the additions that were refused.

    An item that is already in the bag stays, even if it has sold out.
    """
    stored_item_ids = get_item_ids_by_key(parent.id)
    removed_ids = [item_id for key, item_id in stored_item_ids.items() if key not in keys]
    if removed_ids:
        db.session.execute(DELETE_ITEMS, {"item_ids": removed_ids})
    parent.bag_version += 1

    added_keys = [key for key in dict.fromkeys(keys) if key not in stored_item_ids]
    if not added_keys:
        return []
    return insert_items(parent.id, added_keys, item_count=len(stored_item_ids) - len(removed_ids))


def restore_items(parent: Profile, keys: Sequence[ItemKey]) -> None:
    """Append a cancelled booking's `keys`, ignoring those that `replace_items` rejects."""
    replace_items(parent, [*get_item_ids_by_key(parent.id), *keys])


def remove_child_items(parent: Profile, child_id: UUID) -> None:
    replace_items(
        parent, [key for key in get_item_ids_by_key(parent.id) if key.child_id != child_id]
    )


def clear_bag(parent: Profile) -> None:
    db.session.execute(delete(BagItem).where(BagItem.parent_id == parent.id))
    parent.bag_version += 1


def get_item_ids_by_key(parent_id: UUID) -> dict[ItemKey, UUID]:
    rows = db.session.execute(SELECT_ITEM_KEYS, {"parent_id": parent_id})
    return {ItemKey(row.child_id, row.piece_id): row.id for row in rows}


def insert_items(parent_id: UUID, keys: list[ItemKey], item_count: int) -> list[RejectedItem]:
    """Add `keys` in order to a bag that holds `item_count` items."""
    child_ids = {child.id for child in list_children(parent_id)}
    stock_by_piece_id = get_stock_by_piece_id([key.piece_id for key in keys])
    rejected_items = []
    for child_id, piece_id in keys:
        reason = find_rejection_reason(
            is_own_child=child_id in child_ids,
            stock=stock_by_piece_id.get(piece_id),
            item_count=item_count,
        )
        if reason:
            rejected_items.append(RejectedItem(child_id, piece_id, reason))
        else:
            db.session.add(BagItem(parent_id=parent_id, child_id=child_id, piece_id=piece_id))
            item_count += 1
    return rejected_items


def get_stock_by_piece_id(piece_ids: list[UUID]) -> dict[UUID, int]:
    rows = db.session.execute(SELECT_ACTIVE_STOCK, {"piece_ids": piece_ids})
    return {row.id: row.stock for row in rows}


def find_rejection_reason(
    *, is_own_child: bool, stock: int | None, item_count: int
) -> RejectionReason | None:
    if not is_own_child:
        return RejectionReason.CHILD_NOT_FOUND
    if stock is None:
        return RejectionReason.PIECE_NOT_FOUND
    if stock == 0:
        return RejectionReason.SOLD_OUT
    if item_count >= MAX_BAG_ITEMS:
        return RejectionReason.BAG_FULL
    return None
