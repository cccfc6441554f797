from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_parent
from potli.bookings.queries import get_booking
from potli.children.service import get_child
from potli.core.routing import api_route
from potli.fit_feedback import service
from potli.fit_feedback.schemas import (
    FitFeedbackListResponse,
    FitFeedbackRequest,
    SizeSuggestionResponse,
)

blueprint = Blueprint("fit_feedback", __name__)
blueprint.before_request(require_parent)


@blueprint.get("/bookings/<uuid:booking_id>/fit-feedback")
@api_route
def list_fit_feedback(booking_id: UUID) -> FitFeedbackListResponse:
    booking = get_booking(booking_id, profile_id=get_current_profile_id())
    return FitFeedbackListResponse(items=service.list_feedback(booking.id))


@blueprint.put("/bookings/<uuid:booking_id>/items/<uuid:item_id>/fit-feedback")
@api_route
def set_fit_feedback(
    booking_id: UUID, item_id: UUID, json: FitFeedbackRequest
) -> FitFeedbackListResponse:
    service.set_feedback(booking_id, item_id, json.reason, parent_id=get_current_profile_id())
    return FitFeedbackListResponse(items=service.list_feedback(booking_id))


@blueprint.get("/children/<uuid:child_id>/size-suggestion")
@api_route
def get_size_suggestion(child_id: UUID) -> SizeSuggestionResponse:
    child = get_child(child_id, parent_id=get_current_profile_id())
    return SizeSuggestionResponse(items=service.list_size_suggestions(child))
