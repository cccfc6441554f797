import { render, renderHook } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../../../../test/timers';
import { useFlickGesture } from '../useFlickGesture';

const HALF_WIDTH = Dimensions.get('window').width / 2;

/** Returns one entry for each page that the hook turns. */
async function simulateSwipe(
  translationX: number,
  velocityX: number,
  endState: State = State.END,
) {
  const pageTurns: string[] = [];
  const carouselRef = {
    current: {
      next: () => pageTurns.push('next'),
      prev: () => pageTurns.push('previous'),
      getCurrentIndex: jest.fn(),
      scrollTo: jest.fn(),
    },
  };
  const { result } = renderHook(() => useFlickGesture(carouselRef));
  const gesture = Gesture.Pan();
  result.current(gesture);
  render(
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>,
  );

  fireGestureHandler(gesture, [
    { state: State.ACTIVE },
    { translationX, velocityX, state: endState },
  ]);
  await advanceTime(0);
  return pageTurns;
}

describe.each([
  { direction: 'left', sign: -1, expectedPage: 'next' },
  { direction: 'right', sign: 1, expectedPage: 'previous' },
])('a swipe to the $direction', ({ sign, expectedPage }) => {
  it(`turns to the ${expectedPage} page when it is short and fast`, async () => {
    expect(await simulateSwipe(sign * 40, sign * 301)).toEqual([expectedPage]);
  });

  it('turns no page when it is slow', async () => {
    expect(await simulateSwipe(sign * 40, sign * 300)).toEqual([]);
  });

  it('turns no page when it ends in the opposite direction', async () => {
    expect(await simulateSwipe(sign * 40, -sign * 1_000)).toEqual([]);
  });

  it('turns no page when the system cancels it', async () => {
    expect(
      await simulateSwipe(sign * 40, sign * 1_000, State.CANCELLED),
    ).toEqual([]);
  });

  it('is left to the carousel once it reaches the middle', async () => {
    expect(await simulateSwipe(sign * HALF_WIDTH, sign * 1_000)).toEqual([]);
  });
});
