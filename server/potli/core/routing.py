"""The decorator of JSON routes, which also describes them in the OpenAPI document."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

import spectree
from flask import abort, request
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import BadRequest

from potli.core.database import db
from potli.core.error_handlers import ErrorResponse, build_validation_response

ERROR_RESPONSES = {
    f"HTTP_{status}": ErrorResponse for status in (400, 401, 403, 404, 409, 410, 413, 415, 429, 503)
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
        body = view(**arguments)
        db.session.commit()
        return body or "", status.value

    responses = spectree.Response(**{f"HTTP_{status.value}": response_model}, **ERROR_RESPONSES)
    add_validation = openapi.validate(resp=responses, operation_id=view.__name__)
    validated_view: Callable[..., Any] = add_validation(call_and_commit)
    return require_json_body(validated_view) if "json" in view.__annotations__ else validated_view


def require_json_body(view: Callable[..., Any]) -> Callable[..., Any]:
    """Parse the body ahead of spectree, which reads malformed JSON as `{}` and ignores a form."""

    @wraps(view)
    def parse_and_call(**arguments: object) -> Any:
        try:
            # Raises 415 for another content type.
            request.get_json()
        except (BadRequest, RecursionError):
            abort(HTTPStatus.BAD_REQUEST, "The request body is not valid JSON.")
        return view(**arguments)

    return parse_and_call
