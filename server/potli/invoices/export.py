"""A month's invoice lines for the GST return. Every amount is the stored one, not recomputed."""

from collections.abc import Iterator
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from potli.core.clock import build_business_datetime, get_business_date
from potli.core.database import db
from potli.core.money import convert_to_rupees
from potli.invoices.models import Invoice, InvoiceLine
from potli.invoices.states import format_state

BATCH_SIZE = 1000
COLUMNS = (
    "invoice_number",
    "invoice_date",
    "booking_number",
    "seller_gstin",
    "place_of_supply",
    "buyer_name",
    "line_number",
    "piece_name",
    "size_code",
    "hsn_code",
    "quantity",
    "price",
    "discount",
    "taxable_value",
    "gst_percent",
    "cgst",
    "sgst",
    "total",
)


def generate_month_rows(first_day: date) -> Iterator[list[object]]:
    """Yield the lines of the invoices issued in the month, in the order of `COLUMNS`."""
    start = build_business_datetime(first_day)
    rows = db.session.execute(
        select(Invoice, InvoiceLine)
        .join(InvoiceLine)
        .where(Invoice.issued_at >= start, Invoice.issued_at < start + relativedelta(months=1))
        .order_by(Invoice.number, InvoiceLine.line_number)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for invoice, line in rows:
        yield build_row(invoice, line)


def build_row(invoice: Invoice, line: InvoiceLine) -> list[object]:
    return [
        invoice.number,
        get_business_date(invoice.issued_at),
        invoice.booking_number,
        invoice.seller_gstin,
        format_state(invoice.seller_gstin),
        invoice.buyer_name,
        line.line_number,
        line.name,
        line.size_code,
        line.hsn_code,
        1,  # Each kept unit has its own line.
        convert_to_rupees(line.price_paise),
        convert_to_rupees(line.reduction_paise),
        convert_to_rupees(line.taxable_paise),
        line.tax_percent,
        convert_to_rupees(line.cgst_paise),
        convert_to_rupees(line.sgst_paise),
        convert_to_rupees(line.net_paise),
    ]
