"""Selects, for each garment of a look, the piece that fits a child."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from potli.catalog.models import Piece
from potli.children.service import ChildFit
from potli.children.sizes import find_adjacent_size, is_shoe_size


class Availability(StrEnum):
    """In display order."""

    IN_STOCK = auto()
    SHOE_SIZE_REQUIRED = auto()
    SOLD_OUT = auto()


@dataclass(frozen=True)
class GarmentMatch:
    # The piece in `size_code`, or another size if the garment has none, to describe it.
    piece: Piece
    size_code: str | None
    availability: Availability
    adjacent_pieces: list[Piece]


def match_garments(pieces: Iterable[Piece], child: ChildFit) -> list[GarmentMatch]:
    garments: defaultdict[str, list[Piece]] = defaultdict(list)
    for piece in pieces:
        garments[piece.name].append(piece)
    matches = [match_garment(garment_pieces, child) for garment_pieces in garments.values()]
    return sorted(matches, key=lambda match: list(Availability).index(match.availability))


def match_garment(pieces: list[Piece], child: ChildFit) -> GarmentMatch:
    size_code = child.shoe_size if is_shoe_size(pieces[0].size_code) else child.size_code
    if size_code is None:
        return GarmentMatch(pieces[0], None, Availability.SHOE_SIZE_REQUIRED, adjacent_pieces=[])

    matching_piece = next((piece for piece in pieces if piece.size_code == size_code), None)
    if matching_piece is None or matching_piece.stock == 0:
        return GarmentMatch(
            matching_piece or pieces[0], size_code, Availability.SOLD_OUT, adjacent_pieces=[]
        )

    pieces_in_stock = {piece.size_code: piece for piece in pieces if piece.stock > 0}
    adjacent_sizes = (find_adjacent_size(size_code, -1), find_adjacent_size(size_code, 1))
    adjacent_pieces = [pieces_in_stock[size] for size in adjacent_sizes if size in pieces_in_stock]
    return GarmentMatch(matching_piece, size_code, Availability.IN_STOCK, adjacent_pieces)
