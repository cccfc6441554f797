import { useState } from 'react';

import { useCountdown } from '../../hooks/useCountdown';

const MS_PER_SECOND = 1000;

function getDeadlineMs(durationSeconds: number): number {
  return Date.now() + durationSeconds * MS_PER_SECOND;
}

/** Counts the seconds until the server accepts another code request. */
export function useResendTimer(initialSeconds: number) {
  const [deadlineMs, setDeadlineMs] = useState(() =>
    getDeadlineMs(initialSeconds),
  );
  return {
    remainingSeconds: useCountdown(deadlineMs),
    restartTimer: (seconds: number) => setDeadlineMs(getDeadlineMs(seconds)),
  };
}
