"""The reminder SMS before a trial."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from potli.bookings.models import Booking, BookingStatus
from potli.core.clock import get_business_date, get_now
from potli.core.database import db, lock_row
from potli.core.protocols import SmsError, get_adapters
from potli.slots.models import Slot

REMINDER_LEAD_TIME = timedelta(hours=2)
REMINDED_STATUSES = (BookingStatus.BOOKED, BookingStatus.DISPATCHED)


def list_booking_ids_to_remind() -> list[UUID]:
    last_date = get_business_date(get_now() + REMINDER_LEAD_TIME)
    bookings = db.session.scalars(
        select(Booking)
        .join(Slot)
        .where(Booking.status.in_(REMINDED_STATUSES), Slot.date <= last_date)
    ).all()
    return [booking.id for booking in bookings if is_reminder_due(booking)]


def is_reminder_due(booking: Booking) -> bool:
    return (
        booking.status in REMINDED_STATUSES
        and booking.reminder_sent_at is None
        and timedelta(0) < booking.slot.starts_at - get_now() <= REMINDER_LEAD_TIME
    )


def send_reminder(booking_id: UUID) -> None:
    """Send the reminder if it is due. Commits before sending, so a concurrent run skips it."""
    booking = lock_row(Booking, booking_id)
    phone = booking.parent.phone
    if phone is None or not is_reminder_due(booking):
        return
    text = (
        f"Your Potli trial No. {booking.booking_number} starts at "
        f"{booking.slot.start:%-I:%M %p}. Please keep your phone nearby for the rider's call."
    )
    booking.reminder_sent_at = get_now()
    db.session.commit()
    try:
        get_adapters().sms_sender.send_sms(phone, text)
    except SmsError:
        booking.reminder_sent_at = None
        db.session.commit()
        raise
