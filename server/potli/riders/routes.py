from uuid import UUID

from flask import Blueprint

from potli.accounts.authentication import get_current_profile_id, require_rider
from potli.bookings import queries
from potli.bookings.models import Booking
from potli.core.clock import get_today
from potli.core.routing import api_route
from potli.payments.payment_requests import find_current_request, issue_request
from potli.riders import service
from potli.riders.schemas import (
    OutcomeRequest,
    RiderBookingListResponse,
    RiderBookingResponse,
    RiderPaymentRequestResponse,
    build_detail_response,
    build_summary_response,
)

blueprint = Blueprint("riders", __name__)
blueprint.before_request(require_rider)


@blueprint.get("/rider/bookings")
@api_route
def list_rider_bookings() -> RiderBookingListResponse:
    """List the rider's unfinished trials of any day and those closed today, in slot order."""
    bookings = queries.list_rider_bookings(get_current_profile_id())
    return RiderBookingListResponse(
        today=get_today(), items=[build_summary_response(booking) for booking in bookings]
    )


@blueprint.get("/rider/bookings/<uuid:booking_id>")
@api_route
def get_rider_booking(booking_id: UUID) -> RiderBookingResponse:
    return build_response(queries.get_booking(booking_id, profile_id=get_current_profile_id()))


@blueprint.post("/bookings/<uuid:booking_id>/dispatch")
@api_route
def start_trip(booking_id: UUID) -> RiderBookingResponse:
    return build_response(service.start_trip(booking_id, rider_id=get_current_profile_id()))


@blueprint.post("/bookings/<uuid:booking_id>/arrive")
@api_route
def record_arrival(booking_id: UUID) -> RiderBookingResponse:
    return build_response(service.record_arrival(booking_id, rider_id=get_current_profile_id()))


@blueprint.put("/bookings/<uuid:booking_id>/items/<uuid:item_id>/outcome")
@api_route
def set_item_outcome(booking_id: UUID, item_id: UUID, json: OutcomeRequest) -> RiderBookingResponse:
    booking = service.set_item_outcome(
        booking_id, item_id, json.outcome, rider_id=get_current_profile_id()
    )
    return build_response(booking)


@blueprint.post("/bookings/<uuid:booking_id>/payment-requests")
@api_route
def create_payment_request(booking_id: UUID) -> RiderPaymentRequestResponse:
    """Generate the QR code. While the current one is payable, it is returned again."""
    booking = queries.lock_booking(booking_id, profile_id=get_current_profile_id())
    return RiderPaymentRequestResponse.model_validate(issue_request(booking))


@blueprint.post("/bookings/<uuid:booking_id>/close")
@api_route
def close_trial(booking_id: UUID) -> RiderBookingResponse:
    """Close the trial; its status gives the `close_reason`.

    If the trial awaited a payment that the gateway confirms, the response has status `paid`.
    """
    booking = queries.get_booking(booking_id, profile_id=get_current_profile_id())
    service.close_trial(booking)
    return build_response(booking)


def build_response(booking: Booking) -> RiderBookingResponse:
    return build_detail_response(booking, find_current_request(booking))
