"""The production entry point under gunicorn, with local servers for its external services."""

import re
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from pytest_httpserver import HTTPServer

from dev.databases import drop_database, recreate_database
from dev.mock_hyperswitch import API_KEY, WEBHOOK_KEY
from dev.processes import WAIT_TIMEOUT_SECONDS, run_gunicorn, start_process
from dev.redis_server import run_redis
from dev.settings import build_test_settings
from tests.adapters.hyperswitch_server import HyperswitchServer, run_hyperswitch_server
from tests.support.smtp_server import Inbox, run_smtp_server

SMS_PASSWORD = "kannel-password"
SMS_PATH = "/cgi-bin/sendsms"


def build_production_environment(directory, *, redis_port, smtp_port, gateway_port, sms_port):
    """Return every required variable, and no optional one except those of the local SMTP server."""
    return {
        "DATABASE_URL": build_test_settings(database_suffix="_production").database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "STORAGE_DIRECTORY": str(directory / "storage"),
        "TRUSTED_PROXY_COUNT": "1",
        "TOKEN_SECRET": "token-secret-0123456789abcdefghijklmnop",
        "HASH_SECRET": "hash-secret-0123456789abcdefghijklmnop",
        "CITY_NAME": "Pune",
        "SUPPORT_EMAIL": "help@shop.example",
        "SELLER_NAME": "Shop Private Limited",
        "SELLER_ADDRESS": "12, North Main Road, Pune, Maharashtra 411001",
        "SELLER_GSTIN": "27AAAAA0000A1Z5",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_port),
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "app@shop.example",
        "HYPERSWITCH_URL": f"http://127.0.0.1:{gateway_port}",
        "HYPERSWITCH_API_KEY": API_KEY,
        "HYPERSWITCH_WEBHOOK_KEY": WEBHOOK_KEY,
        "SMS_URL_TEMPLATE": (
            f"http://127.0.0.1:{sms_port}{SMS_PATH}?password={SMS_PASSWORD}"
            "&to={phone}&text={text}"
        ),
    }


@dataclass(frozen=True)
class Deployment:
    url: str
    environment: dict[str, str]
    log_path: Path
    hyperswitch: HyperswitchServer
    sms_server: HTTPServer
    inbox: Inbox

    def run_flask(self, *arguments):
        with start_process(
            [sys.executable, "-m", "flask", *arguments], self.environment
        ) as process:
            assert process.wait() == 0

    def create_client(self):
        return httpx.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS)

    def get_newest_code(self):
        request, _response = self.sms_server.log[-1]
        return re.match(r"[0-9]{6}", request.args["text"])[0]

    def sign_in(self, phone):
        """Return a client that raises on an error status."""
        client = self.create_client()
        client.event_hooks["response"].append(httpx.Response.raise_for_status)
        client.post("/auth/request-code", json={"phone": phone})
        response = client.post(
            "/auth/verify", json={"phone": phone, "code": self.get_newest_code()}
        )
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return client


@contextmanager
def run_deployment(directory):
    """Start gunicorn on a new database, and migrate it with the `flask` command."""
    with ExitStack() as stack:
        hyperswitch = stack.enter_context(run_hyperswitch_server())
        inbox = stack.enter_context(run_smtp_server())
        sms_server = stack.enter_context(HTTPServer("127.0.0.1"))
        sms_server.expect_request(SMS_PATH).respond_with_data("0: Accepted for delivery", 202)
        environment = build_production_environment(
            directory,
            redis_port=stack.enter_context(run_redis(directory)).port,
            smtp_port=inbox.port,
            gateway_port=hyperswitch.http_server.port,
            sms_port=sms_server.port,
        )
        recreate_database(environment["DATABASE_URL"])
        stack.callback(drop_database, environment["DATABASE_URL"])

        log_path = directory / "gunicorn.log"
        log_file = stack.enter_context(log_path.open("w"))
        server = stack.enter_context(run_gunicorn("wsgi:app", environment, log_file=log_file))
        deployment = Deployment(server.url, environment, log_path, hyperswitch, sms_server, inbox)
        deployment.run_flask("db", "upgrade")
        yield deployment
