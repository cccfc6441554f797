from flask import Blueprint

from potli.accounts.authentication import (
    get_current_profile,
    get_current_profile_id,
    require_parent,
)
from potli.accounts.models import Profile
from potli.accounts.service import lock_profile
from potli.bag import service
from potli.bag.contents import get_offer_for_bag, list_bag_lines
from potli.bag.schemas import BagRequest, BagResponse
from potli.core.routing import api_route
from potli.offers.schemas import OfferResponse

blueprint = Blueprint("bag", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/bag")
@api_route
def get_bag() -> BagResponse:
    return build_bag_response(get_current_profile(), rejected_items=[])


@blueprint.put("/bag")
@api_route
def replace_bag(json: BagRequest) -> BagResponse:
    parent = lock_profile(get_current_profile_id())
    service.check_bag_version(parent, json.version)
    keys = [service.ItemKey(item.child_id, item.piece_id) for item in json.items]
    rejected_items = service.replace_items(parent, keys)
    return build_bag_response(parent, rejected_items)


# A typed code can hold a slash, which only `path` matches, or a line break, which it does not.
@blueprint.get("/bag/offers/<code>")
@blueprint.get("/bag/offers/<path:code>")
@api_route
def get_bag_offer(code: str) -> OfferResponse:
    """Return the offer if it applies to the bag; the error code gives the reason if not."""
    offer = get_offer_for_bag(code, list_bag_lines(get_current_profile_id()))
    return OfferResponse.model_validate(offer)


def build_bag_response(parent: Profile, rejected_items: list[service.RejectedItem]) -> BagResponse:
    return BagResponse(
        version=parent.bag_version,
        max_items=service.MAX_BAG_ITEMS,
        items=list_bag_lines(parent.id),
        rejected_items=rejected_items,
    )
