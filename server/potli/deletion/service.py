from uuid import UUID

from potli.accounts.service import anonymize_profile, lock_profile
from potli.addresses.service import erase_addresses
from potli.bag.service import clear_bag, remove_child_items
from potli.bookings.queries import find_open_booking
from potli.bookings.service import erase_booking_addresses, require_no_open_booking
from potli.children.service import anonymize_child, erase_children, get_child
from potli.core.errors import ConflictError, ErrorCode
from potli.fit_feedback.service import erase_feedback
from potli.rewards.gifts import erase_redemptions
from potli.rewards.ledger import erase_ledger
from potli.support.service import erase_messages


def delete_child(child_id: UUID, *, parent_id: UUID) -> None:
    parent = lock_profile(parent_id)
    child = get_child(child_id, parent_id=parent_id)
    open_booking = find_open_booking(parent_id)
    if open_booking and any(item.child_id == child_id for item in open_booking.items):
        raise ConflictError(
            ErrorCode.OPEN_BOOKING_EXISTS,
            f"Child {child_id} has items in open booking {open_booking.booking_number}.",
        )
    remove_child_items(parent, child_id)
    anonymize_child(child)


def delete_account(parent_id: UUID) -> None:
    """Erase the parent's personal data. Anonymous bookings, payments and the invoices remain."""
    parent = lock_profile(parent_id)
    require_no_open_booking(parent_id)
    clear_bag(parent)
    erase_booking_addresses(parent_id)
    erase_feedback(parent_id)
    erase_children(parent_id)
    erase_addresses(parent_id)
    erase_messages(parent_id)
    erase_redemptions(parent_id)
    erase_ledger(parent)
    anonymize_profile(parent)
