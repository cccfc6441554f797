const apiPort = process.env.E2E_API_PORT ?? '8100';
const previewPort = process.env.E2E_PREVIEW_PORT ?? '5273';

export const API_ADDRESS = `127.0.0.1:${apiPort}`;
export const API_URL = `http://${API_ADDRESS}`;
export const PREVIEW_URL = `http://127.0.0.1:${previewPort}`;

/** Keeps the server and its commands away from development data. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL:
    process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/potli_e2e',
  REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://localhost:6379/1',
  STORAGE_DIRECTORY: 'var/e2e',
};

export const PREVIEW_ENVIRONMENT = {
  API_PORT: apiPort,
  PREVIEW_PORT: previewPort,
};
