"""Resolves the file names in the image columns to image keys."""

import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from pathlib import Path

from potli.catalog.transfer.columns import IMAGE_COLUMNS, CatalogRow
from potli.catalog.transfer.errors import CatalogImportError, CellError, build_error
from potli.core.images import IMAGE_KEY_LENGTH, ImageError, is_image_stored
from potli.core.media import ImageSize, get_image_file_name

# Each thread holds a decoded photo, so this also bounds memory.
THREAD_COUNT = 4
PROGRESS_INTERVAL_IMAGES = 50


def resolve_images(
    rows: list[CatalogRow],
    images_directory: Path | None,
    process_image: Callable[[Path], str],
    report_progress: Callable[[str], None],
) -> list[CellError]:
    """Replace each file name in `rows` with its image key, and return the cells that have none."""
    file_names = dict.fromkeys(getattr(row, column) for row in rows for column in IMAGE_COLUMNS)
    image_keys = {}
    failure_reasons = {}
    executor = ThreadPoolExecutor(THREAD_COUNT)
    try:
        # The copied context gives each thread the Flask application, and so the settings.
        futures = {
            name: executor.submit(
                copy_context().run, resolve_image, name, images_directory, process_image
            )
            for name in file_names
        }
        for index, (file_name, future) in enumerate(futures.items()):
            if index % PROGRESS_INTERVAL_IMAGES == 0:
                report_progress(f"Processing image {index + 1:,} of {len(futures):,}")
            try:
                image_keys[file_name] = future.result()
            except ImageError as error:
                failure_reasons[file_name] = error.reason
    finally:
        # Otherwise Ctrl+C waits for every queued image.
        executor.shutdown(cancel_futures=True)

    errors = []
    for row in rows:
        for column in IMAGE_COLUMNS:
            file_name = getattr(row, column)
            if file_name in image_keys:
                setattr(row, column, image_keys[file_name])
            else:
                errors.append(build_error(row, column, failure_reasons[file_name]))
    return errors


def resolve_image(
    file_name: str, images_directory: Path | None, process_image: Callable[[Path], str]
) -> str:
    if image_key := find_stored_image_key(file_name):
        return image_key
    if images_directory is None:
        raise CatalogImportError(f"Image {file_name!r} is not stored; pass --images DIRECTORY.")
    # Unlike `Path.resolve`, `realpath` does not raise on a symbolic link loop.
    source_path = Path(os.path.realpath(images_directory / file_name))
    if not source_path.is_relative_to(images_directory.resolve()):
        raise ImageError(source_path, "the path is outside the images directory")
    return process_image(source_path)


def get_exported_file_name(image_key: str) -> str:
    return get_image_file_name(image_key, ImageSize.DETAIL)


def find_stored_image_key(file_name: str) -> str | None:
    """Reverse `get_exported_file_name`, if the image is in the storage directory."""
    image_key = file_name[:IMAGE_KEY_LENGTH]
    is_exported_name = image_key.isalnum() and file_name == get_exported_file_name(image_key)
    return image_key if is_exported_name and is_image_stored(image_key) else None
