"""Stock reservations. A piece id appears once for each unit."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from potli.catalog.models import Piece
from potli.core.database import lock_rows
from potli.core.errors import ConflictError, ErrorCode


class SoldOutError(ConflictError):
    def __init__(self, names_and_sizes: Iterable[tuple[str, str]]) -> None:
        pieces = ", ".join(f"{name} ({size_code})" for name, size_code in names_and_sizes)
        super().__init__(ErrorCode.PIECES_SOLD_OUT, f"Insufficient stock for: {pieces}.")


def reserve_stock(piece_ids: Iterable[UUID]) -> dict[UUID, Piece]:
    """Reserve every unit or none, and return the locked pieces by id."""
    quantities = Counter(piece_ids)
    pieces = lock_rows(Piece, list(quantities))
    sold_out_pieces = [piece for piece in pieces if piece.stock < quantities[piece.id]]
    if sold_out_pieces:
        raise SoldOutError((piece.name, piece.size_code) for piece in sold_out_pieces)
    for piece in pieces:
        piece.stock -= quantities[piece.id]
    return {piece.id: piece for piece in pieces}


def release_stock(piece_ids: Iterable[UUID]) -> None:
    quantities = Counter(piece_ids)
    for piece in lock_rows(Piece, list(quantities)):
        piece.stock += quantities[piece.id]
