"""Every test runs against real PostgreSQL with real commits, and starts with empty tables."""

from datetime import datetime

import flask_migrate
import pytest
from sqlalchemy import text

from dev.app import create_dev_app
from dev.databases import recreate_database
from dev.settings import build_test_settings
from potli.catalog.models import Occasion
from potli.core.database import Base, db
from potli.core.protocols import get_adapters
from potli.support.models import HelpMessage
from tests.clients import IsolatedClient, create_client
from tests.factories import commit_row, insert_child, insert_parent, insert_rider


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    settings = build_test_settings(storage_directory=tmp_path_factory.mktemp("storage"))
    recreate_database(settings.database_url)
    app = create_dev_app(settings)
    app.testing = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        delete_all_rows()
        yield


def delete_all_rows():
    tables = [
        table for table in reversed(Base.metadata.sorted_tables) if table is not Occasion.__table__
    ]
    db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()


@pytest.fixture
def settings(app, monkeypatch):
    """A copy of the settings that the test may change."""
    settings = app.extensions["settings"].model_copy()
    monkeypatch.setitem(app.extensions, "settings", settings)
    return settings


@pytest.fixture
def fixed_date(time_machine):
    """Today is 15 January 2026 in India, and still 14 January in UTC."""
    time_machine.move_to(datetime.fromisoformat("2026-01-15T00:10+05:30"))


@pytest.fixture
def gateway():
    return get_adapters().payment_gateway


@pytest.fixture
def sms_sender():
    return get_adapters().sms_sender


@pytest.fixture
def parent():
    return insert_parent()


@pytest.fixture
def child(parent):
    return insert_child(parent=parent, gender="girl", size_code="3-4Y", shoe_size="EU26")


@pytest.fixture
def rider():
    return insert_rider()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def parent_client(parent):
    return create_client(parent)


@pytest.fixture
def rider_client(rider):
    return create_client(rider)


@pytest.fixture
def insert_help_message(parent):
    defaults = {"profile_id": parent.id, "body": "Where is my rider?"}
    return lambda **overrides: commit_row(HelpMessage, defaults, overrides)
