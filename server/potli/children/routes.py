from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.children import service, sizes
from potli.children.schemas import (
    ChildListResponse,
    ChildRequest,
    ChildResponse,
    SizeForAgeQuery,
    SizeForAgeResponse,
    SizesResponse,
)
from potli.core.routing import api_route
from potli.core.schemas import OptionalIdempotencyHeaders

blueprint = Blueprint("children", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/sizes")
@api_route
def list_sizes() -> SizesResponse:
    return SizesResponse(clothing=sizes.CLOTHING_SIZES, shoes=sizes.SHOE_SIZES)


@blueprint.get("/sizes/for-age")
@api_route
def get_size_for_age(query: SizeForAgeQuery) -> SizeForAgeResponse:
    age_months = sizes.calculate_age_months(query.dob)
    return SizeForAgeResponse(age_months=age_months, size_code=sizes.get_size_for_age(age_months))


@blueprint.get("/children")
@api_route
def list_children() -> ChildListResponse:
    return ChildListResponse(items=service.list_children(get_current_profile_id()))


@blueprint.post("/children")
@api_route
def create_child(json: ChildRequest, headers: OptionalIdempotencyHeaders) -> ChildResponse:
    child = service.create_child(
        parent_id=get_current_profile_id(),
        idempotency_key=headers.idempotency_key,
        **json.model_dump(),
    )
    return ChildResponse.model_validate(child)


@blueprint.put("/children/<uuid:child_id>")
@api_route
def update_child(child_id: UUID, json: ChildRequest) -> ChildResponse:
    child = service.update_child(child_id, parent_id=get_current_profile_id(), **json.model_dump())
    return ChildResponse.model_validate(child)
