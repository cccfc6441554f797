import { type Page, test } from '@playwright/test';

import { auditScreen } from './auditScreen';

/** Longer than the app's slowest transition. Reanimated animates in JavaScript, which Playwright cannot skip. */
const ANIMATION_DURATION_MS = 600;

/** Audits the screen and writes screenshots/<variant>/<name>.png, without the preview's stand-ins. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images]
      // A lazy image outside the viewport never loads.
      .filter(image => {
        const { top, right, bottom, left } = image.getBoundingClientRect();
        return (
          bottom > 0 && right > 0 && top < innerHeight && left < innerWidth
        );
      })
      .every(image => image.complete),
  );
  await auditScreen(page, name);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: `screenshots/${variant}/${name}.png`,
    animations: 'disabled',
    style: '.stand-in { visibility: hidden }',
  });
}
