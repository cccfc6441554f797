from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from potli.bookings.pricing import COIN_VALUE_PAISE
from potli.core.database import Base, Entity


class InvoiceCounter(Base):
    """The last number used in a financial year. A sequence would leave gaps on rollback."""

    __tablename__ = "invoice_counters"

    financial_year: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]


class InvoiceLine(Base):
    __tablename__ = "invoice_lines"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), primary_key=True)
    line_number: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    size_code: Mapped[str]
    hsn_code: Mapped[str]
    price_paise: Mapped[int]
    # The price less this line's share of the discount and the coins. It includes the tax.
    net_paise: Mapped[int]
    tax_percent: Mapped[int]
    taxable_paise: Mapped[int]
    cgst_paise: Mapped[int]
    sgst_paise: Mapped[int]

    @property
    def reduction_paise(self) -> int:
        return self.price_paise - self.net_paise


class Invoice(Entity):
    """An immutable snapshot of a sale. Only `pdf_path` is set later, once the PDF is stored."""

    __tablename__ = "invoices"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    booking_number: Mapped[int]
    number: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime] = mapped_column(index=True)
    seller_name: Mapped[str]
    seller_address: Mapped[str]
    seller_gstin: Mapped[str]
    buyer_name: Mapped[str]
    buyer_phone: Mapped[str]
    buyer_address: Mapped[str]
    discount_paise: Mapped[int]
    coins_used: Mapped[int]
    total_paise: Mapped[int]
    # Relative to the storage directory.
    pdf_path: Mapped[str | None]

    lines: Mapped[list[InvoiceLine]] = relationship(order_by=InvoiceLine.line_number)

    @property
    def subtotal_paise(self) -> int:
        return sum(line.price_paise for line in self.lines)

    @property
    def coins_paise(self) -> int:
        return self.coins_used * COIN_VALUE_PAISE
