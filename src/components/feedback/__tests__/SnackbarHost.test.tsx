import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { renderWithStore } from '../../../../test/renderWithStore';
import { advanceTime } from '../../../../test/timers';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { motion } from '../../../theme';

async function renderSnackbar(onPress = () => {}) {
  function RemoveButton() {
    const showSnackbar = useSnackbar();
    return (
      <Button
        title="Remove"
        onPress={() =>
          showSnackbar({ title: 'Removed', action: { label: 'Undo', onPress } })
        }
      />
    );
  }
  const { user } = await renderWithStore(<RemoveButton />);
  await user.press(screen.getByText('Remove'));
  return user;
}

it('runs the action and hides the snackbar', async () => {
  const onPress = jest.fn();
  const user = await renderSnackbar(onPress);

  await user.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});

it('gives a repeated snackbar its full duration', async () => {
  const user = await renderSnackbar();
  await advanceTime(motion.snackbarVisibleMs * 0.75);

  await user.press(screen.getByText('Remove'));
  await advanceTime(motion.snackbarVisibleMs * 0.75);

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});
