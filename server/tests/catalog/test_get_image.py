import pytest

from potli.core.files import write_file_atomically
from potli.core.media import get_media_directory
from tests.responses import get_error

IMAGE_NAME = "0123abcd-grid.webp"
IMAGE_CONTENT = b"RIFF0000WEBP"


@pytest.fixture(autouse=True)
def stored_image(app_context):
    write_file_atomically(get_media_directory() / IMAGE_NAME, IMAGE_CONTENT)


def get_image(client, name=IMAGE_NAME, headers=None):
    return client.get(f"/media/{name}", headers=headers, buffered=True)


def test_image_is_served_as_webp(anonymous_client):
    response = get_image(anonymous_client)

    assert (response.mimetype, response.data) == ("image/webp", IMAGE_CONTENT)


def test_image_is_cacheable_for_one_year(anonymous_client):
    response = get_image(anonymous_client)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_matching_etag_gives_not_modified(anonymous_client):
    etag = get_image(anonymous_client).headers["ETag"]

    assert get_image(anonymous_client, headers={"If-None-Match": etag}).status_code == 304


def test_missing_image_is_not_cacheable(anonymous_client):
    assert get_image(anonymous_client, "missing.webp").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("name", ["missing.webp", "..", "%00", pytest.param("a" * 300, id="long")])
def test_unknown_name_is_not_found(anonymous_client, name):
    assert get_error(get_image(anonymous_client, name)) == (404, "not_found")


def test_file_outside_media_directory_is_not_found(anonymous_client):
    write_file_atomically(get_media_directory().parent / "private.pdf", b"%PDF")

    assert get_error(get_image(anonymous_client, "..%2Fprivate.pdf")) == (404, "not_found")
