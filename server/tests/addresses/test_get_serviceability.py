import pytest

from potli.addresses.models import ServiceArea
from potli.core.database import db
from tests.responses import get_field_errors


@pytest.mark.parametrize(
    ("pincode", "is_serviceable"),
    [
        pytest.param("560038", True, id="active"),
        pytest.param("560 038", True, id="active, with space"),
        pytest.param("560001", False, id="inactive"),
        pytest.param("400053", False, id="unknown"),
    ],
)
def test_only_active_service_area_is_serviceable(parent_client, pincode, is_serviceable):
    db.session.add(ServiceArea(pincode="560038", city="Bengaluru"))
    db.session.add(ServiceArea(pincode="560001", city="Bengaluru", active=False))

    response = parent_client.get("/serviceability", query_string={"pincode": pincode})

    assert response.json == {"is_serviceable": is_serviceable}


@pytest.mark.parametrize("pincode", ["", "56003", "5600381", "060038", "56003A", "५६००३८"])
def test_malformed_pincode_is_refused(parent_client, pincode):
    response = parent_client.get("/serviceability", query_string={"pincode": pincode})

    assert get_field_errors(response).keys() == {"pincode"}
