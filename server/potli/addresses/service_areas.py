"""The pincodes that the shop serves."""

from collections.abc import Sequence

from sqlalchemy import select

from potli.addresses.models import ServiceArea
from potli.core.config import get_settings
from potli.core.database import db
from potli.core.errors import NotFoundError


def list_service_areas() -> Sequence[ServiceArea]:
    return db.session.scalars(select(ServiceArea).order_by(ServiceArea.pincode)).all()


def add_service_area(pincode: str) -> None:
    """Create or reactivate the service area."""
    db.session.merge(ServiceArea(pincode=pincode, city=get_settings().city_name, active=True))


def deactivate_service_area(pincode: str) -> None:
    service_area = db.session.get(ServiceArea, pincode)
    if service_area is None:
        raise NotFoundError("Service area", pincode)
    service_area.active = False
