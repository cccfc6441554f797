from datetime import UTC, datetime, timedelta

from potli.core.database import db
from potli.invoices.service import allocate_invoice_number
from tests.concurrency import run_concurrently

# Midnight on 1 April in India is still 31 March in UTC.
FINANCIAL_YEAR_START = datetime(2027, 3, 31, 18, 30, tzinfo=UTC)
PREVIOUS_YEAR_END = FINANCIAL_YEAR_START - timedelta(seconds=1)


def test_numbers_are_consecutive():
    numbers = [allocate_invoice_number(PREVIOUS_YEAR_END) for _ in range(2)]

    assert numbers == ["INV/26-27/000001", "INV/26-27/000002"]


def test_numbering_restarts_on_1_april_in_india():
    allocate_invoice_number(PREVIOUS_YEAR_END)

    assert allocate_invoice_number(FINANCIAL_YEAR_START) == "INV/27-28/000001"


def test_rollback_leaves_no_gap():
    allocate_invoice_number(FINANCIAL_YEAR_START)
    db.session.commit()
    allocate_invoice_number(FINANCIAL_YEAR_START)
    db.session.rollback()

    assert allocate_invoice_number(FINANCIAL_YEAR_START) == "INV/27-28/000002"


def test_concurrent_transactions_get_distinct_consecutive_numbers():
    def allocate_and_commit():
        number = allocate_invoice_number(FINANCIAL_YEAR_START)
        db.session.commit()
        return number

    numbers = run_concurrently([allocate_and_commit] * 8)

    assert sorted(numbers) == [f"INV/27-28/{serial_number:06d}" for serial_number in range(1, 9)]
