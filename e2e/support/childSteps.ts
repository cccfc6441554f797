/** The parent's steps through Children and the child form. */
import type { Page } from '@playwright/test';

import { calculateDob } from './ParentClient';
import { openFromYouTab } from './youTab';

export async function openChildren(page: Page) {
  await openFromYouTab(page, 'children');
}

/** Types the date of birth as eight digits, as on a number pad. */
export async function fillChildForm(
  page: Page,
  child: { name: string; ageMonths: number; gender: 'Boy' | 'Girl' },
) {
  const digits = calculateDob(child.ageMonths).split('-').reverse().join('');
  await page.getByTestId('child-name').fill(child.name);
  await page.getByLabel('Date of birth').pressSequentially(digits);
  await page.getByRole('radio', { name: child.gender }).click();
  await page.getByTestId('child-age').waitFor();
}

/** Picks a size in the open sheet. */
export async function confirmSize(page: Page, sizeCode: string) {
  await page.getByTestId(`size-option-${sizeCode}`).click();
  await page.getByTestId('size-confirm').click();
  await page.getByTestId('size-confirm').waitFor({ state: 'detached' });
}
