"""Reduces responses to the values that tests compare."""

from uuid import UUID


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json.get("code")


def get_field_errors(response):
    """Return the error code of each invalid field of a 422 response."""
    assert get_error(response) == (422, "validation_failed")
    return {error["field"]: error["code"] for error in response.json["field_errors"]}


def get_item_values(response, field):
    return [item[field] for item in response.json["items"]]


def get_item_ids(response, field="id"):
    return [UUID(value) for value in get_item_values(response, field)]
