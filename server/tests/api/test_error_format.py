import json
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tests.api.route_table import ROUTES, generate_unknown_ids
from tests.clients import create_client
from tests.factories import insert_parent
from tests.responses import get_error, get_field_errors

BODY_FIELDS = [(route, field) for route in ROUTES for field in route.body or []]


def send_body(client, body, content_type="application/json"):
    return client.patch("/me", data=body, content_type=content_type)


def test_error_holds_only_code_and_message(anonymous_client):
    assert anonymous_client.get("/me").json.keys() == {"code", "message"}


def test_validation_error_names_every_invalid_field(parent_client):
    response = parent_client.put("/bag", json={"items": [{"child_id": "1"}]})

    assert get_field_errors(response) == {
        "version": "missing",
        "items.0.child_id": "uuid_parsing",
        "items.0.piece_id": "missing",
    }


@pytest.mark.parametrize(
    "content_type", ["application/x-www-form-urlencoded", "multipart/form-data", "text/plain", None]
)
def test_other_content_type_is_refused(parent_client, content_type):
    assert get_error(send_body(parent_client, "name=Meera", content_type)) == (415, "bad_request")


def test_route_without_body_ignores_content_type(parent_client):
    response = parent_client.post("/auth/signout", content_type="application/x-www-form-urlencoded")

    assert response.status_code == 204


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("", id="empty"),
        pytest.param('{"name": "Meera"', id="truncated"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param("[" * 100_000, id="deep nesting"),
        pytest.param(f'{{"name": {"9" * 5000}}}', id="5000 digits"),
    ],
)
def test_malformed_json_is_refused(parent_client, body):
    response = send_body(parent_client, body)

    assert response.status_code == 400
    assert response.json == {
        "code": "bad_request",
        "message": "The request body is not valid JSON.",
    }


@pytest.mark.parametrize(
    "body",
    [
        "null",
        "[1]",
        '"Meera"',
        '{"name": NaN}',
        pytest.param(f'{{"name": {"[" * 500}{"]" * 500}}}', id="nested arrays"),
    ],
)
def test_json_of_wrong_type_is_refused(parent_client, body):
    assert get_error(send_body(parent_client, body)) == (422, "validation_failed")


def test_oversized_body_is_refused(parent_client):
    response = send_body(parent_client, json.dumps({"name": "a" * 300_000}))

    assert get_error(response) == (413, "bad_request")


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83d"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(("route", "field"), BODY_FIELDS, ids=str)
def test_unstorable_text_is_refused_at_its_field(route, field, text):
    client = create_client(insert_parent(role=route.roles[0] if route.roles else "parent"))
    method, url, body = route.build_request(generate_unknown_ids())

    response = client.open(url, method=method, json=body | {field: text})

    assert field in get_field_errors(response)


@pytest.mark.parametrize(
    ("url", "expected_error"),
    [
        ("/serviceability?pincode=%00", (422, "validation_failed")),
        ("/serviceability?pincode=%ED%A0%BD", (422, "validation_failed")),
        ("/bag/offers/%00", (422, "offer_unknown")),
        ("/bag/offers/%ED%A0%BD", (422, "offer_unknown")),
        ("/payment-requests/by-code/%00", (404, "not_found")),
        ("/payment-requests/by-code/%ED%A0%BD", (404, "not_found")),
    ],
)
def test_unstorable_text_in_url_is_refused(parent_client, url, expected_error):
    assert get_error(parent_client.get(url)) == expected_error


def test_nul_in_look_cursor_is_refused(parent_client):
    assert "cursor" in get_field_errors(parent_client.get("/looks?cursor=%00"))


@pytest.mark.parametrize("version", [2**31, -(2**63) - 1, pytest.param(10**4000, id="4001 digits")])
def test_out_of_range_integer_is_refused(parent_client, version):
    response = parent_client.put("/bag", json={"version": version, "items": []})

    assert get_error(response) == (409, "bag_version_stale")


@pytest.mark.parametrize("url", ["/", "/unknown", "/bookings/1"])
def test_unknown_route_is_not_found(anonymous_client, url):
    assert get_error(anonymous_client.get(url)) == (404, "not_found")


def test_wrong_method_is_refused(parent_client):
    assert get_error(parent_client.delete("/bag")) == (405, "bad_request")


def test_wrong_method_lists_allowed_methods(parent_client):
    assert set(parent_client.delete("/bag").allow) == {"GET", "HEAD", "OPTIONS", "PUT"}


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (RuntimeError("private detail"), (500, "internal_error")),
        (OperationalError("SELECT", {}, OSError("private detail")), (503, "service_unavailable")),
    ],
)
def test_exception_is_reported_without_details(
    app, parent_client, monkeypatch, error, expected_error
):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setitem(app.view_functions, "children.list_sizes", Mock(side_effect=error))

    response = parent_client.get("/sizes")

    assert get_error(response) == expected_error
    assert "private detail" not in response.text
