"""Names and locations of stored images. An image key is the content hash of its source file."""

from enum import StrEnum, auto
from pathlib import Path

from potli.core.config import get_settings


class ImageSize(StrEnum):
    GRID = auto()
    DETAIL = auto()


def get_media_directory() -> Path:
    return get_settings().storage_directory / "media"


def get_image_file_name(image_key: str, size: ImageSize) -> str:
    return f"{image_key}-{size}.webp"


def get_image_url(image_key: str, size: ImageSize) -> str:
    """Return a path relative to the API's base URL, which only the client knows."""
    return f"/media/{get_image_file_name(image_key, size)}"
