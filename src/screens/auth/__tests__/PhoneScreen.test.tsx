import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';
import { SLOW_REQUEST_MS } from '../../../store/api';

const REQUEST_CODE_ROUTE = 'POST /auth/request-code';

async function renderPhone() {
  const { server, user } = renderApp({ isSignedIn: false });
  server.setResponse(REQUEST_CODE_ROUTE, {
    phone: '+919876543210',
    resend_after_seconds: 30,
  });
  await user.press(
    await screen.findByRole('button', { name: 'Continue with phone number' }),
  );

  async function submitPhone(phone = '9876543210') {
    await user.paste(screen.getByLabelText('Mobile number'), phone);
    await user.press(screen.getByRole('button', { name: 'Send code' }));
  }
  return { server, submitPhone, user };
}

it('asks for the code that was sent to a pasted number', async () => {
  const { submitPhone } = await renderPhone();

  await submitPhone('+91-98765-43210');

  expect(
    await screen.findByText('We sent it to +91 98765 43210.'),
  ).toBeOnTheScreen();
});

it('refuses an incomplete number without a request', async () => {
  const { server, submitPhone } = await renderPhone();

  await submitPhone('98765');

  expect(
    screen.getByText('Enter a 10-digit Indian mobile number.'),
  ).toBeOnTheScreen();
  expect(server.getRequests(REQUEST_CODE_ROUTE)).toEqual([]);
});

it("shows the server's refusal of a landline at the field", async () => {
  const { server, submitPhone } = await renderPhone();
  server.setError(REQUEST_CODE_ROUTE, 422, 'validation_failed', {
    fieldErrors: [{ field: 'phone', code: 'value_error', message: '' }],
  });

  await submitPhone('080 2345 6789');

  expect(
    await screen.findByText('Enter a 10-digit Indian mobile number.'),
  ).toBeOnTheScreen();
});

it.each([
  [24, 'Try again in 24 seconds.'],
  [1_500, 'Try again in 25 minutes.'],
  [82_800, 'Try again in 23 hours.'],
])(
  'shows a retry delay of %i seconds as "%s"',
  async (retryAfterSeconds, expectedText) => {
    const { server, submitPhone } = await renderPhone();
    server.setError(REQUEST_CODE_ROUTE, 429, 'rate_limited', {
      retryAfterSeconds,
    });

    await submitPhone();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('allows a retry after a slow request', async () => {
  const { server, submitPhone } = await renderPhone();
  server.setDelay(REQUEST_CODE_ROUTE, SLOW_REQUEST_MS);

  await submitPhone();
  await advanceTime(SLOW_REQUEST_MS);

  expect(screen.getByText('That took too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

describe('after "Change number"', () => {
  it.each([
    {
      description: 'reuses the code of an unchanged number',
      phone: '9876543210',
      elapsedMs: 0,
      expectedCount: 1,
    },
    {
      description: 'sends a code to a changed number',
      phone: '9876543211',
      elapsedMs: 0,
      expectedCount: 2,
    },
    {
      description: 'sends a new code after the resend interval',
      phone: '9876543210',
      elapsedMs: 30_000,
      expectedCount: 2,
    },
  ])('$description', async ({ phone, elapsedMs, expectedCount }) => {
    const { server, submitPhone, user } = await renderPhone();
    await submitPhone();
    await user.press(
      await screen.findByRole('button', { name: 'Change number' }),
    );
    await advanceTime(elapsedMs);

    await submitPhone(phone);

    await screen.findByTestId('code-screen');
    expect(server.getRequests(REQUEST_CODE_ROUTE)).toHaveLength(expectedCount);
  });
});
