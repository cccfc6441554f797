import { expect, restartApp, runFlaskCommand, test } from './support';
import { openFromNewestBooking } from './support/bookingSteps';
import { openFromYouTab } from './support/youTab';

const QUESTION = 'Could the rider call instead of ringing the bell?';

async function replyToNewestMessage(replyText: string) {
  const output = await runFlaskCommand('support', 'list');
  const messageNumber = output.match(/(?<=^Message +)\d+/gm)?.at(-1);
  if (!messageNumber) {
    throw new Error(`'support list' printed no message number: ${output}`);
  }
  await runFlaskCommand('support', 'reply', messageNumber, replyText);
}

test("the shop's reply appears under the parent's message", async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  const message = page.getByTestId('help-message');
  await openFromYouTab(page, 'help');
  await page.getByLabel('Your message').fill(QUESTION);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(message).toContainText(QUESTION);

  await replyToNewestMessage('Of course. Ravi will call from the gate.');
  await restartApp(page);
  await openFromYouTab(page, 'help');

  await expect(message).toContainText('Answered');
  await expect(message).toContainText(
    'Of course. Ravi will call from the gate.',
  );
});

test('a message from Booking Detail carries the booking', async ({
  openApp,
  parent,
}) => {
  const { booking_number: bookingNumber } = await parent.bookSampleTrial();
  const page = await openApp(parent);
  await openFromNewestBooking(page, 'Get help with this trial');
  await expect(
    page.getByText(`About trial No. ${bookingNumber}`),
  ).toBeVisible();

  await page.getByLabel('Your message').fill(QUESTION);
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByTestId('help-message')).toContainText(
    `Trial No. ${bookingNumber}`,
  );
});
