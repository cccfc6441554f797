import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).toHaveBeenCalledWith();
});

it('is disabled while it is loading', () => {
  render(<Button label="Pay" isLoading onPress={jest.fn()} />);

  expect(
    screen.getByRole('button', { name: 'Pay', busy: true }),
  ).toBeDisabled();
});
