from datetime import date

from potli.core.schemas import ResponseModel
from potli.offers.models import OfferKind


class OfferResponse(ResponseModel):
    code: str
    kind: OfferKind
    percent: int
    max_off_paise: int
    valid_to: date


class OfferListResponse(ResponseModel):
    items: list[OfferResponse]
