from uuid import UUID

import click

from potli.accounts.formatting import format_contact
from potli.core.cli import CommandGroup, format_instant, format_rupees, print_line, print_table
from potli.core.database import db
from potli.payments import manual_refunds
from potli.payments.models import PaymentAttempt

commands = CommandGroup("refunds", help="List outstanding refunds, and record manual ones.")


@commands.command("list")
def list_refunds() -> None:
    """List the refunds that are due or have failed.

    The worker requests those that are `refund_due` from the gateway. Only those that are
    `refund_failed` need an operator.
    """
    print_table(
        ["Payment id", "Status", "Amount", "Started", "Booking", "Parent"],
        (
            [
                attempt.id,
                attempt.status,
                format_refund_amount(attempt),
                format_instant(attempt.created_at),
                attempt.booking.booking_number,
                format_contact(attempt.booking.parent),
            ]
            for attempt in manual_refunds.list_outstanding_refunds()
        ),
    )


@commands.command("mark-refunded")
@click.argument("payment_id", type=click.UUID)
def mark_payment_refunded(payment_id: UUID) -> None:
    """Record a refund that was made by hand. It moves no money."""
    attempt = manual_refunds.mark_attempt_refunded(payment_id)
    db.session.commit()
    print_line(f"Payment {payment_id} of {format_refund_amount(attempt)} is recorded as refunded.")


def format_refund_amount(attempt: PaymentAttempt) -> str:
    assert attempt.captured_paise is not None, f"Attempt {attempt.id} has no captured amount."
    return format_rupees(attempt.captured_paise)
