import type {
  GiftResponse,
  RedemptionResponse,
  ReferralResponse,
  RewardEntryResponse,
  RewardsResponse,
} from '../../src/store/api';
import { buildAddressSnapshot } from './addresses';
import { createBuilder } from './createBuilder';

export const buildRewardEntry = createBuilder<RewardEntryResponse>({
  id: 'entry-1',
  currency: 'coin',
  delta: 100,
  reason: 'referral',
  created_at: '2027-01-04T06:30:00Z',
  is_own_first_order: false,
  subject: 'Meera',
});

export const buildRewards = createBuilder<RewardsResponse>({
  coins: 0,
  gems: 0,
  items: [],
  next_cursor: null,
});

export const buildGift = createBuilder<GiftResponse>({
  id: 'gift-1',
  title: 'Wooden Spinning Top',
  image: '/media/gift-1.webp',
  gem_cost: 20,
  is_sold_out: false,
});

export const buildRedemption = createBuilder<RedemptionResponse>({
  id: 'redemption-1',
  gift: buildGift(),
  gem_cost: 20,
  address: buildAddressSnapshot(),
  status: 'pending',
  created_at: '2027-01-05T06:30:00Z',
});

export const buildReferral = createBuilder<ReferralResponse>({
  id: 'referral-1',
  first_name: 'Meera',
  status: 'joined',
});
