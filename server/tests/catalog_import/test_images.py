import os
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageCms

from potli.core.images import MAX_IMAGE_MEBIBYTES, ImageError, get_image_path, store_image
from potli.core.media import ImageSize, get_image_url

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def store_photo(image, file_name="photo.png", **save_options):
    image.save(file_name, **save_options)
    return store_image(Path(file_name))


def load_stored_image(image_key, size=ImageSize.DETAIL):
    with Image.open(get_image_path(image_key, size), formats=["WEBP"]) as image:
        return image.copy()


def assert_color(image, expected):
    assert image.getpixel((2, 2)) == pytest.approx(expected, abs=8)


def build_red_blue_swapping_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


@pytest.mark.parametrize("suffix", ["jpg", "png", "webp", "avif", "tiff", "gif", "bmp"])
def test_supported_format_is_converted_to_webp(suffix):
    image_key = store_photo(Image.new("RGB", (30, 40), RED), f"photo.{suffix}")

    assert_color(load_stored_image(image_key), RED)


@pytest.mark.parametrize("file_name", ["photo.jpg", "photo.webp"])
def test_large_photo_is_scaled_to_each_width(file_name):
    image_key = store_photo(Image.new("RGB", (2400, 3200)), file_name)

    assert load_stored_image(image_key, ImageSize.GRID).size == (540, 720)
    assert load_stored_image(image_key, ImageSize.DETAIL).size == (1080, 1440)


def test_small_photo_is_not_enlarged():
    assert load_stored_image(store_photo(Image.new("RGB", (30, 40)))).size == (30, 40)


def test_small_webp_is_not_encoded_again():
    image_key = store_photo(Image.effect_noise((30, 40), 50), "photo.webp")

    stored_path = get_image_path(image_key, ImageSize.DETAIL)
    assert stored_path.read_bytes() == Path("photo.webp").read_bytes()


@pytest.mark.parametrize("file_name", ["photo.jpg", "photo.webp", "photo.tiff"])
def test_rotated_photo_is_stored_upright(file_name):
    photo = Image.new("RGB", (80, 40), BLUE)
    photo.paste(RED, (0, 20, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = load_stored_image(store_photo(photo, file_name, exif=exif))

    assert image.size == (40, 80)
    assert_color(image, RED)


@pytest.mark.parametrize("file_name", ["photo.jpg", "photo.webp"])
@pytest.mark.parametrize("size", ImageSize)
def test_metadata_is_removed(file_name, size):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Priya Nair"

    image_key = store_photo(Image.new("RGB", (30, 40)), file_name, exif=exif, xmp=b"Priya Nair")

    assert b"Priya Nair" not in get_image_path(image_key, size).read_bytes()


@pytest.mark.parametrize(
    ("mode", "save_options"),
    [
        ("RGBA", {}),
        ("RGBA", {"icc_profile": build_red_blue_swapping_profile()}),
        ("LA", {}),
        ("P", {"transparency": 0}),
    ],
)
def test_transparency_is_kept(mode, save_options):
    image = load_stored_image(store_photo(Image.new(mode, (30, 40)), **save_options))

    assert image.getchannel("A").getextrema() == (0, 0)


def test_cmyk_photo_keeps_its_color():
    image_key = store_photo(Image.new("CMYK", (30, 40), (0, 255, 255, 0)), "photo.jpg")

    assert_color(load_stored_image(image_key), RED)


def test_color_profile_is_applied():
    photo = Image.new("RGB", (30, 40), RED)

    image_key = store_photo(photo, icc_profile=build_red_blue_swapping_profile())

    assert_color(load_stored_image(image_key), BLUE)


def test_invalid_color_profile_is_ignored():
    image_key = store_photo(Image.new("RGB", (30, 40), RED), icc_profile=b"invalid")

    assert_color(load_stored_image(image_key), RED)


def test_16_bit_photo_keeps_its_brightness():
    image_key = store_photo(Image.new("I;16", (30, 40), 0x8080))

    assert_color(load_stored_image(image_key), (128, 128, 128))


def test_key_does_not_depend_on_the_file_name():
    photo = Image.new("RGB", (30, 40), RED)

    assert store_photo(photo, "first.png") == store_photo(photo, "second.png")


def test_key_depends_on_the_content():
    red_key = store_photo(Image.new("RGB", (30, 40), RED))

    assert store_photo(Image.new("RGB", (30, 40), BLUE)) != red_key


def test_stored_image_is_not_written_again():
    stored_path = get_image_path(store_image(Path("images/look.jpg")), ImageSize.GRID)
    inode = stored_path.stat().st_ino

    store_image(Path("images/look.jpg"))

    assert stored_path.stat().st_ino == inode


def test_missing_size_is_written_again():
    stored_path = get_image_path(store_image(Path("images/look.jpg")), ImageSize.GRID)
    stored_path.unlink()

    store_image(Path("images/look.jpg"))

    assert stored_path.exists()


def test_stored_image_is_served_as_immutable(anonymous_client):
    url = get_image_url(store_image(Path("images/look.jpg")), ImageSize.GRID)

    with anonymous_client.get(url) as response:
        assert response.mimetype == "image/webp"
        assert response.cache_control.immutable


def test_photo_over_the_pixel_limit_is_refused():
    with pytest.raises(ImageError, match="more than 65,000,000 pixels"):
        store_photo(Image.new("1", (10_000, 6_501)))


def test_photo_over_the_size_limit_is_refused():
    os.truncate("images/look.jpg", MAX_IMAGE_MEBIBYTES * 2**20 + 1)

    with pytest.raises(ImageError, match="larger than 50 MiB"):
        store_image(Path("images/look.jpg"))


def test_other_format_is_refused():
    with pytest.raises(ImageError, match="one of the formats JPEG, PNG"):
        store_photo(Image.new("RGB", (30, 40)), "photo.pdf")
