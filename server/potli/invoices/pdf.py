"""Renders an invoice as a PDF once, and stores the file."""

import subprocess
import sys
from pathlib import Path
from threading import BoundedSemaphore

from jinja2 import Environment, PackageLoader, StrictUndefined

from potli.core.clock import get_business_date
from potli.core.config import get_settings
from potli.core.database import db
from potli.core.files import write_file_atomically
from potli.invoices.formatting import format_amount, format_amount_in_words, format_phone
from potli.invoices.models import Invoice
from potli.invoices.states import format_state

RENDER_TIMEOUT_SECONDS = 60

render_semaphore = BoundedSemaphore(2)

templates = Environment(
    loader=PackageLoader("potli.invoices"), autoescape=True, undefined=StrictUndefined
)
templates.filters.update(amount=format_amount, in_words=format_amount_in_words, phone=format_phone)


def get_or_create_pdf(invoice: Invoice) -> Path:
    """Return the stored file. Commits before rendering, so that it holds no lock or connection."""
    pdf_path = invoice.pdf_path or f"invoices/{invoice.id}.pdf"
    absolute_path = get_settings().storage_directory / pdf_path
    if invoice.pdf_path and absolute_path.exists():
        return absolute_path

    html = render_html(invoice)
    db.session.commit()
    with render_semaphore:
        # A concurrent download can have stored the file during the wait.
        if not absolute_path.exists():
            write_file_atomically(absolute_path, convert_html_to_pdf(html))
    invoice.pdf_path = pdf_path
    db.session.commit()
    return absolute_path


def render_html(invoice: Invoice) -> str:
    return templates.get_template("invoice.html").render(
        invoice=invoice,
        issue_date=get_business_date(invoice.issued_at),
        # The shop delivers within its own city, so the supply is in the seller's state.
        place_of_supply=format_state(invoice.seller_gstin),
        support_email=get_settings().support_email,
    )


def convert_html_to_pdf(html: str) -> bytes:
    """Run WeasyPrint in a child process.

    In a gevent worker it would block every other request, and its memory would stay allocated.
    """
    options = ["--encoding", "utf-8", "--allowed-protocols", "data"]
    return subprocess.run(
        [sys.executable, "-m", "weasyprint", *options, "-", "-"],
        input=html.encode(),
        stdout=subprocess.PIPE,
        timeout=RENDER_TIMEOUT_SECONDS,
        check=True,
    ).stdout
