from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest

from potli.bookings.reservations import RESERVED_UNITS
from potli.bookings.service import cancel_booking
from potli.catalog.stock import reserve_stock
from potli.catalog.transfer.errors import InvalidRowsError
from potli.catalog.transfer.importing import import_catalog
from potli.core.database import db
from tests.catalog_import.files import (
    build_row,
    build_second_row,
    build_table,
    find_piece,
    import_invalid_rows,
    import_rows,
    save_csv,
)
from tests.concurrency import wait_for_blocked_session
from tests.factories import insert_booking


@pytest.fixture
def piece():
    import_rows(build_row(stock=5))
    return find_piece()


def commit_during_import(app, row, options=""):
    """Start an import, and commit the test's transaction once the import waits for its locks."""

    def run_import():
        with app.app_context():
            import_rows(row, options=options)

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_import)
        wait_for_blocked_session()
        db.session.commit()
        future.result()


def test_stock_of_an_existing_sku_is_kept_by_default(piece):
    import_rows(build_row(stock=9, price_rupees=999))

    assert piece.stock == 5


def test_summary_says_how_many_counts_differ(piece):
    output = import_rows(build_row(stock=9), build_second_row(stock=9))

    assert "Stock counts that differ: 1." in output


def test_count_that_includes_reserved_units_does_not_differ(piece):
    insert_booking(pieces=[piece])

    assert "differ" not in import_rows(build_row(stock=6))


@pytest.mark.parametrize(
    ("status", "outcomes", "expected_stock"),
    [
        ("booked", ["pending", "pending"], 8),
        ("dispatched", ["pending", "pending"], 8),
        ("arrived", ["kept", "returned"], 8),
        ("awaiting_payment", ["kept", "returned"], 8),
        ("paid", ["kept", "returned"], 9),
        ("closed", ["kept", "returned"], 10),
        ("cancelled", ["pending", "pending"], 10),
    ],
)
def test_update_stock_subtracts_reserved_units(piece, status, outcomes, expected_stock):
    insert_booking(pieces=[piece, piece], status=status, outcomes=outcomes)

    import_rows(build_row(stock=10), options="--update-stock")

    assert piece.stock == expected_stock


def test_count_may_equal_the_reserved_units(piece):
    insert_booking(pieces=[piece, piece])

    import_rows(build_row(stock=2), options="--update-stock")

    assert piece.stock == 0


@pytest.mark.parametrize("options", ["--update-stock", "--update-stock --dry-run"])
def test_count_below_the_reserved_units_is_refused(piece, options):
    insert_booking(pieces=[piece, piece])

    output = import_invalid_rows(build_row(stock=1), options=options)

    assert "Row 2, column stock, value '1': expected at least the 2 that bookings" in output


def test_count_below_units_reserved_during_the_import_is_refused(app, piece):
    path = save_csv(build_table(build_row(stock=0)))

    def book_before_saving(progress_message):
        if progress_message == "Saving":
            with app.app_context():
                insert_booking(pieces=[find_piece()])

    with pytest.raises(InvalidRowsError, match="expected at least the 1 that bookings reserve"):
        import_catalog(
            path,
            reserved_units=RESERVED_UNITS,
            images_directory=Path("images"),
            update_stock=True,
            report_progress=book_before_saving,
        )


def test_price_change_keeps_a_concurrent_reservation(app, piece):
    reserve_stock([piece.id])

    commit_during_import(app, build_row(price_rupees=999))

    assert piece.stock == 4


def test_update_stock_sees_a_concurrent_cancellation(app, piece):
    booking = insert_booking(pieces=[piece])
    cancel_booking(booking.id, parent_id=booking.parent_id)

    commit_during_import(app, build_row(stock=10), "--update-stock")

    assert piece.stock == 10
