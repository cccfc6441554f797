from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from potli.accounts.service import lock_profile
from potli.addresses.service import get_serviceable_address
from potli.core.database import (
    db,
    find_by_idempotency_key,
    insert_row,
    lock_matching_row,
    lock_rows,
)
from potli.core.errors import ConflictError, ErrorCode, NotFoundError, UnprocessableError
from potli.core.pagination import Page, fetch_page
from potli.rewards.ledger import change_balance
from potli.rewards.models import Currency, Gift, GiftRedemption, RedemptionStatus, RewardReason


def list_active_gifts() -> Sequence[Gift]:
    return db.session.scalars(
        select(Gift).where(Gift.active).order_by(Gift.gem_cost, Gift.title)
    ).all()


def list_redemptions(profile_id: UUID, cursor: UUID | None) -> Page[GiftRedemption]:
    statement = (
        select(GiftRedemption)
        .where(GiftRedemption.profile_id == profile_id)
        .options(joinedload(GiftRedemption.gift))
    )
    return fetch_page(GiftRedemption, statement, cursor)


def get_gift_titles(redemption_ids: Iterable[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(GiftRedemption.id, Gift.title)
        .join(Gift)
        .where(GiftRedemption.id.in_(redemption_ids))
    )
    return {row.id: row.title for row in rows}


def redeem_gift(
    gift_id: UUID, *, profile_id: UUID, address_id: UUID, idempotency_key: str
) -> GiftRedemption:
    """Exchange gems for a gift. A repeated `idempotency_key` returns the first redemption."""
    profile = lock_profile(profile_id)
    existing_redemption = find_by_idempotency_key(
        GiftRedemption, idempotency_key, profile_id=profile_id
    )
    if existing_redemption:
        if existing_redemption.gift_id != gift_id:
            raise UnprocessableError(
                ErrorCode.BAD_REQUEST,
                f"The Idempotency-Key already redeemed gift {existing_redemption.gift_id}.",
            )
        return existing_redemption

    address = get_serviceable_address(address_id, parent_id=profile_id)
    gift = lock_active_gift(gift_id)
    if gift.is_sold_out:
        raise ConflictError(ErrorCode.GIFT_SOLD_OUT, f"Gift {gift_id} has no stock.")
    if profile.gems < gift.gem_cost:
        raise ConflictError(
            ErrorCode.INSUFFICIENT_GEMS,
            f"Gift {gift_id} costs {gift.gem_cost} gems; the balance is {profile.gems}.",
        )

    gift.stock -= 1
    redemption = insert_row(
        GiftRedemption(
            profile_id=profile_id,
            gift=gift,
            gem_cost=gift.gem_cost,
            address=address.create_snapshot(),
            idempotency_key=idempotency_key,
        )
    )
    change_balance(profile, Currency.GEM, -gift.gem_cost, RewardReason.GIFT, redemption.id)
    return redemption


def lock_active_gift(gift_id: UUID) -> Gift:
    gift = lock_matching_row(Gift, Gift.id == gift_id, Gift.active)
    if gift is None:
        raise NotFoundError("Gift", gift_id)
    return gift


def erase_redemptions(profile_id: UUID) -> None:
    """Delete the profile's redemptions, and return the undelivered gifts to stock."""
    deleted_rows = db.session.execute(
        delete(GiftRedemption)
        .where(GiftRedemption.profile_id == profile_id)
        .returning(GiftRedemption.gift_id, GiftRedemption.status)
    )
    pending_gift_ids = [
        row.gift_id for row in deleted_rows if row.status is RedemptionStatus.PENDING
    ]
    for gift in lock_rows(Gift, pending_gift_ids):
        gift.stock += pending_gift_ids.count(gift.id)
