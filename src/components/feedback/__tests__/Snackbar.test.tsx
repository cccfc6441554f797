import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { motion } from '../../../theme';
import { Snackbar } from '../Snackbar';

it('announces its title and message', () => {
  render(
    <Snackbar
      title="Your Trial Bag is full"
      message="Remove a piece."
      onDismiss={jest.fn()}
    />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your Trial Bag is full. Remove a piece.',
  );
});

it('does not restart its timeout when onDismiss changes', () => {
  const onDismiss = jest.fn();
  render(<Snackbar title="Saved" onDismiss={jest.fn()} />);
  act(() => jest.advanceTimersByTime(motion.snackbarVisibleMs - 1));

  screen.rerender(<Snackbar title="Saved" onDismiss={onDismiss} />);
  act(() => jest.advanceTimersByTime(1));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
