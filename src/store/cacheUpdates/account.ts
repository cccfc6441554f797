import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import type { StartListening } from '../types';
import {
  refetchIfPending,
  removeItem,
  UPSERT_OPTIONS,
  upsertItem,
} from './operations';

const { endpoints } = api;
const { updateQueryData, upsertQueryEntries } = api.util;

const isProfileSaved = isAnyOf(
  endpoints.updateProfile.matchFulfilled,
  endpoints.completeOnboarding.matchFulfilled,
);
const isChildSaved = isAnyOf(
  endpoints.createChild.matchFulfilled,
  endpoints.updateChild.matchFulfilled,
);
const isAddressSaved = isAnyOf(
  endpoints.createAddress.matchFulfilled,
  endpoints.updateAddress.matchFulfilled,
);

export function addAccountListeners(startListening: StartListening): void {
  startListening({
    matcher: isProfileSaved,
    effect: ({ payload: value }, { dispatch }) => {
      dispatch(
        upsertQueryEntries(
          [{ endpointName: 'getProfile', arg: undefined, value }],
          UPSERT_OPTIONS,
        ),
      );
    },
  });
  startListening({
    matcher: isChildSaved,
    effect: ({ payload: child }, { dispatch }) => {
      dispatch(
        updateQueryData('listChildren', undefined, list =>
          upsertItem(list, child, 'end'),
        ),
      );
      dispatch(refetchIfPending('listChildren'));
    },
  });
  startListening({
    matcher: endpoints.deleteChild.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { childId } = meta.arg.originalArgs;
      dispatch(
        updateQueryData('listChildren', undefined, list =>
          removeItem(list, childId),
        ),
      );
      dispatch(refetchIfPending('listChildren'));
    },
  });
  startListening({
    matcher: isAddressSaved,
    effect: ({ payload: address }, { dispatch }) => {
      dispatch(
        updateQueryData('listAddresses', undefined, list =>
          upsertItem(list, address, 'end'),
        ),
      );
      dispatch(refetchIfPending('listAddresses'));
    },
  });
  startListening({
    matcher: endpoints.deleteAddress.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { addressId } = meta.arg.originalArgs;
      dispatch(
        updateQueryData('listAddresses', undefined, list =>
          removeItem(list, addressId),
        ),
      );
      dispatch(refetchIfPending('listAddresses'));
    },
  });
  startListening({
    matcher: endpoints.createHelpMessage.matchFulfilled,
    effect: ({ payload: message }, { dispatch }) => {
      dispatch(
        updateQueryData(
          'listHelpMessagePages',
          undefined,
          ({ pages: [firstPage] }) =>
            firstPage && upsertItem(firstPage, message, 'start'),
        ),
      );
      dispatch(refetchIfPending('listHelpMessagePages'));
    },
  });
}
