from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.core.routing import api_route
from potli.deletion import service

blueprint = Blueprint("deletion", __name__)
blueprint.before_request(require_parent)


@blueprint.delete("/children/<uuid:child_id>")
@api_route
def delete_child(child_id: UUID) -> None:
    service.delete_child(child_id, parent_id=get_current_profile_id())


@blueprint.post("/me/delete")
@api_route
def delete_account() -> None:
    service.delete_account(get_current_profile_id())
