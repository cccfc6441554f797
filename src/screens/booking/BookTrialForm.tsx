import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/design-system';
import { isSlotError, SlotPicker } from '../../components/features/SlotPicker';
import { ActionBar, ScreenContent } from '../../components/layout';
import type { AddressSelection } from '../../hooks/useAddressSelection';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import type { SlotSelection } from '../../hooks/useSlotSelection';
import type { BagItemResponse } from '../../store/api';
import { formatDate, formatSlot } from '../../utils/dates';
import { isOfferError } from '../../utils/errors';
import { AddressSection } from './AddressSection';
import { BagReviewSheet } from './BagReviewSheet';
import { BookingNotice } from './BookingNotice';
import { OfferCodeField } from './OfferCodeField';
import type { BookingSubmission } from './useBookingSubmission';
import type { OfferCodeInput } from './useOfferCode';

interface BookTrialFormProps {
  items: BagItemResponse[];
  selectedDate: string;
  addressSelection: AddressSelection;
  slotSelection: SlotSelection;
  offerCode: OfferCodeInput;
  submission: BookingSubmission;
}

export function BookTrialForm({
  items,
  selectedDate,
  addressSelection,
  slotSelection,
  offerCode,
  submission,
}: BookTrialFormProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const openBooking = useOpenBooking();
  const [isBagVisible, setIsBagVisible] = useState(false);
  const { selectedAddress } = addressSelection;
  const { selectedSlot } = slotSelection;
  const { status, refusal, clearRefusal } = submission;

  const choices = selectedAddress?.is_serviceable &&
    selectedSlot && {
      address_id: selectedAddress.id,
      slot_id: selectedSlot.id,
      offer_code: offerCode.code || null,
    };
  const isBagBookable =
    !openBooking && items.length > 0 && !items.some(item => item.is_sold_out);
  // An unconfirmed request may itself have emptied the bag.
  const canSubmit = choices && (isBagBookable || status === 'unconfirmed');

  return (
    <>
      <ScreenContent gap="xl">
        <AddressSection selection={addressSelection} onChange={clearRefusal} />
        <SlotPicker
          selection={slotSelection}
          error={isSlotError(refusal) ? refusal : undefined}
          onChange={clearRefusal}
        />
        <OfferCodeField
          input={offerCode}
          refusal={isOfferError(refusal) ? refusal : undefined}
          onChange={clearRefusal}
        />
      </ScreenContent>
      <ActionBar
        total={{
          label: selectedSlot
            ? formatSlot(selectedSlot)
            : formatDate(selectedDate),
          detail: isShortWindow ? undefined : t('booking.summary.detail'),
          amount: t('booking.summary.dueNow'),
          testID: 'booking-summary',
        }}
      >
        <BookingNotice
          items={items}
          openBooking={openBooking}
          submission={submission}
          onReviewBag={() => setIsBagVisible(true)}
        />
        <Button
          label={t('booking.confirm')}
          isDisabled={!canSubmit}
          isLoading={status === 'submitting'}
          onPress={() => choices && submission.submitBooking(choices, items)}
          testID="booking-confirm"
        />
      </ActionBar>
      <BagReviewSheet
        items={items}
        isVisible={isBagVisible}
        onClose={() => setIsBagVisible(false)}
      />
    </>
  );
}
