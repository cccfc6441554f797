import { useState } from 'react';

import { useListSlotsQuery, type SlotResponse } from '../store/api';

export type SlotSelection = ReturnType<typeof useSlotSelection>;

/** Without `initialDate`, the server selects the first day that has an available slot. */
export function useSlotSelection(initialDate?: string) {
  const [requestedDate, setRequestedDate] = useState(initialDate);
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const query = useListSlotsQuery({ date: requestedDate });

  // While another day loads, the previous response still supplies the dates.
  const response = query.currentData ?? query.data;
  const selectedDate = requestedDate ?? response?.date;
  const slots = response?.date === selectedDate ? response?.items : undefined;

  return {
    query,
    dates: response?.bookable_dates,
    selectedDate,
    /** Undefined until the slots of `selectedDate` are loaded. */
    slots,
    selectedSlot: slots?.find(
      slot => slot.id === selectedSlotId && !slot.is_full,
    ),
    selectDate: (date: string) => setRequestedDate(date),
    selectSlot(slot: SlotResponse) {
      // A refetch without a date could return another day.
      setRequestedDate(slot.date);
      setSelectedSlotId(slot.id);
    },
  };
}
