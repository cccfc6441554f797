import { buildPage } from '../../test/builders/createBuilder';
import { buildHelpMessage } from '../../test/builders/help';
import { captureScreen, test } from '../support';
import { failRequests } from '../support/responses';
import { openFromNewestBooking } from '../support/bookingSteps';
import { openFromYouTab } from '../support/youTab';

const QUESTION =
  'Could the rider call instead of ringing the bell? Anaya naps until 4.';

test('Help with an answered message', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  const message = buildHelpMessage({
    body: 'Can both children share one trial?',
    status: 'answered',
    reply_text:
      'Yes, Priya. One bag holds up to 15 pieces for all your children.',
  });
  await page.route('**/api/help/messages', route =>
    route.fulfill({ json: buildPage([message]) }),
  );
  await openFromYouTab(page, 'help');
  await page.getByLabel('Your message').fill(QUESTION);
  await page.getByText('Is the home trial really free?').click();
  await captureScreen(page, 'help');

  await page.getByText('More questions').click();
  await page.getByText('How do coins and gems work?').click();
  await captureScreen(page, 'help-all-questions');

  await page.getByTestId('help-email').scrollIntoViewIfNeeded();
  await captureScreen(page, 'help-contact');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen(page, 'help-unsent-message');
});

test('Help for a booking', async ({ openApp, parent }) => {
  await parent.bookSampleTrial();
  const page = await openApp(parent);
  await openFromNewestBooking(page, 'Get help with this trial');
  await page.getByLabel('Your message').waitFor();
  await captureScreen(page, 'help-booking');

  await page.getByLabel('Your message').fill(QUESTION);
  await page.getByTestId('help-send').click();
  await page.getByTestId('help-message').waitFor();
  await captureScreen(page, 'help-message-sent');
});

test('Help when the messages cannot be loaded or sent', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await failRequests(page, '**/api/help/messages');
  await openFromYouTab(page, 'help');
  await page.getByLabel('Your message').fill(QUESTION);
  await page.getByTestId('help-send').click();
  await page.getByTestId('error-banner').waitFor();
  await page.getByTestId('help-email').scrollIntoViewIfNeeded();
  await captureScreen(page, 'help-error');
});
