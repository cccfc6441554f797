from collections.abc import Sequence
from datetime import date, time

import click

from potli.bookings.cli_output import print_booking_section
from potli.bookings.operations import list_open_bookings_in_slots
from potli.core.cli import CommandGroup, format_date, format_time_range, print_line, print_table
from potli.core.cli_types import TIME, UPCOMING_DATE
from potli.core.database import db
from potli.slots import schedule

MAX_CAPACITY = 100_000

commands = CommandGroup("slots", help="Set the daily time slots and the closed dates.")


@commands.command("set")
@click.argument("start", type=TIME)
@click.argument("end", type=TIME)
@click.option(
    "--capacity",
    type=click.IntRange(1, MAX_CAPACITY),
    metavar="COUNT",
    required=True,
    help="The number of bookings that the slot takes each day.",
)
def set_template(start: time, end: time, capacity: int) -> None:
    """Offer a slot every day, or change its capacity.

    START and END are times such as 16:00 or 4pm. The change also applies to the days that can
    already be booked, and cancels no booking.
    """
    overbooked_slots = schedule.set_template(start, end, capacity)
    db.session.commit()
    print_line(f"Slot {format_time_range(start, end)} is offered daily with capacity {capacity}.")
    print_booking_section(
        "These bookings remain in slots that exceed the capacity:",
        list_open_bookings_in_slots(overbooked_slots),
    )


@commands.command("remove")
@click.argument("start", type=TIME)
@click.argument("end", type=TIME)
def remove_template(start: time, end: time) -> None:
    """Stop offering a slot. Its bookings remain."""
    slots = schedule.remove_template(start, end)
    db.session.commit()
    print_line(f"Slot {format_time_range(start, end)} is no longer offered.")
    print_booking_section("These bookings remain:", list_open_bookings_in_slots(slots))


@commands.command("list")
def list_schedule() -> None:
    """List the daily slots and the upcoming closed dates."""
    print_table(
        ["Slot", "Capacity"],
        (
            [format_time_range(template.start, template.end), template.capacity]
            for template in schedule.list_templates()
        ),
    )
    print_line()
    print_line(f"Closed dates: {format_dates(schedule.list_closed_dates()) or 'none'}")


@commands.command("close")
@click.argument("dates", type=UPCOMING_DATE, nargs=-1, required=True)
def close_dates(dates: Sequence[date]) -> None:
    """Offer no slots on DATES. Their bookings remain."""
    slots = schedule.close_dates(dates)
    db.session.commit()
    print_line(f"Closed {format_dates(dates)}.")
    print_booking_section("These bookings remain:", list_open_bookings_in_slots(slots))


@commands.command("reopen")
@click.argument("dates", type=UPCOMING_DATE, nargs=-1, required=True)
def reopen_dates(dates: Sequence[date]) -> None:
    """Offer slots on the closed DATES again."""
    schedule.reopen_dates(dates)
    db.session.commit()
    print_line(f"Reopened {format_dates(dates)}.")


def format_dates(dates: Sequence[date]) -> str:
    return ", ".join(map(format_date, dates))
