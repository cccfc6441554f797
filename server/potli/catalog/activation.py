"""Shows or hides a look in the app."""

from sqlalchemy import select

from potli.catalog.models import Look
from potli.core.database import db
from potli.core.errors import NotFoundError


def set_look_active(look_code: str, *, active: bool) -> Look:
    look = db.session.scalar(select(Look).filter_by(look_code=look_code.strip().upper()))
    if look is None:
        raise NotFoundError("Look", look_code)
    look.active = active
    return look
