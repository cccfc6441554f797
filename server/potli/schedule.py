"""How often each background job runs."""

from datetime import timedelta

from potli.accounts.tasks import delete_expired_credentials
from potli.bookings.tasks import assign_riders, finish_overdue_bookings, send_reminders
from potli.payments.tasks import expire_payment_requests, reconcile_payments, refund_payments
from potli.support.tasks import send_help_messages

TASK_INTERVALS = {
    assign_riders.name: timedelta(minutes=1),
    expire_payment_requests.name: timedelta(minutes=1),
    reconcile_payments.name: timedelta(minutes=1),
    send_help_messages.name: timedelta(minutes=1),
    refund_payments.name: timedelta(minutes=5),
    send_reminders.name: timedelta(minutes=5),
    finish_overdue_bookings.name: timedelta(minutes=5),
    delete_expired_credentials.name: timedelta(hours=1),
}
