import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEFAULT_BROWSER_FONT_SIZE } from './dev/constants';
import {
  API_ADDRESS,
  API_URL,
  PREVIEW_ENVIRONMENT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_VIEWPORT = { width: 360, height: 800 };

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

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
};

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
    launchOptions,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testIgnore: ['benchmark/**', 'screenshots/**'],
      use: { viewport: REGULAR_VIEWPORT },
    },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      use: { viewport: REGULAR_VIEWPORT },
    },
    ...[REGULAR_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      use: { viewport },
    })),
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screenshots',
      use: {
        viewport: LARGE_TEXT_VIEWPORT,
        launchOptions: {
          ...launchOptions,
          args: [
            `--blink-settings=defaultFontSize=${2 * DEFAULT_BROWSER_FONT_SIZE}`,
          ],
        },
      },
    },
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
      // One bundle loads faster than the development server's modules. Development mode keeps React's warnings.
      command:
        'npx vite build --mode development --logLevel error && npx vite preview',
      env: { ...PREVIEW_ENVIRONMENT, NODE_ENV: 'development' },
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
