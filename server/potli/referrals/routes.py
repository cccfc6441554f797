from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.core.routing import api_route
from potli.core.schemas import PageQuery
from potli.referrals.schemas import ReferralListResponse, build_referral_response
from potli.referrals.service import list_friends

blueprint = Blueprint("referrals", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/referrals")
@api_route
def list_referrals(query: PageQuery) -> ReferralListResponse:
    page = list_friends(get_current_profile_id(), query.cursor)
    return ReferralListResponse(
        items=[build_referral_response(friend) for friend in page.items],
        next_cursor=page.next_cursor,
    )
