export { expect, type Page } from '@playwright/test';

export { callApi } from './ApiClient';
export { captureScreen } from './captureScreen';
export { startApp, test } from './fixtures';
export { calculateDob, generatePhone, ParentClient } from './ParentClient';
export { pressButton } from './pressButton';
export * from './preview';
export { RIDER_PHONE, RiderClient } from './RiderClient';
export { runFlaskCommand } from './runFlaskCommand';
