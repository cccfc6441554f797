from datetime import timedelta

import pytest

from potli.accounts.models import AuthSession, SignInCode
from potli.accounts.tasks import delete_expired_credentials
from potli.core.clock import get_now
from potli.core.database import db
from potli.core.rate_limits import RateLimitEvent
from tests.accounts.sign_in import request_code

pytestmark = pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=5)),
        (RateLimitEvent, timedelta(days=1)),
        (AuthSession, timedelta(days=90)),
    ],
)


def test_expired_rows_are_deleted(parent_client, time_machine, model, lifetime):
    request_code(parent_client)
    time_machine.move_to(get_now() + lifetime + timedelta(minutes=1))

    delete_expired_credentials.run()

    assert db.session.query(model).count() == 0


def test_unexpired_rows_remain(parent_client, time_machine, model, lifetime):
    request_code(parent_client)
    time_machine.move_to(get_now() + lifetime - timedelta(minutes=1))

    delete_expired_credentials.run()

    assert db.session.query(model).count() > 0
