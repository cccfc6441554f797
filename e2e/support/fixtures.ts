import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import { TOKEN_KEY } from '../../dev/constants';
import type {
  BookingListResponse,
  OnboardingRequest,
} from '../../src/store/api/generated';
import type { ApiClient } from './ApiClient';
import { ParentClient } from './ParentClient';
import { RiderClient } from './RiderClient';

interface Fixtures {
  /** Creates an onboarded parent with a random phone number and no other data. */
  createParent(onboarding?: Partial<OnboardingRequest>): Promise<ParentClient>;
  parent: ParentClient;
  rider: RiderClient;
  /** Opens the app in a new browser context, signed in as `account` if given. */
  openApp(account?: ApiClient): Promise<Page>;
}

/** Chromium itself logs this for each failed request. */
const BROWSER_MESSAGE_PREFIX = 'Failed to load resource';

function recordConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', webError =>
    problems.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !message.text().startsWith(BROWSER_MESSAGE_PREFIX)) {
      problems.push(message.text());
    }
  });
}

function storeInitialToken(page: Page, token: string) {
  return page.addInitScript(
    ({ key, value }) => {
      // Only on the first load, so that a restart does not undo a sign-out.
      if (sessionStorage.length === 0) {
        sessionStorage.setItem(key, value);
      }
    },
    { key: TOKEN_KEY, value: token },
  );
}

/** For a test that must intercept the app's first requests. Otherwise use the `openApp` fixture. */
export async function startApp(page: Page, account?: ApiClient) {
  if (account) {
    await storeInitialToken(page, account.token);
  }
  await page.goto('/');
  await page.locator('#root > *').first().waitFor();
}

/** Takes the parent's trial off the rider's list of unfinished trials, which all tests share. */
async function finishOpenBooking(parent: ParentClient, rider: RiderClient) {
  // The request fails if the test signed out or deleted the account.
  const bookings = await parent
    .call<BookingListResponse>('GET /bookings')
    .catch(() => undefined);
  const booking = bookings?.items[0];
  if (booking?.status === 'booked') {
    await parent.call(`POST /bookings/${booking.id}/cancel`);
  } else if (booking?.is_open || booking?.status === 'paid') {
    await rider.call(`POST /bookings/${booking.id}/close`);
  }
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const problems: string[] = [];
    recordConsoleProblems(context, problems);
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      recordConsoleProblems(context, problems);
      const page = await context.newPage();
      await startApp(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  rider: async ({}, provide) => provide(await RiderClient.signIn()),

  createParent: async ({ rider }, provide) => {
    const parents: ParentClient[] = [];
    await provide(async onboarding => {
      const parent = await ParentClient.create(onboarding);
      parents.push(parent);
      return parent;
    });
    for (const parent of parents) {
      await finishOpenBooking(parent, rider);
    }
  },

  parent: async ({ createParent }, provide) => provide(await createParent()),
});
