from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from potli.core.clock import get_now, get_today
from potli.core.database import db, lock_row, lock_rows
from potli.core.errors import ConflictError, ErrorCode, NotFoundError
from potli.slots.models import ClosedDate, Slot, SlotTemplate

BOOKABLE_DAY_COUNT = 7
MIN_LEAD_TIME = timedelta(minutes=60)

MATCHES_TEMPLATE = (Slot.start == SlotTemplate.start) & (Slot.end == SlotTemplate.end)
SELECT_OFFERED_SLOTS = (
    select(Slot)
    .join(SlotTemplate, MATCHES_TEMPLATE)
    .where(~exists().where(ClosedDate.date == Slot.date))
    .order_by(Slot.start, Slot.end)
)


def list_bookable_dates() -> list[date]:
    today = get_today()
    return [today + timedelta(days=offset) for offset in range(BOOKABLE_DAY_COUNT)]


def list_slots(slot_date: date) -> list[Slot]:
    """Return the slots that are offered on `slot_date`, including the full ones."""
    if slot_date not in list_bookable_dates():
        return []
    create_missing_slots(slot_date)
    slots = db.session.scalars(SELECT_OFFERED_SLOTS.where(Slot.date == slot_date))
    return [slot for slot in slots if is_in_booking_window(slot)]


def find_first_available_date() -> date | None:
    for slot_date in list_bookable_dates():
        if any(not slot.is_full for slot in list_slots(slot_date)):
            return slot_date
    return None


def create_missing_slots(slot_date: date) -> None:
    missing_slots = (
        select(
            func.gen_random_uuid(),
            literal(slot_date),
            SlotTemplate.start,
            SlotTemplate.end,
            SlotTemplate.capacity,
        )
        .where(~exists().where(Slot.date == slot_date, MATCHES_TEMPLATE))
        .order_by(SlotTemplate.start, SlotTemplate.end)
    )
    db.session.execute(
        insert(Slot)
        .from_select(["id", "date", "start", "end", "capacity"], missing_slots)
        .on_conflict_do_nothing()
    )


def is_in_booking_window(slot: Slot) -> bool:
    return slot.starts_at >= get_now() + MIN_LEAD_TIME and slot.date in list_bookable_dates()


def reserve_slot(slot_id: UUID) -> Slot:
    if not lock_rows(Slot, [slot_id]):
        raise NotFoundError("Slot", slot_id)
    slot = db.session.scalar(SELECT_OFFERED_SLOTS.where(Slot.id == slot_id))
    if slot is None or not is_in_booking_window(slot):
        raise ConflictError(ErrorCode.SLOT_UNAVAILABLE, f"Slot {slot_id} is no longer offered.")
    if slot.is_full:
        raise ConflictError(ErrorCode.SLOT_FULL, "Slot just filled, pick another")
    slot.booked += 1
    return slot


def release_slot(slot_id: UUID) -> None:
    slot = lock_row(Slot, slot_id)
    slot.booked -= 1
    template = db.session.get(SlotTemplate, (slot.start, slot.end))
    # A slot exceeds a reduced template's capacity only as far as its bookings require.
    if template and slot.capacity > template.capacity:
        slot.capacity = max(template.capacity, slot.booked)


def move_reservation(old_slot_id: UUID, new_slot_id: UUID) -> Slot:
    # Two moves in opposite directions deadlock unless both slots are locked in id order.
    lock_rows(Slot, [old_slot_id, new_slot_id])
    release_slot(old_slot_id)
    return reserve_slot(new_slot_id)
