import logging
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import IntegrityError

from potli.core.request_log import RedactingFormatter
from potli.payments import payment_requests
from tests.factories import insert_parent


def test_unhandled_exception_is_logged_without_the_path(app, parent_client, monkeypatch, caplog):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(payment_requests, "get_request_by_code", Mock(side_effect=RuntimeError))

    parent_client.get("/payment-requests/by-code/K7M2Q9XD")

    assert "Exception on GET /payment-requests/by-code/<code>" in caplog.text
    assert "K7M2Q9XD" not in caplog.text


def test_constraint_violation_is_logged_without_the_row_values(parent):
    phone = parent.phone
    with pytest.raises(IntegrityError) as error_info:
        insert_parent(phone=phone)
    record = logging.makeLogRecord({"exc_info": (error_info.type, error_info.value, error_info.tb)})

    output = RedactingFormatter().format(record)

    assert "uq_profiles_phone" in output
    assert phone not in output
