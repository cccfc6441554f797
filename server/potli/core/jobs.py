"""Celery set-up. A task reads its work from the database, so a lost message only delays it."""

import logging
from collections.abc import Callable, Iterable, Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from potli.core.database import db

logger = logging.getLogger(__name__)


REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}
# After an outage of the worker, a backlog of these tasks would delay the periodic ones.
ENQUEUED_TASK_LIFETIME_SECONDS = 60


def init_celery(app: Flask, redis_url: str, task_intervals: Mapping[str, timedelta]) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Generic only in the type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=redis_url, task_cls=AppContextTask)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={**REDIS_TIMEOUTS, "max_retries": 0},
        task_ignore_result=True,
        task_publish_retry=False,
        # The worker crashes if it loses Redis while it holds a prefetched message.
        worker_disable_prefetch=True,
        worker_hijack_root_logger=False,
        beat_schedule={
            # `expires` drops the backlog that builds up while no worker runs.
            name: {"task": name, "schedule": interval, "options": {"expires": 3600}}
            for name, interval in task_intervals.items()
        },
    )
    app.extensions["celery"] = celery


def enqueue_task(task_name: str, *arguments: object) -> None:
    """Start the task if the broker is reachable. Its work must also get done without this call."""
    try:
        current_app.extensions["celery"].send_task(
            task_name, arguments, expires=ENQUEUED_TASK_LIFETIME_SECONDS
        )
    except OperationalError:
        logger.warning("Redis is unreachable; task '%s' was not started.", task_name)


def process_rows(row_ids: Iterable[UUID], process_row: Callable[[UUID], object]) -> None:
    """Call `process_row` in one transaction per id, so that a failing row blocks no other."""
    for row_id in row_ids:
        try:
            process_row(row_id)
            db.session.commit()
        except Exception:
            db.session.rollback()
            logger.exception("Processing of row %s failed.", row_id)
