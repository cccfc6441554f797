import { buildSizeSuggestion } from '../../test/builders/children';
import { captureScreen, restartApp, test } from '../support';
import { completeTrial, openFromNewestBooking } from '../support/bookingSteps';

test('fit feedback and its size suggestion', async ({
  openApp,
  parent,
  rider,
}) => {
  await completeTrial(parent, rider, '4-5Y');
  const page = await openApp(parent);
  await openFromNewestBooking(page, 'How did it fit?');
  await page.getByTestId('fit-item').first().waitFor();
  await captureScreen(page, 'fit-feedback-unanswered');

  const chips = page
    .getByRole('radiogroup', { name: '3-4Y' })
    .getByRole('radio', { name: 'Too small' });
  await chips.first().click();
  await chips.last().click();
  await page
    .getByRole('button', { name: 'Move to 4-5Y' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'fit-feedback');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Too big' }).first().click();
  await captureScreen(page, 'fit-feedback-offline');

  await page.context().setOffline(false);
  await restartApp(page);
  await page.getByTestId('size-suggestion').waitFor();
  await captureScreen(page, 'size-suggestion');
});

test('a smaller shoe size for a child with a long name', async ({
  openApp,
  parent,
}) => {
  await parent.addChild({ name: 'Lakshmipriyadarshini Venkatasubramaniyam' });
  const page = await openApp(parent);
  const suggestion = buildSizeSuggestion({
    current_size: 'EU26',
    suggested_size: 'EU25',
    is_shoe_size: true,
    reason: 'too_large',
    mark_count: 3,
  });
  await page.route('**/api/children/*/size-suggestion', route =>
    route.fulfill({ json: { items: [suggestion] } }),
  );

  await restartApp(page);
  await page.getByTestId('size-suggestion').waitFor();
  await captureScreen(page, 'size-suggestion-smaller-shoes');
});
