from uuid import UUID

from flask import Blueprint, Response, send_file

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.invoices.pdf import get_or_create_pdf
from potli.invoices.service import get_invoice

blueprint = Blueprint("invoices", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/invoices/<uuid:invoice_id>/pdf")
def get_invoice_pdf(invoice_id: UUID) -> Response:
    invoice = get_invoice(invoice_id, parent_id=get_current_profile_id())
    file_name = f"{invoice.number.replace('/', '-')}.pdf"
    response = send_file(get_or_create_pdf(invoice), as_attachment=True, download_name=file_name)
    # `send_file` sets `no-cache`, which lets a cache keep the buyer's details.
    response.cache_control.no_store = True
    return response
