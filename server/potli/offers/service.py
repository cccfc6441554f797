from collections.abc import Sequence

from sqlalchemy import select

from potli.core.clock import get_today
from potli.core.database import db
from potli.core.errors import ErrorCode, UnprocessableError
from potli.core.schemas import remove_invisible_characters
from potli.offers.models import Offer, OfferKind


def normalize_offer_code(code: str) -> str:
    return remove_invisible_characters(code).strip().upper()


def list_active_offers() -> Sequence[Offer]:
    return db.session.scalars(
        select(Offer)
        .where(Offer.valid_to >= get_today())
        .order_by(Offer.percent.desc(), Offer.code)
    ).all()


def get_applicable_offer(code: str, *, has_party_look: bool) -> Offer:
    code = normalize_offer_code(code)
    # A code from a URL can hold NUL, which psycopg2 refuses.
    offer = db.session.get(Offer, code) if code.isprintable() else None
    if offer is None:
        raise UnprocessableError(ErrorCode.OFFER_UNKNOWN, f"Offer {code!r} does not exist.")
    if offer.valid_to < get_today():
        raise UnprocessableError(
            ErrorCode.OFFER_EXPIRED, f"Offer '{code}' ended on {offer.valid_to}."
        )
    if offer.kind is OfferKind.PARTY_BOOKING and not has_party_look:
        raise UnprocessableError(
            ErrorCode.OFFER_REQUIRES_PARTY_LOOK,
            f"Offer '{code}' requires a piece from the partywear or birthday occasion.",
        )
    return offer
