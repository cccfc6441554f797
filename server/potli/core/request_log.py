"""Logs with a request id. They name the route's pattern, because a URL can hold a code."""

import logging
import re
import secrets
import time
from typing import Any

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("potli.request")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"
DATABASE_DETAIL_PATTERN = re.compile(r"DETAIL: .*")


class RouteLoggingFlask(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Log the route's pattern, where Flask logs the request's path."""
        logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=exc_info)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # PostgreSQL quotes the values of the row that violates a constraint.
        return DATABASE_DETAIL_PATTERN.sub("DETAIL: [redacted]", super().format(record))


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("potli").setLevel(logging.INFO)
    # At INFO, httpx logs each URL, and the SMS URL holds a password, a phone number and a code.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    logger.info(
        "%s %s %d %.0f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
