import pytest

from potli.support.models import HelpMessage
from tests.factories import commit_row


@pytest.fixture
def insert_message(parent):
    defaults = {"profile_id": parent.id, "body": "Where is my rider?"}
    return lambda **overrides: commit_row(HelpMessage, defaults, overrides)
