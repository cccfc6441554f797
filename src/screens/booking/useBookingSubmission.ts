import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFlushBag } from '../../hooks/useBag';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import {
  useCreateBookingMutation,
  type BagItemResponse,
  type BookingRequest,
} from '../../store/api';
import { includesItem } from '../../store/bag';
import type { ScreenProps } from '../../types/navigation';
import { getErrorCode, isRefusal } from '../../utils/errors';

type BookingChoices = Omit<BookingRequest, 'bag_version'>;

interface SubmissionState {
  /** `unconfirmed` means that no response arrived, so the booking may or may not exist. */
  status: 'idle' | 'submitting' | 'unconfirmed' | 'bagChanged' | 'refused';
  refusal?: unknown;
}

export interface BookingSubmission extends SubmissionState {
  /** Books only if the server's bag holds exactly `displayedItems`. */
  submitBooking(
    choices: BookingChoices,
    displayedItems: BagItemResponse[],
  ): Promise<void>;
  clearRefusal(): void;
}

/** Replaces the screen with Booking Detail once the booking exists. */
export function useBookingSubmission(): BookingSubmission {
  const navigation = useNavigation<ScreenProps<'BookTrial'>['navigation']>();
  const flushBag = useFlushBag();
  const idempotencyKey = useIdempotencyKey();
  const openBooking = useOpenBooking();
  const [createBooking, { data: createdBooking }] = useCreateBookingMutation();
  const [state, setState] = useState<SubmissionState>({ status: 'idle' });

  // After a lost response, the refetched list of bookings shows that the request was applied.
  const bookingId = (
    state.status === 'unconfirmed' ? openBooking : createdBooking
  )?.id;

  useEffect(() => {
    if (bookingId) {
      navigation.popTo('Tabs', { screen: 'Orders' });
      navigation.navigate('BookingDetail', { bookingId });
    }
  }, [bookingId, navigation]);

  async function submitBooking(
    choices: BookingChoices,
    displayedItems: BagItemResponse[],
  ) {
    setState({ status: 'submitting' });
    try {
      const bag = await flushBag();
      if (!hasSameItems(bag.items, displayedItems)) {
        setState({ status: 'bagChanged' });
        return;
      }
      await createBooking({
        // The key ignores the bag's version, which the booking itself increments.
        'Idempotency-Key': idempotencyKey.getKey(choices),
        bookingRequest: { ...choices, bag_version: bag.version },
      }).unwrap();
    } catch (error) {
      setState(getFailureState(error));
    }
  }

  function clearRefusal() {
    if (state.status === 'refused') {
      setState({ status: 'idle' });
    }
  }

  return { ...state, submitBooking, clearRefusal };
}

function hasSameItems(
  items: BagItemResponse[],
  otherItems: BagItemResponse[],
): boolean {
  return (
    items.length === otherItems.length &&
    items.every(item => includesItem(otherItems, item))
  );
}

function getFailureState(error: unknown): SubmissionState {
  if (getErrorCode(error) === 'bag_version_stale') {
    return { status: 'bagChanged' };
  }
  return isRefusal(error)
    ? { status: 'refused', refusal: error }
    : { status: 'unconfirmed' };
}
