import pytest
from sqlalchemy.exc import InternalError

from potli.core.database import use_read_only_connection
from tests.factories import insert_parent


def test_read_only_connection_refuses_a_write():
    use_read_only_connection()

    with pytest.raises(InternalError, match="read-only transaction"):
        insert_parent()
