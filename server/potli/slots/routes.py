from flask import Blueprint

from potli.accounts.authentication import require_parent
from potli.core.clock import get_today
from potli.core.routing import api_route
from potli.slots import service
from potli.slots.schemas import SlotListResponse, SlotQuery

blueprint = Blueprint("slots", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/slots")
@api_route
def list_slots(query: SlotQuery) -> SlotListResponse:
    """List one day's slots. `date` defaults to the first day that has an available slot."""
    slot_date = query.date or service.find_first_available_date() or get_today()
    return SlotListResponse(
        date=slot_date,
        bookable_dates=service.list_bookable_dates(),
        items=service.list_slots(slot_date),
    )
