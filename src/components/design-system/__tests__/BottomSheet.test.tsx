import '../../../i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../../../../test/timers';
import { BottomSheet } from '../BottomSheet';

function renderSheet(isVisible = true) {
  const props = {
    title: 'Shoe size',
    onOpened: jest.fn(),
    onClose: jest.fn(),
    onClosed: jest.fn(),
  };
  render(<BottomSheet {...props} isVisible={isVisible} />);
  return {
    ...props,
    setIsVisible: (value: boolean) =>
      screen.rerender(<BottomSheet {...props} isVisible={value} />),
  };
}

async function finishAnimations() {
  await advanceTime(1000);
}

it("calls onClose for Android's back button", () => {
  const { onClose } = renderSheet();

  fireEvent(screen.getByText('Shoe size'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [{ translationY: 81, velocityY: 0 }, 1],
  [{ translationY: 20, velocityY: 501 }, 1],
  [{ translationY: 80, velocityY: 500 }, 0],
])('after the drag %j calls onClose %d times', async (event, expectedCount) => {
  const { onClose } = renderSheet();

  fireGestureHandler(getByGestureTestId('sheet-drag'), [event]);
  await finishAnimations();

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

it('calls onOpened only after the entrance', async () => {
  const { onOpened } = renderSheet();

  expect(onOpened).not.toHaveBeenCalled();
  await finishAnimations();

  expect(onOpened).toHaveBeenCalledTimes(1);
});

it('unmounts its content after the exit', async () => {
  renderSheet().setIsVisible(false);

  await finishAnimations();

  expect(screen.queryByText('Shoe size')).toBeNull();
});

it('calls onClosed only after the exit', async () => {
  const { onClosed, setIsVisible } = renderSheet();

  setIsVisible(false);
  expect(onClosed).not.toHaveBeenCalled();
  await finishAnimations();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('does not call onClosed if it never opened', async () => {
  const { onClosed } = renderSheet(false);

  await finishAnimations();

  expect(onClosed).not.toHaveBeenCalled();
});

it('stays open when it reopens during the exit', async () => {
  const { setIsVisible } = renderSheet();

  setIsVisible(false);
  setIsVisible(true);
  await finishAnimations();

  expect(screen.getByText('Shoe size')).toBeOnTheScreen();
});
