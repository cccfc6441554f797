from uuid import UUID

from sqlalchemy import select

from potli.accounts.models import DeletedPhone, Profile
from potli.accounts.sessions import delete_profile_sessions
from potli.accounts.sign_in_codes import delete_sign_in_code
from potli.core.clock import get_now
from potli.core.database import db, insert_row, lock_row
from potli.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from potli.core.hashing import compute_keyed_hash


def find_profile_by_phone(phone: str) -> Profile | None:
    return db.session.scalar(select(Profile).where(Profile.phone == phone))


def get_or_create_profile(phone: str) -> Profile:
    profile = find_profile_by_phone(phone) or insert_row(Profile(phone=phone))
    if not profile.active:
        raise ForbiddenError(ErrorCode.ACCOUNT_DEACTIVATED, f"Profile {profile.id} is inactive.")
    return profile


def lock_profile(profile_id: UUID) -> Profile:
    """Serialize the writes of one account, so that none stores data after its deletion."""
    profile = lock_row(Profile, profile_id)
    if not profile.active:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, f"Profile {profile_id} is inactive.")
    return profile


def complete_onboarding(profile: Profile, name: str) -> None:
    profile.name = name
    profile.consented_at = get_now()


def rename_profile(profile_id: UUID, name: str) -> Profile:
    profile = lock_profile(profile_id)
    profile.name = name
    return profile


def has_rejoined(profile: Profile) -> bool:
    """Return whether the profile's phone belonged to an account that was deleted."""
    return db.session.get(DeletedPhone, compute_keyed_hash(get_phone(profile))) is not None


def anonymize_profile(profile: Profile) -> None:
    phone = get_phone(profile)
    db.session.merge(DeletedPhone(phone_hash=compute_keyed_hash(phone)))
    delete_sign_in_code(phone)
    delete_profile_sessions(profile.id)
    profile.name = ""
    profile.phone = None
    profile.active = False


def get_phone(profile: Profile) -> str:
    assert profile.phone, f"Profile {profile.id} is deleted and has no phone."
    return profile.phone
