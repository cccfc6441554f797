import re
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from celery.beat import PersistentScheduler

from dev.processes import build_environment, find_free_port, run_celery, wait_until
from dev.redis_server import run_redis
from potli.core.clock import get_now
from potli.core.jobs import enqueue_task, init_celery, process_rows
from potli.invoices.service import get_booking_invoice
from potli.invoices.tasks import store_invoice_pdf
from potli.schedule import TASK_INTERVALS
from tests.adapters.sockets import listen_without_responding
from tests.factories import generate_phone, insert_paid_booking
from tests.invoices.poppler import extract_pdf_text


@pytest.fixture(scope="module")
def worker_log_path(deployment, tmp_path_factory):
    """Runs a Celery worker."""
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    arguments = ["worker", "--concurrency=1", "--loglevel=INFO"]
    with (
        log_path.open("w") as log_file,
        run_celery("wsgi", deployment.environment, *arguments, log_file=log_file),
    ):
        wait_until(lambda: " ready." in log_path.read_text())
        yield log_path


@pytest.fixture
def set_broker(app):
    original_celery = app.extensions["celery"]
    yield lambda redis_url: init_celery(app, redis_url, TASK_INTERVALS)
    app.extensions["celery"] = original_celery
    original_celery.set_current()


@pytest.fixture(params=["connection refused", "unresponsive"])
def unreachable_broker(request, set_broker):
    with listen_without_responding() as unresponsive_port:
        port = unresponsive_port if request.param == "unresponsive" else find_free_port()
        set_broker(f"redis://127.0.0.1:{port}/0")
        yield


def test_every_task_without_arguments_is_scheduled(app):
    task_names = {name for name in app.extensions["celery"].tasks if name.startswith("potli.")}

    assert task_names == TASK_INTERVALS.keys() | {store_invoice_pdf.name}


def test_scheduler_makes_the_worker_run_every_due_task(app, deployment, worker_log_path, tmp_path):
    schedule_path = str(tmp_path / "schedule")
    # The file then says that each task last ran yesterday.
    with time_machine.travel(get_now() - timedelta(days=1)):
        PersistentScheduler(app.extensions["celery"], schedule_filename=schedule_path).close()

    def find_succeeded_tasks():
        return set(re.findall(r"Task (\S+)\[\S+\] succeeded", worker_log_path.read_text()))

    with run_celery("wsgi", deployment.environment, "beat", "--schedule", schedule_path):
        wait_until(lambda: len(find_succeeded_tasks()) >= len(TASK_INTERVALS))

    assert find_succeeded_tasks() == TASK_INTERVALS.keys()


@pytest.mark.usefixtures("worker_log_path")
def test_new_help_message_is_mailed_without_the_scheduler(deployment):
    client = deployment.sign_in(generate_phone())

    client.post("/help/messages", json={"body": "Where is my rider?"})

    wait_until(lambda: deployment.inbox.messages)
    assert "Where is my rider?" in deployment.inbox.messages[0].get_content()


@pytest.mark.usefixtures("unreachable_broker")
def test_help_message_is_accepted_without_redis(parent_client, caplog):
    response = parent_client.post("/help/messages", json={"body": "Where is my rider?"})

    assert response.status_code == 200
    assert "was not started" in caplog.text


def test_worker_stores_the_invoice_pdf_after_a_payment(settings, set_broker, tmp_path):
    settings.storage_directory = tmp_path
    with run_redis(tmp_path) as redis:
        set_broker(redis.url)
        environment = build_environment(settings) | {"REDIS_URL": redis.url}

        invoice = get_booking_invoice(insert_paid_booking().id)

        path = tmp_path / "invoices" / f"{invoice.id}.pdf"
        with run_celery("dev.wsgi", environment, "worker", "--concurrency=1"):
            wait_until(path.exists)
    assert invoice.number in extract_pdf_text(path.read_bytes())


def test_worker_discards_a_task_enqueued_two_minutes_ago(deployment, set_broker, worker_log_path):
    set_broker(deployment.environment["REDIS_URL"])

    with time_machine.travel(get_now() - timedelta(minutes=2)):
        enqueue_task(store_invoice_pdf.name, uuid4())

    outcome_pattern = re.compile(r"revoked task|raised unexpected")
    wait_until(lambda: outcome_pattern.search(worker_log_path.read_text()))
    assert f"revoked task: {store_invoice_pdf.name}" in worker_log_path.read_text()


@pytest.mark.usefixtures("unreachable_broker")
def test_payment_is_settled_without_redis():
    assert insert_paid_booking().status == "paid"


def test_failing_row_does_not_block_the_next():
    failing_id, next_id = uuid4(), uuid4()
    processed_ids = []

    def process_row(row_id):
        if row_id == failing_id:
            raise RuntimeError
        processed_ids.append(row_id)

    process_rows([failing_id, next_id], process_row)

    assert processed_ids == [next_id]
