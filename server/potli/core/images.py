"""Converts a photo to the WebP files that the app shows."""

import hashlib
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.WebPImagePlugin import WebPImageFile

from potli.core.errors import ErrorCode, UnprocessableError
from potli.core.files import write_file_atomically
from potli.core.media import ImageSize, get_image_file_name, get_media_directory

MAX_IMAGE_MEBIBYTES = 50
MAX_IMAGE_PIXELS = 65_000_000
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "TIFF", "GIF", "BMP")
IMAGE_KEY_LENGTH = 32
MAX_COPIED_BYTES = 200_000
MAX_DIMENSIONS = {ImageSize.GRID: (540, 1080), ImageSize.DETAIL: (1080, 2160)}


class ImageError(UnprocessableError):
    def __init__(self, source_path: Path, reason: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Image '{source_path}': {reason}.")
        self.reason = reason


def store_image(source_path: Path) -> str:
    """Write each size of the image unless it is already stored, and return its image key."""
    image_key = calculate_image_key(source_path)
    if not is_image_stored(image_key):
        image = load_image(source_path)
        for size in ImageSize:
            is_copied = is_ready_to_serve(source_path, size)
            content = source_path.read_bytes() if is_copied else encode_webp(image, size)
            write_file_atomically(get_image_path(image_key, size), content)
    return image_key


def check_image(source_path: Path) -> str:
    """Return or raise what `store_image` would, without writing a file."""
    image_key = calculate_image_key(source_path)
    if not is_image_stored(image_key):
        load_image(source_path)
    return image_key


def is_image_stored(image_key: str) -> bool:
    return all(get_image_path(image_key, size).exists() for size in ImageSize)


def get_image_path(image_key: str, size: ImageSize) -> Path:
    return get_media_directory() / get_image_file_name(image_key, size)


def calculate_image_key(source_path: Path) -> str:
    try:
        if source_path.stat().st_size > MAX_IMAGE_MEBIBYTES * 2**20:
            raise ImageError(source_path, f"the file is larger than {MAX_IMAGE_MEBIBYTES} MiB")
        with source_path.open("rb") as source:
            return hashlib.file_digest(source, "sha256").hexdigest()[:IMAGE_KEY_LENGTH]
    except OSError as error:
        raise ImageError(source_path, f"the file cannot be read ({error.strerror})") from error


def load_image(source_path: Path) -> Image.Image:
    """Return the image upright, in 8-bit sRGB and no larger than the detail size."""
    try:
        with Image.open(source_path, formats=SOURCE_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            # A JPEG then decodes at a reduced scale. The box is square because rotation follows.
            detail_width, _ = MAX_DIMENSIONS[ImageSize.DETAIL]
            source.draft(None, (detail_width, detail_width))
            ImageOps.exif_transpose(source, in_place=True)
            image = convert_to_srgb(source)
    except Image.DecompressionBombError as error:
        reason = f"the image has more than {MAX_IMAGE_PIXELS:,} pixels"
        raise ImageError(source_path, reason) from error
    except UnidentifiedImageError as error:
        reason = f"expected an image in one of the formats {', '.join(SOURCE_FORMATS)}"
        raise ImageError(source_path, reason) from error
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        raise ImageError(source_path, f"the image is corrupt ({error})") from error
    image.thumbnail(MAX_DIMENSIONS[ImageSize.DETAIL])
    return image


def convert_to_srgb(source: Image.Image) -> Image.Image:
    icc_profile = source.info.get("icc_profile")
    if source.mode.startswith("I"):
        # `convert` clips 16-bit samples to 255 instead of scaling them.
        source = source.convert("I").point(lambda sample: sample / 257).convert("L")
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    if not icc_profile:
        return image

    colors = source.convert({"CMYK": "CMYK", "L": "L", "LA": "L"}.get(source.mode, "RGB"))
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), colors.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Image viewers also ignore a profile that is invalid or is for another color space.
        return image
    srgb_image = transform.apply(colors)
    if source.has_transparency_data:
        srgb_image.putalpha(image.getchannel("A"))
    return srgb_image


def is_ready_to_serve(source_path: Path, size: ImageSize) -> bool:
    """Return whether encoding the source again would only cost time and quality."""
    max_width, max_height = MAX_DIMENSIONS[size]
    with Image.open(source_path, formats=SOURCE_FORMATS) as source:
        return (
            isinstance(source, WebPImageFile)
            and not source.is_animated
            and source.info.keys().isdisjoint({"exif", "xmp", "icc_profile"})
            and source.width <= max_width
            and source.height <= max_height
            and source_path.stat().st_size <= MAX_COPIED_BYTES
        )


def encode_webp(image: Image.Image, size: ImageSize) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail(MAX_DIMENSIONS[size])
    output = BytesIO()
    # Method 2 takes half the time of the default, for slightly larger files.
    resized_image.save(output, "WEBP", quality=82, method=2)
    return output.getvalue()
