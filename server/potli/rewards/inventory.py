"""The shop's side of gifts: their stock and their delivery."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from potli.accounts.models import Profile
from potli.core.database import db, insert_row, lock_matching_row
from potli.core.errors import ErrorCode, NotFoundError, UnprocessableError
from potli.rewards.models import Gift, GiftRedemption, RedemptionStatus

IS_PENDING = GiftRedemption.status == RedemptionStatus.PENDING


def list_gifts() -> Sequence[Gift]:
    return db.session.scalars(select(Gift).order_by(Gift.gem_cost, Gift.title)).all()


def set_gift(
    title: str, *, gem_cost: int | None, on_hand_count: int | None, image_key: str | None
) -> Gift:
    """Create the gift, or reactivate it and change the values that are not None."""
    gift = lock_gift_by_title(title)
    if gift is None:
        if gem_cost is None or on_hand_count is None or image_key is None:
            raise UnprocessableError(
                ErrorCode.VALIDATION_FAILED,
                f"Gift '{title}' does not exist; a new gift needs a gem cost, stock and image.",
            )
        return insert_row(
            Gift(title=title, gem_cost=gem_cost, stock=on_hand_count, image=image_key)
        )

    gift.active = True
    gift.gem_cost = gem_cost or gift.gem_cost
    gift.image = image_key or gift.image
    if on_hand_count is not None:
        set_stock(gift, on_hand_count)
    return gift


def set_stock(gift: Gift, on_hand_count: int) -> None:
    """Set the locked gift's stock to `on_hand_count` less its pending redemptions."""
    pending_count = count_pending_redemptions_by_gift()[gift.id]
    if on_hand_count < pending_count:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"Stock {on_hand_count} is below the number of pending redemptions, {pending_count}.",
        )
    gift.stock = on_hand_count - pending_count


def deactivate_gift(title: str) -> Gift:
    gift = lock_gift_by_title(title)
    if gift is None:
        raise NotFoundError("Gift", title)
    gift.active = False
    return gift


def lock_gift_by_title(title: str) -> Gift | None:
    return lock_matching_row(Gift, func.lower(Gift.title) == func.lower(title))


def count_pending_redemptions_by_gift() -> Counter[UUID]:
    return Counter(db.session.scalars(select(GiftRedemption.gift_id).where(IS_PENDING)))


def list_pending_redemptions() -> list[tuple[GiftRedemption, Profile]]:
    """Return each undelivered redemption with its parent, oldest first."""
    rows = db.session.execute(
        select(GiftRedemption, Profile)
        .join(Profile)
        .where(IS_PENDING)
        .order_by(GiftRedemption.created_at)
    )
    return [(redemption, parent) for redemption, parent in rows]


def mark_redemption_delivered(redemption_id: UUID) -> GiftRedemption:
    redemption = lock_matching_row(GiftRedemption, GiftRedemption.id == redemption_id)
    if redemption is None:
        raise NotFoundError("Redemption", redemption_id)
    redemption.status = RedemptionStatus.DELIVERED
    return redemption
