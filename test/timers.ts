import { act } from '@testing-library/react-native';

/** Longer than the interval at which redux-remember writes. */
const PERSISTENCE_DELAY_MS = 250;

/** Longer than a sheet's exit animation. */
export const SHEET_EXIT_MS = 500;

/** Advances Jest's fake timers and renders the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForPersistence() {
  return advanceTime(PERSISTENCE_DELAY_MS);
}
