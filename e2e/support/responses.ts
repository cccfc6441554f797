/** Shapes API responses for screenshots. The newest call for a URL applies. */
import type { Page } from '@playwright/test';

export function editResponse<Body>(
  page: Page,
  url: string,
  editBody: (body: Body) => void,
) {
  return page.route(url, async route => {
    const json = await (await route.fetch()).json();
    editBody(json);
    await route.fulfill({ json });
  });
}

export function failRequests(page: Page, url: string) {
  return page.route(url, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Injected failure.' },
    }),
  );
}

/** Leaves the requests pending. */
export function holdRequests(page: Page, url: string) {
  return page.route(url, () => {});
}
