"""Creates, migrates and seeds the development database."""

import click
import flask_migrate
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, drop_database
from dev.seed import is_seeded, seed_database
from dev.settings import load_dev_settings
from potli.core.database import parse_database_url


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--supply-factor", default=1, help="Multiplies the stock and the slot capacity.")
def prepare_database(reset: bool, supply_factor: int) -> None:
    """Create the database at DATABASE_URL if it is missing, migrate it, and seed it once."""
    settings = load_dev_settings()
    try:
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        raise click.ClickException(
            f"Cannot connect to {url} ({cause}). Start PostgreSQL, or set DATABASE_URL."
        ) from error

    with create_dev_app(settings).app_context():
        flask_migrate.upgrade()
        if not is_seeded():
            click.echo("Loading the sample shop; this happens once.")
            seed_database(supply_factor)


if __name__ == "__main__":
    prepare_database()
