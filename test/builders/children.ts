import type {
  ChildResponse,
  SizeSuggestion,
  SizesResponse,
} from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildChild = createBuilder<ChildResponse>({
  id: 'child-1',
  name: 'Anaya',
  dob: '2023-08-14',
  age_months: 40,
  gender: 'girl',
  size_code: '3-4Y',
  shoe_size: 'EU26',
});

export const buildSizes = createBuilder<SizesResponse>({
  clothing: [
    { code: '2-3Y', min_age_months: 24, max_height_cm: 98 },
    { code: '3-4Y', min_age_months: 36, max_height_cm: 104 },
    { code: '4-5Y', min_age_months: 48, max_height_cm: 110 },
  ],
  shoes: [
    { code: 'EU25', foot_length_cm: 15.7 },
    { code: 'EU26', foot_length_cm: 16.3 },
    { code: 'EU27', foot_length_cm: 17 },
  ],
});

export const buildSizeSuggestion = createBuilder<SizeSuggestion>({
  current_size: '3-4Y',
  suggested_size: '4-5Y',
  is_shoe_size: false,
  reason: 'too_small',
  mark_count: 2,
});
