import pytest

from dev.processes import build_environment, run_gunicorn


@pytest.fixture(scope="package")
def server_url(app):
    """The URL of gunicorn, with its two gevent workers, on the test database."""
    with run_gunicorn("dev.wsgi:app", build_environment(app.extensions["settings"])) as server:
        yield server.url
