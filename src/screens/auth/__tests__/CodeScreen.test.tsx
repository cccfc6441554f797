import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/builders/accounts';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/timers';

const PHONE = '+919876543210';
const REQUEST_CODE_ROUTE = 'POST /auth/request-code';
const VERIFY_ROUTE = 'POST /auth/verify';

async function renderCode() {
  const app = renderApp({
    isSignedIn: false,
    initialRoute: 'Code',
    params: { phone: PHONE, resendAfterSeconds: 30 },
  });
  app.server.setResponse(VERIFY_ROUTE, {
    token: 'new-token',
    profile: buildProfile(),
  });
  app.server.setResponse(REQUEST_CODE_ROUTE, {
    phone: PHONE,
    resend_after_seconds: 30,
  });
  const input = await screen.findByLabelText('6-digit code');

  async function resendCode() {
    await advanceTime(30_000);
    await app.user.press(screen.getByRole('button', { name: 'Resend code' }));
  }
  return { ...app, input, resendCode };
}

it('signs in when the sixth digit is typed', async () => {
  const { input, user } = await renderCode();
  await user.type(input, '48291');

  fireEvent.changeText(input, '482917');

  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
});

it('submits once when autofill reports the code twice', async () => {
  const { input, server } = await renderCode();

  await act(async () => {
    fireEvent.changeText(input, '482917');
    fireEvent.changeText(input, '482917');
  });

  await screen.findByTestId('home-screen');
  expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([
    { body: { phone: PHONE, code: '482917' } },
  ]);
});

it('sends no request for an incomplete code', async () => {
  const { input, server, user } = await renderCode();
  await user.type(input, '482');

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByText('Enter the 6-digit code.')).toBeOnTheScreen();
  expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);
});

it.each([
  [401, 'code_incorrect', "That code isn't right. Check it and try again."],
  [401, 'code_expired', 'That code has expired. Ask for a new one.'],
  [403, 'account_deactivated', 'This account is no longer active'],
] as const)('explains a %i %s', async (status, code, expectedText) => {
  const { input, server, user } = await renderCode();
  server.setError(VERIFY_ROUTE, status, code);

  await user.paste(input, '482917');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows no error while a wrong code is being corrected', async () => {
  const { input, server, user } = await renderCode();
  server.setError(VERIFY_ROUTE, 401, 'code_incorrect');
  await user.paste(input, '482917');
  await screen.findByRole('alert');

  await user.type(input, '{Backspace}');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('shows the retry delay after too many wrong codes', async () => {
  const { input, server, user } = await renderCode();
  server.setError(VERIFY_ROUTE, 429, 'rate_limited', {
    retryAfterSeconds: 7_200,
  });

  await user.paste(input, '482917');

  expect(await screen.findByText('Try again in 2 hours.')).toBeOnTheScreen();
});

it('reports a keystore that cannot save the token', async () => {
  const { dependencies, input, user } = await renderCode();
  jest
    .spyOn(dependencies.secureStore, 'setToken')
    .mockRejectedValue(new Error('The keystore is locked.'));

  await user.paste(input, '482917');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

describe('resending', () => {
  it('is replaced by a countdown during the resend interval', async () => {
    await renderCode();

    await advanceTime(6_000);

    expect(screen.getByText('Resend code in 0:24')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Resend code' }),
    ).not.toBeOnTheScreen();
  });

  it('restarts the countdown', async () => {
    const { resendCode } = await renderCode();

    await resendCode();

    expect(await screen.findByText('Resend code in 0:30')).toBeOnTheScreen();
  });

  it('clears the digits of the previous code', async () => {
    const { input, resendCode, user } = await renderCode();
    await user.type(input, '482');

    await resendCode();

    expect(input).toHaveDisplayValue('');
  });

  it('shows the retry delay of the hourly limit', async () => {
    const { resendCode, server } = await renderCode();
    server.setError(REQUEST_CODE_ROUTE, 429, 'rate_limited', {
      retryAfterSeconds: 3_000,
    });

    await resendCode();

    expect(
      await screen.findByText('Try again in 50 minutes.'),
    ).toBeOnTheScreen();
  });
});
