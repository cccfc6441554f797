"""The decorator of JSON routes, which also describes them in the OpenAPI document."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

import spectree
from flask import abort
from pydantic import BaseModel, ValidationError

from potli.core.database import db
from potli.core.error_handlers import ErrorResponse, build_validation_response

ERROR_RESPONSES = {
    f"HTTP_{status}": ErrorResponse for status in (401, 403, 404, 409, 410, 413, 415, 429, 503)
}


def refuse_invalid_request(
    _request: object, _response: object, error: Exception | None, *_: object
) -> None:
    if isinstance(error, ValidationError):
        abort(build_validation_response(error))


openapi = spectree.SpecTree(
    "flask",
    title="Potli API",
    version="1.0.0",
    mode="strict",
    before=refuse_invalid_request,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": "token", "data": {"type": "http", "scheme": "bearer"}}],
    security={"token": []},
)


def api_route(view: Callable[..., BaseModel | None]) -> Callable[..., Any]:
    """Validate the request, call `view`, and commit the transaction if `view` returns.

    The annotations of the `json`, `query` and `headers` parameters are the request models. The
    return annotation is the response model (`None` gives 204), and the name is the operation id.
    """
    response_model = view.__annotations__["return"]
    status = HTTPStatus.OK if response_model else HTTPStatus.NO_CONTENT

    @wraps(view)
    def call_and_commit(**arguments: object) -> tuple[BaseModel | str, int]:
        # spectree passes `json=None`, without validation, when the content type is a form.
        if "json" in arguments and arguments["json"] is None:
            abort(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "Expected Content-Type 'application/json'.")
        body = view(**arguments)
        db.session.commit()
        return body or "", status.value

    responses = spectree.Response(**{f"HTTP_{status.value}": response_model}, **ERROR_RESPONSES)
    add_validation = openapi.validate(resp=responses, operation_id=view.__name__)
    validated_view: Callable[..., Any] = add_validation(call_and_commit)
    return validated_view
