import { createParser } from 'eventsource-parser';

import type { BookingResponse } from '../store/api/generated';
import type { AppDependencies } from '../types/dependencies';

/** The server sends a heartbeat every 15 s, so this allows for one that is lost or late. */
export const IDLE_TIMEOUT_MS = 35_000;
export const INITIAL_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export type BookingEvent = Pick<BookingResponse, 'revision' | 'status'>;

interface SubscriptionOptions extends Pick<
  AppDependencies,
  'apiUrl' | 'fetchStream'
> {
  bookingId: string;
  headers: Record<string, string>;
  /** Also called at the start of each connection, because events in between are not replayed. */
  onEvent: (event: BookingEvent) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** Keeps the booking's event stream open until the returned function is called. */
export function subscribeToBookingEvents({
  apiUrl,
  fetchStream,
  bookingId,
  headers,
  onEvent,
  onConnectionChange,
}: SubscriptionOptions): () => void {
  let abortController: AbortController;
  /** The idle timeout while a request is open, and the reconnect delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeStream() {
    clearTimeout(timer);
    abortController.abort();
    onConnectionChange(false);
  }

  function scheduleReconnect() {
    closeStream();
    restartTimer(openStream, calculateReconnectDelay(failureCount));
    failureCount += 1;
  }

  async function openStream() {
    abortController = new AbortController();
    const { signal } = abortController;
    const parser = createParser({
      onEvent({ data }) {
        onConnectionChange(true);
        onEvent(JSON.parse(data));
      },
      // Only a heartbeat resets the backoff: a stream can also fail right after its first event.
      onComment() {
        failureCount = 0;
      },
    });

    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    try {
      const response = await fetchStream(
        `${apiUrl}/bookings/${bookingId}/events`,
        {
          headers: { ...headers, Accept: 'text/event-stream' },
          signal,
        },
      );
      await readTextChunks(response, signal, chunk => {
        restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
        parser.feed(chunk);
      });
    } catch {
      // A network error is handled like the end of the stream.
    }
    if (!signal.aborted) {
      scheduleReconnect();
    }
  }

  void openStream();
  return closeStream;
}

/** Exponential backoff with jitter, so that phones do not all reconnect at once after a server restart. */
function calculateReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Resolves when the body ends or `signal` is aborted, and at once for an error status. */
async function readTextChunks(
  response: Response,
  signal: AbortSignal,
  onChunk: (chunk: string) => void,
): Promise<void> {
  if (!response.ok || !response.body) {
    return;
  }
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let result = await reader.read();
  while (!result.done && !signal.aborted) {
    onChunk(decoder.decode(result.value, { stream: true }));
    result = await reader.read();
  }
}
