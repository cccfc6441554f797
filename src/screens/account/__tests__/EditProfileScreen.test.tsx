import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/builders/accounts';
import { renderApp } from '../../../../test/renderApp';

async function renderWithName(name: string) {
  const app = renderApp({ initialRoute: 'You' });
  await app.user.press(await screen.findByLabelText('Edit your name'));
  await app.user.paste(await screen.findByLabelText('Your name'), name);
  return app;
}

it('shows the saved name on the You tab', async () => {
  const { server, user } = await renderWithName('Priya Menon');
  server.setHandler('PATCH /me', ({ body }) => {
    server.setResponse('GET /me', buildProfile(body));
    return { data: buildProfile(body) };
  });

  await user.press(screen.getByText('Save'));

  expect(await screen.findByText('Priya Menon')).toBeOnTheScreen();
  expect(screen.queryByTestId('edit-profile-screen')).not.toBeOnTheScreen();
});

it('refuses a blank name without a request', async () => {
  const { server, user } = await renderWithName('   ');

  await user.press(screen.getByText('Save'));

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /me')).toEqual([]);
});

it('keeps the typed name after a failed save', async () => {
  const { server, user } = await renderWithName('Priya Menon');
  server.setError('PATCH /me', 500, 'internal_error');

  await user.press(screen.getByText('Save'));

  expect(
    await screen.findByText('Something went wrong on our side'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Priya Menon');
});

it('asks before discarding an edited name', async () => {
  const { user } = await renderWithName('Priya Menon');

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
