import type { ProfileResponse, ShopResponse } from '../../src/store/api';
import { createBuilder } from './createBuilder';

export const buildProfile = createBuilder<ProfileResponse>({
  id: 'profile-1',
  name: 'Priya Nair',
  phone: '+919876543210',
  role: 'parent',
  is_onboarded: true,
  referral_code: 'PR7YA2KM',
  coins: 0,
  gems: 0,
});

export const buildShop = createBuilder<ShopResponse>({
  city_name: 'Bengaluru',
  support_email: 'help@potli.test',
  referral_coins: 100,
  referral_gems: 10,
});
