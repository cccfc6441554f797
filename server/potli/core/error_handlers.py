"""Converts every exception to the API's error format."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import HTTPException

from potli.core.database import OUTAGE_ERRORS
from potli.core.errors import ApiError, ErrorCode, RateLimitError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class FieldError(BaseModel):
    field: str
    code: str
    message: str


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None


def build_error_response(
    status: int, code: ErrorCode, message: str, field_errors: list[FieldError] | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors)
    return Response(body.model_dump_json(exclude_none=True), status, mimetype="application/json")


def build_validation_response(error: ValidationError) -> Response:
    field_errors = [
        FieldError(field=".".join(map(str, item["loc"])), code=item["type"], message=item["msg"])
        for item in error.errors()
    ]
    field_names = ", ".join(field_error.field or "body" for field_error in field_errors)
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        ErrorCode.VALIDATION_FAILED,
        f"Invalid fields: {field_names}.",
        field_errors,
    )


def handle_api_error(error: ApiError) -> Response:
    if error.status is HTTPStatus.SERVICE_UNAVAILABLE:
        logger.error(error.message)
    response = build_error_response(error.status, error.code, error.message)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_http_error(error: HTTPException) -> Response:
    """Handle Flask's own refusals, and unhandled exceptions after Flask has logged them."""
    default_response = error.get_response()
    status = default_response.status_code
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = build_error_response(status, code, str(error.description))
    response.allow.update(default_response.allow)
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE,
        ErrorCode.SERVICE_UNAVAILABLE,
        "The database is unavailable; retry the request.",
    )


def handle_response_model_error(error: ValidationError) -> Response:
    """Recognize an outage during a lazy load, of which pydantic keeps only the text."""
    first_error = error.errors()[0]
    cause = first_error["ctx"]["error"] if first_error["type"] == "get_attribute_error" else ""
    if not any(cause.startswith(error_class.__name__) for error_class in OUTAGE_ERRORS):
        raise error
    return handle_database_outage(error)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(ValidationError, handle_response_model_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
