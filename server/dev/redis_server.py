import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from redis import Redis
from redis.backoff import ConstantBackoff
from redis.retry import Retry

from dev.processes import find_free_port

STARTUP_RETRY = Retry(ConstantBackoff(0.1), retries=100)


class RedisServer:
    """A private redis-server without persistence. It keeps its port when it restarts."""

    def __init__(self, working_directory: Path) -> None:
        self.working_directory = working_directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self) -> None:
        self.process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""],
            cwd=self.working_directory,
            stdout=subprocess.DEVNULL,
        )
        with Redis.from_url(self.url, retry=STARTUP_RETRY) as client:
            client.ping()

    def stop(self) -> None:
        self.process.kill()
        self.process.wait()


@contextmanager
def run_redis(working_directory: Path) -> Iterator[RedisServer]:
    server = RedisServer(working_directory)
    server.start()
    try:
        yield server
    finally:
        server.stop()
