import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { subscribeToBookingEvents } from '../services/bookingEvents';
import { api, type BookingSummaryResponse } from '../store/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAuthHeaders } from '../store/session';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

export const POLLING_INTERVAL_MS = 10_000;

/**
 * Refetches the `getBooking` or `getRiderBooking` query of `booking` whenever it changes on the
 * server, and then calls `onChange`. It runs only while the screen is visible and the booking can
 * still change.
 */
export function useBookingEvents(
  booking: Pick<BookingSummaryResponse, 'id' | 'status'> | undefined,
  onChange?: (bookingId: string) => void,
): void {
  const { apiUrl, fetchStream } = useDependencies();
  const dispatch = useAppDispatch();
  const headers = useAppSelector(selectAuthHeaders);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [isConnected, setIsConnected] = useState(false);

  const isFinal =
    booking?.status === 'closed' || booking?.status === 'cancelled';
  const bookingId =
    isFocused && isAppActive && isOnline && !isFinal ? booking?.id : undefined;
  // The server drops an event that it cannot publish, and both people at the door wait for this one.
  const isPolling = !isConnected || booking?.status === 'awaiting_payment';

  const refetchBooking = useEffectEvent((id: string) => {
    dispatch(
      api.util.invalidateTags([
        { type: 'Booking', id },
        { type: 'RiderBooking', id },
      ]),
    );
    onChange?.(id);
  });

  useEffect(() => {
    if (bookingId) {
      return subscribeToBookingEvents({
        apiUrl,
        fetchStream,
        bookingId,
        headers,
        onBookingChange: () => refetchBooking(bookingId),
        onConnectionChange: setIsConnected,
      });
    }
  }, [apiUrl, bookingId, fetchStream, headers]);

  useEffect(() => {
    if (bookingId && isPolling) {
      const timer = setInterval(
        () => refetchBooking(bookingId),
        POLLING_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [bookingId, isPolling]);
}
