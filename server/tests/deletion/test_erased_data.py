"""Deletes an account with a full history, and searches every table for what remains."""

from datetime import date

import pytest
from sqlalchemy import select

from potli.core.database import Base, db
from tests.accounts.sign_in import request_code
from tests.clients import create_client
from tests.factories import (
    insert_address,
    insert_bag_item,
    insert_booking,
    insert_child,
    insert_paid_booking,
    insert_parent,
    insert_payment_request,
)
from tests.fit_feedback.trials import set_feedback
from tests.payments.helpers import finish_attempt, start_attempt
from tests.rewards.redemptions import redeem_gift

FIRST_NAME = "Shalmali"
LAST_NAME = "Vaidyanathan"
NATIONAL_NUMBER = "9812345670"
ADDRESS = {
    "label": "Ajji house",
    "line1": "77 Gulmohar Enclave",
    "area": "Basavanagudi",
    "landmark": "Bugle Rock",
}
CHILD_NAMES = ["Ojasvi", "तन्वी"]
CHILD_DOB = date(2021, 3, 9)
INVOICE_VALUES = [FIRST_NAME, LAST_NAME, NATIONAL_NUMBER, ADDRESS["line1"], ADDRESS["area"]]
OTHER_VALUES = [ADDRESS["label"], ADDRESS["landmark"], *CHILD_NAMES, str(CHILD_DOB)]
PERSONAL_VALUES = INVOICE_VALUES + OTHER_VALUES


@pytest.fixture
def parent():
    parent = insert_parent(
        name=f"{FIRST_NAME} {LAST_NAME}",
        phone=f"+91{NATIONAL_NUMBER}",
        referred_by=insert_parent().id,
    )
    insert_history(parent)
    return parent


def insert_history(parent):
    address = insert_address(parent=parent, **ADDRESS)
    children = [insert_child(parent=parent, name=name, dob=CHILD_DOB) for name in CHILD_NAMES]
    cancelled_booking = insert_booking(parent=parent, child=children[0], status="cancelled")
    cancelled_booking.address = address.create_snapshot()
    paid_booking = pay_for_booking(parent, children[1], address)
    insert_bag_item(child=children[0])
    insert_paid_booking(parent=insert_parent(referred_by=parent.id))

    client = create_client(parent)
    message = {"body": " ".join(PERSONAL_VALUES), "booking_id": paid_booking.id}
    responses = [
        set_feedback(client, paid_booking.items[1], "too_small"),
        client.post("/help/messages", json=message),
        redeem_gift(parent, address=address),
        request_code(client, parent.phone),
    ]
    assert {response.status_code for response in responses} == {200}


def pay_for_booking(parent, child, address):
    payment_request = insert_payment_request(
        parent=parent, child=child, outcomes=["kept", "returned"]
    )
    payment_request.booking.address = address.create_snapshot()
    client = create_client(parent)
    finish_attempt(client, start_attempt(client, payment_request))
    return payment_request.booking


def read_all_rows():
    """Return each row of the database as its table's name and its text."""
    return {
        (table.name, " ".join(map(str, row)))
        for table in Base.metadata.sorted_tables
        for row in db.session.execute(select(table))
    }


def find_tables(value):
    return {table_name for table_name, text in read_all_rows() if str(value) in text}


def test_search_finds_personal_values_before_deletion(parent):
    table_names = {table_name for value in PERSONAL_VALUES for table_name in find_tables(value)}

    assert table_names == {
        "addresses",
        "bookings",
        "children",
        "gift_redemptions",
        "help_messages",
        "invoices",
        "profiles",
    }


def test_name_phone_and_address_remain_only_in_invoices(parent_client):
    parent_client.post("/me/delete")

    tables_by_value = {value: find_tables(value) for value in INVOICE_VALUES}
    assert tables_by_value == {value: {"invoices"} for value in INVOICE_VALUES}


def test_children_and_address_notes_remain_in_no_table(parent_client):
    parent_client.post("/me/delete")

    assert [value for value in OTHER_VALUES if find_tables(value)] == []


def test_profile_id_remains_only_in_bookings_and_referral_records(parent, parent_client):
    parent_client.post("/me/delete")

    assert find_tables(parent.id) == {"profiles", "bookings", "reward_entries"}


@pytest.mark.parametrize("expected_table", ["fit_feedback", "sign_in_codes"])
def test_deletion_empties_table(parent_client, expected_table):
    tables_before = {table_name for table_name, _ in read_all_rows()}

    parent_client.post("/me/delete")

    emptied_tables = tables_before - {table_name for table_name, _ in read_all_rows()}
    assert expected_table in emptied_tables


def test_payments_and_invoices_are_unchanged(parent_client):
    financial_rows = {row for row in read_all_rows() if row[0].startswith(("payment", "invoice"))}

    parent_client.post("/me/delete")

    assert financial_rows - read_all_rows() == set()


def test_deletion_changes_no_row_of_another_account(parent):
    rows_before = read_all_rows()

    create_client(insert_parent()).post("/me/delete")

    assert rows_before - read_all_rows() == set()
