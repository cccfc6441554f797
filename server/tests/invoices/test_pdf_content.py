import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from potli.invoices.pdf import convert_html_to_pdf, render_html
from potli.invoices.service import get_booking_invoice
from tests.factories import insert_child, insert_paid_booking, insert_parent, insert_piece
from tests.invoices.poppler import extract_pdf_text, list_pdf_fonts


def render_booking_html(booking):
    return render_html(get_booking_invoice(booking.id))


def render_booking_pdf(booking):
    return convert_html_to_pdf(render_booking_html(booking))


def extract_text(booking):
    return extract_pdf_text(render_booking_pdf(booking))


def test_line_shows_hsn_code_taxable_value_and_both_taxes():
    piece = insert_piece(name="Tulle Skirt", hsn_code="6204", price_paise=269_900)

    text = extract_text(insert_paid_booking(pieces=[piece]))

    assert "Tulle Skirt 3-4Y 6204 1 2,699.00 0.00 2,287.28 18% 205.86 205.86 2,699.00" in text


def test_summary_shows_discount_and_coins():
    booking = insert_paid_booking(
        parent=insert_parent(coins=150),
        pieces=[insert_piece(price_paise=200_000)],
        offer_percent=10,
        offer_max_off_paise=50_000,
        use_coins=True,
    )

    text = extract_text(booking)

    assert "Offer discount \N{MINUS SIGN}₹200.00" in text
    assert "Coins \N{MINUS SIGN}₹150.00" in text
    assert "Total paid ₹1,650.00" in text


def test_only_kept_pieces_are_listed():
    pieces = [insert_piece(name="Tulle Skirt"), insert_piece(name="Denim Jacket")]

    text = extract_text(insert_paid_booking(pieces=pieces, outcomes=["kept", "returned"]))

    assert "Tulle Skirt" in text
    assert "Denim Jacket" not in text


def test_markup_in_a_name_stays_text():
    name = "<b>Priya</b> & <img src=x>"

    assert name in extract_text(insert_paid_booking(parent=insert_parent(name=name)))


def test_kannada_name_uses_a_kannada_font():
    booking = insert_paid_booking(parent=insert_parent(name="ಶ್ರೀಲಕ್ಷ್ಮಿ ಗೌಡ"))

    assert "Kannada" in list_pdf_fonts(render_booking_pdf(booking))


def test_fifteen_lines_fit_on_one_page():
    booking = insert_paid_booking(pieces=[insert_piece() for _ in range(15)])

    assert "Page 1 of 1" in extract_text(booking)


@pytest.mark.parametrize(
    ("gstin", "expected"),
    [("29AAAAA0000A1Z5", "Karnataka (29)"), ("07AAAAA0000A1Z5", "Delhi (07)")],
)
def test_place_of_supply_is_the_state_of_the_gstin(settings, gstin, expected):
    settings.seller_gstin = gstin

    assert expected in render_booking_html(insert_paid_booking())


def test_child_name_is_absent(parent):
    booking = insert_paid_booking(parent=parent, child=insert_child(parent=parent, name="Anaya"))

    assert "Anaya" not in render_booking_html(booking)


def test_later_changes_of_seller_and_buyer_do_not_alter_the_invoice(parent, settings):
    booking = insert_paid_booking(parent=parent)
    original_html = render_booking_html(booking)

    parent.name = "Meera Rao"
    settings.seller_name = "Another Seller"

    assert render_booking_html(booking) == original_html


def test_local_files_are_not_embedded(tmp_path):
    path = tmp_path / "attachment.txt"
    path.write_text("content")

    document = convert_html_to_pdf(f'<link rel="attachment" href="{path.as_uri()}">')

    pdf_path = tmp_path / "document.pdf"
    pdf_path.write_bytes(document)
    assert subprocess.check_output(["pdfdetach", "-list", pdf_path]) == b"0 embedded files\n"


def test_application_does_not_import_weasyprint():
    script = "import sys, potli.app; print('weasyprint' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output == b"False\n"
