"""Serves the Hyperswitch mock on a local port, and records its requests."""

import re
from contextlib import contextmanager

from pytest_httpserver import HTTPServer

from dev.mock_hyperswitch import MockHyperswitch


class HyperswitchServer(MockHyperswitch):
    def __init__(self, http_server):
        super().__init__()
        self.http_server = http_server
        self.url = http_server.url_for("/")
        self.requests = []
        http_server.expect_request(re.compile(".*")).respond_with_handler(self.handle_request)

    def respond_once(self, path, response):
        self.http_server.expect_oneshot_request(path).respond_with_response(response)

    def handle_request(self, request):
        self.requests.append(request)
        return super().handle_request(request)


@contextmanager
def run_hyperswitch_server():
    with HTTPServer("127.0.0.1") as http_server:
        yield HyperswitchServer(http_server)
        http_server.check()
