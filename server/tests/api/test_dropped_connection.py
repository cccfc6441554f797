from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import event, func, select

from dev.databases import connect_to_server
from potli.core.config import get_settings
from potli.core.database import db
from tests.factories import insert_booking
from tests.responses import get_error

TERMINATION_TIMEOUT_MILLISECONDS = 10_000


@contextmanager
def drop_connection_after_reading(table_name):
    def drop_connection(cursor, statement, **_):
        if f"FROM {table_name}" in statement:
            pid = cursor.connection.get_backend_pid()
            with connect_to_server(get_settings().database_url) as connection:
                connection.execute(
                    select(func.pg_terminate_backend(pid, TERMINATION_TIMEOUT_MILLISECONDS))
                )

    event.listen(db.engine, "after_cursor_execute", drop_connection, named=True)
    try:
        yield
    finally:
        event.remove(db.engine, "after_cursor_execute", drop_connection)


def test_drop_while_the_response_is_built_gives_503(parent, parent_client):
    path = f"/bookings/{insert_booking(parent=parent).id}"

    with drop_connection_after_reading("bookings"):
        response = parent_client.get(path)

    assert get_error(response) == (503, "service_unavailable")


def test_drop_before_the_rollback_keeps_the_refusal(parent_client):
    with drop_connection_after_reading("bookings"):
        response = parent_client.get(f"/bookings/{uuid4()}")

    assert get_error(response) == (404, "not_found")


def test_request_after_a_drop_succeeds(parent_client):
    with drop_connection_after_reading("bookings"):
        parent_client.get(f"/bookings/{uuid4()}")

    assert parent_client.get("/me").status_code == 200
