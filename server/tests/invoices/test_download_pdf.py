from unittest.mock import Mock
from uuid import uuid4

import pytest

from potli.core.database import db
from potli.invoices import pdf
from potli.invoices.service import get_booking_invoice
from potli.invoices.tasks import store_invoice_pdf
from tests.factories import insert_paid_booking


@pytest.fixture
def invoice(parent, rider):
    return get_booking_invoice(insert_paid_booking(parent=parent, rider=rider).id)


@pytest.fixture(autouse=True)
def pdf_converter(monkeypatch):
    """Replaces WeasyPrint."""
    converter = Mock(return_value=b"%PDF-1.7")
    monkeypatch.setattr(pdf, "convert_html_to_pdf", converter)
    return converter


def test_download_is_a_pdf_named_after_the_invoice_number(invoice, parent_client):
    invoice.number = "INV/26-27/000042"

    response = parent_client.get(f"/invoices/{invoice.id}/pdf")

    assert response.mimetype == "application/pdf"
    assert response.headers["Content-Disposition"] == "attachment; filename=INV-26-27-000042.pdf"


def test_download_is_not_cached(invoice, parent_client):
    assert parent_client.get(f"/invoices/{invoice.id}/pdf").cache_control.no_store


def test_first_download_stores_the_file(invoice, parent_client, settings):
    response = parent_client.get(f"/invoices/{invoice.id}/pdf")

    assert (settings.storage_directory / invoice.pdf_path).read_bytes() == response.data


def test_second_download_does_not_render_again(invoice, parent_client, pdf_converter):
    parent_client.get(f"/invoices/{invoice.id}/pdf")
    parent_client.get(f"/invoices/{invoice.id}/pdf")

    assert pdf_converter.call_count == 1


def test_download_after_the_task_does_not_render_again(invoice, parent_client, pdf_converter):
    store_invoice_pdf.run(invoice.id)
    pdf_converter.reset_mock()

    parent_client.get(f"/invoices/{invoice.id}/pdf")

    pdf_converter.assert_not_called()


def test_missing_file_is_rendered_again(invoice, parent_client, settings):
    parent_client.get(f"/invoices/{invoice.id}/pdf")
    (settings.storage_directory / invoice.pdf_path).unlink()

    assert parent_client.get(f"/invoices/{invoice.id}/pdf").data == b"%PDF-1.7"


def test_no_transaction_is_open_during_rendering(invoice, parent_client, monkeypatch):
    transaction_states = []

    def convert_html_to_pdf(_html):
        transaction_states.append(db.session().in_transaction())
        return b"%PDF-1.7"

    monkeypatch.setattr(pdf, "convert_html_to_pdf", convert_html_to_pdf)

    parent_client.get(f"/invoices/{invoice.id}/pdf")

    assert transaction_states == [False]


def test_unknown_invoice_is_not_found(parent_client):
    assert parent_client.get(f"/invoices/{uuid4()}/pdf").status_code == 404


def test_rider_of_the_trial_is_refused(invoice, rider_client):
    assert rider_client.get(f"/invoices/{invoice.id}/pdf").status_code == 403
