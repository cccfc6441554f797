/** The parent's steps through Book Trial and Booking Detail. */
import type { Page } from '@playwright/test';

import { openBagTab } from './browsing';
import type { ParentClient } from './ParentClient';
import type { RiderClient } from './RiderClient';

export const UNSERVED_ADDRESS = {
  label: "Nani's house",
  line1: '18, Temple Road',
  area: 'Gokulam, Mysuru',
  pincode: '570002',
};

export const LONG_ADDRESS = {
  label: "Ajji and Thatha's flat near the big lake",
  line1:
    'Flat 1204, Tower C, Sri Venkateshwara Lakeside Habitat Apartments, 14th Cross, 3rd Main Road',
  area: 'Rajarajeshwari Nagar, BEML Layout 5th Stage',
  landmark: 'Behind the government school, second gate after the water tank',
};

export async function openBookTrial(page: Page) {
  await openBagTab(page);
  await page.getByRole('button', { name: 'Book trial' }).click();
}

/** Tomorrow's slots are bookable at any hour, unlike today's. */
export async function selectTomorrowSlot(page: Page, timeRange = '4–6 pm') {
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: timeRange }).click();
}

export async function confirmBooking(page: Page) {
  await page.getByRole('button', { name: 'Confirm' }).click();
}

export async function fillAddressForm(
  page: Page,
  address: typeof UNSERVED_ADDRESS,
) {
  await page.getByLabel('Pincode').fill(address.pincode);
  await page.getByLabel('Flat, building and street').fill(address.line1);
  await page.getByLabel('Area', { exact: true }).fill(address.area);
  await page.getByLabel('Save as').fill(address.label);
}

export async function openNewestBooking(page: Page) {
  await page.getByTestId('tab-orders').click();
  await page.getByTestId('order-card').first().click();
  await page.getByTestId('booking-status-card').waitFor();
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
