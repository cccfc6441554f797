import { expect, test } from './support';
import { openNewestBooking, selectTomorrowSlot } from './support/bookingSteps';

test('cancelling a trial puts its pieces back in the bag', async ({
  openApp,
  parent,
}) => {
  await parent.bookSampleTrial();
  const page = await openApp(parent);
  await openNewestBooking(page);

  await page.getByRole('button', { name: 'Cancel trial' }).click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByText('Trial cancelled')).toBeVisible();
  await page.getByRole('button', { name: 'View Trial Bag' }).click();
  await expect(
    page.getByRole('tab', { name: 'Bag, 5 pieces', selected: true }),
  ).toBeVisible();
});

test('rescheduling moves the trial to the selected slot', async ({
  openApp,
  parent,
}) => {
  const { id } = await parent.bookSampleTrial();
  const page = await openApp(parent);
  await openNewestBooking(page);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await selectTomorrowSlot(page, '6–8 pm');
  await page.getByRole('button', { name: 'Move to' }).click();

  await expect(page.getByText(/Moved to .*6–8 pm/)).toBeVisible();
  expect((await parent.getBooking(id)).slot.start).toBe('18:00:00');
});

test("the rider's marks arrive over the event stream", async ({
  openApp,
  parent,
  rider,
}) => {
  const { id } = await rider.prepareTrial(parent, 'arrived');
  const page = await openApp(parent);
  await page.clock.install();
  await page.reload();
  await openNewestBooking(page);
  await expect(page.getByText('Trying on')).toHaveCount(5);
  // With the clock paused, polling cannot deliver the marks.
  await page.clock.pauseAt(Date.now() + 10_000);

  await rider.markItems(id);

  await expect(page.getByTestId('booking-total')).toContainText(
    /Keeping 2 of 5.*₹2,099/,
  );
});

test("the rider's marks arrive by polling when the stream is unavailable", async ({
  openApp,
  parent,
  rider,
}) => {
  const { id } = await rider.prepareTrial(parent, 'arrived');
  const page = await openApp(parent);
  await page.route('**/events', route => route.fulfill({ status: 503 }));
  await openNewestBooking(page);
  await expect(page.getByText('Trying on')).toHaveCount(5);

  await rider.markItems(id);

  await expect(page.getByText('Keeping 2 of 5')).toBeVisible();
});

test('Home shows that the rider has left', async ({
  openApp,
  parent,
  rider,
}) => {
  const { id } = await parent.bookSampleTrial();
  const page = await openApp(parent);
  const card = page.getByTestId('open-trial-card');
  await expect(card).toContainText('Ravi brings 5 pieces');

  await rider.advanceBooking(parent, id, 'dispatched');

  await expect(card).toContainText('Ravi is on the way');
});
