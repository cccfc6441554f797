"""Session tokens. A token is valid only while its `AuthSession` row exists."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, delete, select

from potli.accounts.models import AuthSession, Profile
from potli.core.clock import get_now
from potli.core.database import db, insert_row

SESSION_LIFETIME = timedelta(days=90)

# Built once, because every request runs it.
SELECT_SESSION_PROFILE = (
    select(Profile)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), Profile.active)
)


def create_session_token(profile: Profile) -> str:
    auth_session = insert_row(
        AuthSession(profile_id=profile.id, expires_at=get_now() + SESSION_LIFETIME)
    )
    token: str = create_access_token(
        identity=profile.auth_id,
        expires_delta=SESSION_LIFETIME,
        additional_claims={"jti": str(auth_session.id)},
    )
    return token


def find_session_profile(session_id: UUID) -> Profile | None:
    return db.session.scalar(SELECT_SESSION_PROFILE, {"session_id": session_id})


def delete_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def delete_profile_sessions(profile_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.profile_id == profile_id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
