import { useState } from 'react';

import type { RiderBookingResponse } from '../../store/api';
import { MarkingStep } from './MarkingStep';
import { PaymentStep } from './PaymentStep';
import { useMarkedItems } from './useMarkedItems';

/** Switches between marking the pieces and showing the QR. */
export function DoorstepSteps({ booking }: { booking: RiderBookingResponse }) {
  const items = useMarkedItems(booking);
  const [isEditing, setIsEditing] = useState(false);

  // An unsent change already makes the QR's amount wrong.
  const hasUnsentChange = items.some(
    (item, index) => item.outcome !== booking.items[index]?.outcome,
  );
  const paymentRequest = hasUnsentChange ? null : booking.payment_request;

  return paymentRequest && !isEditing ? (
    <PaymentStep
      booking={booking}
      paymentRequest={paymentRequest}
      onChangePieces={() => setIsEditing(true)}
    />
  ) : (
    <MarkingStep
      booking={booking}
      items={items}
      hasPayableQr={paymentRequest?.is_payable ?? false}
      onShowQr={() => setIsEditing(false)}
    />
  );
}
