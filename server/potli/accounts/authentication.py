"""Resolves each request's bearer token to a profile, and checks roles."""

from uuid import UUID

import jwt
from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager

from potli.accounts.models import Profile, Role
from potli.accounts.sessions import find_session_owner
from potli.core.database import db
from potli.core.errors import ErrorCode, ForbiddenError, UnauthorizedError

TOKEN_ALGORITHM = "HS256"


def init_authentication(app: Flask, token_secret: str, public_endpoints: set[str]) -> None:
    """Require a token on every endpoint that is not in `public_endpoints`."""
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(token_secret, TOKEN_ALGORITHM),
        JWT_COOKIE_CSRF_PROTECT=False,
        PUBLIC_ENDPOINTS=set(public_endpoints),
    )
    JWTManager(app)

    @app.before_request
    def authenticate_request() -> None:
        # Without an endpoint, Flask responds with 404 or 405.
        if request.endpoint is None or request.endpoint in app.config["PUBLIC_ENDPOINTS"]:
            return
        g.session_id = read_session_id()
        g.session_owner = find_session_owner(g.session_id)
        if g.session_owner is None:
            raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "The session has ended.")


def read_session_id() -> UUID:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError(
            ErrorCode.UNAUTHENTICATED, "Expected the header 'Authorization: Bearer <token>'."
        )
    try:
        # Flask-JWT-Extended's decode_token parses a token three times.
        claims = jwt.decode(
            authorization.token,
            current_app.config["JWT_SECRET_KEY"],
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.PyJWTError as error:
        raise UnauthorizedError(
            ErrorCode.UNAUTHENTICATED, "The token is invalid or expired."
        ) from error
    return UUID(claims["jti"])


def get_current_profile_id() -> UUID:
    profile_id: UUID = g.session_owner.id
    return profile_id


def get_current_profile() -> Profile:
    return db.session.get_one(Profile, get_current_profile_id())


def get_current_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id


def require_parent() -> None:
    require_role(Role.PARENT)


def require_rider() -> None:
    require_role(Role.RIDER)


def require_role(expected_role: Role) -> None:
    role = g.session_owner.role
    if role is not expected_role:
        raise ForbiddenError(
            ErrorCode.WRONG_ROLE, f"The profile has role '{role}'; expected '{expected_role}'."
        )
