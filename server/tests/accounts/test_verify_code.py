from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from potli.core.clock import get_now
from tests.accounts.sign_in import (
    PHONE,
    build_wrong_code,
    receive_code,
    sign_in,
    submit_wrong_codes,
    verify_code,
)
from tests.concurrency import run_concurrently
from tests.factories import generate_phone, insert_rider
from tests.responses import get_error, get_field_errors


def test_first_sign_in_creates_parent_without_onboarding(anonymous_client):
    profile = sign_in(anonymous_client)

    assert (profile["phone"], profile["role"], profile["is_onboarded"]) == (PHONE, "parent", False)


def test_token_identifies_existing_profile(anonymous_client, parent):
    sign_in(anonymous_client, parent.phone)

    assert anonymous_client.get("/me").json["id"] == str(parent.id)


def test_rider_needs_no_onboarding(anonymous_client, rider):
    profile = sign_in(anonymous_client, rider.phone)

    assert (profile["role"], profile["is_onboarded"]) == ("rider", True)


def test_deactivated_rider_is_refused(anonymous_client):
    insert_rider(phone=PHONE, active=False)

    response = verify_code(anonymous_client, receive_code(anonymous_client))

    assert get_error(response) == (403, "account_deactivated")


def test_phone_format_may_differ_from_request(anonymous_client):
    code = receive_code(anonymous_client)

    assert verify_code(anonymous_client, code, "098765 43210").status_code == 200


def test_spaces_in_code_are_ignored(anonymous_client):
    code = receive_code(anonymous_client)

    assert verify_code(anonymous_client, f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_keeps_leading_zeros(anonymous_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)
    receive_code(anonymous_client)

    assert verify_code(anonymous_client, "000042").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", 123456])
def test_malformed_code_is_refused(anonymous_client, code):
    assert get_field_errors(verify_code(anonymous_client, code)).keys() == {"code"}


def test_wrong_code_is_refused(anonymous_client):
    wrong_code = build_wrong_code(receive_code(anonymous_client))

    assert get_error(verify_code(anonymous_client, wrong_code)) == (401, "code_incorrect")


def test_code_of_another_phone_is_refused(anonymous_client):
    code = receive_code(anonymous_client, generate_phone())

    assert get_error(verify_code(anonymous_client, code)) == (401, "code_expired")


@pytest.mark.parametrize(
    ("age_seconds", "expected_result"), [(299, (200, None)), (300, (401, "code_expired"))]
)
def test_code_lasts_five_minutes(anonymous_client, time_machine, age_seconds, expected_result):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)
    code = receive_code(anonymous_client)
    time_machine.shift(timedelta(seconds=age_seconds))

    assert get_error(verify_code(anonymous_client, code)) == expected_result


def test_code_is_single_use(anonymous_client):
    code = receive_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert get_error(verify_code(anonymous_client, code)) == (401, "code_expired")


def test_concurrent_uses_of_code_create_one_session(app, anonymous_client):
    code = receive_code(anonymous_client)

    responses = run_concurrently([partial(verify_code, app.test_client(), code) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_new_code_replaces_previous_code(anonymous_client, monkeypatch):
    random_numbers = iter([123456, 654321])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    previous_code = receive_code(anonymous_client)
    receive_code(anonymous_client)

    assert get_error(verify_code(anonymous_client, previous_code)) == (401, "code_incorrect")


@pytest.mark.parametrize(
    ("failure_count", "expected_result"), [(4, (200, None)), (5, (401, "code_expired"))]
)
def test_code_allows_five_attempts(anonymous_client, failure_count, expected_result):
    code = receive_code(anonymous_client)
    submit_wrong_codes(anonymous_client, code, failure_count)

    assert get_error(verify_code(anonymous_client, code)) == expected_result


def test_concurrent_guesses_get_five_attempts(app, anonymous_client):
    wrong_code = build_wrong_code(receive_code(anonymous_client))

    responses = run_concurrently(
        [partial(verify_code, app.test_client(), wrong_code) for _ in range(7)]
    )

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_expired": 2}


def test_new_code_resets_attempt_count(anonymous_client):
    submit_wrong_codes(anonymous_client, receive_code(anonymous_client), attempt_count=5)

    assert verify_code(anonymous_client, receive_code(anonymous_client)).status_code == 200
