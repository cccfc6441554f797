"""Inserts and updates many rows, with one statement for each batch."""

import json
from collections.abc import Iterator
from itertools import islice

from sqlalchemy import TableValuedAlias, column, func, insert, select, update

from potli.core.database import Entity, db

BATCH_SIZE = 5000

Rows = Iterator[dict[str, object]]


def insert_rows(model: type[Entity], rows: Rows) -> None:
    for batch in generate_batches(model, rows):
        values = select(func.gen_random_uuid(), batch)
        db.session.execute(insert(model).from_select(["id", *batch.c.keys()], values))


def update_rows(model: type[Entity], key_name: str, rows: Rows) -> None:
    """Write each of `rows` to the stored row that has its value in the column `key_name`."""
    for batch in generate_batches(model, rows):
        db.session.execute(
            update(model)
            .where(model.__table__.c[key_name] == batch.c[key_name])
            .values(dict(batch.c.items()))
            .execution_options(synchronize_session=False)
        )


def generate_batches(model: type[Entity], rows: Rows) -> Iterator[TableValuedAlias]:
    """Yield `rows` as SQL tables. One JSON parameter is much faster than one for each value."""
    while batch := list(islice(rows, BATCH_SIZE)):
        columns = (column(name, model.__table__.c[name].type) for name in batch[0])
        records = func.json_to_recordset(json.dumps(batch, default=str))
        yield records.table_valued(*columns).render_derived(with_types=True)
