import type { Page } from '@playwright/test';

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
