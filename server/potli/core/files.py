"""Writes to the storage directory, which several processes share."""

from pathlib import Path
from uuid import uuid4


def write_file_atomically(path: Path, content: bytes) -> None:
    """Write `content` so that a concurrent reader of `path` never sees a partial file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
