from datetime import UTC, date, datetime, time

import pytest
import time_machine
from click import BadParameter

from potli.core.cli_types import DATE, MONTH, RUPEES, SERIAL_NUMBER, TIME


@pytest.mark.parametrize("text", ["16:30", "16.30", "4:30pm", "4.30 PM", " 04:30 pm "])
def test_time_accepts_common_formats(text):
    assert TIME(text) == time(16, 30)


@pytest.mark.parametrize("text", ["4", "4:30"])
def test_time_with_a_one_digit_hour_requires_am_or_pm(text):
    with pytest.raises(BadParameter, match=f"expected {text}am or {text}pm"):
        TIME(text)


@pytest.mark.parametrize("text", ["25:00", "16pm", "evening", ""])
def test_time_refuses_an_invalid_value(text):
    with pytest.raises(BadParameter, match="expected a time such as"):
        TIME(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-02-03",
        "03/02/2027",
        "3-2-2027",
        "3.2.2027",
        "3 Feb 2027",
        "3 february, 2027",
        "Wed 03 Feb 2027",
    ],
)
def test_date_accepts_common_formats(text):
    assert DATE(text) == date(2027, 2, 3)


@pytest.mark.parametrize("text", ["30/02/2027", "01/26/2027", "03/02/27", "3 Feb", ""])
def test_date_refuses_an_ambiguous_or_invalid_value(text):
    with pytest.raises(BadParameter, match="expected a valid date"):
        DATE(text)


@time_machine.travel(datetime(2027, 2, 2, 19, tzinfo=UTC))
def test_today_is_the_date_in_india():
    assert DATE("Today") == date(2027, 2, 3)


@pytest.mark.parametrize("text", ["2025-02", "02/2025", "2/2025", "Feb 2025", "february-2025"])
def test_month_accepts_common_formats(text):
    assert MONTH(text) == date(2025, 2, 1)


@pytest.mark.parametrize("text", ["1299.5", "1,299.50", "₹1,299.50", "Rs. 1299.50"])
def test_rupees_are_converted_to_paise(text):
    assert RUPEES(text) == 129_950


@pytest.mark.parametrize("text", ["0", "-5", "1.005", "free", "99999999999"])
def test_rupees_refuses_an_invalid_amount(text):
    with pytest.raises(BadParameter, match="expected"):
        RUPEES(text)


@pytest.mark.parametrize("text", ["10001", "#10001", "No. 10001", " 10001 "])
def test_serial_number_accepts_a_prefix(text):
    assert SERIAL_NUMBER(text) == 10_001


@pytest.mark.parametrize("text", ["0", "abc", "9" * 30])
def test_serial_number_refuses_an_invalid_value(text):
    with pytest.raises(BadParameter, match=text):
        SERIAL_NUMBER(text)
