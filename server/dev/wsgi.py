"""The development entry point of gunicorn, Celery and the `flask` command."""

from dev.app import create_dev_app
from dev.settings import load_dev_settings
from potli.core.request_log import configure_logging

configure_logging()
app = create_dev_app(load_dev_settings())
celery = app.extensions["celery"]
