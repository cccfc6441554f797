from flask import Blueprint

from potli.accounts.authentication import require_parent
from potli.core.routing import api_route
from potli.offers.schemas import OfferListResponse
from potli.offers.service import list_active_offers

blueprint = Blueprint("offers", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/offers")
@api_route
def list_offers() -> OfferListResponse:
    return OfferListResponse(items=list_active_offers())
