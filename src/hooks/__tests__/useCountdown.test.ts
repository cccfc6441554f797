import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '../useCountdown';

function renderCountdown(durationMs: number) {
  return renderHook(useCountdown, { initialProps: Date.now() + durationMs });
}

it('counts down in whole seconds', () => {
  const { result } = renderCountdown(30_000);

  act(() => jest.advanceTimersByTime(6000));

  expect(result.current).toBe(24);
});

it('stops at 0', () => {
  const { result } = renderCountdown(1000);

  act(() => jest.advanceTimersByTime(5000));

  expect(result.current).toBe(0);
});

it('includes time that passed while timers were suspended', () => {
  const { result } = renderCountdown(30_000);

  jest.setSystemTime(Date.now() + 19_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(10);
});

it('restarts when untilMs changes after expiry', () => {
  const { result, rerender } = renderCountdown(0);
  act(() => jest.advanceTimersByTime(1000));

  rerender(Date.now() + 30_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(29);
});
