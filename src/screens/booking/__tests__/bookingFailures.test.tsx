import { screen } from '@testing-library/react-native';

import { buildBag } from '../../../../test/builders/bag';
import { buildBooking } from '../../../../test/builders/bookings';
import { buildPage } from '../../../../test/builders/createBuilder';
import { setSlotResponses } from '../../../../test/slotResponses';
import { advanceTime } from '../../../../test/timers';
import { SLOW_REQUEST_MS, type BagItemResponse } from '../../../store/api';
import {
  createBookingServer,
  getConfirmButton,
  listBookingRequests,
  renderBookTrial,
  SKIRT,
  TOP,
} from './renderBookTrial';

const BAG_WITH_SOLD_OUT_SKIRT = buildBag({
  items: [TOP, { ...SKIRT, is_sold_out: true }],
});

describe('a refusal', () => {
  it('for a filled slot requires another slot', async () => {
    const { server, user } = await renderBookTrial();
    server.setError('POST /bookings', 409, 'slot_full');
    setSlotResponses(server, { fullSlotId: '2027-01-12T16' });

    await user.press(getConfirmButton());

    await screen.findByText('Full');
    expect(
      screen.getByText('Slot just filled, pick another'),
    ).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('for a withdrawn slot is cleared by selecting another', async () => {
    const { server, user } = await renderBookTrial();
    server.setError('POST /bookings', 409, 'slot_unavailable');
    await user.press(getConfirmButton());
    const message = await screen.findByText('That slot is no longer available');

    await user.press(screen.getByRole('radio', { name: '6–8 pm' }));

    expect(message).not.toBeOnTheScreen();
  });

  it('for a sold-out piece names the piece', async () => {
    const { server, user } = await renderBookTrial();
    server.setError('POST /bookings', 409, 'pieces_sold_out');
    server.setResponse('GET /bag', BAG_WITH_SOLD_OUT_SKIRT);

    await user.press(getConfirmButton());

    expect(
      await screen.findByText('Tulle Skirt just sold out'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Size 3-4Y/)).toBeOnTheScreen();
  });

  it('for a stale bag offers a review of the new pieces', async () => {
    const { server, user } = await renderBookTrial();
    server.setError('POST /bookings', 409, 'bag_version_stale');
    server.setResponse('GET /bag', buildBag({ version: 2, items: [SKIRT] }));

    await user.press(getConfirmButton());
    await user.press(await screen.findByRole('button', { name: 'Review' }));

    expect(screen.getByTestId('booking-bag-sheet')).toHaveTextContent(
      /1 piece.*Tulle Skirt/,
    );
  });

  it('for an open booking links to that booking', async () => {
    const { server, user } = await renderBookTrial();
    server.setError('POST /bookings', 409, 'open_booking_exists');
    server.setResponse('GET /bookings', buildPage([buildBooking()]));

    await user.press(getConfirmButton());
    await user.press(await screen.findByRole('button', { name: 'View' }));

    expect(await screen.findByText('No. 10482')).toBeOnTheScreen();
  });
});

describe('a queued bag edit', () => {
  const BAG_DELAY_MS = 5_000;

  async function confirmDuringBagRequest(resultingItems: BagItemResponse[]) {
    const server = createBookingServer();
    server.setResponse('GET /bag', BAG_WITH_SOLD_OUT_SKIRT);
    server.setResponse(
      'PUT /bag',
      buildBag({ version: 2, items: resultingItems }),
    );
    server.setDelay('PUT /bag', BAG_DELAY_MS);
    const { user } = await renderBookTrial(server);
    await user.press(screen.getByRole('button', { name: 'Remove' }));
    await user.press(getConfirmButton());
    await advanceTime(BAG_DELAY_MS);
    return server;
  }

  it('is sent before the booking', async () => {
    const server = await confirmDuringBagRequest([TOP]);

    expect(listBookingRequests(server)).toMatchObject([{ bag_version: 2 }]);
  });

  it('stops the booking if the resulting bag differs from the displayed one', async () => {
    const server = await confirmDuringBagRequest([
      { ...TOP, piece_id: 'piece-3' },
    ]);

    expect(screen.getByText('Your Trial Bag has changed')).toBeOnTheScreen();
    expect(listBookingRequests(server)).toEqual([]);
  });
});

describe('a request that times out', () => {
  it('is retried with the same idempotency key although it emptied the bag', async () => {
    const { server, user } = await renderBookTrial();
    server.setDelay('POST /bookings', SLOW_REQUEST_MS);
    server.setResponse('GET /bag', buildBag({ version: 2 }));
    await user.press(getConfirmButton());
    await advanceTime(SLOW_REQUEST_MS);
    await screen.findByText("We couldn't confirm your booking");

    await user.press(getConfirmButton());

    const keys = server
      .getRequests('POST /bookings')
      .map(request => request.headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('opens the booking if the refetched list has it', async () => {
    const { server, user } = await renderBookTrial();
    server.setDelay('POST /bookings', SLOW_REQUEST_MS);
    server.setResponse('GET /bookings', buildPage([buildBooking()]));

    await user.press(getConfirmButton());
    await advanceTime(SLOW_REQUEST_MS);

    expect(await screen.findByText('Nothing to pay now')).toBeOnTheScreen();
  });
});
