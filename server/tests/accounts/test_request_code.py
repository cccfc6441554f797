import re
from unittest.mock import Mock

import pytest

from potli.accounts.models import Profile, SignInCode
from potli.core.database import db
from potli.core.hashing import compute_keyed_hash
from potli.core.protocols import SmsError
from tests.accounts.sign_in import PHONE, receive_code, request_code
from tests.factories import insert_parent
from tests.responses import get_error, get_field_errors


def test_sms_starts_with_six_digit_code(anonymous_client):
    assert re.fullmatch(r"[0-9]{6}", receive_code(anonymous_client))


def test_codes_vary_between_requests(anonymous_client):
    codes = {receive_code(anonymous_client) for _ in range(4)}

    assert len(codes) > 1


def test_code_is_stored_as_keyed_hash(anonymous_client):
    code = receive_code(anonymous_client)

    assert db.session.query(SignInCode).one().code_hash == compute_keyed_hash(f"{PHONE}:{code}")


@pytest.mark.parametrize(
    "phone",
    [
        "9876543210",
        "098765 43210",
        "+91-98765-43210",
        "91 98765 43210",
        "0091 9876543210",
        "+91 098765 43210",
        " (98765) 43210\n",
        pytest.param("\u202a+91\u00a098765\u201143210\u202c", id="pasted from contacts"),
        pytest.param("९८७६५४३२१०", id="Devanagari digits"),
    ],
)
def test_phone_is_normalized_to_e164(anonymous_client, phone):
    assert request_code(anonymous_client, phone).json["phone"] == PHONE


@pytest.mark.parametrize(
    "phone",
    [
        pytest.param("", id="empty"),
        pytest.param("987654321", id="9 digits"),
        pytest.param("98765432101", id="11 digits"),
        pytest.param("98765POTLI", id="letters"),
        pytest.param("011 2345 6789", id="landline"),
        pytest.param("1800 123 4567", id="toll-free"),
        pytest.param("+44 7400 123456", id="other country"),
        pytest.param("9876543210#12", id="extension"),
        pytest.param(9876543210, id="JSON number"),
    ],
)
def test_invalid_phone_is_refused(anonymous_client, phone):
    assert get_field_errors(request_code(anonymous_client, phone)) == {"phone": "value_error"}


def test_known_and_unknown_phones_get_same_response(anonymous_client):
    unknown_response = request_code(anonymous_client)
    insert_parent(phone=PHONE)

    known_response = request_code(anonymous_client)

    assert (known_response.status_code, known_response.json) == (200, unknown_response.json)


def test_request_creates_no_profile(anonymous_client):
    request_code(anonymous_client)

    assert db.session.query(Profile).count() == 0


def test_sms_failure_is_reported(anonymous_client, sms_sender, monkeypatch):
    monkeypatch.setattr(sms_sender, "send_sms", Mock(side_effect=SmsError("HTTP 503")))

    assert get_error(request_code(anonymous_client)) == (503, "sms_unavailable")
