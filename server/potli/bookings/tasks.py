from celery import shared_task

from potli.bookings import assignment, closing, reminders
from potli.core.jobs import process_rows


@shared_task
def assign_riders() -> None:
    process_rows(assignment.list_unassigned_booking_ids(), assignment.assign_rider_if_missing)


@shared_task
def send_reminders() -> None:
    process_rows(reminders.list_booking_ids_to_remind(), reminders.send_reminder)


@shared_task
def finish_overdue_bookings() -> None:
    process_rows(closing.list_missed_booking_ids(), closing.cancel_missed_booking)
    process_rows(closing.list_overdue_paid_booking_ids(), closing.close_paid_booking)
