import { expect, type Page } from '@playwright/test';

import type * as Api from '../../src/store/api/generated';
import type { ParentClient } from './ParentClient';

export async function openOccasion(page: Page, occasionId: Api.OccasionId) {
  await page.getByTestId(`home-occasion-${occasionId}`).click();
}

export async function openLook(page: Page, title: string) {
  await page.getByTestId('look-card').filter({ hasText: title }).click();
  await expect(page.getByTestId('look-piece').first()).toBeVisible();
}

export async function openBagTab(page: Page) {
  await page.getByTestId('tab-bag').click();
}

/** Replaces the bag with `itemCount` pieces of wedding wear, which leaves partywear free for the test. */
export async function fillBag(
  parent: ParentClient,
  child: Api.ChildResponse,
  itemCount: number,
) {
  const cards = await parent.call<Api.LookListResponse>(
    `GET /looks?occasion=wedding&child=${child.id}`,
  );
  const looks = await Promise.all(
    cards.items.map(({ id }) =>
      parent.call<Api.LookResponse>(`GET /looks/${id}?child=${child.id}`),
    ),
  );
  const items = looks
    .flatMap(look => look.pieces)
    .filter(piece => piece.availability === 'in_stock')
    .flatMap(piece => [piece, ...piece.adjacent_sizes])
    .slice(0, itemCount)
    .map(piece => ({ child_id: child.id, piece_id: piece.id }));
  const { version } = await parent.getBag();
  await parent.call('PUT /bag', { version, items });
}
