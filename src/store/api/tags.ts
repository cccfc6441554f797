/** Which queries each mutation makes stale. ../cacheUpdates handles those that its response can update. */
import type { TagDescription } from '@reduxjs/toolkit/query/react';

import type { ApiError } from '../../types/apiError';
import { generatedApi } from './generated';

const TAG_TYPES = [
  'Addresses',
  'Bag',
  'BagOffer',
  'Booking',
  'Bookings',
  'Children',
  'FitFeedback',
  'Gifts',
  'HelpMessages',
  'Looks',
  'PaymentAttempts',
  'PaymentRequest',
  'Profile',
  'Redemptions',
  'Rewards',
  'RiderBooking',
  'RiderBookings',
  'SizeSuggestion',
  'Slots',
] as const;

export type Tag = TagDescription<(typeof TAG_TYPES)[number]>;

interface MutationTags {
  onSuccess?: Tag[];
  onFailure: Tag[];
}

/** For results that other people change within seconds. */
const SHORT_CACHE_SECONDS = 10;

/**
 * A refusal suggests that the cache is stale, and a request that timed out may have been applied.
 * A connection failure needs no tags, because reconnecting refetches every query.
 */
function selectTags(error: ApiError | undefined, tags: MutationTags): Tag[] {
  if (!error) {
    return tags.onSuccess ?? [];
  }
  return error.kind === 'response' || error.kind === 'timeout'
    ? tags.onFailure
    : [];
}

function invalidateTags(tags: MutationTags) {
  return {
    invalidatesTags: (_result: unknown, error: ApiError | undefined) =>
      selectTags(error, tags),
  };
}

const riderMutationTags = invalidateTags({
  onFailure: ['RiderBooking', 'RiderBookings'],
});
const REDEMPTION_TAGS: Tag[] = ['Gifts', 'Profile', 'Redemptions', 'Rewards'];

export const taggedApi = generatedApi.enhanceEndpoints({
  addTagTypes: TAG_TYPES,
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    updateProfile: invalidateTags({ onFailure: ['Profile'] }),
    completeOnboarding: invalidateTags({ onFailure: ['Profile'] }),
    deleteAccount: invalidateTags({ onFailure: ['Bookings'] }),

    listChildren: { providesTags: ['Children'] },
    createChild: invalidateTags({ onFailure: ['Children'] }),
    updateChild: {
      invalidatesTags: (_result, error, { childId }) =>
        selectTags(error, {
          onSuccess: [
            { type: 'Looks', id: childId },
            'Booking',
            'SizeSuggestion',
          ],
          onFailure: ['Children', { type: 'Looks', id: childId }],
        }),
    },
    deleteChild: invalidateTags({
      onSuccess: ['Bag', 'BagOffer', 'Booking'],
      onFailure: ['Bag', 'Children'],
    }),

    listAddresses: { providesTags: ['Addresses'] },
    createAddress: invalidateTags({ onFailure: ['Addresses'] }),
    updateAddress: invalidateTags({ onFailure: ['Addresses'] }),
    deleteAddress: invalidateTags({ onFailure: ['Addresses'] }),

    getLook: {
      providesTags: (_result, _error, { child }) => [
        { type: 'Looks', id: child },
      ],
    },

    getBag: { providesTags: ['Bag'] },
    getBagOffer: { providesTags: ['BagOffer'] },
    replaceBag: invalidateTags({ onSuccess: ['BagOffer'], onFailure: ['Bag'] }),

    listSlots: {
      providesTags: ['Slots'],
      keepUnusedDataFor: SHORT_CACHE_SECONDS,
    },
    getBooking: {
      providesTags: (_result, _error, { bookingId }) => [
        { type: 'Booking', id: bookingId },
      ],
    },
    createBooking: invalidateTags({
      onSuccess: ['Bag'],
      onFailure: ['Addresses', 'Bag', 'BagOffer', 'Bookings', 'Slots'],
    }),
    cancelBooking: invalidateTags({
      onSuccess: ['Bag', 'Slots'],
      onFailure: ['Booking', 'Bookings'],
    }),
    rescheduleBooking: invalidateTags({
      onSuccess: ['Slots'],
      onFailure: ['Booking', 'Slots'],
    }),

    listFitFeedback: { providesTags: ['FitFeedback'] },
    getSizeSuggestion: { providesTags: ['SizeSuggestion'] },
    setFitFeedback: invalidateTags({
      onSuccess: ['SizeSuggestion'],
      onFailure: ['FitFeedback'],
    }),

    getPaymentRequest: {
      providesTags: ['PaymentRequest'],
      keepUnusedDataFor: SHORT_CACHE_SECONDS,
    },
    getPaymentRequestByCode: { keepUnusedDataFor: 0 },
    listPaymentAttempts: { providesTags: ['PaymentAttempts'] },
    startPayment: invalidateTags({
      onSuccess: ['PaymentAttempts'],
      onFailure: ['PaymentAttempts', 'PaymentRequest'],
    }),
    verifyPayment: {
      invalidatesTags: attempt =>
        !attempt || ['pending', 'succeeded'].includes(attempt.status)
          ? []
          : ['PaymentAttempts', 'PaymentRequest'],
    },

    listGifts: { providesTags: ['Gifts'] },
    redeemGift: invalidateTags({
      onSuccess: REDEMPTION_TAGS,
      onFailure: [...REDEMPTION_TAGS, 'Addresses'],
    }),

    createHelpMessage: invalidateTags({ onFailure: ['HelpMessages'] }),

    listRiderBookings: { providesTags: ['RiderBookings'] },
    getRiderBooking: {
      providesTags: (_result, _error, { bookingId }) => [
        { type: 'RiderBooking', id: bookingId },
      ],
    },
    startTrip: riderMutationTags,
    recordArrival: riderMutationTags,
    setItemOutcome: riderMutationTags,
    closeTrial: riderMutationTags,
    createPaymentRequest: riderMutationTags,
  },
});
