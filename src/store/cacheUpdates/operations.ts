import { api } from '../api';
import type { Tag } from '../api/tags';
import type { AppThunk } from '../types';

/** A request that started before the mutation could otherwise restore the previous value. */
export const UPSERT_OPTIONS = { ignoreEarlierFetches: true };

const TAG_BY_LIST = {
  listAddresses: 'Addresses',
  listBookingPages: 'Bookings',
  listChildren: 'Children',
  listHelpMessagePages: 'HelpMessages',
  listRiderBookings: 'RiderBookings',
} satisfies Record<string, Tag>;

/** A pending request for the list may have been processed before the mutation. */
export function refetchIfPending(
  endpointName: keyof typeof TAG_BY_LIST,
): AppThunk {
  return (dispatch, getState) => {
    if (api.endpoints[endpointName].select()(getState()).isLoading) {
      dispatch(api.util.invalidateTags([TAG_BY_LIST[endpointName]]));
    }
  };
}

export function replaceItem<Item extends { id: string }>(
  list: { items: Item[] },
  newItem: Item,
): void {
  list.items = list.items.map(item =>
    item.id === newItem.id ? newItem : item,
  );
}

export function removeItem(
  list: { items: { id: string }[] },
  id: string,
): void {
  list.items = list.items.filter(item => item.id !== id);
}

export function upsertItem<Item extends { id: string }>(
  list: { items: Item[] },
  newItem: Item,
  position: 'start' | 'end',
): void {
  if (list.items.some(item => item.id === newItem.id)) {
    replaceItem(list, newItem);
  } else if (position === 'start') {
    list.items.unshift(newItem);
  } else {
    list.items.push(newItem);
  }
}
