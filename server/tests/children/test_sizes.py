from datetime import date, datetime

import pytest
from dateutil.relativedelta import relativedelta

from potli.core.clock import get_today
from tests.clients import create_client
from tests.factories import insert_child
from tests.responses import get_field_errors, get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")


def test_clothing_sizes_have_heights_in_ascending_order(parent_client):
    sizes = parent_client.get("/sizes").json["clothing"]

    assert [(size["code"], size["max_height_cm"]) for size in sizes] == [
        ("0-3M", 62),
        ("3-6M", 68),
        ("6-12M", 80),
        ("12-18M", 86),
        ("18-24M", 92),
        ("2-3Y", 98),
        ("3-4Y", 104),
        ("4-5Y", 110),
        ("5-6Y", 116),
        ("6-7Y", 122),
        ("7-8Y", 128),
        ("8-9Y", 134),
        ("9-10Y", 140),
        ("10-11Y", 146),
        ("11-12Y", 152),
        ("12-13Y", 158),
    ]


def test_shoe_sizes_range_from_eu16_to_eu38(parent_client):
    smallest_size, *_, largest_size = parent_client.get("/sizes").json["shoes"]

    assert smallest_size == {"code": "EU16", "foot_length_cm": 9.7}
    assert largest_size == {"code": "EU38", "foot_length_cm": 24.3}


@pytest.mark.parametrize(
    ("age_months", "expected_size"),
    [
        (0, "0-3M"),
        (2, "0-3M"),
        (3, "3-6M"),
        (23, "18-24M"),
        (24, "2-3Y"),
        (47, "3-4Y"),
        (48, "4-5Y"),
        (200, "12-13Y"),
    ],
)
def test_age_selects_the_clothing_size(parent_client, age_months, expected_size):
    dob = get_today() - relativedelta(months=age_months)

    response = parent_client.get(f"/sizes/for-age?dob={dob}")

    assert response.json == {"age_months": age_months, "size_code": expected_size}


def test_size_for_future_dob_is_refused(parent_client):
    response = parent_client.get("/sizes/for-age?dob=9999-12-31")

    assert get_field_errors(response) == {"dob": "dob_in_future"}


@pytest.mark.parametrize(
    ("dob", "time_in_india", "expected_age_months"),
    [
        pytest.param("2022-06-15", "2025-06-14T23:59", 35, id="minute before birthday"),
        pytest.param("2022-06-15", "2025-06-15T00:00", 36, id="birthday at 00:00"),
        pytest.param("2022-06-15", "2025-06-15T05:29", 36, id="birthday before UTC midnight"),
        pytest.param("2025-01-31", "2025-02-27T12:00", 0, id="before end of shorter month"),
        pytest.param("2025-01-31", "2025-02-28T12:00", 1, id="end of shorter month"),
        pytest.param("2025-01-31", "2025-03-30T12:00", 1, id="before end of long month"),
        pytest.param("2024-02-29", "2025-02-27T12:00", 11, id="leap day, 27 February"),
        pytest.param("2024-02-29", "2025-02-28T12:00", 12, id="leap day, 28 February"),
        pytest.param("2024-02-29", "2028-02-28T12:00", 47, id="leap day, eve in leap year"),
        pytest.param("2024-02-29", "2028-02-29T12:00", 48, id="leap day, birthday"),
    ],
)
def test_age_is_completed_months_in_india(
    parent, time_machine, dob, time_in_india, expected_age_months
):
    time_machine.move_to(datetime.fromisoformat(f"{time_in_india}+05:30"), tick=False)
    insert_child(parent=parent, dob=date.fromisoformat(dob))

    response = create_client(parent).get("/children")

    assert get_item_values(response, "age_months") == [expected_age_months]
