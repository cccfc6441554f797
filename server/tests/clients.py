from contextvars import Context

import httpx
from flask import current_app
from flask.testing import FlaskClient

from potli.accounts.sessions import create_session_token
from potli.core.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        # The commit also expires the test's objects, so they reload what the request changed.
        db.session.commit()
        return Context().run(super().open, *args, **kwargs)


def create_client(profile):
    """Return a client that is signed in as `profile`."""
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = create_authorization(profile)
    return client


def create_http_client(server_url, profile):
    """Return a client of a running server that is signed in as `profile`."""
    headers = {"Authorization": create_authorization(profile)}
    return httpx.Client(base_url=server_url, headers=headers, timeout=30)


def create_authorization(profile):
    token = create_session_token(profile)
    db.session.commit()
    return f"Bearer {token}"
