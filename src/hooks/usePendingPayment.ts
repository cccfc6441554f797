import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import {
  api,
  useListPaymentAttemptsQuery,
  type AttemptResponse,
  type AttemptStatus,
  type VerifiedAttemptResponse,
} from '../store/api';
import { useAppDispatch } from '../store/hooks';
import { useIsAppActive } from './useIsAppActive';

export const VERIFY_INTERVAL_MS = 3_000;
const NOT_STARTED_VERIFY_INTERVAL_MS = 10_000;

/**
 * An attempt's status, with `pending` split by what the gateway reports. `verifying` lasts until
 * the first verify request ends, and `unknown` means that the last one failed.
 */
export type PaymentStatus =
  | Exclude<AttemptStatus, 'pending'>
  | 'verifying'
  | 'unknown'
  | 'not_started'
  | 'in_progress';

/** Any other status ends the polling. */
const INTERVAL_MS_BY_STATUS: Partial<Record<PaymentStatus, number>> = {
  in_progress: VERIFY_INTERVAL_MS,
  unknown: VERIFY_INTERVAL_MS,
  // The checkout can still be open in the browser.
  not_started: NOT_STARTED_VERIFY_INTERVAL_MS,
};

interface PendingPaymentOptions {
  /** An attempt that the cached list may not have yet. */
  startedAttempt?: AttemptResponse;
  isPaused?: boolean;
}

export type PendingPayment = ReturnType<typeof usePendingPayment>;

/**
 * Returns the booking's newest attempt and its status. An attempt without a capture is verified
 * each time the screen becomes visible, because the gateway's webhook can be late or lost.
 */
export function usePendingPayment(
  bookingId: string | undefined,
  { startedAttempt, isPaused = false }: PendingPaymentOptions = {},
) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const attemptsQuery = useListPaymentAttemptsQuery(
    bookingId ? { bookingId } : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  const attempts = attemptsQuery.currentData?.items ?? [];
  const attempt =
    startedAttempt && !attempts.some(({ id }) => id === startedAttempt.id)
      ? startedAttempt
      : attempts[0];
  // The gateway can report a success after a failure.
  const recordedStatus =
    attempt?.status === 'pending' || attempt?.status === 'failed'
      ? 'verifying'
      : attempt?.status;
  const shouldVerify =
    recordedStatus === 'verifying' && isFocused && isAppActive && !isPaused;
  const verifiedStatus = useVerifiedStatus(
    shouldVerify ? attempt?.id : undefined,
  );
  const status: PaymentStatus | undefined = verifiedStatus ?? recordedStatus;
  const isUnconfirmed =
    status === 'in_progress' ||
    (status === 'unknown' && attempt?.status === 'pending');

  return { attempt, attempts, attemptsQuery, isUnconfirmed, status };
}

function useVerifiedStatus(
  attemptId: string | undefined,
): PaymentStatus | undefined {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{
    attemptId: string;
    status: PaymentStatus;
  }>();

  useEffect(() => {
    if (!attemptId) {
      return;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const verifyAttempt = async () => {
      const { data } = await dispatch(
        api.endpoints.verifyPayment.initiate({ attemptId }, { track: false }),
      );
      if (isCancelled) {
        return;
      }
      const status = data ? getPaymentStatus(data) : 'unknown';
      setResult({ attemptId, status });
      const intervalMs = INTERVAL_MS_BY_STATUS[status];
      if (intervalMs) {
        timer = setTimeout(verifyAttempt, intervalMs);
      }
    };
    verifyAttempt();

    return () => {
      isCancelled = true;
      clearTimeout(timer);
      // The parent can pay before verification resumes, so this result must not be reused.
      setResult(undefined);
    };
  }, [attemptId, dispatch]);

  return result?.attemptId === attemptId ? result?.status : undefined;
}

function getPaymentStatus(attempt: VerifiedAttemptResponse): PaymentStatus {
  // A parent who tries again on the checkout page puts a failed attempt back in progress.
  if (attempt.is_in_progress) {
    return 'in_progress';
  }
  return attempt.status === 'pending' ? 'not_started' : attempt.status;
}
