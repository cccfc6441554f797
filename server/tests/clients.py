from contextvars import Context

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
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(profile)}"
    db.session.commit()
    return client
