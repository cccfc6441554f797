from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.addresses import service
from potli.addresses.schemas import (
    AddressListResponse,
    AddressRequest,
    AddressResponse,
    ServiceabilityQuery,
    ServiceabilityResponse,
)
from potli.core.routing import api_route
from potli.core.schemas import OptionalIdempotencyHeaders

blueprint = Blueprint("addresses", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/serviceability")
@api_route
def get_serviceability(query: ServiceabilityQuery) -> ServiceabilityResponse:
    return ServiceabilityResponse(is_serviceable=service.is_pincode_served(query.pincode))


@blueprint.get("/addresses")
@api_route
def list_addresses() -> AddressListResponse:
    return AddressListResponse(items=service.list_addresses(get_current_profile_id()))


@blueprint.post("/addresses")
@api_route
def create_address(json: AddressRequest, headers: OptionalIdempotencyHeaders) -> AddressResponse:
    address = service.create_address(
        parent_id=get_current_profile_id(),
        idempotency_key=headers.idempotency_key,
        **json.model_dump(),
    )
    return AddressResponse.model_validate(address)


@blueprint.put("/addresses/<uuid:address_id>")
@api_route
def update_address(address_id: UUID, json: AddressRequest) -> AddressResponse:
    address = service.update_address(
        address_id, parent_id=get_current_profile_id(), **json.model_dump()
    )
    return AddressResponse.model_validate(address)


@blueprint.delete("/addresses/<uuid:address_id>")
@api_route
def delete_address(address_id: UUID) -> None:
    service.delete_address(address_id, parent_id=get_current_profile_id())
