from functools import partial

import pytest

from potli.addresses.models import Address
from potli.bookings.models import OPEN_STATUSES
from potli.core.database import db
from potli.rewards.models import GiftRedemption
from tests.accounts.sign_in import sign_in
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import (
    insert_address,
    insert_booking,
    insert_gift,
    insert_paid_booking,
    insert_parent,
)
from tests.responses import get_error
from tests.rewards.redemptions import redeem_gift
from tests.riders.helpers import close_trial


@pytest.fixture
def parent():
    return insert_parent(coins=100, gems=30)


@pytest.mark.parametrize("status", OPEN_STATUSES)
def test_open_booking_blocks_deletion(parent, parent_client, status):
    insert_booking(parent=parent, status=status)

    assert get_error(parent_client.post("/me/delete")) == (409, "open_booking_exists")


@pytest.mark.parametrize("status", ["paid", "closed", "cancelled"])
def test_past_booking_allows_deletion(parent, parent_client, status):
    insert_booking(parent=parent, status=status)

    assert parent_client.post("/me/delete").status_code == 204


def test_deletion_revokes_other_sessions(parent, parent_client):
    create_client(parent).post("/me/delete")

    assert get_error(parent_client.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize(("status", "expected_stock"), [("pending", 5), ("delivered", 3)])
def test_only_pending_gifts_return_to_stock(parent, parent_client, status, expected_stock):
    gift = insert_gift(stock=5)
    redeem_gift(parent, gift)
    redeem_gift(parent, gift)
    db.session.query(GiftRedemption).update({"status": status})

    parent_client.post("/me/delete")

    assert gift.stock == expected_stock


def test_phone_rejoins_with_empty_account(parent, parent_client):
    phone = parent.phone
    parent_client.post("/me/delete")

    profile = sign_in(parent_client, phone)

    assert profile.items() >= {"name": "", "is_onboarded": False, "coins": 0, "gems": 0}.items()


def test_rejoined_account_can_be_deleted(parent, parent_client):
    phone = parent.phone
    parent_client.post("/me/delete")
    sign_in(parent_client, phone)

    assert parent_client.post("/me/delete").status_code == 204


def test_rider_can_close_paid_trial_of_deleted_account(parent, parent_client, rider, rider_client):
    booking = insert_paid_booking(parent=parent, rider=rider, outcomes=["kept", "returned"])
    parent_client.post("/me/delete")

    assert close_trial(rider_client, booking).json["status"] == "closed"


def test_concurrent_writes_leave_no_data_after_deletion(parent, parent_client):
    body = insert_address(parent=parent).create_snapshot()
    writes = [partial(create_client(parent).post, "/addresses", json=body) for _ in range(4)]

    run_concurrently([partial(parent_client.post, "/me/delete"), *writes])

    assert db.session.query(Address).count() == 0
