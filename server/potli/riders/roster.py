"""Adding and deactivating riders, and moving bookings between them."""

from collections.abc import Sequence

from sqlalchemy import select

from potli.accounts.models import Profile, Role
from potli.accounts.sessions import delete_profile_sessions
from potli.bookings.assignment import assign_rider_if_missing, set_rider
from potli.bookings.models import UNFINISHED_STATUSES, Booking
from potli.bookings.operations import get_booking_by_number, list_open_bookings_of_rider
from potli.bookings.transitions import require_status
from potli.core.database import db, insert_row, lock_matching_row, lock_row, lock_rows
from potli.core.errors import ConflictError, ErrorCode, NotFoundError


def list_riders() -> Sequence[Profile]:
    return db.session.scalars(
        select(Profile)
        .where(Profile.role == Role.RIDER)
        .order_by(Profile.active.desc(), Profile.name)
    ).all()


def add_rider(phone: str, name: str) -> Profile:
    """Create, rename or reactivate the rider. A profile that is not onboarded becomes a rider."""
    profile = lock_matching_row(Profile, Profile.phone == phone)
    if profile is None:
        return insert_row(Profile(phone=phone, name=name, role=Role.RIDER))

    if profile.role is Role.PARENT:
        if profile.is_onboarded:
            raise ConflictError(
                ErrorCode.WRONG_ROLE,
                f"Phone {phone} belongs to a parent's account; a rider needs another number.",
            )
        # The app would otherwise stay on the parent's onboarding form.
        delete_profile_sessions(profile.id)
    profile.role = Role.RIDER
    profile.name = name
    profile.active = True
    return profile


def deactivate_rider(rider: Profile) -> Sequence[Booking]:
    """End the locked rider's sessions. Reassign their open bookings, and return those."""
    rider.active = False
    delete_profile_sessions(rider.id)
    bookings = list_open_bookings_of_rider(rider.id)
    for booking in lock_rows(Booking, [booking.id for booking in bookings]):
        assign_rider_if_missing(booking.id)
    return bookings


def reassign_booking(booking_number: int, rider: Profile) -> None:
    """Assign the booking to the locked `rider`."""
    if not rider.active:
        raise ConflictError(ErrorCode.ACCOUNT_DEACTIVATED, f"Rider {rider.phone} is inactive.")
    booking = lock_row(Booking, get_booking_by_number(booking_number).id)
    require_status(booking, *UNFINISHED_STATUSES)
    set_rider(booking, rider)


def lock_rider(phone: str) -> Profile:
    profile = lock_matching_row(Profile, Profile.phone == phone)
    if profile is None or profile.role is not Role.RIDER:
        raise NotFoundError("Rider", phone)
    return profile
