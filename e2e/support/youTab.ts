import type { Page } from '@playwright/test';

import { openNewestBooking } from './bookingSteps';
import type { ParentClient } from './ParentClient';
import type { RiderClient } from './RiderClient';

type MenuRow =
  | 'children'
  | 'delete-account'
  | 'edit-name'
  | 'help'
  | 'referrals'
  | 'rewards'
  | 'sign-out';

export async function openFromYouTab(page: Page, row: MenuRow) {
  await page.getByTestId('tab-you').click();
  await page.getByTestId(`you-${row}`).click();
}

export async function openFromNewestBooking(page: Page, buttonName: string) {
  await openNewestBooking(page);
  await page.getByRole('button', { name: buttonName }).click();
}

/** Books the sample trial, pays for the kept pieces and closes it. */
export async function completeTrial(
  parent: ParentClient,
  rider: RiderClient,
  keptSizeCode = '3-4Y',
) {
  return rider.prepareTrial(
    parent,
    'closed',
    item => item.size_code === keptSizeCode,
  );
}
