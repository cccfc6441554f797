import type {
  BagItemResponse,
  LookPieceResponse,
  LookResponse,
} from '../../store/api';

/** The item that the bag shows until the server confirms it. Undefined if the piece cannot be added. */
export function convertToBagItem(
  look: LookResponse,
  piece: LookPieceResponse,
  childId: string,
): BagItemResponse | undefined {
  if (piece.availability !== 'in_stock' || piece.size_code === null) {
    return undefined;
  }
  return {
    child_id: childId,
    piece_id: piece.id,
    name: piece.name,
    size_code: piece.size_code,
    price_paise: piece.price_paise,
    image: piece.image,
    look_id: look.id,
    look_title: look.title,
    look_image: look.image,
    is_sold_out: false,
  };
}

export function listAdjacentItems(
  piece: LookPieceResponse,
  item: BagItemResponse,
): BagItemResponse[] {
  return piece.adjacent_sizes.map(({ id, size_code, price_paise }) => ({
    ...item,
    piece_id: id,
    size_code,
    price_paise,
  }));
}
