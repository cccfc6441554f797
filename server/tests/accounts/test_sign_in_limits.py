from datetime import timedelta
from functools import partial

import pytest

from potli.core.clock import get_now
from potli.core.config import Settings
from tests.accounts.sign_in import receive_code, request_code, submit_wrong_codes, verify_code
from tests.concurrency import run_concurrently
from tests.factories import generate_phone
from tests.responses import get_error

RATE_LIMIT_SETTINGS = [
    "code_resend_seconds",
    "codes_per_phone_per_hour",
    "codes_per_ip_per_hour",
    "failed_codes_per_phone_per_day",
]


@pytest.fixture(autouse=True)
def production_limits(settings):
    for name in RATE_LIMIT_SETTINGS:
        setattr(settings, name, Settings.model_fields[name].default)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)


def request_code_each_minute(client, time_machine, request_count):
    for _ in range(request_count):
        receive_code(client)
        time_machine.shift(timedelta(minutes=1))


def fail_attempts(client, time_machine, attempt_counts):
    """Request one code a minute, fail each `attempt_counts[i]` times, and return the last code."""
    for attempt_count in attempt_counts:
        code = receive_code(client)
        submit_wrong_codes(client, code, attempt_count)
        time_machine.shift(timedelta(minutes=1))
    return code


def get_retry_after(response):
    assert get_error(response) == (429, "rate_limited")
    return timedelta(seconds=int(response.headers["Retry-After"]))


def test_response_states_resend_interval(anonymous_client):
    assert request_code(anonymous_client).json["resend_after_seconds"] == 30


def test_resend_within_30_seconds_is_refused(anonymous_client, time_machine):
    request_code(anonymous_client)
    time_machine.shift(29)

    assert get_retry_after(request_code(anonymous_client)) == timedelta(seconds=1)


def test_resend_after_30_seconds_is_accepted(anonymous_client, time_machine):
    request_code(anonymous_client)
    time_machine.shift(30)

    assert request_code(anonymous_client).status_code == 200


def test_limit_counts_every_format_of_phone(anonymous_client):
    request_code(anonymous_client, "9876543210")

    assert request_code(anonymous_client, "+91 98765-43210").status_code == 429


def test_refused_resend_keeps_previous_code_valid(anonymous_client):
    code = receive_code(anonymous_client)
    request_code(anonymous_client)

    assert verify_code(anonymous_client, code).status_code == 200


def test_refused_resends_do_not_count_toward_hourly_limit(anonymous_client, time_machine):
    for _ in range(6):
        request_code(anonymous_client)
    time_machine.shift(30)

    assert request_code(anonymous_client).status_code == 200


def test_concurrent_requests_send_one_code(app):
    responses = run_concurrently([partial(request_code, app.test_client()) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


def test_sixth_code_in_hour_is_refused(anonymous_client, time_machine):
    request_code_each_minute(anonymous_client, time_machine, request_count=5)

    assert get_retry_after(request_code(anonymous_client)) == timedelta(minutes=55)


def test_sixth_code_is_sent_one_hour_after_first(anonymous_client, time_machine):
    request_code_each_minute(anonymous_client, time_machine, request_count=5)
    time_machine.shift(timedelta(minutes=55))

    assert request_code(anonymous_client).status_code == 200


def test_retry_after_covers_every_exceeded_limit(anonymous_client, time_machine):
    request_code_each_minute(anonymous_client, time_machine, request_count=4)
    time_machine.shift(timedelta(minutes=55, seconds=50))
    receive_code(anonymous_client)

    # The hourly limit ends in 10 s, and the resend interval in 30 s.
    assert get_retry_after(request_code(anonymous_client)) == timedelta(seconds=30)


def test_ip_address_gets_60_codes_in_hour(anonymous_client):
    statuses = [request_code(anonymous_client, generate_phone()).status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]


def test_ip_addresses_are_counted_separately(anonymous_client, settings):
    settings.codes_per_ip_per_hour = 1
    request_code(anonymous_client, generate_phone())

    response = request_code(anonymous_client, environ_overrides={"REMOTE_ADDR": "203.0.113.7"})

    assert response.status_code == 200


def test_forwarded_header_is_ignored_without_trusted_proxy(anonymous_client, settings):
    settings.codes_per_ip_per_hour = 1
    request_code(anonymous_client, generate_phone())

    response = request_code(anonymous_client, headers={"X-Forwarded-For": "203.0.113.7"})

    assert response.status_code == 429


def test_correct_code_is_accepted_after_19_failures(anonymous_client, time_machine):
    code = fail_attempts(anonymous_client, time_machine, [5, 5, 5, 4])

    assert verify_code(anonymous_client, code).status_code == 200


def test_correct_code_is_refused_after_20_failures(anonymous_client, time_machine):
    code = fail_attempts(anonymous_client, time_machine, [4, 4, 4, 4, 4])

    assert get_retry_after(verify_code(anonymous_client, code)) == timedelta(hours=23, minutes=55)


def test_no_code_is_sent_after_20_failures(anonymous_client, time_machine):
    fail_attempts(anonymous_client, time_machine, [5, 5, 5, 5])

    assert get_retry_after(request_code(anonymous_client)) == timedelta(hours=23, minutes=56)


def test_failures_stop_counting_after_one_day(anonymous_client, time_machine):
    fail_attempts(anonymous_client, time_machine, [5, 5, 5, 5])
    time_machine.shift(timedelta(days=1))

    assert verify_code(anonymous_client, receive_code(anonymous_client)).status_code == 200
