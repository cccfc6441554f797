from uuid import UUID

from pydantic import BaseModel, Field

from potli.catalog.matching import Availability, GarmentMatch
from potli.catalog.models import Look, OccasionId
from potli.core.schemas import DetailImage, GridImage, ResponseModel, ShortText


class OccasionResponse(ResponseModel):
    id: OccasionId
    title: str


class OccasionListResponse(ResponseModel):
    items: list[OccasionResponse]


class LookListQuery(BaseModel):
    occasion: OccasionId
    child: UUID
    cursor: ShortText | None = None


class LookCardResponse(ResponseModel):
    id: UUID
    title: str
    image: GridImage
    price_paise: int = Field(description="Covers only the pieces in stock in the child's sizes.")
    piece_count: int


class LookListResponse(ResponseModel):
    items: list[LookCardResponse]
    next_cursor: str | None


class LookQuery(BaseModel):
    child: UUID


class AdjacentSizeResponse(ResponseModel):
    id: UUID
    size_code: str
    price_paise: int


class LookPieceResponse(ResponseModel):
    id: UUID
    name: str
    fabric: str
    image: GridImage
    price_paise: int
    size_code: str | None
    availability: Availability
    adjacent_sizes: list[AdjacentSizeResponse]


class LookResponse(LookCardResponse):
    images: list[DetailImage] = Field(description="The look, then each piece.")
    pieces: list[LookPieceResponse]


def build_look_response(look: Look, matches: list[GarmentMatch]) -> LookResponse:
    available_pieces = [
        match.piece for match in matches if match.availability is Availability.IN_STOCK
    ]
    image_keys = [*look.images, *(match.piece.image for match in matches)]
    return LookResponse(
        id=look.id,
        title=look.title,
        image=look.images[0],
        price_paise=sum(piece.price_paise for piece in available_pieces),
        piece_count=len(available_pieces),
        images=list(dict.fromkeys(image_keys)),
        pieces=[build_piece_response(match) for match in matches],
    )


def build_piece_response(match: GarmentMatch) -> LookPieceResponse:
    return LookPieceResponse(
        id=match.piece.id,
        name=match.piece.name,
        fabric=match.piece.fabric,
        image=match.piece.image,
        price_paise=match.piece.price_paise,
        size_code=match.size_code,
        availability=match.availability,
        adjacent_sizes=match.adjacent_pieces,
    )
