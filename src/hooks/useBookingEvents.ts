import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import {
  subscribeToBookingEvents,
  type BookingEvent,
} from '../services/bookingEvents';
import {
  api,
  waitForBookingRequests,
  type BookingSummaryResponse,
} from '../store/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAuthHeaders } from '../store/session';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

export const POLLING_INTERVAL_MS = 10_000;

/**
 * Refetches the `getBooking` or `getRiderBooking` query of `booking` when the server has a newer
 * revision, and calls `onChange` for queries that depend on it. It runs only while the screen is
 * visible and the booking can still change.
 */
export function useBookingEvents(
  booking:
    Pick<BookingSummaryResponse, 'id' | 'revision' | 'status'> | undefined,
  onChange?: (bookingId: string, event?: BookingEvent) => void,
): void {
  const { apiUrl, fetchStream } = useDependencies();
  const dispatch = useAppDispatch();
  const headers = useAppSelector(selectAuthHeaders);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [isConnected, setIsConnected] = useState(false);
  const [lastEvent, setLastEvent] = useState<BookingEvent>();

  const isFinal =
    booking?.status === 'closed' || booking?.status === 'cancelled';
  const bookingId =
    isFocused && isAppActive && isOnline && !isFinal ? booking?.id : undefined;
  // The server drops an event that it cannot publish, and both people at the door wait for this one.
  const isPolling = !isConnected || booking?.status === 'awaiting_payment';

  function isOutdated({ revision }: BookingEvent): boolean {
    return booking !== undefined && booking.revision < revision;
  }

  function refetchBooking(id: string) {
    dispatch(
      api.util.invalidateTags([
        { type: 'Booking', id },
        { type: 'RiderBooking', id },
      ]),
    );
  }

  const handleEvent = useEffectEvent(
    async (id: string, event: BookingEvent) => {
      if (isOutdated(event)) {
        onChange?.(id, event);
        // The event of this phone's own change arrives before the response that holds the change.
        await dispatch(waitForBookingRequests(id));
        setLastEvent(event);
      }
    },
  );

  const refetchIfOutdated = useEffectEvent((event: BookingEvent) => {
    if (booking && isOutdated(event)) {
      refetchBooking(booking.id);
    }
  });

  const pollBooking = useEffectEvent((id: string) => {
    refetchBooking(id);
    onChange?.(id);
  });

  // In an effect, `booking` includes the responses that the event waited for.
  useEffect(() => {
    if (lastEvent) {
      refetchIfOutdated(lastEvent);
    }
  }, [lastEvent]);

  useEffect(() => {
    if (bookingId) {
      return subscribeToBookingEvents({
        apiUrl,
        fetchStream,
        bookingId,
        headers,
        onEvent: event => handleEvent(bookingId, event),
        onConnectionChange: setIsConnected,
      });
    }
  }, [apiUrl, bookingId, fetchStream, headers]);

  useEffect(() => {
    if (bookingId && isPolling) {
      const timer = setInterval(
        () => pollBooking(bookingId),
        POLLING_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [bookingId, isPolling]);
}
