import { screen } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { buildAddress } from '../../../../test/builders/addresses';
import { setOnline } from '../../../../test/setOnline';
import { advanceTime } from '../../../../test/timers';
import { setSlotResponses } from '../../../../test/slotResponses';
import {
  createBookingServer,
  getConfirmButton,
  listBookingRequests,
  renderBookTrial,
} from './renderBookTrial';

const SECOND_ADDRESS = buildAddress({ id: 'address-2', label: "Dadi's flat" });

it('books the selected day and slot with the version of the bag', async () => {
  const { server, user } = await renderBookTrial();

  await user.press(screen.getByRole('radio', { name: 'Thu 14 Jan' }));
  await user.press(await screen.findByRole('radio', { name: '6–8 pm' }));
  await user.press(getConfirmButton());

  expect(await screen.findByText('Nothing to pay now')).toBeOnTheScreen();
  expect(listBookingRequests(server)).toEqual([
    {
      address_id: 'address-1',
      slot_id: '2027-01-14T18',
      bag_version: 1,
      offer_code: null,
    },
  ]);
});

it('disables Confirm until a slot of the displayed day is selected', async () => {
  const { user } = await renderBookTrial();

  await user.press(screen.getByRole('radio', { name: 'Thu 14 Jan' }));
  await screen.findByRole('radio', { name: '4–6 pm' });

  expect(getConfirmButton()).toBeDisabled();
});

it('disables a full slot', async () => {
  const server = createBookingServer();
  setSlotResponses(server, { fullSlotId: '2027-01-12T18' });

  await renderBookTrial(server);

  expect(screen.getByRole('radio', { name: /6–8 pm/ })).toBeDisabled();
});

it('reports that a day has no slots', async () => {
  const server = createBookingServer();
  setSlotResponses(server, { closedDate: '2027-01-10' });
  const { user } = await renderBookTrial(server);

  await user.press(screen.getByRole('radio', { name: 'Today' }));

  expect(
    await screen.findByText('No times left on this day'),
  ).toBeOnTheScreen();
});

it("keeps the days selectable when one day's slots fail to load", async () => {
  const { server, user } = await renderBookTrial();
  server.setError('GET /slots', 500, 'internal_error');

  await user.press(screen.getByRole('radio', { name: 'Thu 14 Jan' }));

  expect(
    await screen.findByText("We couldn't load this day's times"),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tue 12 Jan' })).toBeEnabled();
});

it('keeps the selected slot when an earlier day becomes available', async () => {
  const { server } = await renderBookTrial();

  setSlotResponses(server, { defaultDate: '2027-01-10' });
  await setAppState('background');
  await setAppState('active');
  await advanceTime(100);

  expect(screen.getByText('Tue 12 Jan, 4–6 pm')).toBeOnTheScreen();
});

it('preselects the first serviceable address', async () => {
  const server = createBookingServer();
  server.setResponse('GET /addresses', {
    items: [buildAddress({ is_serviceable: false }), SECOND_ADDRESS],
  });

  await renderBookTrial(server);

  expect(screen.getByText("Dadi's flat")).toBeOnTheScreen();
});

it('asks for an address when the parent has none', async () => {
  const server = createBookingServer();
  server.setResponse('GET /addresses', { items: [] });

  await renderBookTrial(server);

  expect(screen.getByText('Add an address')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it('keeps the address, slot and offer code while offline', async () => {
  const server = createBookingServer();
  server.setResponse('GET /addresses', {
    items: [buildAddress(), SECOND_ADDRESS],
  });
  const { user } = await renderBookTrial(server);
  await user.press(screen.getByRole('button', { name: 'Change address' }));
  await user.press(screen.getByRole('radio', { name: /Dadi's flat/ }));
  await user.paste(await screen.findByPlaceholderText('Enter a code'), 'HOME5');

  await setOnline(server, false);
  await screen.findByText(/Connect to the internet to book/);
  await setOnline(server, true);
  await user.press(getConfirmButton());

  expect(listBookingRequests(server)).toMatchObject([
    { address_id: 'address-2', slot_id: '2027-01-12T16', offer_code: 'HOME5' },
  ]);
});
