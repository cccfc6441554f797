"""Exits with an error if the migrations do not produce the schema that the models declare."""

import flask_migrate

from dev.app import create_dev_app
from dev.databases import drop_database, recreate_database
from dev.settings import build_test_settings


def check_migrations() -> None:
    settings = build_test_settings(database_suffix="_migrations")
    recreate_database(settings.database_url)
    try:
        with create_dev_app(settings).app_context():
            flask_migrate.upgrade()
            flask_migrate.check()
    finally:
        drop_database(settings.database_url)


if __name__ == "__main__":
    check_migrations()
