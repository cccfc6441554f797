from datetime import date, time

import pytest

from potli.core.clock import build_business_datetime
from potli.core.database import db
from potli.slots.models import ClosedDate, SlotTemplate
from tests.factories import insert_slot

TODAY = date(2027, 1, 10)


@pytest.fixture(autouse=True)
def freeze_time_at_midnight(time_machine):
    time_machine.move_to(build_business_datetime(TODAY).timestamp(), tick=False)


@pytest.fixture(autouse=True)
def insert_afternoon_template(app_context):
    db.session.add(SlotTemplate(start=time(16), end=time(18), capacity=2))


def test_creates_the_slots_of_a_day_from_the_templates(parent_client):
    items = parent_client.get("/slots?date=2027-01-12").json["items"]

    assert [(item["date"], item["start"], item["end"]) for item in items] == [
        ("2027-01-12", "16:00:00", "18:00:00")
    ]


def test_second_listing_returns_the_same_slots(parent_client):
    first_response = parent_client.get("/slots?date=2027-01-12")

    assert parent_client.get("/slots?date=2027-01-12").json == first_response.json


def test_bookable_dates_start_at_the_indian_date(parent_client):
    bookable_dates = parent_client.get("/slots").json["bookable_dates"]

    assert bookable_dates == [f"2027-01-{day}" for day in range(10, 17)]


@pytest.mark.parametrize("slot_date", ["2027-01-09", "2027-01-17"])
def test_date_outside_the_seven_days_has_no_slots(parent_client, slot_date):
    assert parent_client.get(f"/slots?date={slot_date}").json["items"] == []


@pytest.mark.parametrize(("current_time", "expected_count"), [(time(15), 1), (time(15, 0, 1), 0)])
def test_slot_is_offered_until_60_minutes_before_its_start(
    parent_client, time_machine, current_time, expected_count
):
    time_machine.move_to(build_business_datetime(TODAY, current_time).timestamp())

    assert len(parent_client.get("/slots?date=2027-01-10").json["items"]) == expected_count


def test_full_slot_is_listed_as_full(parent_client):
    insert_slot(date=TODAY, capacity=2, booked=2)

    assert parent_client.get("/slots?date=2027-01-10").json["items"][0]["is_full"] is True


def test_closed_date_has_no_slots(parent_client):
    db.session.add(ClosedDate(date=TODAY))

    assert parent_client.get("/slots?date=2027-01-10").json["items"] == []


def test_date_defaults_to_the_first_day_with_an_available_slot(parent_client):
    insert_slot(date=TODAY, capacity=2, booked=2)

    assert parent_client.get("/slots").json["date"] == "2027-01-11"
