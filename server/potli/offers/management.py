"""Changes to offers. A booking keeps the terms that it was made with."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select

from potli.core.clock import get_today
from potli.core.database import db
from potli.core.errors import NotFoundError
from potli.offers.models import Offer, OfferKind


def list_offers() -> Sequence[Offer]:
    return db.session.scalars(select(Offer).order_by(Offer.valid_to.desc(), Offer.code)).all()


def set_offer(
    code: str, *, kind: OfferKind, percent: int, max_off_paise: int, valid_to: date
) -> None:
    db.session.merge(
        Offer(code=code, kind=kind, percent=percent, max_off_paise=max_off_paise, valid_to=valid_to)
    )


def end_offer(code: str) -> None:
    offer = db.session.get(Offer, code)
    if offer is None:
        raise NotFoundError("Offer", code)
    # `valid_to` is inclusive.
    offer.valid_to = min(offer.valid_to, get_today() - timedelta(days=1))
