from uuid import UUID

from flask import Blueprint, Response

from potli.accounts.authentication import get_current_profile_id
from potli.bookings.events import build_event_data, generate_events, subscribe_to_booking
from potli.bookings.queries import get_booking
from potli.core.database import db

blueprint = Blueprint("booking_events", __name__)


@blueprint.get("/bookings/<uuid:booking_id>/events")
def stream_booking_events(booking_id: UUID) -> Response:
    """Stream the booking's changes to its parent or rider, without a database connection."""
    booking = get_booking(booking_id, profile_id=get_current_profile_id())
    subscription = subscribe_to_booking(booking_id)
    # The snapshot is read after subscribing, so that no change falls between the two.
    db.session.refresh(booking)
    response = Response(
        generate_events(subscription, snapshot=build_event_data(booking)),
        mimetype="text/event-stream",
        headers={"X-Accel-Buffering": "no"},
    )
    response.call_on_close(subscription.close)
    return response
