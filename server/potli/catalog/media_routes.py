from flask import Blueprint, Response, send_from_directory

from potli.core.media import get_media_directory

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60

blueprint = Blueprint("media", __name__)


@blueprint.get("/media/<name>")
def get_image(name: str) -> Response:
    response = send_from_directory(
        get_media_directory(), name, mimetype="image/webp", max_age=ONE_YEAR_SECONDS
    )
    # The name holds a content hash, so its content never changes.
    response.cache_control.immutable = True
    return response
