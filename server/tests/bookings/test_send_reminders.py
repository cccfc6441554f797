from datetime import timedelta
from unittest.mock import Mock

import pytest

from potli.bookings.tasks import send_reminders
from potli.core.protocols import SmsError
from tests.factories import insert_booking


@pytest.fixture
def send_sms(sms_sender, monkeypatch):
    monkeypatch.setattr(sms_sender, "send_sms", Mock())
    return sms_sender.send_sms


@pytest.fixture
def due_booking(time_machine):
    booking = insert_booking()
    time_machine.move_to(booking.slot.starts_at - timedelta(hours=2))
    return booking


def test_reminder_tells_the_parent_the_start_time(due_booking, send_sms):
    send_reminders.run()

    phone, text = send_sms.call_args.args
    assert phone == due_booking.parent.phone
    assert "starts at 4:00 PM" in text


@pytest.mark.usefixtures("due_booking")
def test_second_run_sends_no_second_reminder(send_sms):
    send_reminders.run()
    send_reminders.run()

    assert send_sms.call_count == 1


@pytest.mark.usefixtures("due_booking")
def test_next_run_retries_a_failed_reminder(send_sms):
    send_sms.side_effect = [SmsError("HTTP 503"), None]

    send_reminders.run()
    send_reminders.run()

    assert send_sms.call_count == 2


@pytest.mark.parametrize("minutes_before_start", [121, 0])
def test_no_reminder_outside_the_two_hours_before_the_slot(
    time_machine, send_sms, minutes_before_start
):
    booking = insert_booking()
    time_machine.move_to(booking.slot.starts_at - timedelta(minutes=minutes_before_start))

    send_reminders.run()

    send_sms.assert_not_called()


def test_no_reminder_for_a_cancelled_booking(due_booking, send_sms):
    due_booking.status = "cancelled"

    send_reminders.run()

    send_sms.assert_not_called()
