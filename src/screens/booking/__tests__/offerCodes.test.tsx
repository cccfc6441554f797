import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/builders/bookings';
import {
  createBookingServer,
  getConfirmButton,
  listBookingRequests,
  renderBookTrial,
} from './renderBookTrial';

const OFFER_TERMS = '15% off what you keep, up to ₹500';

async function renderWithCode(code: string) {
  const { server, user } = await renderBookTrial();
  server.setResponse('GET /bag/offers/:code', buildOffer());
  await user.paste(screen.getByPlaceholderText('Enter a code'), code);
  return { server, user };
}

it('shows the terms of an applied code', async () => {
  const { user } = await renderWithCode('PARTY15');

  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText(OFFER_TERMS)).toBeOnTheScreen();
});

it('applies a listed offer in one press', async () => {
  const server = createBookingServer();
  server.setResponse('GET /offers', { items: [buildOffer()] });
  server.setResponse('GET /bag/offers/PARTY15', buildOffer());
  const { user } = await renderBookTrial(server);

  await user.press(screen.getByRole('button', { name: 'PARTY15 · 15% off' }));

  expect(await screen.findByText(OFFER_TERMS)).toBeOnTheScreen();
});

it.each([
  ['offer_unknown', /We don't know that offer code/],
  ['offer_expired', /That offer has ended/],
  ['offer_requires_party_look', /Add a partywear or birthday piece/],
] as const)('explains the refusal %s', async (code, expectedText) => {
  const { server, user } = await renderWithCode('PARTY15');
  server.setError('GET /bag/offers/:code', 422, code);

  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('checks the same code again after a server error', async () => {
  const { server, user } = await renderWithCode('PARTY15');
  server.setError('GET /bag/offers/:code', 500, 'internal_error');
  await user.press(screen.getByRole('button', { name: 'Apply' }));
  await screen.findByText(/Something went wrong/);

  server.setResponse('GET /bag/offers/:code', buildOffer());
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText(OFFER_TERMS)).toBeOnTheScreen();
});

it('hides the terms when the applied code is edited', async () => {
  const { user } = await renderWithCode('PARTY15');
  await user.press(screen.getByRole('button', { name: 'Apply' }));
  await screen.findByText(OFFER_TERMS);

  await user.type(screen.getByDisplayValue('PARTY15'), '0');

  expect(screen.queryByText(OFFER_TERMS)).not.toBeOnTheScreen();
});

it('books without a removed code', async () => {
  const { server, user } = await renderWithCode('PARTY15');
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  await user.press(
    await screen.findByRole('button', { name: 'Remove offer code' }),
  );
  await user.press(getConfirmButton());

  expect(listBookingRequests(server)).toMatchObject([{ offer_code: null }]);
});

it('explains why a code that was typed but not applied stops the booking', async () => {
  const { server, user } = await renderWithCode('DIWALI');
  server.setError('POST /bookings', 422, 'offer_expired');

  await user.press(getConfirmButton());

  expect(await screen.findByText('That offer has ended')).toBeOnTheScreen();
  expect(listBookingRequests(server)).toMatchObject([{ offer_code: 'DIWALI' }]);
});
