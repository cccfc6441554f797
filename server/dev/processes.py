"""Runs gunicorn and other processes for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from typing import IO

import httpx

from dev.settings import SERVER_DIRECTORY
from potli.core.config import Settings

WAIT_TIMEOUT_SECONDS = 60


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
def start_process(
    command: Sequence[str], environment: Mapping[str, str], log_file: IO[str] | None = None
) -> Iterator[subprocess.Popen[str]]:
    with subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment, "FLASK_SKIP_DOTENV": "1"},
        stdout=log_file,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(
    application: str, environment: Mapping[str, str], *options: str, log_file: IO[str] | None = None
) -> Iterator[RunningServer]:
    """Serve `application` on a free loopback port, with gunicorn.conf.py and then `options`."""
    address = f"127.0.0.1:{find_free_port()}"
    command = [sys.executable, "-m", "gunicorn", application, f"--bind={address}"]
    command += ["--graceful-timeout=1", *options]
    with start_process(command, environment, log_file) as process:
        server = RunningServer(url=f"http://{address}", pid=process.pid)
        wait_until(lambda: process.poll() is not None or is_serving(server.url))
        if process.poll() is not None:
            raise RuntimeError(f"gunicorn exited with code {process.returncode}.")
        yield server


def run_celery(
    module: str, environment: Mapping[str, str], *arguments: str, log_file: IO[str] | None = None
) -> AbstractContextManager[subprocess.Popen[str]]:
    """Run the `celery` command on the entry point `module`."""
    command = [sys.executable, "-m", "celery", f"--app={module}:celery", *arguments]
    return start_process(command, environment, log_file)


def is_serving(url: str) -> bool:
    try:
        httpx.get(f"{url}/health")
    except httpx.TransportError:
        return False
    return True


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {WAIT_TIMEOUT_SECONDS} s.")
        time.sleep(0.1)
