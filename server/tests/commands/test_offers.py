from datetime import date

import pytest

from potli.core.clock import get_today
from tests.commands.runner import find_row, run_command, run_failing_command
from tests.factories import insert_offer
from tests.responses import get_item_values

pytestmark = pytest.mark.usefixtures("fixed_date")

TERMS = "--kind delivery --percent 10% --max-off ₹1,250.50 --valid-to today"


def test_set_publishes_the_offer(parent_client):
    run_command(f"offers set ' hello10' {TERMS}")

    assert parent_client.get("/offers").json["items"] == [
        {
            "code": "HELLO10",
            "kind": "delivery",
            "percent": 10,
            "max_off_paise": 125_050,
            "valid_to": get_today().isoformat(),
        }
    ]


def test_set_replaces_the_terms_of_an_existing_offer(parent_client):
    insert_offer(code="PARTY15", percent=15)

    run_command(f"offers set party15 {TERMS}")

    assert get_item_values(parent_client.get("/offers"), "percent") == [10]


@pytest.mark.parametrize("code", ["", "50/50", "DIWALI 10", "A" * 21])
def test_set_refuses_an_invalid_code(code):
    assert "expected at most 20 letters" in run_failing_command(f"offers set '{code}' {TERMS}")


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--kind", "festive"),
        ("--percent", "0"),
        ("--percent", "101"),
        ("--percent", "12.5"),
        ("--max-off", "0"),
        ("--valid-to", "yesterday"),
    ],
)
def test_set_names_the_invalid_option(option, value):
    error = run_failing_command(f"offers set HELLO10 {TERMS} {option} {value}")

    assert f"Invalid value for '{option}': '{value}'" in error


def test_end_withdraws_the_offer_immediately(parent_client):
    insert_offer(code="PARTY15")

    run_command("offers end party15")

    assert parent_client.get("/bag/offers/PARTY15").json["code"] == "offer_expired"


def test_end_keeps_the_date_of_an_offer_that_has_ended():
    offer = insert_offer(valid_to=date(2025, 1, 31))

    run_command(f"offers end {offer.code}")

    assert offer.valid_to == date(2025, 1, 31)


def test_end_refuses_an_unknown_code():
    assert "Offer 'PARTY15' was not found" in run_failing_command("offers end PARTY15")


def test_list_includes_an_offer_that_has_ended():
    insert_offer(code="PARTY15", valid_to=date(2025, 1, 31))

    row = find_row(run_command("offers list"), "PARTY15")

    assert row == ["PARTY15", "inactive", "party_booking", "15", "₹500.00", "Fri 31 Jan 2025"]
