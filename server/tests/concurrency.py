from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from sqlalchemy import text

from dev.processes import wait_until
from potli.core.database import db

COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(functions):
    """Start the functions together, each in its own thread, and return their results in order.

    A function must not read the test's rows, whose session belongs to the main thread.
    """
    db.session.commit()
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, app_contexts))


def wait_for_blocked_session():
    """Return once another database session waits for a lock of the test's transaction."""
    wait_until(lambda: db.session.scalar(COUNT_BLOCKED_LOCKS))
