from uuid import UUID

from celery import shared_task

from potli.core.database import db
from potli.invoices.models import Invoice
from potli.invoices.pdf import get_or_create_pdf


@shared_task
def store_invoice_pdf(invoice_id: UUID) -> None:
    """Render the PDF ahead of its first download, which renders it if this task is lost."""
    get_or_create_pdf(db.session.get_one(Invoice, invoice_id))
