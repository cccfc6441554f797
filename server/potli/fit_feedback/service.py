from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from potli.accounts.service import lock_profile
from potli.bookings.models import Booking, BookingItem, BookingStatus, CloseReason, ItemOutcome
from potli.bookings.queries import get_booking, get_booking_item
from potli.bookings.transitions import require_status
from potli.children.models import Child
from potli.children.sizes import find_adjacent_size, is_shoe_size
from potli.core.database import db
from potli.core.errors import ConflictError, ErrorCode
from potli.fit_feedback.models import FitFeedback, FitReason

MIN_MARK_COUNT = 2
SIZE_OFFSETS = {FitReason.TOO_SMALL: 1, FitReason.TOO_LARGE: -1}


@dataclass(frozen=True)
class SizeSuggestion:
    current_size: str
    suggested_size: str
    is_shoe_size: bool
    reason: FitReason
    mark_count: int


def list_feedback(booking_id: UUID) -> Sequence[FitFeedback]:
    return db.session.scalars(
        select(FitFeedback)
        .join(BookingItem)
        .where(BookingItem.booking_id == booking_id)
        .order_by(BookingItem.position)
    ).all()


def set_feedback(
    booking_id: UUID, item_id: UUID, reason: FitReason | None, *, parent_id: UUID
) -> None:
    """Store why a piece was returned. A `reason` of None removes the feedback."""
    lock_profile(parent_id)
    booking = get_booking(booking_id, profile_id=parent_id)
    item = get_booking_item(booking, item_id)
    require_status(booking, BookingStatus.PAID, BookingStatus.CLOSED)
    if item.outcome is not ItemOutcome.RETURNED or booking.close_reason is CloseReason.NO_SHOW:
        raise ConflictError(
            ErrorCode.ITEM_NOT_RETURNED, f"Item {item_id} was not tried on and returned."
        )
    if reason:
        db.session.merge(FitFeedback(item_id=item_id, reason=reason))
    else:
        db.session.execute(delete(FitFeedback).where(FitFeedback.item_id == item_id))


def list_size_suggestions(child: Child) -> list[SizeSuggestion]:
    """Return at most one suggestion for the clothing size, then one for the shoe size."""
    size_codes = [code for code in (child.size_code, child.shoe_size) if code]
    suggestions = [find_suggestion_for_size(child.id, size_code) for size_code in size_codes]
    return [suggestion for suggestion in suggestions if suggestion]


def find_suggestion_for_size(child_id: UUID, size_code: str) -> SizeSuggestion | None:
    reasons = db.session.scalars(
        select(FitFeedback.reason)
        .join(BookingItem)
        .where(
            BookingItem.child_id == child_id,
            BookingItem.size_code == size_code,
            FitFeedback.reason.in_(list(SIZE_OFFSETS)),
        )
    )
    mark_counts = Counter(reasons.all())
    # There is no mark, or there are marks in both directions.
    if len(mark_counts) != 1:
        return None
    reason, mark_count = mark_counts.popitem()
    suggested_size = find_adjacent_size(size_code, SIZE_OFFSETS[reason])
    if mark_count < MIN_MARK_COUNT or suggested_size is None:
        return None
    return SizeSuggestion(size_code, suggested_size, is_shoe_size(size_code), reason, mark_count)


def erase_feedback(parent_id: UUID) -> None:
    item_ids = select(BookingItem.id).join(Booking).where(Booking.parent_id == parent_id)
    db.session.execute(delete(FitFeedback).where(FitFeedback.item_id.in_(item_ids)))
