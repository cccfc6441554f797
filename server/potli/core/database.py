"""The declarative base, the session and row locks."""

from collections.abc import Iterable, Mapping, Sequence
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import (
    URL,
    ColumnExpressionArgument,
    DateTime,
    Engine,
    Enum,
    Executable,
    MetaData,
    Select,
    Text,
    bindparam,
    exc,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from potli.core.clock import get_now

CONSTRAINT_NAMES = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}
READ_ONLY_BIND_KEY = "read_only"
SERVER_OPTIONS = "-c lock_timeout=10s -c statement_timeout=30s -c timezone=UTC"
OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class TimestampedEntity(Entity):
    __abstract__ = True

    created_at: Mapped[datetime] = mapped_column(default=get_now)


EntityT = TypeVar("EntityT", bound=Entity)


class RoutingSession(Session):
    def get_bind(self, *_args: object, **_kwargs: object) -> Engine:
        return db.engines[self.info.get("bind_key")]


db: SQLAlchemy = SQLAlchemy(metadata=Base.metadata, session_options={"class_": RoutingSession})


def parse_database_url(database_url: str) -> URL:
    # SQLAlchemy selects psycopg 3 for a URL that names no driver.
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, database_url: str) -> None:
    read_only_options = f"{SERVER_OPTIONS} -c default_transaction_read_only=on"
    app.config["SQLALCHEMY_BINDS"] = {
        None: build_engine_options(database_url, SERVER_OPTIONS, pool_size=20),
        READ_ONLY_BIND_KEY: {
            **build_engine_options(database_url, read_only_options, pool_size=5),
            "isolation_level": "AUTOCOMMIT",
        },
    }
    db.init_app(app)
    app.teardown_appcontext(close_session)


def build_engine_options(
    database_url: str, server_options: str, pool_size: int
) -> dict[str, object]:
    return {
        "url": parse_database_url(database_url),
        "pool_size": pool_size,
        "max_overflow": 0,
        "pool_timeout": 10,
        # By default, psycopg2 takes one round trip for each row that a flush updates.
        "executemany_mode": "values_plus_batch",
        # Parameters hold personal data, and exception messages are logged.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": server_options},
    }


def use_read_only_connection() -> None:
    """Run the session's statements without a transaction; PostgreSQL refuses any write or lock.

    This saves the round trips of BEGIN and COMMIT. Under READ COMMITTED, no result changes.
    """
    db.session.info["bind_key"] = READ_ONLY_BIND_KEY


def close_session(_error: BaseException | None) -> None:
    # A rollback fails on a dropped connection, and that error would replace the response.
    with suppress(*OUTAGE_ERRORS):
        db.session.close()


def fetch_rows(statement: Executable, **parameters: object) -> list[dict[str, Any]]:
    """Return plain rows, without the ORM's overhead. For the statements that run most often."""
    db.session.flush()
    result = db.session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def insert_row(row: EntityT) -> EntityT:
    """Insert `row` now, so that its id and defaults are set."""
    db.session.add(row)
    db.session.flush()
    return row


def update_row(row: EntityT, values: Mapping[str, object]) -> EntityT:
    for name, value in values.items():
        setattr(row, name, value)
    db.session.flush()
    return row


def find_by_idempotency_key(
    model: type[EntityT], idempotency_key: str | None, **owner_columns: UUID
) -> EntityT | None:
    """Return the row that an earlier request created. The caller has locked the owner's profile."""
    if idempotency_key is None:
        return None
    return db.session.scalar(
        select(model).filter_by(idempotency_key=idempotency_key, **owner_columns)
    )


def select_for_update(model: type[Entity]) -> Select[Any]:
    """`key_share` gives FOR NO KEY UPDATE.

    Plain FOR UPDATE conflicts with the locks that foreign keys take, which deadlocks concurrent
    bookings.
    """
    return (
        select(model)
        .order_by(model.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


@cache
def build_lock_statement(model: type[Entity]) -> Select[Any]:
    return select_for_update(model).where(model.id.in_(bindparam("row_ids")))


def lock_rows(model: type[EntityT], row_ids: Iterable[UUID]) -> Sequence[EntityT]:
    """Lock the rows in id order and reload their attributes."""
    return db.session.scalars(build_lock_statement(model), {"row_ids": list(row_ids)}).all()


def lock_row(model: type[EntityT], row_id: UUID) -> EntityT:
    """Lock a row that is known to exist."""
    (row,) = lock_rows(model, [row_id])
    return row


def lock_matching_row(
    model: type[EntityT], *conditions: ColumnExpressionArgument[bool]
) -> EntityT | None:
    """Lock and reload the row that meets `conditions`, if there is one."""
    row: EntityT | None = db.session.scalar(select_for_update(model).where(*conditions))
    return row
