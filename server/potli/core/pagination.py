"""Keyset pagination, newest row first."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, literal, select, tuple_

from potli.core.database import TimestampedEntity, db

PAGE_SIZE = 20

RowT = TypeVar("RowT", bound=TimestampedEntity)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: UUID | None


def fetch_page(model: type[RowT], statement: Select[RowT], cursor: UUID | None) -> Page[RowT]:
    """Return the rows of `statement` that follow the row whose id is `cursor`."""
    if cursor:
        cursor_time = select(model.created_at).where(model.id == cursor).correlate(None)
        statement = statement.where(
            tuple_(model.created_at, model.id)
            < tuple_(cursor_time.scalar_subquery(), literal(cursor))
        )
    rows = db.session.scalars(
        statement.order_by(model.created_at.desc(), model.id.desc()).limit(PAGE_SIZE + 1)
    ).all()
    items = rows[:PAGE_SIZE]
    return Page(items, next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None)
