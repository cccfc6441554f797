"""Changes to slot templates and closed dates. None of them cancels a booking.

Each change locks the slots that it affects, so a concurrent booking either commits first or sees
the change.
"""

from collections.abc import Sequence
from datetime import date, time

from sqlalchemy import ColumnElement, select

from potli.core.clock import get_today
from potli.core.database import db, lock_rows
from potli.core.errors import ErrorCode, NotFoundError, UnprocessableError
from potli.slots.models import ClosedDate, Slot, SlotTemplate
from potli.slots.service import create_missing_slots, list_bookable_dates


def list_templates() -> Sequence[SlotTemplate]:
    return db.session.scalars(
        select(SlotTemplate).order_by(SlotTemplate.start, SlotTemplate.end)
    ).all()


def set_template(start: time, end: time, capacity: int) -> list[Slot]:
    """Create or resize the template. Return its slots that have more bookings than `capacity`."""
    if start >= end:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED, f"Start {start:%H:%M} is not before end {end:%H:%M}."
        )
    db.session.merge(SlotTemplate(start=start, end=end, capacity=capacity))
    db.session.flush()
    # A concurrent listing could otherwise create a slot with the previous capacity.
    for slot_date in list_bookable_dates():
        create_missing_slots(slot_date)
    slots = lock_upcoming_slots(Slot.start == start, Slot.end == end)
    for slot in slots:
        slot.capacity = max(capacity, slot.booked)
    return [slot for slot in slots if slot.booked > capacity]


def remove_template(start: time, end: time) -> Sequence[Slot]:
    """Delete the template, and return the slots that are no longer offered."""
    template = db.session.get(SlotTemplate, (start, end))
    if template is None:
        raise NotFoundError("Slot template", f"{start:%H:%M}-{end:%H:%M}")
    db.session.delete(template)
    return lock_upcoming_slots(Slot.start == start, Slot.end == end)


def list_closed_dates() -> Sequence[date]:
    return db.session.scalars(
        select(ClosedDate.date).where(ClosedDate.date >= get_today()).order_by(ClosedDate.date)
    ).all()


def close_dates(dates: Sequence[date]) -> Sequence[Slot]:
    """Close the dates, and return the slots that are no longer offered."""
    for closed_date in dates:
        db.session.merge(ClosedDate(date=closed_date))
    return lock_upcoming_slots(Slot.date.in_(dates))


def reopen_dates(dates: Sequence[date]) -> None:
    for reopened_date in set(dates):
        closed_date = db.session.get(ClosedDate, reopened_date)
        if closed_date is None:
            raise NotFoundError("Closed date", reopened_date)
        db.session.delete(closed_date)


def lock_upcoming_slots(*conditions: ColumnElement[bool]) -> Sequence[Slot]:
    slot_ids = db.session.scalars(select(Slot.id).where(Slot.date >= get_today(), *conditions))
    return lock_rows(Slot, slot_ids.all())
