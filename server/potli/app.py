"""The application factory."""

from http import HTTPStatus
from pathlib import Path

from flask import Flask, Response, abort, request
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from potli.accounts.authentication import init_authentication
from potli.blueprints import BLUEPRINTS, PUBLIC_ENDPOINTS, READ_ONLY_ENDPOINTS
from potli.bookings.events import init_events
from potli.commands import COMMAND_GROUPS
from potli.core.config import Settings
from potli.core.database import db, init_database, use_read_only_connection
from potli.core.error_handlers import register_error_handlers
from potli.core.jobs import init_celery
from potli.core.protocols import Adapters
from potli.core.request_log import RouteLoggingFlask, init_request_log
from potli.schedule import TASK_INTERVALS
from potli.support.smtp import init_mail

MAX_REQUEST_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = RouteLoggingFlask("potli", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["adapters"] = adapters
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    init_database(app, settings.database_url)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_celery(app, settings.redis_url, TASK_INTERVALS)
    init_events(app, settings.redis_url)
    init_mail(app)
    init_request_log(app)
    init_request_size_limit(app)
    app.before_request(skip_transaction_if_read_only)
    init_authentication(app, settings.token_secret.get_secret_value(), PUBLIC_ENDPOINTS)
    register_error_handlers(app)
    app.after_request(disable_caching_by_default)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def init_request_size_limit(app: Flask) -> None:
    # Werkzeug silently truncates a chunked body at this length; the extra byte reveals that.
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES + 1

    @app.before_request
    def check_request_size() -> None:
        if len(request.get_data()) > MAX_REQUEST_BYTES:
            abort(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)


def disable_caching_by_default(response: Response) -> Response:
    # The phone's HTTP cache would keep personal data after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def skip_transaction_if_read_only() -> None:
    if request.endpoint in READ_ONLY_ENDPOINTS:
        use_read_only_connection()
