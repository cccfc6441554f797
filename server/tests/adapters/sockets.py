import socket
from contextlib import contextmanager


@contextmanager
def listen_without_responding():
    """Yield a loopback port that accepts connections and never sends a byte."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]
