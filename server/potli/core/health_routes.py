from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from potli.core.database import db
from potli.core.routing import api_route
from potli.core.schemas import ResponseModel

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@blueprint.get("/health")
@api_route
def get_health() -> HealthResponse:
    """Answer 200 if the database is reachable, and 503 if not. The API works without Redis."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
