import type { BagItemResponse, BagResponse } from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildBagItem = createBuilder<BagItemResponse>({
  child_id: 'child-1',
  piece_id: 'piece-1',
  name: 'Pearl Button Top',
  size_code: '3-4Y',
  price_paise: 89_900,
  image: '/media/piece-1.webp',
  look_id: 'look-1',
  look_title: 'Stardust Twirl',
  look_image: '/media/look-1.webp',
  is_sold_out: false,
});

export const buildBag = createBuilder<BagResponse>({
  version: 1,
  max_items: 15,
  items: [],
  rejected_items: [],
});
