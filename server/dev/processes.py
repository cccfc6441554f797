"""Runs gunicorn for tests and benchmarks that need real workers."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO

import httpx

from dev.settings import SERVER_DIRECTORY
from potli.core.config import Settings

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class RunningServer:
    url: str
    pid: int


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that make `dev.wsgi` share its data and tokens with `settings`."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "HASH_SECRET": settings.hash_secret.get_secret_value(),
    }


@contextmanager
def run_gunicorn(
    application: str, environment: Mapping[str, str], *options: str, log_file: IO[str] | None = None
) -> Iterator[RunningServer]:
    """Serve `application` on a free loopback port, with gunicorn.conf.py and then `options`."""
    address = f"127.0.0.1:{find_free_port()}"
    command = [sys.executable, "-m", "gunicorn", application, f"--bind={address}"]
    with subprocess.Popen(
        [*command, "--graceful-timeout=1", *options],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
    ) as process:
        try:
            server = RunningServer(url=f"http://{address}", pid=process.pid)
            wait_until_serving(server.url, process)
            yield server
        finally:
            process.terminate()


def wait_until_serving(url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        try:
            httpx.get(f"{url}/health")
            return
        except httpx.TransportError:
            time.sleep(0.1)
    raise RuntimeError(f"gunicorn did not answer at {url}; its exit code is {process.poll()}.")
