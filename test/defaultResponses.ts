import type { Role } from '../src/store/api';
import { buildProfile, buildShop } from './builders/accounts';
import { buildAddress } from './builders/addresses';
import { buildBag } from './builders/bag';
import { buildSlot } from './builders/bookings';
import { buildOccasion } from './builders/catalog';
import { buildChild, buildSizes } from './builders/children';
import { buildPage } from './builders/createBuilder';
import { buildRewards } from './builders/rewards';
import type { FakeServer } from './FakeServer';

/** An account with one child and one address, and with every other list of its own empty. */
export function setDefaultResponses(server: FakeServer, role: Role = 'parent') {
  server.setDefaultResponse('GET /health');
  server.setDefaultResponse('POST /auth/signout');
  server.setDefaultResponse('GET /me', buildProfile({ role }));
  server.setDefaultResponse('GET /shop', buildShop());
  server.setDefaultResponse('GET /sizes', buildSizes());
  server.setDefaultResponse('GET /children', { items: [buildChild()] });
  server.setDefaultResponse('GET /children/:id/size-suggestion', {
    items: [],
  });
  server.setDefaultResponse('GET /addresses', { items: [buildAddress()] });
  server.setDefaultResponse('GET /serviceability', { is_serviceable: true });
  server.setDefaultResponse('GET /occasions', {
    items: [
      buildOccasion(),
      buildOccasion({ id: 'footwear', title: 'Shoes and footwear' }),
    ],
  });
  server.setDefaultResponse('GET /offers', { items: [] });
  server.setDefaultResponse('GET /looks', buildPage([]));
  server.setDefaultResponse('GET /bag', buildBag());
  server.setDefaultResponse('GET /bookings', buildPage([]));
  server.setDefaultResponse('GET /bookings/:id/fit-feedback', { items: [] });
  server.setDefaultResponse('GET /bookings/:id/payment-attempts', {
    items: [],
  });
  server.setDefaultResponse('GET /rewards', buildRewards());
  server.setDefaultResponse('GET /gifts', { items: [] });
  server.setDefaultResponse('GET /gift-redemptions', buildPage([]));
  server.setDefaultResponse('GET /referrals', buildPage([]));
  server.setDefaultResponse('GET /help/messages', buildPage([]));
  server.setDefaultResponse('GET /rider/bookings', {
    today: buildSlot().date,
    items: [],
  });
}
