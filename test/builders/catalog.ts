import type {
  LookCardResponse,
  LookPieceResponse,
  LookResponse,
  OccasionResponse,
} from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildOccasion = createBuilder<OccasionResponse>({
  id: 'partywear',
  title: 'Partywear',
});

export const buildLookCard = createBuilder<LookCardResponse>({
  id: 'look-1',
  title: 'Stardust Twirl',
  image: '/media/look-1.webp',
  price_paise: 89_900,
  piece_count: 1,
});

export const buildLookPiece = createBuilder<LookPieceResponse>({
  id: 'piece-1',
  name: 'Pearl Button Top',
  fabric: 'Soft satin, cotton lined',
  image: '/media/piece-1.webp',
  price_paise: 89_900,
  size_code: '3-4Y',
  availability: 'in_stock',
  adjacent_sizes: [],
});

export const buildLook = createBuilder<LookResponse>({
  ...buildLookCard(),
  images: ['/media/look-1.webp', '/media/piece-1.webp'],
  pieces: [buildLookPiece()],
});
