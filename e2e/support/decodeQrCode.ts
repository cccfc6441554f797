import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Reads the QR code from the pixels on screen, as the parent's camera does. */
export async function decodeQrCode(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) {
    throw new Error('The page shows no readable QR code.');
  }
  return qrCode.data;
}
