import { nanoid } from '@reduxjs/toolkit';
import { useMemo, useRef } from 'react';

interface IdempotencyKeySource {
  /** Returns the previous key while `request` has the same content, so a retry is applied once. */
  getKey(request: unknown): string;
  /** Call after a success, so that an identical request counts as a new one. */
  resetKey(): void;
}

export function useIdempotencyKey(): IdempotencyKeySource {
  const lastUse = useRef<{ requestJson: string; key: string }>(null);

  return useMemo(
    () => ({
      getKey(request) {
        const requestJson = JSON.stringify(request);
        if (!lastUse.current || lastUse.current.requestJson !== requestJson) {
          lastUse.current = { requestJson, key: nanoid() };
        }
        return lastUse.current.key;
      },
      resetKey() {
        lastUse.current = null;
      },
    }),
    [],
  );
}
