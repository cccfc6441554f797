"""The production entry point of gunicorn, Celery and the `flask` command."""

from potli.adapters.config import ProductionSettings, create_adapters
from potli.app import create_app
from potli.core.config import load_settings
from potli.core.request_log import configure_logging

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_adapters(settings))
celery = app.extensions["celery"]
