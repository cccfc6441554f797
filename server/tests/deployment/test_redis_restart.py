from celery import Celery
from sqlalchemy import text

from dev.processes import build_environment, run_celery, wait_until
from dev.redis_server import run_redis
from potli.accounts.tasks import delete_expired_credentials
from potli.core.database import db
from tests.concurrency import wait_for_blocked_session


def test_busy_worker_with_a_backlog_keeps_running_after_a_redis_restart(settings, tmp_path):
    db.session.execute(text("LOCK TABLE auth_sessions"))
    with run_redis(tmp_path) as redis, Celery(broker=redis.url, set_as_current=False) as celery:
        for _ in range(3):
            celery.send_task(delete_expired_credentials.name)
        environment = build_environment(settings) | {"REDIS_URL": redis.url}
        with run_celery("dev.wsgi", environment, "worker", "--concurrency=1") as worker:
            wait_for_blocked_session()

            redis.stop()
            redis.start()

            wait_until(lambda: worker.poll() is not None or celery.control.ping())
            db.session.rollback()
            assert worker.poll() is None
