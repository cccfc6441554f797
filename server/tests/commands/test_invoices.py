import csv
import io
from datetime import datetime
from decimal import Decimal

import pytest
import time_machine

from tests.commands.runner import run_command, run_failing_command
from tests.factories import insert_paid_booking, insert_parent, insert_piece

pytestmark = pytest.mark.usefixtures("fixed_date")


def export_rows(month="2026-01"):
    output = run_command(f"invoices export {month}")
    return list(csv.DictReader(io.StringIO(output.removeprefix("\ufeff"))))


def sum_column(rows, column):
    return sum(Decimal(row[column]) for row in rows)


def insert_booking_paid_at(timestamp):
    with time_machine.travel(datetime.fromisoformat(timestamp).timestamp(), tick=False):
        return insert_paid_booking(pieces=[insert_piece(name="Lehenga", price_paise=269_900)])


def test_export_prints_every_column_of_a_line():
    booking = insert_booking_paid_at("2025-06-15T17:00+05:30")

    assert export_rows("2025-06") == [
        {
            "invoice_number": "INV/25-26/000001",
            "invoice_date": "2025-06-15",
            "booking_number": str(booking.booking_number),
            "seller_gstin": "29AAAAA0000A1Z5",
            "place_of_supply": "Karnataka (29)",
            "buyer_name": "Priya Nair",
            "line_number": "1",
            "piece_name": "Lehenga",
            "size_code": "3-4Y",
            "hsn_code": "6211",
            "quantity": "1",
            "price": "2699.00",
            "discount": "0.00",
            "taxable_value": "2287.28",
            "gst_percent": "18",
            "cgst": "205.86",
            "sgst": "205.86",
            "total": "2699.00",
        }
    ]


def test_export_sums_to_an_invoice_paid_with_coins():
    pieces = [insert_piece(price_paise=price) for price in (89_900, 120_000, 50_000)]
    insert_paid_booking(
        parent=insert_parent(coins=150),
        pieces=pieces,
        outcomes=["kept", "kept", "returned"],
        use_coins=True,
    )

    rows = export_rows()

    columns = ["discount", "taxable_value", "cgst", "sgst", "total"]
    totals = [str(sum_column(rows, column)) for column in columns]
    assert totals == ["150.00", "1856.18", "46.41", "46.41", "1949.00"]


def test_export_sums_to_the_receipt_when_the_discount_divides_unevenly(parent, parent_client):
    pieces = [insert_piece(price_paise=price) for price in (33_333, 89_950, 349_999)]
    booking = insert_paid_booking(
        parent=parent, pieces=pieces, offer_percent=7, offer_max_off_paise=50_000
    )

    receipt = parent_client.get(f"/bookings/{booking.id}/receipt").json

    assert sum_column(export_rows(), "total") * 100 == receipt["amount_paise"]


def test_export_bounds_the_month_in_indian_time():
    insert_booking_paid_at("2025-11-30T23:59:59+05:30")
    insert_booking_paid_at("2025-12-01T00:00:00+05:30")
    insert_booking_paid_at("2025-12-31T23:59:59+05:30")
    insert_booking_paid_at("2026-01-01T00:00:00+05:30")

    assert [row["invoice_date"] for row in export_rows("2025-12")] == ["2025-12-01", "2025-12-31"]


def test_export_keeps_a_formula_in_a_name_as_text():
    insert_paid_booking(parent=insert_parent(name="=1+1"))

    assert export_rows()[0]["buyer_name"] == "'=1+1"


def test_export_includes_the_invoice_of_a_deleted_account(parent, parent_client):
    insert_paid_booking(parent=parent)
    parent_client.post("/me/delete")

    assert export_rows()[0]["buyer_name"] == "Priya Nair"


def test_export_of_a_month_without_invoices_has_only_the_header():
    (header,) = run_command("invoices export 2025-06").splitlines()

    assert "invoice_number,invoice_date" in header


def test_export_refuses_a_future_month():
    assert "is in the future" in run_failing_command("invoices export 9999-12")
