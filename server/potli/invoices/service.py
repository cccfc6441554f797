from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from potli.bookings.models import Booking, BookingItem
from potli.core.clock import get_business_date, get_now
from potli.core.config import get_settings
from potli.core.database import db, insert_row
from potli.core.errors import NotFoundError
from potli.invoices.models import Invoice, InvoiceCounter, InvoiceLine
from potli.invoices.tax import calculate_line_tax, calculate_net_amounts

FINANCIAL_YEAR_START_MONTH = 4


def issue_invoice(
    booking: Booking, *, discount_paise: int, coins_used: int, total_paise: int
) -> Invoice:
    """Create the invoice for the booking's kept pieces, in the settlement's transaction."""
    settings = get_settings()
    address = booking.address
    assert address, f"Booking {booking.id} belongs to a deleted account."
    lines = build_lines(booking.kept_items, total_paise)
    issued_at = get_now()
    invoice = insert_row(
        Invoice(
            booking_id=booking.id,
            booking_number=booking.booking_number,
            number=str(booking.id),  # Replaced below.
            issued_at=issued_at,
            seller_name=settings.seller_name,
            seller_address=settings.seller_address,
            seller_gstin=settings.seller_gstin,
            buyer_name=booking.parent.name,
            buyer_phone=booking.parent.phone,
            buyer_address=(
                f"{address['line1']}, {address['area']}, {settings.city_name} {address['pincode']}"
            ),
            discount_paise=discount_paise,
            coins_used=coins_used,
            total_paise=total_paise,
            lines=lines,
        )
    )
    # This comes last, because every other settlement waits for the counter until the commit.
    invoice.number = allocate_invoice_number(issued_at)
    return invoice


def build_lines(items: list[BookingItem], total_paise: int) -> list[InvoiceLine]:
    net_amounts = calculate_net_amounts([item.price_paise for item in items], total_paise)
    lines = []
    for line_number, (item, net_paise) in enumerate(zip(items, net_amounts, strict=True), start=1):
        tax = calculate_line_tax(net_paise)
        lines.append(
            InvoiceLine(
                line_number=line_number,
                name=item.name,
                size_code=item.size_code,
                hsn_code=item.hsn_code,
                price_paise=item.price_paise,
                net_paise=net_paise,
                tax_percent=tax.percent,
                taxable_paise=tax.taxable_paise,
                cgst_paise=tax.cgst_paise,
                sgst_paise=tax.sgst_paise,
            )
        )
    return lines


def allocate_invoice_number(issued_at: datetime) -> str:
    """Return the next number. The counter's row stays locked until the transaction ends."""
    financial_year = format_financial_year(get_business_date(issued_at))
    serial_number = db.session.scalar(
        insert(InvoiceCounter)
        .values(financial_year=financial_year, last_number=1)
        .on_conflict_do_update(
            index_elements=[InvoiceCounter.financial_year],
            set_={"last_number": InvoiceCounter.last_number + 1},
        )
        .returning(InvoiceCounter.last_number)
    )
    return f"INV/{financial_year}/{serial_number:06d}"


def format_financial_year(issue_date: date) -> str:
    start_year = issue_date.year
    if issue_date.month < FINANCIAL_YEAR_START_MONTH:
        start_year -= 1
    return f"{start_year % 100:02d}-{(start_year + 1) % 100:02d}"


def get_invoice(invoice_id: UUID, *, parent_id: UUID) -> Invoice:
    invoice = db.session.scalar(
        select(Invoice)
        .join(Booking)
        .where(Invoice.id == invoice_id, Booking.parent_id == parent_id)
    )
    if invoice is None:
        raise NotFoundError("Invoice", invoice_id)
    return invoice


def get_booking_invoice(booking_id: UUID) -> Invoice:
    invoice = db.session.scalar(select(Invoice).where(Invoice.booking_id == booking_id))
    if invoice is None:
        raise NotFoundError("Invoice of booking", booking_id)
    return invoice
