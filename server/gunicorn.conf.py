"""gunicorn's settings. Override them on the command line or in GUNICORN_CMD_ARGS."""

import gc

from gevent.socket import wait_read, wait_write
from psycopg2 import extensions

bind = "127.0.0.1:8000"
workers = 2
worker_class = "gevent"
# Each open event stream counts as one connection.
worker_connections = 4000
# An open event stream delays a shutdown by the whole timeout.
graceful_timeout = 10
# Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
keepalive = 75
control_socket_disable = True


def wait_for_database(connection: extensions.connection) -> None:
    """Yield to other greenlets while PostgreSQL works.

    Without this, a request that waits for a row lock blocks its whole worker, including the
    request that holds the lock.
    """
    while (state := connection.poll()) != extensions.POLL_OK:
        if state == extensions.POLL_READ:
            wait_read(connection.fileno())
        else:
            wait_write(connection.fileno())


def post_worker_init(_worker: object) -> None:
    extensions.set_wait_callback(wait_for_database)
    # Garbage collections then skip the objects that loading the application created.
    gc.freeze()
