import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithStore } from '../../../../test/renderWithStore';
import { ErrorBoundary } from '../ErrorBoundary';

it('renders its children again after a restart', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed.');
    }
    return <Text>Content</Text>;
  }
  const { user } = await renderWithStore(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await user.press(screen.getByRole('button', { name: 'Restart Potli' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
