import { expect, type Page, restartApp, test } from './support';
import { completeTrial, openFromNewestBooking } from './support/bookingSteps';

async function markCurrentSizeTooSmall(page: Page) {
  await openFromNewestBooking(page, 'How did it fit?');
  const chips = page
    .getByRole('radiogroup', { name: '3-4Y' })
    .getByRole('radio', { name: 'Too small' });
  await chips.first().click();
  await chips.last().click();
}

test.beforeEach(({ parent, rider }) => completeTrial(parent, rider, '4-5Y'));

test("two pieces marked too small lead to a suggestion that changes the child's size", async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await markCurrentSizeTooSmall(page);

  await page.getByRole('button', { name: 'Move to 4-5Y' }).click();

  await expect(page.getByText("Anaya's size is now 4-5Y")).toBeVisible();
  await restartApp(page);
  await expect(page.getByTestId('home-screen')).toContainText('3 years · 4-5Y');
});

test('an unanswered suggestion is offered on Home', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  const heading = page.getByRole('heading', { name: 'Has Anaya grown?' });
  await markCurrentSizeTooSmall(page);
  await expect(heading).toBeVisible();

  await restartApp(page);

  await expect(page.getByTestId('home-screen').locator(heading)).toBeVisible();
});
