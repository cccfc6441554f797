import { useState } from 'react';

import { useCountdown } from '../../hooks/useCountdown';
import { MS_PER_SECOND } from '../../utils/dates';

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
