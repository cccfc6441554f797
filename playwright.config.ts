import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_ADDRESS,
  API_URL,
  PREVIEW_ENVIRONMENT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The tests share one database, and with it stock, slots and riders.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testIgnore: 'screenshots/**',
      use: { viewport: REGULAR_VIEWPORT },
    },
    ...[REGULAR_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      use: { viewport },
    })),
  ],
  webServer: [
    {
      name: 'API',
      cwd: 'server',
      command: `poetry run python -m dev.prepare --reset --supply-factor 100 && poetry run gunicorn dev.wsgi:app --bind ${API_ADDRESS} --workers 1 --graceful-timeout 1 2> var/e2e/api.log`,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      // The first run imports the sample catalogue's images.
      timeout: 300_000,
    },
    {
      name: 'Preview',
      // With a stale dependency cache, Vite would reload the page during the first test.
      command: 'npx vite --force',
      env: PREVIEW_ENVIRONMENT,
      url: PREVIEW_URL,
    },
  ],
});
