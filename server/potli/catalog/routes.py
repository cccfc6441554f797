from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.catalog import service
from potli.catalog.matching import match_garments
from potli.catalog.schemas import (
    LookListQuery,
    LookListResponse,
    LookQuery,
    LookResponse,
    OccasionListResponse,
    build_look_response,
)
from potli.children.service import get_child_fit
from potli.core.routing import api_route

blueprint = Blueprint("catalog", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/occasions")
@api_route
def list_occasions() -> OccasionListResponse:
    return OccasionListResponse(items=service.list_occasions())


@blueprint.get("/looks")
@api_route
def list_looks(query: LookListQuery) -> LookListResponse:
    child = get_child_fit(query.child, parent_id=get_current_profile_id())
    page = service.list_matching_looks(query.occasion, child, query.cursor)
    return LookListResponse.model_validate(page)


@blueprint.get("/looks/<uuid:look_id>")
@api_route
def get_look(look_id: UUID, query: LookQuery) -> LookResponse:
    child = get_child_fit(query.child, parent_id=get_current_profile_id())
    look = service.get_active_look(look_id)
    return build_look_response(look, match_garments(service.list_look_pieces(look_id), child))
