"""Creates and drops the databases of development, tests and benchmarks."""

from sqlalchemy import Connection, NullPool, create_engine, text

from potli.core.database import parse_database_url


def connect_to_server(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    return engine.connect()


def create_database_if_missing(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_missing(database_url)
