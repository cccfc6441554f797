import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setAppState } from '../../../../test/appState';
import { buildPaymentRequest } from '../../../../test/builders/payments';
import {
  createPaymentServer,
  REQUEST_BY_CODE_ROUTE,
  REQUEST_ROUTE,
} from '../../../../test/createPaymentServer';
import { FakeQrScanner } from '../../../../test/FakeQrScanner';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';
import { SLOW_REQUEST_MS } from '../../../store/api';
import type { CameraAccess } from '../../../types/dependencies';

const QR_TEXT = buildPaymentRequest().id;

async function renderScan(access: CameraAccess = 'granted') {
  const qrScanner = new FakeQrScanner(access);
  const { server, user } = renderApp({
    server: createPaymentServer(),
    initialRoute: 'Scan',
    params: { bookingId: 'booking-1' },
    dependencies: { qrScanner },
  });
  await screen.findByTestId('scan-screen');
  await advanceTime(100);

  async function submitCode(code: string) {
    await user.paste(screen.getByTestId('scan-code-input'), code);
    await user.press(screen.getByRole('button', { name: 'Continue' }));
  }
  return { qrScanner, server, submitCode, user };
}

describe('scanning', () => {
  it('opens the bill of the scanned QR', async () => {
    const { qrScanner } = await renderScan();

    await qrScanner.emitScans(QR_TEXT);

    expect(await screen.findByText('Pay ₹899')).toBeOnTheScreen();
  });

  it('sends one request for repeated scans of a QR', async () => {
    const { qrScanner, server } = await renderScan();
    server.setError(REQUEST_ROUTE, 410, 'payment_request_expired');

    await qrScanner.emitScans(QR_TEXT, QR_TEXT);
    await screen.findByText('This QR has expired');
    await qrScanner.emitScans(QR_TEXT);

    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(1);
  });

  it("refuses another app's QR without sending its text", async () => {
    const { qrScanner, server } = await renderScan();
    const requestCount = server.requests.length;

    await qrScanner.emitScans('upi://pay?pa=shop@bank');

    expect(screen.getByText("That isn't a Potli QR")).toBeOnTheScreen();
    expect(server.requests).toHaveLength(requestCount);
  });

  it('accepts a new QR after a refused one', async () => {
    const { qrScanner, server } = await renderScan();
    const expiredQrText = '00000000-0000-4000-8000-000000000000';
    server.setError(
      `GET /payment-requests/${expiredQrText}`,
      410,
      'payment_request_expired',
    );
    await qrScanner.emitScans(expiredQrText);
    await screen.findByText('This QR has expired');

    await qrScanner.emitScans(QR_TEXT);

    expect(await screen.findByText('Pay ₹899')).toBeOnTheScreen();
  });

  it("names the right trial for another parent's QR", async () => {
    const { qrScanner, server } = await renderScan();
    server.setError(REQUEST_ROUTE, 403, 'wrong_booking');

    await qrScanner.emitScans(QR_TEXT);

    expect(
      await screen.findByText('Ask Ravi to open trial No. 10482.'),
    ).toBeOnTheScreen();
  });

  it('opens the receipt of a QR that is already paid', async () => {
    const { qrScanner, server } = await renderScan();
    server.setResponse(REQUEST_ROUTE, buildPaymentRequest({ status: 'paid' }));

    await qrScanner.emitScans(QR_TEXT);

    expect(await screen.findByText('₹899 paid')).toBeOnTheScreen();
  });

  it('offers a retry for a slow lookup', async () => {
    const { qrScanner, server, user } = await renderScan();
    server.setDelay(REQUEST_ROUTE, 2 * SLOW_REQUEST_MS);
    await qrScanner.emitScans(QR_TEXT);
    await advanceTime(SLOW_REQUEST_MS);
    server.setDelay(REQUEST_ROUTE, 0);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Pay ₹899')).toBeOnTheScreen();
  });

  it('shows the offline state when the API is unreachable', async () => {
    const { qrScanner, server } = await renderScan();
    server.setReachable(false);

    await qrScanner.emitScans(QR_TEXT);

    expect(
      await screen.findByText('Connect to the internet to scan.'),
    ).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('runs only in the foreground', async () => {
    const { qrScanner } = await renderScan();
    expect(qrScanner.cameraProps?.isActive).toBe(true);

    await setAppState('background');

    expect(qrScanner.cameraProps?.isActive).toBe(false);
  });

  it('stops while the parent types the code', async () => {
    const { qrScanner, user } = await renderScan();

    await user.press(screen.getByRole('button', { name: 'Enter code' }));

    expect(qrScanner.cameraProps?.isActive).toBe(false);
  });

  it('turns its torch on', async () => {
    const { qrScanner, user } = await renderScan();

    await user.press(screen.getByRole('button', { name: 'Turn the torch on' }));

    expect(qrScanner.cameraProps?.isTorchOn).toBe(true);
  });

  it('does not start during the permission prompt', async () => {
    const { qrScanner } = await renderScan('pending');

    expect(screen.getByText('Allow the camera to scan')).toBeOnTheScreen();
    expect(qrScanner.cameraProps).toBeUndefined();
  });

  it('can be allowed in Settings after a denial', async () => {
    const { user } = await renderScan('denied');

    await user.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('is replaced by the code field when it fails', async () => {
    const { qrScanner } = await renderScan();

    await qrScanner.emitError();

    expect(screen.getByTestId('scan-code-input')).toBeOnTheScreen();
  });
});

describe('the short code', () => {
  it.each(['granted', 'pending'] as const)(
    'opens the bill from the sheet when camera access is %s',
    async access => {
      const { submitCode, user } = await renderScan(access);
      await user.press(screen.getByRole('button', { name: 'Enter code' }));

      await submitCode('7KQ4M2XD');

      expect(await screen.findByText('Pay ₹899')).toBeOnTheScreen();
    },
  );

  it.each(['denied', 'unavailable'] as const)(
    'opens the bill when camera access is %s',
    async access => {
      const { submitCode } = await renderScan(access);

      await submitCode('7KQ4M2XD');

      expect(await screen.findByText('Pay ₹899')).toBeOnTheScreen();
    },
  );

  it('is sent in upper case without separators', async () => {
    const { server, submitCode } = await renderScan('denied');

    await submitCode(' 7kq4/m2-xd?');

    expect(server.getRequests(REQUEST_BY_CODE_ROUTE)).toMatchObject([
      { path: '/payment-requests/by-code/7KQ4M2XD' },
    ]);
  });

  it('is not sent while incomplete', async () => {
    const { server, submitCode } = await renderScan('denied');

    await submitCode('7KQ4');

    expect(
      screen.getByText('Enter the 8 characters under the QR.'),
    ).toBeOnTheScreen();
    expect(server.getRequests(REQUEST_BY_CODE_ROUTE)).toEqual([]);
  });

  it.each([
    [404, 'not_found', "We don't know that code. Check it and try again."],
    [403, 'wrong_booking', /^This code is not for your booking/],
    [
      410,
      'payment_request_expired',
      'That code has expired. Ask Ravi for a new one.',
    ],
  ] as const)(
    'explains a %i %s at the field',
    async (status, code, expectedText) => {
      const { server, submitCode } = await renderScan('denied');
      server.setError(REQUEST_BY_CODE_ROUTE, status, code);

      await submitCode('7KQ4M2XD');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the retry delay after too many failed lookups', async () => {
    const { server, submitCode } = await renderScan('denied');
    server.setError(REQUEST_BY_CODE_ROUTE, 429, 'rate_limited', {
      retryAfterSeconds: 540,
    });

    await submitCode('7KQ4M2XD');

    expect(
      await screen.findByText('Too many tries. Try again in 9 minutes.'),
    ).toBeOnTheScreen();
  });

  it('stays in the field after a connection failure', async () => {
    const { server, submitCode, user } = await renderScan('denied');
    server.setReachable(false);
    await submitCode('7KQ4M2XD');
    server.setReachable(true);

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByDisplayValue('7KQ4 M2XD')).toBeOnTheScreen();
  });
});
