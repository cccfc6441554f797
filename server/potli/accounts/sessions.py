"""Session tokens. A token is valid only while its `AuthSession` row exists."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, delete, select

from potli.accounts.models import AuthSession, Profile, Role
from potli.core.clock import get_now
from potli.core.database import db, fetch_rows, insert_row

SESSION_LIFETIME = timedelta(days=90)

# Built once, because every request runs it.
SELECT_SESSION_OWNER = (
    select(Profile.id, Profile.role)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), Profile.active)
)


class SessionOwner(NamedTuple):
    id: UUID
    role: Role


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


def find_session_owner(session_id: UUID) -> SessionOwner | None:
    rows = fetch_rows(SELECT_SESSION_OWNER, session_id=session_id)
    return SessionOwner(**rows[0]) if rows else None


def delete_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def delete_profile_sessions(profile_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.profile_id == profile_id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
