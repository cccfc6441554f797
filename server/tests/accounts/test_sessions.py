from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest

from potli.accounts.models import Role
from potli.accounts.sessions import create_session_token
from potli.core.clock import get_now
from tests.clients import create_client
from tests.responses import get_error

UNAUTHENTICATED = (401, "unauthenticated")


def get_profile(client, authorization):
    return client.get("/me", headers={"Authorization": authorization})


def test_sign_out_revokes_token(parent_client):
    parent_client.post("/auth/signout")

    assert get_error(parent_client.get("/me")) == UNAUTHENTICATED


def test_sign_out_keeps_other_sessions(parent, parent_client):
    create_client(parent).post("/auth/signout")

    assert parent_client.get("/me").status_code == 200


def test_token_is_valid_on_day_90(parent_client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=89, hours=23))

    assert parent_client.get("/me").status_code == 200


def test_token_expires_after_90_days(parent_client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=90, seconds=1))

    assert get_error(parent_client.get("/me")) == UNAUTHENTICATED


@pytest.mark.parametrize(
    "authorization",
    [
        "",
        ", ,",
        "Bearer",
        "Bearer null",
        "Bearer a.b.c",
        "Bearer a=b",
        "Bearer é.é.é",
        "Bearer e30.e30.",
        "Bearer W10.W10.W10",
        "Basic dXNlcjpwYXNz",
    ],
)
def test_malformed_authorization_is_refused(anonymous_client, authorization):
    assert get_error(get_profile(anonymous_client, authorization)) == UNAUTHENTICATED


def test_token_with_wrong_signature_is_refused(anonymous_client, parent, rider):
    header, payload, _ = create_session_token(rider).split(".")
    signature = create_session_token(parent).split(".")[2]

    response = get_profile(anonymous_client, f"Bearer {header}.{payload}.{signature}")

    assert get_error(response) == UNAUTHENTICATED


def test_unsigned_token_is_refused(anonymous_client, parent):
    header = urlsafe_b64encode(b'{"alg": "none"}').decode()
    payload = create_session_token(parent).split(".")[1]

    response = get_profile(anonymous_client, f"Bearer {header}.{payload}.")

    assert get_error(response) == UNAUTHENTICATED


def test_role_change_applies_to_existing_token(parent, parent_client):
    parent.role = Role.RIDER

    assert get_error(parent_client.get("/children")) == (403, "wrong_role")


def test_deactivation_applies_to_existing_token(rider, rider_client):
    rider.active = False

    assert get_error(rider_client.get("/rider/bookings")) == UNAUTHENTICATED
