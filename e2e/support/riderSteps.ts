/** The rider's steps through Today and Trial Run. */
import type { Page } from '@playwright/test';

import type { BookingItemResponse } from '../../src/store/api/generated';
import { isKeptByDefault } from './RiderClient';

type MarkLabel = 'Kept' | 'Returned';

/** Opens the trial in progress. */
export async function openCurrentTrial(page: Page) {
  await page.getByRole('button', { name: 'Open trial' }).click();
}

export async function openListedTrial(page: Page, rowText: string) {
  await page
    .getByTestId('rider-trial-row')
    .filter({ hasText: rowText })
    .click();
}

export function getMarkOption(
  page: Page,
  item: BookingItemResponse,
  label: MarkLabel,
) {
  return page
    .getByTestId(`rider-mark-${item.id}`)
    .getByRole('radio', { name: label });
}

export function getSampleMark(item: BookingItemResponse): MarkLabel {
  return isKeptByDefault(item) ? 'Kept' : 'Returned';
}

export async function markPieces(
  page: Page,
  items: BookingItemResponse[],
  getMark = getSampleMark,
) {
  for (const item of items) {
    await getMarkOption(page, item, getMark(item)).click();
  }
}
